import { TZDate } from '@date-fns/tz';
import type { Arena, Match, Sides } from '@floodlit/league/matches';
import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { set } from 'date-fns/set';
import { range } from 'es-toolkit';
import { sampleId } from './chance';
import { sampleClubId } from './clubs';

export type SampleMatch = Omit<Match, 'rev'>;

interface Programme {
  season: string;
  weeks: number;
  thisWeek: number;
  timeZone: string;
  /** When the match now in play in each arena kicked off. */
  kickedOffAt: Record<Arena, Date>;
  /** How many matches each arena has finished today. */
  finishedToday: number;
}

// The circle method: one club stays put and the others move round a seat each week.
const HUB = sampleClubId('GAS');
const CIRCLE = 'ORC COP DUN LAR ASH JUN BRK HIG IRO MAR SAL ELM FER NOR KIL'.split(' ').map(sampleClubId);
/** This week's pairs from the two in play onward, Arena A and B in turn. */
const RUNNING_ORDER = [3, 1, 2, 4, 5, 6, 0, 7];
const FIRST_KICKOFF = { A: { hours: 18, minutes: 0 }, B: { hours: 18, minutes: 15 } };

const UNPLAYED = {
  status: 'scheduled',
  actualKickoff: null,
  halftimeAt: null,
  resumedAt: null,
  fulltimeAt: null,
  homeGoals: 0,
  awayGoals: 0,
  awardReason: null,
  streamUrl: null,
  periodMinutes: 25,
} as const;

function around<Item>(items: readonly Item[], steps: number) {
  const item = items.at(steps % items.length);
  if (item === undefined) throw new Error('An empty circle has no seats.');
  return item;
}

function sidesOf(pair: number, week: number, thisWeek: number): Sides {
  const legOf = (ofWeek: number) => Math.floor((ofWeek - 1) / CIRCLE.length);
  const legsOn = legOf(week) - legOf(thisWeek);
  const turn = week - thisWeek - legsOn * CIRCLE.length;
  const one = around(CIRCLE, turn + pair);
  const other = pair === 0 ? HUB : around(CIRCLE, turn - pair);
  const isReversed = ((pair === 0 ? turn : pair + 1) + legsOn) % 2 !== 0;
  return isReversed ? { homeId: other, awayId: one } : { homeId: one, awayId: other };
}

/** Today's matches follow the ones in play by the hour, whatever the time. Other weeks' are in the evening. */
function firstKickoff(week: number, arena: Arena, programme: Programme) {
  const { thisWeek, timeZone, kickedOffAt, finishedToday } = programme;
  const due = (at: Date) => roundToNearestMinutes(at, { nearestTo: 5, roundingMethod: 'floor' });
  if (week === thisWeek) return addHours(due(kickedOffAt[arena]), -finishedToday).getTime();
  const day = addWeeks(new TZDate(due(kickedOffAt.A), timeZone), week - thisWeek);
  return set(day, FIRST_KICKOFF[arena]).getTime();
}

function drawWeek(week: number, programme: Programme) {
  const { season, thisWeek, finishedToday } = programme;
  const opensAt = { A: firstKickoff(week, 'A', programme), B: firstKickoff(week, 'B', programme) };
  return RUNNING_ORDER.map((_, place): SampleMatch => {
    // Three places on each week, so that clubs share the arenas and the late kick-offs.
    const pair = around(RUNNING_ORDER, place + 3 * (week - thisWeek) - 2 * finishedToday);
    const arena = place % 2 === 0 ? 'A' : 'B';
    return {
      ...UNPLAYED,
      ...sidesOf(pair, week, thisWeek),
      id: sampleId('match', week, pair),
      season,
      week,
      arena,
      scheduledKickoff: addHours(opensAt[arena], Math.floor(place / 2)).toISOString(),
    };
  });
}

/** A season in which each club meets each other once every 15 weeks, with nothing played yet. */
export const drawFixtures = (programme: Programme) =>
  range(1, programme.weeks + 1).flatMap((week) => drawWeek(week, programme));
