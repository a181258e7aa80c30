import { dayLabel, timeLabel } from '@floodlit/league/calendar';
import type { Match, MatchEvent, Score, Stage } from '@floodlit/league/matches';
import type { Opponents } from './clubs';

const STAGES: Record<Exclude<Stage, 'scheduled'>, string> = {
  live: 'Live',
  halftime: 'Half-time',
  fulltime: 'Full time, provisional',
  disputed: 'Full time, provisional and disputed',
  signed: 'Full time',
};

export const spokenScore = ({ homeGoals, awayGoals }: Score, { home, away }: Opponents) =>
  `${home.name} ${homeGoals}, ${away.name} ${awayGoals}`;

export function spokenMatch(match: Match, clubs: Opponents, timeZone: string) {
  const due = match.scheduledKickoff;
  const state =
    match.status === 'scheduled'
      ? `${clubs.home.name} v ${clubs.away.name}. ${dayLabel(due, timeZone)} ${timeLabel(due, timeZone)}`
      : `${spokenScore(match, clubs)}. ${STAGES[match.status]}`;
  return `${state}, Arena ${match.arena}`;
}

export function spokenGoal({ type, clubId, playerName }: MatchEvent, score: Score, clubs: Opponents) {
  const credited = clubId === clubs.home.id ? clubs.home : clubs.away;
  const scorer = playerName ? ` by ${playerName}` : '';
  return `${type === 'own_goal' ? 'Own goal' : 'Goal'}${scorer} for ${credited.name}. ${spokenScore(score, clubs)}.`;
}
