import { scoreMatch } from '../fantasy/points';
import { isOver } from '../matches';
import type { Scoring } from '../seasons';
import { appearancesIn, totalsOf, type MatchFacts, type playerStatsIn } from '../stats';

const TOP_SCORERS = 3;

interface Played extends MatchFacts {
  statsByPlayer: ReturnType<typeof playerStatsIn>;
}

/** Who has scored most for a club in signed matches. Among equals, fewer appearances come first. */
export const topScorersOf = (played: readonly Played[], clubId: string) =>
  [...appearancesIn(played)]
    .map(([id, record]) => ({ id, clubId, ...totalsOf(record.filter((made) => made.clubId === clubId)) }))
    .filter(({ goals }) => goals > 0)
    .sort((a, b) => b.goals - a.goals || a.appearances - b.appearances || a.id.localeCompare(b.id))
    .slice(0, TOP_SCORERS);

/** Everyone tied on the most fantasy points in a match that has a result. Merely playing is not enough. */
export function bestPlayersIn({ match, statsByPlayer }: Played, scoring: Scoring) {
  if (!isOver(match)) return [];
  const scored = [...scoreMatch(match, statsByPlayer, scoring).players];
  const most = Math.max(scoring.appearance + 1, ...scored.map(([, { points }]) => points));
  return scored.flatMap(([id, { clubId, points }]) => (points === most ? [{ id, clubId, points }] : []));
}
