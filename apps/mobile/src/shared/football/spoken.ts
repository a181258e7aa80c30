import { MATCH_STATES, matchStateOf } from '@floodlit/client/wording';
import { dayLabel, timeLabel } from '@floodlit/league/calendar';
import { isOver, type Match, type MatchEvent, type Score } from '@floodlit/league/matches';
import type { Opponents } from './clubs';

export const spokenScore = ({ homeGoals, awayGoals }: Score, { home, away }: Opponents) =>
  `${home.name} ${homeGoals}, ${away.name} ${awayGoals}`;

function spokenState(match: Match, { home, away }: Opponents, timeZone: string) {
  const due = match.scheduledKickoff;
  const state = matchStateOf(match, [home, away]);
  const { label } = MATCH_STATES[state];
  if (state === 'scheduled') return `${dayLabel(due, timeZone)} ${timeLabel(due, timeZone)}`;
  if (state === 'signed') return 'Full time';
  if (state === 'disputed') return 'Full time, provisional and disputed';
  return isOver(match) ? `Full time, ${label.toLowerCase()}` : label;
}

export function spokenMatch(match: Match, clubs: Opponents, timeZone: string) {
  const sides =
    match.status === 'scheduled' ? `${clubs.home.name} v ${clubs.away.name}` : spokenScore(match, clubs);
  return `${sides}. ${spokenState(match, clubs, timeZone)}, Arena ${match.arena}`;
}

export function spokenGoal({ type, clubId, playerName }: MatchEvent, score: Score, clubs: Opponents) {
  const credited = clubId === clubs.home.id ? clubs.home : clubs.away;
  const scorer = playerName ? ` by ${playerName}` : '';
  return `${type === 'own_goal' ? 'Own goal' : 'Goal'}${scorer} for ${credited.name}. ${spokenScore(score, clubs)}.`;
}
