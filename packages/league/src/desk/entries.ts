import { involves, isGoal, type Sides } from '../matches';
import type { EventEntry } from './contract';

/** Why this can't be a goal or a card of the match, or null. */
export function entryProblem(match: Sides, entry: EventEntry) {
  const { type, clubId, playerId, assistId } = entry;
  if (!involves(match, clubId)) return "That club isn't playing in this match.";
  if (!isGoal(entry) && !playerId) return 'Name the player who got the card.';
  if (assistId && type !== 'goal') return "An own goal or a card can't have an assist.";
  if (assistId && assistId === playerId) return "A scorer can't assist their own goal.";
  return null;
}
