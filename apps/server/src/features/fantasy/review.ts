import type { ScoredWeek, WeekReview } from '@floodlit/league/fantasy';
import { sumBy } from 'es-toolkit';
import type { Game } from './players';
import { averageOf, rankByWeek, rowOf } from './ranking';
import { lockedWeek, type Scores } from './scores';

const WINNERS_NAMED = 5;

/** Equals go by name. Each is shown with the club that they played for. */
function bestPlayersOf({ players, programme }: Game, scored: ScoredWeek, count: number) {
  const pointsOf = ({ id }: { id: string }) => scored.points.get(id) ?? 0;
  const best = [...players.values()]
    .filter((player) => pointsOf(player) > 0)
    .sort((a, b) => pointsOf(b) - pointsOf(a));
  return best.slice(0, count).map((player) => {
    const { id, name, distinctName, position } = player;
    const played = programme.matchesIn(scored.week).findLast((match) => match.players.has(id));
    const { clubId } = played?.players.get(id) ?? player;
    return { memberId: id, name, distinctName, position, clubId, points: pointsOf(player) };
  });
}

export function reviewOf(scores: Scores, week: number, squadSize: number): WeekReview {
  const scored = lockedWeek(scores, week);
  const places = rankByWeek(scores.tallies, scored);
  const winners = scored.points.size > 0 ? places.filter(({ rank }) => rank === 1) : [];
  const sum = sumBy(places, ({ weekPoints }) => weekPoints);
  return {
    week,
    state: scored.state,
    managers: places.length,
    average: averageOf(sum, places.length),
    highest: places[0]?.weekPoints ?? 0,
    winners: winners.slice(0, WINNERS_NAMED).map(rowOf),
    winnerCount: winners.length,
    bestPlayers: bestPlayersOf(scores.game, scored, squadSize),
  };
}
