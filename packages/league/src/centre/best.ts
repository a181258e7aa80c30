import { groupBy } from 'es-toolkit/array/groupBy';
import { scoreMatch } from '../fantasy/points';
import { involves, isOver } from '../matches';
import type { Scoring } from '../seasons';
import { totalsOf, type MatchFacts, type playerStatsIn } from '../stats';

const TOP_SCORERS = 3;

interface Played extends MatchFacts {
  statsByPlayer: ReturnType<typeof playerStatsIn>;
}

/** Who has scored most for a club in signed matches. Among equals, fewer appearances come first. */
export function topScorersOf(played: readonly Played[], clubId: string) {
  const appearances = played
    .filter(({ match }) => match.status === 'signed' && involves(match, clubId))
    .flatMap(({ statsByPlayer }) => [...statsByPlayer.values()])
    .filter((stats) => stats.appeared && stats.clubId === clubId);
  return Object.entries(groupBy(appearances, ({ playerId }) => playerId))
    .map(([id, own]) => ({ id, clubId, ...totalsOf(own) }))
    .filter(({ goals }) => goals > 0)
    .sort((a, b) => b.goals - a.goals || a.appearances - b.appearances || a.id.localeCompare(b.id))
    .slice(0, TOP_SCORERS);
}

/** Everyone tied on the most fantasy points in a match that has a result. Merely playing is not enough. */
export function bestPlayersIn({ match, statsByPlayer }: Played, scoring: Scoring) {
  if (!isOver(match)) return [];
  const scored = [...scoreMatch(match, statsByPlayer, scoring).players];
  const most = Math.max(scoring.appearance + 1, ...scored.map(([, { points }]) => points));
  return scored.flatMap(([id, { clubId, points }]) => (points === most ? [{ id, clubId, points }] : []));
}
