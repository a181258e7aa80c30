import { tz } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { dayLabel, daysUntil, nearDayLabel, timeLabel } from './labels';

const LONDON = 'Europe/London';
const ZONES = [LONDON, 'UTC', 'America/St_Johns', 'Asia/Kathmandu', 'Pacific/Auckland', 'America/Santiago'];

afterEach(() => vi.unstubAllEnvs());

test.each(ZONES)("shows the league's day and time on a device in %s", (deviceZone) => {
  vi.stubEnv('TZ', deviceZone);
  expect(dayLabel('2026-10-22T18:05:00Z', LONDON)).toBe('Thu 22 Oct');
  expect(timeLabel('2026-10-22T18:05:00Z', LONDON)).toBe('19:05');
});

test('midnight is 00:00 of the new day', () => {
  expect(timeLabel('2026-10-22T23:00:00Z', LONDON)).toBe('00:00');
  expect(dayLabel('2026-10-22T23:00:00Z', LONDON, 'd MMM yyyy')).toBe('23 Oct 2026');
});

test("shows a time that the device's own zone skips that night", () => {
  vi.stubEnv('TZ', 'America/New_York');
  expect(timeLabel('2026-03-08T02:30:00Z', LONDON)).toBe('02:30');
});

test.each([
  ['2026-10-23T22:59:00Z', 'Yesterday'],
  ['2026-10-23T23:00:00Z', 'Today'],
  ['2026-10-24T23:00:00Z', 'Tomorrow'],
  ['2026-10-25T23:59:00Z', 'Tomorrow'],
  ['2026-10-26T00:00:00Z', 'Mon 26 Oct'],
])('on the eve of a 25-hour day, %s is %s', (moment, label) => {
  expect(nearDayLabel(moment, LONDON, Date.parse('2026-10-24T12:00:00Z'))).toBe(label);
});

test('agrees with @date-fns/tz at any moment', () => {
  const moments = fc.integer({ min: Date.parse('2020-01-01'), max: Date.parse('2037-01-01') });
  fc.assert(
    fc.property(moments, moments, fc.constantFrom(...ZONES), (moment, now, zone) => {
      const there = { in: tz(zone) };
      expect(timeLabel(moment, zone)).toBe(format(moment, 'HH:mm', there));
      expect(dayLabel(moment, zone)).toBe(format(moment, 'EEE d MMM', there));
      expect(daysUntil(moment, zone, now)).toBe(differenceInCalendarDays(moment, now, there));
    }),
    { seed: 7, numRuns: 300 },
  );
});
