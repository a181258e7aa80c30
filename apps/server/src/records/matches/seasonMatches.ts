import { and, eq, sql, sum, type SQL } from 'drizzle-orm';
import { isAmong } from '../../platform/database/columns';
import { readTogether, type Database } from '../../platform/database/store';
import { readChanged, versionsBy, type Versioned } from '../../platform/database/versioned';
import { seasons } from '../seasons/tables';
import { readPlayerStats } from './playerStats';
import { lineups, matches } from './tables';

// Neither a corrected lineup nor a swap changes `rev`. Swaps are made in play, so those matches are always read.
const VERSION = sql`case when status not in ('live', 'halftime') then concat_ws(' ', rev, least_rev, lineup_versions.total) end`;

const lineupVersionsIn = (db: Database, seasonId: string) =>
  db
    .select({ matchId: lineups.matchId, total: sum(lineups.version).as('total') })
    .from(lineups)
    .innerJoin(matches, eq(matches.id, lineups.matchId))
    .where(eq(matches.seasonId, seasonId))
    .groupBy(lineups.matchId)
    .as('lineup_versions');

async function readWithStats(db: Database, filter: SQL) {
  const moved = await db.select({ id: matches.id }).from(matches).where(and(filter, matches.movedByAdmin));
  const movedIds = new Set(moved.map(({ id }) => id));
  return (await readPlayerStats(db, filter)).map(({ match, ...facts }) => ({
    id: match.id,
    match: { movedByAdmin: movedIds.has(match.id), ...match },
    ...facts,
  }));
}

export type SeasonMatch = Versioned<Awaited<ReturnType<typeof readWithStats>>[number]>;

/** A season's matches, with what each player did in them. Those of `outdated` that haven't changed aren't read. */
export const readSeasonMatches = (db: Database, seasonId: string, outdated: SeasonMatch[] = []) =>
  readTogether(db, async (moment): Promise<SeasonMatch[]> => {
    const lineupVersions = lineupVersionsIn(moment, seasonId);
    const versions = await moment
      .select(versionsBy(matches.id, VERSION))
      .from(matches)
      .innerJoin(seasons, eq(seasons.id, matches.seasonId))
      .leftJoin(lineupVersions, eq(lineupVersions.matchId, matches.id))
      .where(eq(matches.seasonId, seasonId));
    return readChanged(outdated, versions, (ids) => readWithStats(moment, isAmong(matches.id, ids)));
  });
