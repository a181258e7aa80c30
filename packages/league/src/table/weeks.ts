import { groupBy } from 'es-toolkit/array/groupBy';
import { daysUntil } from '../calendar';
import { byKickoff, isComing, isInPlay, kickoffOf, type Match } from '../matches';

/** Matches this close count as one round. */
export const ROUND_MS = 4 * 24 * 60 * 60_000;

/** Kick-offs this close are on one day of play. */
const SAME_DAY_MS = 12 * 60 * 60_000;

export interface SeasonWeek {
  week: number;
  /** The kick-off of its middle match, which moving a few of its matches doesn't shift. */
  date: string;
  /** The matches played in it, whatever their week number, by kick-off. */
  matches: Match[];
  /** The matches with its number that are played in another week. */
  movedAway: Match[];
}

export const isSameRound = (a: string, b: string) => Math.abs(Date.parse(a) - Date.parse(b)) < ROUND_MS;

/** The weeks that have a match, by number. */
export function weeksOf(season: readonly Match[]): SeasonWeek[] {
  const inOrder = season
    .map((match) => ({ match, at: Date.parse(kickoffOf(match)) }))
    .sort((a, b) => a.at - b.at || byKickoff(a.match, b.match));
  const rounds = Object.values(groupBy(inOrder, ({ match }) => match.week)).flatMap((numbered) => {
    const middle = numbered[Math.floor((numbered.length - 1) / 2)];
    if (!middle) return [];
    const week: SeasonWeek = {
      week: middle.match.week,
      date: kickoffOf(middle.match),
      matches: [],
      movedAway: [],
    };
    const first = numbered.find(({ at }) => middle.at - at < ROUND_MS) ?? middle;
    return { week, middleAt: middle.at, opensAt: first.at - SAME_DAY_MS };
  });
  const byNumber = new Map(rounds.map((round) => [round.week.week, round]));
  rounds.sort((a, b) => a.opensAt - b.opensAt);

  for (const { match, at } of inOrder) {
    const own = byNumber.get(match.week);
    if (!own) continue;
    const isOnDayOf = ({ middleAt }: typeof own) => Math.abs(middleAt - at) < SAME_DAY_MS;
    // Midweek rounds are closer together than a round is long.
    const isElsewhere =
      !isOnDayOf(own) && (Math.abs(own.middleAt - at) >= ROUND_MS || rounds.some(isOnDayOf));
    const hasMoved = isElsewhere && (!match.calledOff || match.actualKickoff);
    // As in fantasy, a match between two weeks belongs to the one that has begun.
    const played = (hasMoved && rounds.findLast(({ opensAt }) => opensAt <= at)) || own;
    played.week.matches.push(match);
    if (played !== own) own.week.movedAway.push(match);
  }
  return rounds.map(({ week }) => week).sort((a, b) => a.week - b.week);
}

/** The matches that say when a week starts and ends: its own, on its own days. */
const roundOf = ({ week, date, matches }: SeasonWeek) =>
  matches.filter((match) => match.week === week && isSameRound(date, kickoffOf(match)));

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

/** The weeks in which a match has yet to kick off, soonest first. */
export const comingWeeks = (weeks: readonly SeasonWeek[], now: number) =>
  inOrderOfPlay(weeks.filter(({ matches }) => matches.some((match) => isComing(match, now))));
