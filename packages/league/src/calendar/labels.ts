import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { wallClock, type Moment } from './wall-clock';

const NEAR_DAYS: Partial<Record<number, string>> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "19:05" */
export function timeLabel(moment: Moment, timeZone: string) {
  const { hours, minutes } = wallClock(moment, timeZone);
  return [hours, minutes].map((part) => String(part).padStart(2, '0')).join(':');
}

/** "Thu 22 Oct", or the day in another date-fns pattern. */
export const dayLabel = (moment: Moment, timeZone: string, pattern = 'EEE d MMM') =>
  format(wallClock(moment, timeZone).day, pattern);

/** "Thu 22 Oct, 19:05" */
export const dayAndTime = (moment: Moment, timeZone: string, dayPattern?: string) =>
  `${dayLabel(moment, timeZone, dayPattern)}, ${timeLabel(moment, timeZone)}`;

/** How many midnights lie between `now` and the moment; negative for the past. */
export const daysUntil = (moment: Moment, timeZone: string, now: number) =>
  differenceInCalendarDays(wallClock(moment, timeZone).day, wallClock(now, timeZone).day);

/** "Yesterday", "Today", "Tomorrow", or else "Thu 22 Oct". */
export const nearDayLabel = (moment: Moment, timeZone: string, now: number, pattern?: string) =>
  NEAR_DAYS[daysUntil(moment, timeZone, now)] ?? dayLabel(moment, timeZone, pattern);
