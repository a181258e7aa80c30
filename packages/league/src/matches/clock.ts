import { MAX_MINUTE, type Match } from './match';

const MINUTE_MS = 60_000;

export type WhistleTimes = Pick<Match, 'actualKickoff' | 'halftimeAt' | 'resumedAt' | 'fulltimeAt'>;

const stoppedAt = ({ halftimeAt, resumedAt, fulltimeAt }: WhistleTimes) =>
  fulltimeAt ?? (resumedAt ? null : halftimeAt);

function playedMs(match: WhistleTimes, now: number) {
  const { actualKickoff, halftimeAt, resumedAt } = match;
  if (!actualKickoff) return null;
  const stop = stoppedAt(match);
  // A `now` slightly behind the last whistle must not run the clock backwards.
  const until = stop ? Date.parse(stop) : Math.max(now, Date.parse(resumedAt ?? actualKickoff));
  const breakMs = halftimeAt && resumedAt ? Date.parse(resumedAt) - Date.parse(halftimeAt) : 0;
  return until - Date.parse(actualKickoff) - breakMs;
}

/** The minute on the clock at server time `now`; null before kick-off. */
export function clockMinute(match: WhistleTimes, now: number) {
  const played = playedMs(match, now);
  return played === null ? null : Math.floor(played / MINUTE_MS) + 1;
}

/** How long until the minute turns over; null while the clock is stopped. */
export function msToNextMinute(match: WhistleTimes, now: number) {
  const played = playedMs(match, now);
  return played === null || stoppedAt(match) ? null : MINUTE_MS - (played % MINUTE_MS);
}

/** The minute that a record gets when its author gives none. */
export const defaultMinute = (match: WhistleTimes, now: number) =>
  Math.min(clockMinute(match, now) ?? 1, MAX_MINUTE);
