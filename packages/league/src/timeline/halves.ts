import { halftimeMinute, isOver, type Match } from '../matches';

/** How much of each half has been played when the clock shows `minute`, from 0 to 1. */
export function halvesPlayed(match: Match, minute: number): [first: number, second: number] {
  const share = (minutes: number) => Math.min(minutes / match.periodMinutes, 1);
  if (isOver(match)) return [1, 1];
  const halftime = halftimeMinute(match);
  return halftime ? [1, share(minute - halftime)] : [share(minute), 0];
}
