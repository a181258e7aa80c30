import { scoreMatch, scoringWeekAmong, type FantasyWeek } from '@floodlit/league/fantasy';
import type { Scoring } from '@floodlit/league/seasons';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { groupBy, omit } from 'es-toolkit';
import type { Database } from '../../platform/database/store';
import { readPlayerStats } from '../../records/matches/playerStats';
import { lineups, matches } from '../../records/matches/tables';
import { versionsBy } from './versioned';

/** A called-off match counts for nothing. */
export const countsIn = (seasonId: string) => and(eq(matches.seasonId, seasonId), isNull(matches.calledOff));

// Neither a corrected lineup nor a swap changes `rev`. Swaps are made in play, so those matches are always read.
const LINEUP_VERSIONS = sql`(select sum(version) from ${lineups} where match_id = ${matches}.id)`;
const VERSION = sql`case when status not in ('live', 'halftime') then concat(rev, ' ', ${LINEUP_VERSIONS}) end`;

export const readMatchVersions = (db: Database, seasonId: string) =>
  db.select(versionsBy(matches.id, VERSION)).from(matches).where(countsIn(seasonId));

/** Matches with each player's points. Needs `readTogether`. */
export async function readScoredMatches(db: Database, scoring: Scoring, filter: SQL | undefined) {
  const moved = await db.select({ id: matches.id }).from(matches).where(and(filter, matches.movedByAdmin));
  const movedIds = new Set(moved.map(({ id }) => id));
  return (await readPlayerStats(db, filter)).map(({ match: snapshot, statsByPlayer }) => {
    const match = { ...omit(snapshot, ['events']), movedByAdmin: movedIds.has(snapshot.id) };
    return { ...scoreMatch(match, statsByPlayer, scoring), id: match.id, match };
  });
}

export type ProgrammeMatch = Awaited<ReturnType<typeof readScoredMatches>>[number];

/** A season's weeks, and its matches in the order of play. */
export function programmeOf(weeks: FantasyWeek[], scored: ProgrammeMatch[]) {
  const inOrder = scored.toSorted((a, b) => a.kickoff - b.kickoff);
  const scoringWeekOf = scoringWeekAmong(weeks);
  const byWeek = groupBy(inOrder, ({ match }) => scoringWeekOf(match) ?? 0);
  return { weeks, matches: inOrder, scoringWeekOf, matchesIn: (week: number) => byWeek[week] ?? [] };
}

export type Programme = ReturnType<typeof programmeOf>;
