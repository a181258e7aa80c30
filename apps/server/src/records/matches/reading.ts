import { inMatchOrder, type Match, type MatchEvent, type Snapshot } from '@floodlit/league/matches';
import { and, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { members } from '../members/tables';
import { isAmong } from '../../platform/database/columns';
import { readTogether, type Database } from '../../platform/database/store';
import { found } from '../../platform/http/refusal';
import { CURRENT_SEASON } from '../seasons/reading';
import { matches, matchEvents } from './tables';

const { movedByAdmin: _movedByAdmin, ...MATCH_COLUMNS } = getTableColumns(matches);
const { deletedAt, ...EVENT_COLUMNS } = getTableColumns(matchEvents);
const assistants = alias(members, 'assistants');

export const THIS_SEASON = eq(matches.season, CURRENT_SEASON);

export const selectMatches = (db: Database, filter?: SQL) =>
  db
    .select(MATCH_COLUMNS)
    .from(matches)
    .where(filter)
    .orderBy(matches.scheduledKickoff, matches.arena, matches.id);

export const readMatch = async (db: Database, id: string): Promise<Match> =>
  found(await selectMatches(db, eq(matches.id, id)), 'match');

/** The events of the matches, earliest first. */
const readEvents = async (db: Database, matchIds: string[]): Promise<MatchEvent[]> =>
  inMatchOrder(
    await db
      .select({ ...EVENT_COLUMNS, playerName: members.name, assistName: assistants.name })
      .from(matchEvents)
      .leftJoin(members, eq(members.id, matchEvents.playerId))
      .leftJoin(assistants, eq(assistants.id, matchEvents.assistId))
      .where(and(isAmong(matchEvents.matchId, matchIds), isNull(deletedAt))),
  );

/** Needs the matches locked or `readTogether`, or a score and its events could come from different moments. */
export async function withEvents(db: Database, list: Match[]): Promise<Snapshot[]> {
  const snapshots = new Map(list.map((match): [string, Snapshot] => [match.id, { ...match, events: [] }]));
  for (const event of await readEvents(db, [...snapshots.keys()])) {
    snapshots.get(event.matchId)?.events.push(event);
  }
  return [...snapshots.values()];
}

/** For use outside a transaction. */
export const readSnapshots = (db: Database, filter?: SQL) =>
  readTogether(db, async (moment) => withEvents(moment, await selectMatches(moment, filter)));

/** Reads a match and holds off every other write to it until the transaction ends. */
export const lockMatch = async (db: Database, id: string) =>
  found(await withEvents(db, await selectMatches(db, eq(matches.id, id)).for('no key update')), 'match');
