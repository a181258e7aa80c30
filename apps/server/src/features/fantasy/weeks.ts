import {
  captainMultiplier,
  squadIn,
  totalPoints,
  weekScores,
  type Fielded,
  type ScoredRound,
  type WeekScore,
} from '@floodlit/league/fantasy';
import { isInPlay, isProvisional } from '@floodlit/league/matches';
import { notFound } from '../../platform/http/refusal';
import { outingsIn } from './players';
import type { Prices } from './prices';
import type { Scores } from './scores';
import type { Team } from './teams';

export function weeksPlayed(team: Team, locked: ScoredRound[], { matchesOf }: Scores): WeekScore[] {
  function stateOf(week: number) {
    const matches = matchesOf(week).map(({ match }) => match);
    if (matches.some(isInPlay)) return 'live';
    const hasMoreToCome =
      week === locked.at(-1)?.week && matches.some(({ status }) => status === 'scheduled');
    return hasMoreToCome || matches.some(isProvisional) ? 'provisional' : 'final';
  }
  return weekScores(team, locked).map((score) => ({ ...score, state: stateOf(score.week) }));
}

export function fieldedIn(
  team: Team,
  round: ScoredRound,
  { forSale, movers }: Prices,
  scores: Scores,
): Fielded[] {
  const squad = squadIn(team, round);
  if (!squad) throw notFound('week for this team');
  return squad.players.map((id) => {
    const player = forSale.get(id) ?? { id, clubId: null };
    const searched = movers.has(id) ? scores.programme : scores.matchesOf(round.week);
    const outings = outingsIn(player, searched).filter(({ week }) => week === round.week);
    const multiplier = id === squad.captainId ? captainMultiplier(squad.chip) : 1;
    return { memberId: id, multiplier, points: multiplier * totalPoints(outings), outings };
  });
}
