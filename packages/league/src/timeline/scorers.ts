import { groupBy } from 'es-toolkit/array/groupBy';
import { inMatchOrder, isGoal, type MatchEvent } from '../matches';
import { surnameOf } from './names';

const scorerOf = ({ playerName, playerDistinctName }: MatchEvent) =>
  playerName ? (playerDistinctName ?? surnameOf(playerName)) : 'Goal';

const minuteOf = ({ type, minute }: MatchEvent) => `${minute}'${type === 'own_goal' ? ' (OG)' : ''}`;

/** Everyone who has scored for a club, by their first goal, with `minutes` such as "4', 36'". */
export function scorerSummary(events: readonly MatchEvent[], clubId: string) {
  const everyGoal = inMatchOrder(events).filter(isGoal);
  const byScorer = groupBy(
    everyGoal.filter((goal) => goal.clubId === clubId),
    (goal) => `${goal.playerId} ${scorerOf(goal)}`,
  );
  return Object.values(byScorer).flatMap((goals) =>
    goals[0]
      ? {
          id: goals[0].id,
          name: scorerOf(goals[0]),
          minutes: goals.map(minuteOf).join(', '),
          isLatest: goals.at(-1) === everyGoal.at(-1),
        }
      : [],
  );
}
