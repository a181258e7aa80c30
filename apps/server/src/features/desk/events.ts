import type { Seen } from '@floodlit/league/api';
import { entryProblem, type EventEntry } from '@floodlit/league/desk';
import {
  defaultMinute,
  inMatchOrder,
  playerClubOf,
  sentOffProblem,
  type MatchEvent,
} from '@floodlit/league/matches';
import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/store';
import { conflict, invalid, notFound, refuseIfChanged } from '../../platform/http/refusal';
import { matchEvents } from '../../records/matches/tables';
import { namePlayer } from '../../records/matches/players';
import type { StoredSnapshot } from '../../records/matches/reading';

const MAX_EVENTS = 200;

type EventRow = Omit<MatchEvent, 'playerName' | 'assistName'>;

const without = (match: StoredSnapshot, id: string) => match.events.filter((event) => event.id !== id);

/** The match's events with `row` among them, once it has passed every rule. */
async function checkedWith(db: Database, match: StoredSnapshot, row: EventRow) {
  const wrongEntry = entryProblem(match, row);
  if (wrongEntry) throw invalid(wrongEntry);
  const clubId = playerClubOf(match, row);
  const playerName = row.playerId && (await namePlayer(db, match, clubId, row.playerId));
  const assistName = row.assistId && (await namePlayer(db, match, clubId, row.assistId));
  const events = inMatchOrder([...without(match, row.id), { ...row, playerName, assistName }]);
  const sentOff = sentOffProblem(events);
  if (sentOff) throw conflict('sent_off', sentOff);
  return events;
}

async function wasRecorded(db: Database, match: StoredSnapshot, id: string) {
  const [known] = await db
    .select({ matchId: matchEvents.matchId })
    .from(matchEvents)
    .where(eq(matchEvents.id, id));
  if (known && known.matchId !== match.id) throw conflict('id_taken', "This id is another match's event.");
  return known !== undefined;
}

export async function recordEvent(db: Database, match: StoredSnapshot, id: string, entry: EventEntry) {
  if (await wasRecorded(db, match, id)) return null;
  if (!match.actualKickoff)
    throw conflict('wrong_status', 'Kick off the match before recording a goal or a card.');
  if (match.events.length >= MAX_EVENTS) {
    throw conflict('too_many', `A match can have at most ${MAX_EVENTS} goals and cards.`);
  }
  // Later than all the others, so that events of one minute have one order everywhere.
  const now = Math.max(Date.now(), ...match.events.map(({ recordedAt }) => Date.parse(recordedAt) + 1));
  const row = {
    playerId: null,
    assistId: null,
    minute: defaultMinute(match, now),
    ...entry,
    id,
    matchId: match.id,
    recordedAt: new Date(now).toISOString(),
  };
  const events = await checkedWith(db, match, row);
  await db.insert(matchEvents).values(row);
  return { events };
}

export async function correctEvent(
  db: Database,
  match: StoredSnapshot,
  id: string,
  form: Partial<EventEntry> & { seen?: Seen },
) {
  const event = match.events.find((recorded) => recorded.id === id);
  if (!event) throw notFound('goal or card');
  refuseIfChanged(event, form);
  const { seen, ...correction } = form;
  // A goal that turns out to be something else takes its assist with it.
  const keptAssistId = (correction.type ?? event.type) === 'goal' ? event.assistId : null;
  const changed = { assistId: keptAssistId, ...correction };
  const events = await checkedWith(db, match, { ...event, ...changed });
  await db.update(matchEvents).set(changed).where(eq(matchEvents.id, id));
  return { events };
}

export async function deleteEvent(db: Database, match: StoredSnapshot, id: string) {
  if (!(await wasRecorded(db, match, id))) throw notFound('goal or card');
  const events = without(match, id);
  if (events.length === match.events.length) return null;
  await db.update(matchEvents).set({ deletedAt: new Date().toISOString() }).where(eq(matchEvents.id, id));
  return { events };
}
