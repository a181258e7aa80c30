import type { EventDetails } from '@floodlit/league/events';
import { eq } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { z } from 'zod';
import { conflict, found, refuseIfChanged } from '../../platform/http/refusal';
import { audit } from '../../records/history/audit';
import type { LeagueWriting } from '../../records/writing';
import { lockEvent } from './reading';
import { events } from './tables';

type Row = typeof events.$inferSelect;

declare module '../../records/writing' {
  interface FollowedChanges {
    event: EventChange;
  }
}

export interface EventChange {
  before: Row;
  after: Row;
}

const lockRow = ({ db }: LeagueWriting, id: string) =>
  db.select().from(events).where(eq(events.id, id)).for('no key update');

async function store(writing: LeagueWriting, before: Row | undefined, after: Row) {
  await writing.db.insert(events).values(after).onConflictDoUpdate({ target: events.id, set: after });
  const fields = { before: before && omit(before, ['id']), after: omit(after, ['id']) };
  await audit(writing, [{ subject: 'event', subjectId: after.id, seasonId: null, ...fields }]);
  writing.announce('stale', { topics: ['events'] });
  if (before) await writing.followUp('event', { before, after });
}

export async function saveEvent(
  writing: LeagueWriting,
  memberId: string,
  id: string,
  { seen, capacity = null, ...details }: z.infer<typeof EventDetails>,
) {
  const [before] = await lockRow(writing, id);
  if (before?.isCancelled) throw conflict('cancelled', "A cancelled event can't be edited. Add a new one.");
  const after = {
    ...details,
    id,
    capacity,
    startsAt: new Date(details.startsAt).toISOString(),
    isCancelled: false,
  };
  if (before) refuseIfChanged(before, { ...after, seen });
  await store(writing, before, after);
  const event = await lockEvent(writing.db, memberId, id);
  if (event.going > (capacity ?? Infinity)) {
    throw conflict('too_few_places', `${event.going} members are going, so the capacity can't be lower.`);
  }
  return event;
}

export async function cancelEvent(writing: LeagueWriting, id: string) {
  const before = found(await lockRow(writing, id), 'event');
  await store(writing, before, { ...before, isCancelled: true });
}
