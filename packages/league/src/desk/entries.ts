import { involves, isGoal, type Sides, type Snapshot } from '../matches';
import type { EventEntry } from './contract';
import { EntryRefused } from './refusal';

// The caller's "now" may be a little ahead of the server's.
const CLOCK_SLACK_MS = 2_000;

/** The fields that an entry changes. A list is given whole. */
export type SnapshotPatch = Partial<Omit<Snapshot, 'id' | 'rev' | 'season' | 'seasonId'>>;

/** The time that an entry gives, or else `now`, as it is stored. */
export function pastInstant(subject: string, at: string | undefined, now: number) {
  const time = at ? Date.parse(at) : now;
  if (time > now + CLOCK_SLACK_MS) throw new EntryRefused('invalid', `${subject} can't be in the future.`);
  return new Date(Math.min(time, now)).toISOString();
}

/** Why this can't be a goal or a card of the match, or null. */
export function entryProblem(match: Sides, entry: EventEntry) {
  const { type, clubId, playerId, assistId } = entry;
  if (!involves(match, clubId)) return "That club isn't playing in this match.";
  if (!isGoal(entry) && !playerId) return 'Name the player who got the card.';
  if (assistId && type !== 'goal') return "An own goal or a card can't have an assist.";
  if (assistId && assistId === playerId) return "A scorer can't assist their own goal.";
  return null;
}
