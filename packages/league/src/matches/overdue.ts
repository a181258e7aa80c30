import { frozenAt, lastClockChange, MINUTE_MS, playedMsAt } from './clock';
import { isInPlay, isToBePlayed, MAX_MINUTE, type Match } from './match';

const LONGEST_DELAY_MS = 3 * 60 * MINUTE_MS;
const WHISTLE_PROMPT_MINUTES = 10;

/** When time alone will make a match "Not played" or "Awaiting result". Infinity if it never will. */
export function lapsesAt(match: Match) {
  if (isToBePlayed(match)) return Date.parse(match.scheduledKickoff) + LONGEST_DELAY_MS;
  if (!isInPlay(match)) return Infinity;
  const since = lastClockChange(match);
  // A frozen clock would never pass the last minute.
  return since + (frozenAt(match) ? LONGEST_DELAY_MS : MAX_MINUTE * MINUTE_MS - playedMsAt(match, since));
}

export const isOverdue = (match: Match, now: number) => now >= lapsesAt(match);

export const isNotPlayed = (match: Match, now: number) => isToBePlayed(match) && isOverdue(match, now);

export const isComing = (match: Match, now: number) => isToBePlayed(match) && !isOverdue(match, now);

/** Its scheduled kick-off is still to come, and at most `ms` away. */
export function startsWithin(match: Match, ms: number, now: number) {
  const left = Date.parse(match.scheduledKickoff) - now;
  return isToBePlayed(match) && left > 0 && left <= ms;
}

export const isAwaitingResult = (match: Match, now: number) => isInPlay(match) && isOverdue(match, now);

export const isLive = (match: Match, now: number) => isInPlay(match) && !isOverdue(match, now);

/** The whistle that should have ended this half ten minutes of play ago, if any. */
export function overdueWhistle(match: Match, now: number) {
  if (match.status !== 'live') return null;
  const before = match.resumedAt ? playedMsAt(match, Date.parse(match.resumedAt)) : 0;
  const minutes = (playedMsAt(match, now) - before) / MINUTE_MS - WHISTLE_PROMPT_MINUTES;
  if (minutes < match.periodMinutes) return null;
  return match.resumedAt || minutes >= 2 * match.periodMinutes ? 'fulltime' : 'halftime';
}
