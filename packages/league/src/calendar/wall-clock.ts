/** An ISO instant, or milliseconds since the epoch. */
export type Moment = string | number;

// Making a formatter is slow on a phone, and a fixture list asks hundreds of times.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string) {
  const made = formatters.get(timeZone);
  if (made) return made;
  // On iOS, Hermes refuses some zones, even the phone's own, until a formatter has used that by default.
  new Intl.DateTimeFormat('en-US');
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  });
  formatters.set(timeZone, formatter);
  return formatter;
}

/**
 * What the calendar and the clock show in a time zone. It asks Intl for digits only, which Hermes
 * gives on both phones; @date-fns/tz would need the FormatJS polyfills and their zone data there.
 */
export function wallClock(moment: Moment, timeZone: string) {
  const digits = formatterFor(timeZone).format(new Date(moment)).match(/\d+/g) ?? [];
  const [month = NaN, day = NaN, year = NaN, hours = NaN, minutes = NaN] = digits.map(Number);
  // Noon exists on every day in the device's own zone. Some engines call midnight 24:00.
  return { day: new Date(year, month - 1, day, 12), hours: hours % 24, minutes };
}
