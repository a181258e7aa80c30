import { daysUntil } from '@floodlit/league/calendar';
import { isComing, isInPlay, isLive, kickoffOf, type Match } from '@floodlit/league/matches';

/**
 * What one arena's desk shows: the match in play or else the next one due, and the others of that day and
 * of today. A match that is awaiting its result gives way to one that is due today. Takes matches by kick-off.
 */
export function programmeOf(matches: readonly Match[], now: number, timeZone: string) {
  const dayOf = (match: Match) => daysUntil(kickoffOf(match), timeZone, now);
  const inPlay = matches.find(isInPlay);
  const next = matches.find((match) => isComing(match, now));
  const isNextDue = next && dayOf(next) <= 0;
  const isPlaying = inPlay && isLive(inPlay, now);
  const current = isNextDue && !isPlaying ? next : (inPlay ?? next);
  const night = isPlaying ? inPlay : next;
  const days = night ? [0, dayOf(night)] : [0];
  const endedToday = ({ fulltimeAt }: Match) => !!fulltimeAt && daysUntil(fulltimeAt, timeZone, now) === 0;
  const isListed = (match: Match) => match === inPlay || days.includes(dayOf(match)) || endedToday(match);
  return { current, others: matches.filter((match) => match !== current && isListed(match)) };
}
