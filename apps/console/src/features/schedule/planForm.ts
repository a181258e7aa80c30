import { dayLabel } from '@floodlit/league/calendar';
import { ScheduleEntry, timesNeeded, timesProblem } from '@floodlit/league/schedule';
import { millisecondsInWeek } from 'date-fns/constants';
import { clamp, range } from 'es-toolkit';
import { feed } from '@/state';

const CHANGEOVER_MINUTES = 10;

export type PlanValues = Pick<ScheduleEntry, 'firstDate' | 'times' | 'skipDates' | 'avoid'> & {
  legs: string;
};

/** By season, so that a look at the clubs or the rules loses nothing that was typed. */
export const typedPlans = new Map<string, PlanValues>();

/** A week from today, with just enough times on the quarter hour: from 18:00, or earlier if the last would be after 22:00. */
export function firstValues(clubCount: number, periodMinutes: number, timeZone: string): PlanValues {
  const count = timesNeeded(clubCount);
  const gap = Math.ceil((2 * periodMinutes + CHANGEOVER_MINUTES) / 15) * 15;
  const first = clamp(22 * 60 - (count - 1) * gap, 0, 18 * 60);
  const times = range(count).map((index) =>
    new Date((first + index * gap) * 60_000).toISOString().slice(11, 16),
  );
  const firstDate = dayLabel(feed.clock.now() + millisecondsInWeek, timeZone, 'yyyy-MM-dd');
  return { firstDate, legs: '2', times, skipDates: [], avoid: [] };
}

/** The route's schema with the season's own limits. An error about the times as a whole is named `slots`. */
export const planSchema = (clubCount: number, periodMinutes: number) =>
  ScheduleEntry.superRefine(({ firstDate, times, skipDates }, context) => {
    const problem = timesProblem(times, clubCount, periodMinutes);
    if (problem) context.addIssue({ code: 'custom', path: ['slots'], message: problem });
    for (const [index, day] of skipDates.entries()) {
      if (day >= firstDate && (Date.parse(day) - Date.parse(firstDate)) % millisecondsInWeek === 0) continue;
      const message = 'No match falls on this date. Choose a match day.';
      context.addIssue({ code: 'custom', path: ['skipDates', index], message });
    }
  });
