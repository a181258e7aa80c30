import { minuteAt, type ClockTimes } from './clock';
import type { Half, Match, MatchEvent } from './match';

/** The minute on which the clock froze for half-time. Both halves have a part of it. */
export const halftimeMinute = (match: ClockTimes) =>
  match.halftimeAt ? minuteAt(match, match.halftimeAt) : null;

/** The half in which a minute lies; null for the one that the halves share. */
export function halfOfMinute(match: ClockTimes, minute: number): Half | null {
  const shared = halftimeMinute(match) ?? Infinity;
  if (minute === shared) return null;
  return minute < shared ? 1 : 2;
}

/** The half that the desk gave an event, or else the one that the whistles, its minute and its time give. */
export function halfOf(
  match: ClockTimes,
  { half, minute, recordedAt }: Pick<MatchEvent, 'half' | 'minute' | 'recordedAt'>,
): Half {
  const { halftimeAt, resumedAt } = match;
  if (!halftimeAt) return 1;
  if (half) return half;
  const recorded = Date.parse(recordedAt);
  if (recorded < Date.parse(halftimeAt)) return 1;
  // In the shared minute, an event entered long after the restart is one that was missed before the break.
  const isJustAfterRestart =
    resumedAt && recorded >= Date.parse(resumedAt) && minuteAt(match, recordedAt) <= minute + 1;
  return halfOfMinute(match, minute) ?? (isJustAfterRestart ? 2 : 1);
}

/** The whistle that an event in this minute shows to have been forgotten. */
export const missingWhistle = (match: Match, minute: number) =>
  match.status === 'halftime' && halfOfMinute(match, minute) === 2 ? 'resume' : null;
