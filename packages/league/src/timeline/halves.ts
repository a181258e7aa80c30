import { clockMinute, isOver, type Match, type MatchEvent } from '../matches';

/** The minute that the clock showed at an earlier time, even if the match has ended since. */
const minuteAt = (match: Match, instant: string) =>
  clockMinute({ ...match, fulltimeAt: null }, Date.parse(instant)) ?? 1;

/** Both halves share the minute on which the clock froze, so the time of recording decides there. */
export const isInSecondHalf = (match: Match, { minute, recordedAt }: MatchEvent) =>
  match.resumedAt !== null &&
  minute >= minuteAt(match, match.resumedAt) &&
  Date.parse(recordedAt) >= Date.parse(match.resumedAt);

/** How much of each half has been played when the clock shows `minute`, from 0 to 1. */
export function halvesPlayed(match: Match, minute: number): [first: number, second: number] {
  const share = (minutes: number) => Math.min(minutes / match.periodMinutes, 1);
  if (isOver(match)) return [1, 1];
  if (!match.halftimeAt) return [share(minute), 0];
  return [1, share(minute - minuteAt(match, match.halftimeAt))];
}
