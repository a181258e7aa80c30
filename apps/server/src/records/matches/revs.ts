import { namesakeKey } from '@floodlit/league/timeline';
import { eq, sql } from 'drizzle-orm';
import type { Changes, Writing } from '../../platform/changes/changes';
import { DATABASE_TIME_MS, isAmong } from '../../platform/database/columns';
import type { MemberChange } from '../members/planning';
import { CURRENT_SEASON, readOpenSeasons } from '../seasons/reading';
import { seasons } from '../seasons/tables';
import { readNamesakes } from './namesakes';
import { matches } from './tables';

export const NEXT_REV = sql`greatest(${matches.rev} + 1, ${DATABASE_TIME_MS})`;

/**
 * Gives every match a new `rev`, so that each client takes the database's copy over its own. It locks the open
 * seasons' matches, so it needs `writeInTurn`. A closed season takes one row, however many matches it has.
 */
export async function restampMatches({ db, announce }: Writing) {
  const isOpen = isAmong(
    matches.seasonId,
    (await readOpenSeasons(db)).map(({ id }) => id),
  );
  await db.update(matches).set({ rev: NEXT_REV }).where(isOpen);
  await db
    .update(seasons)
    .set({ leastRev: sql`greatest(${seasons.leastRev} + 1, ${DATABASE_TIME_MS})` })
    .where(eq(seasons.state, 'closed'));
  announce('everything', null);
}

/** Whether a player who shares a clubmate's surname has joined, or has a new shirt or position. */
async function changesNamesake(changes: MemberChange[], { db }: Writing) {
  const fields = ['clubId', 'status', 'position', 'shirtNumber'] as const;
  const players = changes.flatMap(({ before, after: { name, clubId }, after }) =>
    clubId && fields.some((field) => before?.[field] !== after[field]) ? { name, clubId } : [],
  );
  if (players.length === 0) return false;
  const clubIds = players.map(({ clubId }) => clubId);
  const namesakes = await readNamesakes(db, CURRENT_SEASON, clubIds);
  return players.some((player) => namesakes.has(namesakeKey(player)));
}

/** Timelines carry players' names, and the distinct names of namesakes. */
export async function restampAfterRename(changes: MemberChange[], writing: Writing) {
  const isRename = changes.some(({ before, after }) => before && before.name !== after.name);
  if (isRename || (await changesNamesake(changes, writing))) await restampMatches(writing);
}

interface Keeper {
  changes: Changes;
  writeInTurn: (author: null, work: (writing: Writing) => Promise<void>) => Promise<void>;
  inBackground: (work: () => Promise<void>) => void;
}

/** Whenever the server meets its database anew, that may be a restored backup, older than what phones hold. */
export async function keepRevsAhead({ changes, writeInTurn, inBackground }: Keeper) {
  const restamp = () => writeInTurn(null, restampMatches);
  changes.onResumed(() => inBackground(restamp));
  await restamp();
}
