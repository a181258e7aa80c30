import { tz } from '@date-fns/tz';
import { format, isValid, parseISO } from 'date-fns';

/**
 * The instant at which a zone's clocks show a wall time such as `2026-10-22T19:00`. Null if they
 * never do, as in the hour that is skipped in spring. Not for the phone: see `wallClock`.
 */
export function instantAt(wallTime: string, timeZone: string) {
  const date = parseISO(wallTime, { in: tz(timeZone) });
  const exists = isValid(date) && format(date, "yyyy-MM-dd'T'HH:mm") === wallTime;
  return exists ? new Date(date.getTime()).toISOString() : null;
}
