import type { LeagueEvent } from '@floodlit/league/events';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../platform/database/store';
import { found } from '../../platform/http/refusal';
import { events, rsvps } from './tables';

const own = alias(rsvps, 'own');

/** Events as one member sees them, earliest first. */
export const readLeagueEvents = (db: Database, memberId: string, filter?: SQL): Promise<LeagueEvent[]> =>
  db
    .select({
      ...getTableColumns(events),
      going: db.$count(rsvps, and(eq(rsvps.eventId, events.id), eq(rsvps.answer, 'going'))),
      myAnswer: own.answer,
      answeredAt: own.answeredAt,
    })
    .from(events)
    .leftJoin(own, and(eq(own.eventId, events.id), eq(own.memberId, memberId)))
    .where(filter)
    .orderBy(events.startsAt, events.id);

/** Reads an event and holds off every other answer to it until the transaction ends. */
export async function lockEvent(db: Database, memberId: string, id: string) {
  // A statement that waits for a lock still counts the rows of before its wait, so the count comes after.
  await db.select({ id: events.id }).from(events).where(eq(events.id, id)).for('no key update');
  return found(await readLeagueEvents(db, memberId, eq(events.id, id)), 'event');
}
