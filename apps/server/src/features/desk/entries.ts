import type { Seen } from '@floodlit/league/api';
import { EntryRefused, patchOfEntry, type DeskEntry, type SnapshotPatch } from '@floodlit/league/desk';
import { playerClubOf } from '@floodlit/league/matches';
import { eq } from 'drizzle-orm';
import { compact, omit } from 'es-toolkit';
import { isAmong } from '../../platform/database/columns';
import { prepared, type Given } from '../../platform/database/prepared';
import type { Database } from '../../platform/database/store';
import { conflict, notFound, Refusal, refuseIfChanged } from '../../platform/http/refusal';
import { namePlayer } from '../../records/matches/players';
import type { StoredSnapshot } from '../../records/matches/reading';
import { matchEvents } from '../../records/matches/tables';
import { members } from '../../records/members/tables';

const STATUS_CODES: Partial<Record<string, number>> = { invalid: 400, not_found: 404 };

/** Runs one of the league's desk rules, and turns its refusal into the server's. */
export function byTheRules<Result>(rule: () => Result) {
  try {
    return rule();
  } catch (error) {
    if (!(error instanceof EntryRefused)) throw error;
    throw new Refusal(STATUS_CODES[error.code] ?? 409, error.code, error.message);
  }
}

const findMatchOf = prepared((db, eventId: Given<string>) =>
  db.select({ matchId: matchEvents.matchId }).from(matchEvents).where(eq(matchEvents.id, eventId)),
);

/** Unlike the snapshot, this knows of deleted events too. */
async function wasRecorded(db: Database, match: StoredSnapshot, id: string) {
  const [known] = await findMatchOf(db, id);
  if (known && known.matchId !== match.id) throw conflict('id_taken', "This id is another match's event.");
  return known !== undefined;
}

type Sent = DeskEntry & { seen?: Seen };
type EventChange = Extract<Sent, { eventId: string }>;

const findNames = prepared((db, ids: Given<string[]>) =>
  db.select({ id: members.id, name: members.name }).from(members).where(isAmong(members.id, ids)),
);

async function readNames(db: Database, memberIds: string[]) {
  const rows = memberIds.length > 0 ? await findNames(db, memberIds) : [];
  return (memberId: string) => rows.find((row) => row.id === memberId)?.name;
}

async function saveEvent(
  db: Database,
  match: StoredSnapshot,
  id: string,
  { events, ruledOut }: SnapshotPatch,
) {
  const event = events?.find((kept) => kept.id === id);
  if (!event) {
    const ruledOutAt = ruledOut?.find((goal) => goal.id === id)?.ruledOutAt;
    await db
      .update(matchEvents)
      .set({ deletedAt: new Date().toISOString(), ruledOutAt })
      .where(eq(matchEvents.id, id));
    return;
  }
  for (const memberId of compact([event.playerId, event.assistId]))
    await namePlayer(db, match, playerClubOf(match, event), memberId);
  const row = omit(event, ['playerName', 'assistName']);
  await (match.events.some((known) => known.id === id)
    ? db.update(matchEvents).set(row).where(eq(matchEvents.id, id))
    : db.insert(matchEvents).values(row));
}

async function changeEvent(db: Database, match: StoredSnapshot, entry: EventChange) {
  const event = match.events.find(({ id }) => id === entry.eventId);
  if (entry.action === 'recordEvent' && (await wasRecorded(db, match, entry.eventId))) return null;
  if (entry.action === 'deleteEvent' && !(await wasRecorded(db, match, entry.eventId)))
    throw notFound('goal or card');
  if (event) refuseIfChanged(event, entry);
  const { playerId, assistId } = { ...event, ...entry };
  const nameOf = await readNames(db, compact([playerId, assistId]));
  const patch = byTheRules(() => patchOfEntry(match, entry, { now: Date.now(), nameOf }));
  if (patch) await saveEvent(db, match, entry.eventId, patch);
  return patch;
}

/** Checks a desk entry against a locked match, writes its events' rows, and gives what it changes. */
export async function applyEntry(db: Database, match: StoredSnapshot, entry: Sent) {
  if ('eventId' in entry) return changeEvent(db, match, entry);
  const patch = byTheRules(() => patchOfEntry(match, entry, { now: Date.now() }));
  if (patch) refuseIfChanged(match, { ...patch, seen: entry.seen });
  // Undoing a kick-off empties the timeline.
  if (patch?.ruledOut)
    await db.update(matchEvents).set({ ruledOutAt: null }).where(eq(matchEvents.matchId, match.id));
  return patch;
}
