import { MAX_MINUTE, type Match } from './match';

export const MINUTE_MS = 60_000;

export type WhistleTimes = Pick<Match, 'actualKickoff' | 'halftimeAt' | 'resumedAt' | 'fulltimeAt'>;
export type ClockTimes = WhistleTimes & Pick<Match, 'stoppages' | 'abandonedAt'>;

/** Why play is stopped, if it is. */
export const currentStoppage = ({ stoppages, abandonedAt, fulltimeAt }: ClockTimes) =>
  abandonedAt || fulltimeAt ? undefined : stoppages.find(({ resumedAt }) => !resumedAt);

/** When the clock froze; null while it runs. */
export const frozenAt = (match: ClockTimes) =>
  match.fulltimeAt ??
  match.abandonedAt ??
  currentStoppage(match)?.stoppedAt ??
  (match.resumedAt ? null : match.halftimeAt);

/** Half-time and the stoppages, earliest first. Correcting a whistle can make two overlap. */
const breaksOf = ({ halftimeAt, resumedAt, stoppages }: ClockTimes) =>
  [...(halftimeAt ? [{ stoppedAt: halftimeAt, resumedAt }] : []), ...stoppages]
    .map((pause) => ({
      from: Date.parse(pause.stoppedAt),
      to: pause.resumedAt ? Date.parse(pause.resumedAt) : Infinity,
    }))
    .sort((a, b) => a.from - b.from);

/** How long the ball had been in play at `time`. */
export function playedMsAt(match: ClockTimes, time: number) {
  if (!match.actualKickoff) return 0;
  const end = match.fulltimeAt ?? match.abandonedAt;
  const until = end ? Math.min(time, Date.parse(end)) : time;
  let played = 0;
  let since = Date.parse(match.actualKickoff);
  for (const { from, to } of breaksOf(match)) {
    played += Math.max(0, Math.min(from, until) - since);
    since = Math.max(since, to);
  }
  return played + Math.max(0, until - since);
}

/** The minute that the clock showed at an earlier time. */
export const minuteAt = (match: ClockTimes, time: number | string) =>
  Math.floor(playedMsAt(match, new Date(time).getTime()) / MINUTE_MS) + 1;

/** The time of the last thing that started or stopped the clock. */
export function lastClockChange(match: ClockTimes) {
  const { actualKickoff, halftimeAt, resumedAt, fulltimeAt, abandonedAt, stoppages } = match;
  const stops = stoppages.map((stoppage) => stoppage.resumedAt ?? stoppage.stoppedAt);
  const times = [actualKickoff, halftimeAt, resumedAt, fulltimeAt, abandonedAt, ...stops];
  return Math.max(...times.map((at) => (at ? Date.parse(at) : 0)));
}

// A `now` slightly behind the last whistle must not run the clock backwards.
const playedMs = (match: ClockTimes, now: number) =>
  match.actualKickoff ? playedMsAt(match, Math.max(now, lastClockChange(match))) : null;

/** The minute on the clock at server time `now`; null before kick-off. */
export function clockMinute(match: ClockTimes, now: number) {
  const played = playedMs(match, now);
  return played === null ? null : Math.floor(played / MINUTE_MS) + 1;
}

/** How long until the minute turns over; null while the clock is stopped. */
export function msToNextMinute(match: ClockTimes, now: number) {
  const played = playedMs(match, now);
  return played === null || frozenAt(match) ? null : MINUTE_MS - (played % MINUTE_MS);
}

/** The minute that a record gets when its author gives none. */
export const defaultMinute = (match: ClockTimes, now: number) =>
  Math.min(clockMinute(match, now) ?? 1, MAX_MINUTE);
