import { isOver, type Match } from '@floodlit/league/matches';

/** What changing a finished match's goals does to its result. */
export function signingWarning(match: Match) {
  if (!isOver(match)) return null;
  return match.awardReason
    ? 'The awarded score stays as it is.'
    : 'If the score changes, the result is out of the table until both captains have signed it afresh.';
}
