import { inMatchOrder, isGoal, type MatchEvent } from '../matches';
import { surnameOf } from './names';

const goalLabel = ({ type, playerName, playerDistinctName, minute }: MatchEvent) =>
  `${playerName ? (playerDistinctName ?? surnameOf(playerName)) : 'Goal'} ${minute}'${type === 'own_goal' ? ' (OG)' : ''}`;

/**
 * A club's goals for one line of about `room` characters: all of them if they fit, or else the
 * latest and how many more there are.
 */
export function scorerSummary(events: readonly MatchEvent[], clubId: string, room: number) {
  const everyGoal = inMatchOrder(events).filter(isGoal);
  const goals = everyGoal
    .filter((goal) => goal.clubId === clubId)
    .map((goal) => ({ id: goal.id, label: goalLabel(goal), isLatest: goal === everyGoal.at(-1) }));
  const named = goals.map(({ label }) => label).join(', ').length <= room ? goals : goals.slice(-1);
  return { named, more: goals.length - named.length };
}
