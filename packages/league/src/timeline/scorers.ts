import { groupBy } from 'es-toolkit/array/groupBy';
import { inMatchOrder, isGoal, type MatchEvent } from '../matches';
import { surnameOf } from './names';

const scorerOf = ({ playerName, playerDistinctName }: MatchEvent) =>
  playerName ? (playerDistinctName ?? surnameOf(playerName)) : 'Goal';

const minuteOf = ({ type, minute }: MatchEvent) => `${minute}'${type === 'own_goal' ? ' (OG)' : ''}`;

/** Everyone who has scored for a club, by their first goal: "Brooks 4', 36'". */
export function scorerSummary(events: readonly MatchEvent[], clubId: string) {
  const everyGoal = inMatchOrder(events).filter(isGoal);
  const byScorer = groupBy(
    everyGoal.filter((goal) => goal.clubId === clubId),
    (goal) => `${goal.playerId} ${scorerOf(goal)}`,
  );
  return Object.entries(byScorer).map(([id, goals]) => ({
    id,
    label: goals.map((goal, at) => (at === 0 ? `${scorerOf(goal)} ` : '') + minuteOf(goal)).join(', '),
    isLatest: goals.at(-1) === everyGoal.at(-1),
  }));
}
