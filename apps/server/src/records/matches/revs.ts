import { namesakeKey } from '@floodlit/league/timeline';
import { and, eq, getTableName, inArray, or, sql, type SQL } from 'drizzle-orm';
import { compact, union } from 'es-toolkit';
import { MAX_ANNOUNCED, type Changes, type Writing } from '../../platform/changes/changes';
import { servedFrom } from '../../platform/changes/tables';
import { DATABASE_TIME_MS, isAmong } from '../../platform/database/columns';
import { flatMapPaced } from '../../platform/pacing';
import { MANIFEST } from '../../platform/package';
import type { Settings } from '../../platform/settings';
import type { MemberChange } from '../members/planning';
import { members, registrations } from '../members/tables';
import { readOpenSeasons, readSeason } from '../seasons/reading';
import { seasons } from '../seasons/tables';
import { readNamesakes } from './namesakes';
import { matches, matchEvents } from './tables';

export const NEXT_REV = sql`greatest(${matches.rev} + 1, ${DATABASE_TIME_MS})`;

/**
 * Gives every match a new `rev`, so that each client takes the database's copy over its own. It locks the open
 * seasons' matches, so it needs `writeInTurn`. A closed season takes one row, however many matches it has.
 * With `only`, the open seasons' other matches keep their `rev`, so that nothing has to read them again.
 */
export async function restampMatches({ db, announce }: Writing, only?: SQL) {
  const isOpen = isAmong(
    matches.seasonId,
    (await readOpenSeasons(db)).map(({ id }) => id),
  );
  // A goal that is being recorded may yet make its match pass `only`.
  if (only) await db.select({ id: matches.id }).from(matches).where(isOpen).for('no key update');
  await db.update(matches).set({ rev: NEXT_REV }).where(and(isOpen, only));
  await db
    .update(seasons)
    .set({ leastRev: sql`greatest(${seasons.leastRev} + 1, ${DATABASE_TIME_MS})` })
    .where(eq(seasons.state, 'closed'));
  announce('everything', null);
}

const isRename = ({ before, after }: MemberChange) => before && before.name !== after.name;

/** A player has joined a club, or has a new shirt or position. */
const mayTellApart = ({ before, after }: MemberChange) =>
  after.clubId &&
  (['clubId', 'status', 'position', 'shirtNumber'] as const).some(
    (field) => before?.[field] !== after[field],
  );

async function includesNamesake(changes: MemberChange[], { db }: Writing) {
  const players = changes.flatMap(({ after: { name, clubId } }) => (clubId ? { name, clubId } : []));
  if (players.length === 0) return false;
  const clubIds = players.map(({ clubId }) => clubId);
  const namesakes = await readNamesakes(db, (await readSeason(db)).id, clubIds);
  return players.some((player) => namesakes.has(namesakeKey(player)));
}

/** These members, and whoever has been at one of their clubs with their old or new surname. */
async function withNamesakeIds(changes: MemberChange[], { db }: Writing) {
  const ids = changes.map(({ after }) => after.id);
  const surnameKey = ({ name }: { name: string }) => namesakeKey({ name, clubId: '' });
  const surnames = new Set(
    await flatMapPaced(changes, ({ before, after }) => compact([before, after]).map(surnameKey)),
  );
  const { clubId, memberId } = registrations;
  const theirClubs = db.select({ clubId }).from(registrations).where(isAmong(memberId, ids));
  const clubmates = await db
    .selectDistinct({ id: members.id, name: members.name })
    .from(registrations)
    .innerJoin(members, eq(members.id, memberId))
    .where(inArray(clubId, theirClubs));
  return union(ids, await flatMapPaced(clubmates, (mate) => (surnames.has(surnameKey(mate)) ? mate.id : [])));
}

/** Timelines carry players' names, and the distinct names of namesakes. */
export async function restampAfterRename(changes: MemberChange[], writing: Writing) {
  const shown = changes.filter((change) => isRename(change) || mayTellApart(change));
  if (!shown.some(isRename) && shown.length <= MAX_ANNOUNCED && !(await includesNamesake(shown, writing)))
    return;
  const ids = await withNamesakeIds(shown, writing);
  const { matchId, playerId, assistId } = matchEvents;
  const naming = writing.db
    .select({ matchId })
    .from(matchEvents)
    .where(or(isAmong(playerId, ids), isAmong(assistId, ids)));
  await restampMatches(writing, inArray(matches.id, naming));
}

interface Keeper {
  changes: Changes;
  settings: Settings;
  writeInTurn: (author: null, work: (writing: Writing) => Promise<void>) => Promise<void>;
  inBackground: (work: () => Promise<void>) => void;
}

/** Changes with a migration, a copy (its files differ), or a file restore or failover (its process does). */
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
  // The row holds the id of the transaction that wrote it. A restore gives it another `xmin`, so the two then differ.
  const sourceIn = (transaction: SQL) =>
    sql`concat_ws(' ', ${release}::text, ${DATABASE_COPY}, ${transaction})`;
  const restampIfNew = () =>
    writeInTurn(null, async (writing) => {
      const { db } = writing;
      if (await db.$count(servedFrom, eq(servedFrom.source, sourceIn(sql`xmin`)))) return;
      await db.delete(servedFrom);
      await db.insert(servedFrom).values({ source: sourceIn(sql`pg_current_xact_id()::xid`) });
      await restampMatches(writing);
    });
  changes.onResumed(() => inBackground(restampIfNew));
  await restampIfNew();
}
