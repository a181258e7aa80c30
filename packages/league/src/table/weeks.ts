import { daysUntil } from '../calendar';
import { byKickoff, isInPlay, kickoffOf, type Match } from '../matches';

/** Matches this close count as one round. */
export const ROUND_MS = 4 * 24 * 60 * 60_000;

export interface SeasonWeek {
  week: number;
  /** The kick-off of its middle match, which moving a few of its matches doesn't shift. */
  date: string;
  /** By kick-off. */
  matches: Match[];
}

/** The weeks that have a match, by number. */
export function weeksOf(season: readonly Match[]): SeasonWeek[] {
  const byWeek = new Map<number, Match[]>();
  for (const match of season) byWeek.set(match.week, [...(byWeek.get(match.week) ?? []), match]);
  return [...byWeek]
    .flatMap(([week, matches]) => {
      const middle = matches.sort(byKickoff)[Math.floor((matches.length - 1) / 2)];
      return middle ? [{ week, date: kickoffOf(middle), matches }] : [];
    })
    .sort((a, b) => a.week - b.week);
}

export const isInRoundOf = (date: string, match: Match) =>
  Math.abs(Date.parse(kickoffOf(match)) - Date.parse(date)) < ROUND_MS;

/** A week's matches, without those postponed or brought forward to another date. */
const roundOf = ({ date, matches }: SeasonWeek) => matches.filter((match) => isInRoundOf(date, match));

// By date and not by number, since a whole week may be postponed too.
const inOrderOfPlay = (weeks: readonly SeasonWeek[]) =>
  [...weeks].sort((a, b) => Date.parse(a.date) - Date.parse(b.date));

/** The weeks whose last day hasn't passed, soonest first. */
function remainingWeeks(weeks: readonly SeasonWeek[], now: number, timeZone: string) {
  const isStillOn = (match: Match) => {
    const sinceKickoff = now - Date.parse(kickoffOf(match));
    // The calendar is slow on a phone, so only the last few days ask it.
    if (sinceKickoff > ROUND_MS) return false;
    return sinceKickoff <= 0 || isInPlay(match) || daysUntil(kickoffOf(match), timeZone, now) === 0;
  };
  return inOrderOfPlay(weeks.filter((week) => roundOf(week).some(isStillOn)));
}

/** The week being played, until its last day ends; then the next; after the season, the last. */
export const currentWeek = (weeks: readonly SeasonWeek[], now: number, timeZone: string) =>
  remainingWeeks(weeks, now, timeZone)[0] ?? inOrderOfPlay(weeks).at(-1);

/** The weeks that have yet to kick off, soonest first. */
export const comingWeeks = (weeks: readonly SeasonWeek[], now: number, timeZone: string) =>
  remainingWeeks(weeks, now, timeZone).filter((week) => roundOf(week).every((match) => !match.actualKickoff));
