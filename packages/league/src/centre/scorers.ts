import { groupBy } from 'es-toolkit/array/groupBy';
import { inMatchOrder, isGoal, type Snapshot } from '../matches';
import { surnameOf } from '../timeline';

/** A line for each of a club's scorers, such as "Brooks 12', 40'". An awarded score has no scorers. */
export function scorerLines(match: Snapshot, clubId: string) {
  if (match.awardReason) return [];
  const goals = inMatchOrder(match.events).filter((event) => isGoal(event) && event.clubId === clubId);
  return Object.values(groupBy(goals, ({ type, playerId }) => `${type} ${playerId}`)).map((own) =>
    own
      .map(({ type, minute, playerName, playerDistinctName }, index) => {
        const name = playerName ? (playerDistinctName ?? surnameOf(playerName)) : 'Goal';
        return `${index === 0 ? `${name} ` : ''}${minute}'${type === 'own_goal' ? ' (OG)' : ''}`;
      })
      .join(', '),
  );
}
