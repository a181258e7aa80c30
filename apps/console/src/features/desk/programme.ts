import { daysUntil } from '@floodlit/league/calendar';
import { isInPlay, isToBePlayed, kickoffOf, type Match } from '@floodlit/league/matches';

/** An evening that runs late may run past midnight. */
const STILL_DUE_MS = 4 * 60 * 60_000;

/**
 * What one arena's desk shows: the match in play or else the next one due, and the others of that day
 * and of today. A match left unplayed on an earlier day doesn't stand in the way. Takes matches by kick-off.
 */
export function programmeOf(matches: readonly Match[], now: number, timeZone: string) {
  const dayOf = (match: Match) => daysUntil(kickoffOf(match), timeZone, now);
  const isDue = (match: Match) => Date.parse(kickoffOf(match)) > now - STILL_DUE_MS || dayOf(match) === 0;
  const unplayed = matches.filter(isToBePlayed);
  const current = matches.find(isInPlay) ?? unplayed.find(isDue) ?? unplayed[0];
  const days = current ? [0, dayOf(current)] : [0];
  return { current, others: matches.filter((match) => match !== current && days.includes(dayOf(match))) };
}
