import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { subHours } from 'date-fns/subHours';

/**
 * The instant at which a zone's clocks first show a wall time such as `2026-10-22T19:00`. Null if
 * they never do, as in the hour that is skipped in spring. Not for the phone: see `wallClock`.
 */
export function instantAt(wallTime: string, timeZone: string) {
  const date = parseISO(wallTime, { in: tz(timeZone) });
  if (!isValid(date)) return null;
  // In the hour that autumn repeats, the library's pick depends on the machine's own zone.
  const first = [subHours(date, 1), date].find((moment) => format(moment, "yyyy-MM-dd'T'HH:mm") === wallTime);
  return first ? new Date(first.getTime()).toISOString() : null;
}
