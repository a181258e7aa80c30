import { inMatchOrder, type Match, type Snapshot } from '@floodlit/league/matches';
import type { PitchRules } from '@floodlit/league/team';
import { and, eq, getTableColumns, isNotNull, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { omit, pick } from 'es-toolkit';
import { members } from '../members/tables';
import { isAmong } from '../../platform/database/columns';
import { prepared, type Given } from '../../platform/database/prepared';
import { readTogether, type Database } from '../../platform/database/store';
import { conflict, found } from '../../platform/http/refusal';
import { CURRENT_SEASON, readOpenSeason } from '../seasons/reading';
import { seasons } from '../seasons/tables';
import { addDistinctNames } from './namesakes';
import { matches, matchEvents } from './tables';

/** On the server, a match always has its season's id. */
export type StoredMatch = Match & { seasonId: string };
export type StoredSnapshot = Snapshot & StoredMatch;

const MATCH_COLUMNS = {
  ...omit(getTableColumns(matches), ['pitchRules', 'movedByAdmin', 'beforeWithdrawal']),
  rev: sql`greatest(${matches.rev}, ${seasons.leastRev})`.mapWith(Number),
  season: seasons.name,
};
const { deletedAt, ...EVENT_COLUMNS } = getTableColumns(matchEvents);
const assistants = alias(members, 'assistants');

export const THIS_SEASON = eq(matches.seasonId, CURRENT_SEASON);

export const NOT_IN_DRAFT = ne(seasons.state, 'draft');

export const UNSIGNED = ne(matches.status, 'signed');

export const playedBy = (clubIds: string[]) =>
  or(isAmong(matches.homeId, clubIds), isAmong(matches.awayId, clubIds));

export const selectMatches = (db: Database, filter?: SQL) =>
  db
    .select(MATCH_COLUMNS)
    .from(matches)
    .innerJoin(seasons, eq(seasons.id, matches.seasonId))
    .where(filter)
    .orderBy(matches.scheduledKickoff, matches.arena, matches.id);

export const selectRevs = (db: Database, filter?: SQL) =>
  db
    .select(pick(MATCH_COLUMNS, ['id', 'rev']))
    .from(matches)
    .innerJoin(seasons, eq(seasons.id, matches.seasonId))
    .where(filter);

export const readMatch = async (db: Database, id: string, filter?: SQL): Promise<StoredMatch> =>
  found(await selectMatches(db, and(eq(matches.id, id), filter)), 'match');

const findPitchRules = prepared((db, id: Given<string>) =>
  db
    .select({ atKickoff: matches.pitchRules, today: pick(seasons, ['startersCount', 'minWomenOnPitch']) })
    .from(matches)
    .innerJoin(seasons, eq(seasons.id, matches.seasonId))
    .where(eq(matches.id, id)),
);

export async function readPitchRules(db: Database, id: string): Promise<PitchRules> {
  const { atKickoff, today } = found(await findPitchRules(db, id), 'match');
  return atKickoff ?? today;
}

/** The events of the matches and their goals ruled out. */
const readEvents = prepared((db, matchIds: Given<string[]>) =>
  db
    .select({ ...EVENT_COLUMNS, playerName: members.name, assistName: assistants.name })
    .from(matchEvents)
    .leftJoin(members, eq(members.id, matchEvents.playerId))
    .leftJoin(assistants, eq(assistants.id, matchEvents.assistId))
    .where(
      and(isAmong(matchEvents.matchId, matchIds), or(isNull(deletedAt), isNotNull(matchEvents.ruledOutAt))),
    ),
);

/** As `withEvents` without the distinct names, which stats don't need. */
export async function withPlainEvents(db: Database, list: StoredMatch[]): Promise<StoredSnapshot[]> {
  const snapshots = new Map(
    list.map((match): [string, StoredSnapshot] => [match.id, { events: [], ruledOut: [], ...match }]),
  );
  for (const { ruledOutAt, ...event } of inMatchOrder(await readEvents(db, [...snapshots.keys()]))) {
    const snapshot = snapshots.get(event.matchId);
    if (ruledOutAt) snapshot?.ruledOut.push({ ...event, ruledOutAt });
    else snapshot?.events.push(event);
  }
  return [...snapshots.values()];
}

/** Needs the matches locked or `readTogether`, or a score and its events could come from different moments. */
export async function withEvents(db: Database, list: StoredMatch[]) {
  const snapshots = await withPlainEvents(db, list);
  await addDistinctNames(db, snapshots);
  return snapshots;
}

/** For use outside a transaction. */
export const readSnapshots = (db: Database, filter?: SQL) =>
  readTogether(db, async (moment) => withEvents(moment, await selectMatches(moment, filter)));

// Always in the order of their ids, so that two writers can't deadlock.
const selectLocked = (db: Database, filter: SQL | undefined) =>
  selectMatches(db, filter).$dynamic().orderBy(matches.id).for('no key update', { of: matches });

const findLocked = prepared((db, id: Given<string>) => selectLocked(db, eq(matches.id, id)));

/** Reads matches and holds off every other write to them until the transaction ends. */
export const lockMatches = async (db: Database, filter: SQL | undefined) =>
  withEvents(db, await selectLocked(db, filter));

/** A list of the match, whatever its season, or an empty one. */
export const lockById = async (db: Database, id: string) => withEvents(db, await findLocked(db, id));

/** Locks a match for the desk or its captains, who work only in the current season. Its events are plain. */
export async function lockMatch(db: Database, id: string) {
  const match = found(await withPlainEvents(db, await findLocked(db, id)), 'match');
  // A statement of its own, since the season may have closed during the wait for the lock.
  const season = await readOpenSeason(db, match.seasonId);
  if (season.state === 'draft') throw conflict('season_not_open', "This match's season hasn't opened yet.");
  return match;
}
