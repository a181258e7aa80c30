import { TZDate } from '@date-fns/tz';
import { NEW_MATCH, type Arena, type Match, type Sides } from '@floodlit/league/matches';
import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { set } from 'date-fns/set';
import { mapValues, range } from 'es-toolkit';
import { sampleClubId } from './clubs';

export type SampleMatch = Omit<Match, 'rev'> & { seasonId: string };

interface Programme {
  season: string;
  seasonId: string;
  /** An even number of clubs, by short name. The first stays put and the others move round a seat each week. */
  seating: string[];
  weeks: number;
  thisWeek: number;
  timeZone: string;
  /** When the match now in play in each arena kicked off. */
  kickedOffAt: Record<Arena, Date>;
  /** How many matches each arena has finished today. */
  finishedToday: number;
  matchIdOf: (week: number, pair: number) => string;
}

/** This week's pairs from the two in play onward, Arena A and B in turn. */
const RUNNING_ORDER = [3, 1, 2, 4, 5, 6, 0, 7];
const FIRST_KICKOFF = { A: { hours: 18, minutes: 0 }, B: { hours: 18, minutes: 15 } };

function around<Item>(items: readonly Item[], steps: number) {
  const item = items.at(steps % items.length);
  if (item === undefined) throw new Error('An empty circle has no seats.');
  return item;
}

function sidesOf(pair: number, week: number, { seating, thisWeek }: Programme): Sides {
  const circle = seating.slice(1);
  const legOf = (ofWeek: number) => Math.floor((ofWeek - 1) / circle.length);
  const legsOn = legOf(week) - legOf(thisWeek);
  const turn = week - thisWeek - legsOn * circle.length;
  const one = sampleClubId(around(circle, turn + pair));
  const other = sampleClubId(pair === 0 ? around(seating, 0) : around(circle, turn - pair));
  const isReversed = ((pair === 0 ? turn : pair + 1) + legsOn) % 2 !== 0;
  return isReversed ? { homeId: other, awayId: one } : { homeId: one, awayId: other };
}

/** Each arena's usual first kick-off on this day. */
export const eveningOf = (day: Date, timeZone: string) =>
  mapValues(
    FIRST_KICKOFF,
    (time) => new Date(+set(new TZDate(day, timeZone), { ...time, seconds: 0, milliseconds: 0 })),
  );

/** Today's matches follow the ones in play by the hour, whatever the time. Other weeks' are in the evening. */
function firstKickoffs(week: number, { thisWeek, timeZone, kickedOffAt, finishedToday }: Programme) {
  const due = (at: Date) => roundToNearestMinutes(at, { nearestTo: 5, roundingMethod: 'floor' });
  if (week === thisWeek) return mapValues(kickedOffAt, (at) => addHours(due(at), -finishedToday));
  return eveningOf(addWeeks(new TZDate(due(kickedOffAt.A), timeZone), week - thisWeek), timeZone);
}

function drawWeek(week: number, programme: Programme) {
  const { season, seasonId, seating, thisWeek, finishedToday, matchIdOf } = programme;
  const pairs = RUNNING_ORDER.filter((pair) => pair < seating.length / 2);
  const opensAt = firstKickoffs(week, programme);
  return pairs.map((_, place): SampleMatch => {
    // Three places on each week, so that clubs share the arenas and the late kick-offs.
    const pair = around(pairs, place + 3 * (week - thisWeek) - 2 * finishedToday);
    const arena = place % 2 === 0 ? 'A' : 'B';
    return {
      ...NEW_MATCH,
      periodMinutes: 25,
      ...sidesOf(pair, week, programme),
      id: matchIdOf(week, pair),
      season,
      seasonId,
      week,
      arena,
      scheduledKickoff: addHours(opensAt[arena], Math.floor(place / 2)).toISOString(),
    };
  });
}

/** A round robin by the circle method, repeated for as many weeks as there are, with nothing played yet. */
export const drawFixtures = (programme: Programme) =>
  range(1, programme.weeks + 1).flatMap((week) => drawWeek(week, programme));
