import {
  frozenAt,
  halftimeMinute,
  isAwaitingResult,
  lastClockChange,
  MINUTE_MS,
  overdueWhistle,
  playedMsAt,
  type Match,
  type Snapshot,
} from '@floodlit/league/matches';

function sinceLastChange(match: Match, time: number, now: number) {
  return new Date(Math.max(lastClockChange(match), Math.min(time, now))).toISOString();
}

/** When a half or the match would have ended had it run to time, or `now` if it still has time to run. */
export function dueTimeOf(match: Match | Snapshot, whistle: 'halftime' | 'fulltime', now: number) {
  const halfMs = match.periodMinutes * MINUTE_MS;
  const firstHalfMs = match.resumedAt ? playedMsAt(match, Date.parse(match.resumedAt)) : halfMs;
  const eventsMs = 'events' in match ? match.events.map(({ minute }) => (minute - 1) * MINUTE_MS) : [];
  const dueMs = whistle === 'halftime' ? halfMs : Math.max(firstHalfMs + halfMs, ...eventsMs);
  return frozenAt(match) ?? sinceLastChange(match, now - playedMsAt(match, now) + dueMs, now);
}

/** The whistle that the desk seems to have forgotten. */
export const missedWhistle = (match: Match, now: number) =>
  isAwaitingResult(match, now) ? 'fulltime' : overdueWhistle(match, now);

/** When the second half began, for a match still at half-time whose clock should show `minute` by now. */
export const restartTimeOf = (match: Match, minute: number, now: number) =>
  sinceLastChange(match, now - (minute - (halftimeMinute(match) ?? minute)) * MINUTE_MS, now);
