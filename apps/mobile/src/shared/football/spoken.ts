import { MATCH_STATES, type MatchState } from '@floodlit/client/wording';
import { dayLabel, timeLabel } from '@floodlit/league/calendar';
import { arenaNamer, type Arenas } from '@floodlit/league/identity';
import {
  currentStoppage,
  isOver,
  isWalkover,
  type Match,
  type MatchEvent,
  type Score,
} from '@floodlit/league/matches';
import type { Opponents } from './clubs';
import { isOff } from './useMatchState';

export const spokenScore = ({ homeGoals, awayGoals }: Score, { home, away }: Opponents) =>
  `${home.name} ${homeGoals}, ${away.name} ${awayGoals}`;

function spokenState(match: Match, state: MatchState, timeZone: string) {
  const due = match.scheduledKickoff;
  const { label } = MATCH_STATES[state];
  const stoppage = currentStoppage(match);
  if (state === 'scheduled') return `${dayLabel(due, timeZone)} ${timeLabel(due, timeZone)}`;
  if (state === 'stopped' && stoppage) return `${label}: ${stoppage.reason}`;
  if (state === 'signed') return 'Full time';
  if (state === 'disputed') return 'Full time, provisional and disputed';
  return isOver(match) && !isWalkover(match) ? `Full time, ${label.toLowerCase()}` : label;
}

export function spokenMatch(
  match: Match,
  state: MatchState,
  clubs: Opponents,
  league: { arenas: Arenas; timeZone: string },
) {
  const sides =
    state === 'scheduled' || isOff(state)
      ? `${clubs.home.name} v ${clubs.away.name}`
      : spokenScore(match, clubs);
  return `${sides}. ${spokenState(match, state, league.timeZone)}, ${arenaNamer(league)(match.arena)}`;
}

export function spokenGoal({ type, clubId, playerName }: MatchEvent, score: Score, clubs: Opponents) {
  const credited = clubId === clubs.home.id ? clubs.home : clubs.away;
  const scorer = playerName ? ` by ${playerName}` : '';
  return `${type === 'own_goal' ? 'Own goal' : 'Goal'}${scorer} for ${credited.name}. ${spokenScore(score, clubs)}.`;
}
