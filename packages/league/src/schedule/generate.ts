import { addWeeks } from 'date-fns/addWeeks';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { sortBy } from 'es-toolkit';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';
import { v5 } from 'uuid';
import { Arena } from '../matches';
import { instantAt } from '../zoned';
import type { PlannedMatch, ScheduleEntry } from './contract';
import { clubCountProblem, timesProblem } from './problems';
import { pairRounds } from './rounds';
import { shareSlots } from './slots';

interface Plan extends Omit<ScheduleEntry, 'digest'> {
  seasonId: string;
  clubIds: string[];
  periodMinutes: number;
  timeZone: string;
}

function matchDays({ firstDate, skipDates }: Plan, count: number) {
  const days: string[] = [];
  for (let week = 0; days.length < count; week++) {
    const day = formatISO(addWeeks(parseISO(firstDate), week), { representation: 'date' });
    if (!skipDates.includes(day)) days.push(day);
  }
  return days;
}

/** Null if the clocks go forward past one of the times, or bring two of them too close. */
function kickoffsOn(day: string, times: string[], { timeZone, periodMinutes }: Plan) {
  const kickoffs: string[] = [];
  let freeAt = 0;
  for (const time of times) {
    const kickoff = instantAt(`${day}T${time}`, timeZone);
    if (!kickoff || Date.parse(kickoff) < freeAt) return null;
    freeAt = Date.parse(kickoff) + 2 * periodMinutes * 60_000;
    kickoffs.push(kickoff);
  }
  return kickoffs;
}

/** A weekly season in the order of play. The same plan always gives the same matches, ids included. */
export function generateSchedule(plan: Plan): { matches: PlannedMatch[] } | { problem: string } {
  const { clubIds, avoid } = plan;
  const times = [...plan.times].sort();
  const problem = clubCountProblem(clubIds.length) ?? timesProblem(times, clubIds.length, plan.periodMinutes);
  if (problem) return { problem };
  if (avoid.some(({ clubId }) => !clubIds.includes(clubId)))
    return { problem: "A club that asks to avoid a time isn't playing in this season." };

  const rounds = pairRounds(clubIds.length, plan.legs);
  const days = matchDays(plan, rounds.length);
  const kickoffs = days.map((day) => kickoffsOn(day, times, plan));
  const shortDay = days[kickoffs.indexOf(null)];
  if (shortDay)
    return { problem: `The clocks go forward on ${shortDay}, so these times don't fit. Skip that date.` };

  const generator = mersenne(plan.seed);
  const random = () => uniformFloat32(generator);
  const lots = [...clubIds].sort().map((id) => ({ id, lot: random() }));
  const drawn = sortBy(lots, ['lot']).map(({ id }) => id);
  const avoided = drawn.map((id) =>
    times.flatMap((time, index) =>
      avoid.some((wish) => wish.clubId === id && wish.time === time) ? index : [],
    ),
  );

  const matches = shareSlots({ rounds, timeCount: times.length, avoided, random }).flatMap((round, index) =>
    round.map(({ pairing: [home, away], time, arena }) => {
      const match = {
        week: index + 1,
        scheduledKickoff: kickoffs[index]![time]!,
        arena: Arena.options[arena]!,
        homeId: drawn[home]!,
        awayId: drawn[away]!,
      };
      return { id: v5(Object.values(match).join(), plan.seasonId), ...match };
    }),
  );
  return { matches };
}
