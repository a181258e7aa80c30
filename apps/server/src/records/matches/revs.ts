import { namesakeKey } from '@floodlit/league/timeline';
import { eq, getTableName, sql } from 'drizzle-orm';
import type { Changes, Writing } from '../../platform/changes/changes';
import { servedFrom } from '../../platform/changes/tables';
import { DATABASE_TIME_MS, isAmong } from '../../platform/database/columns';
import { MANIFEST } from '../../platform/package';
import type { Settings } from '../../platform/settings';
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
  settings: Settings;
  writeInTurn: (author: null, work: (writing: Writing) => Promise<void>) => Promise<void>;
  inBackground: (work: () => Promise<void>) => void;
}

/** A restored dump makes each table's file anew, and restored files or a standby need another PostgreSQL process. */
const DATABASE_COPY = sql`concat_ws(' ',
  extract(epoch from pg_postmaster_start_time()),
  pg_relation_filepath(${getTableName(servedFrom)}::text::regclass),
  (select count(*) from drizzle.__drizzle_migrations))`;

/**
 * Whenever the server meets its database anew, that may be a restored backup, older than what phones hold, and a
 * new release or setting may change any answer. After a plain restart, what phones hold stays good.
 */
export async function keepRevsAhead({ changes, settings, writeInTurn, inBackground }: Keeper) {
  const release = [MANIFEST.version, settings.TIME_ZONE, settings.WEBSITE_URL].join(' ');
  const source = sql`concat_ws(' ', ${release}::text, ${DATABASE_COPY})`;
  const restampIfNew = () =>
    writeInTurn(null, async (writing) => {
      const { db } = writing;
      if (await db.$count(servedFrom, eq(servedFrom.source, source))) return;
      await db.delete(servedFrom);
      await db.insert(servedFrom).values({ source });
      await restampMatches(writing);
    });
  changes.onResumed(() => inBackground(restampIfNew));
  await restampIfNew();
}
