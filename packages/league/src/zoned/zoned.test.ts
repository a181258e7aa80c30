import { expect, test } from 'vitest';
import { instantAt } from '.';

test.for([
  ['2026-10-22T19:00', 'Europe/London', '2026-10-22T18:00:00.000Z'],
  ['2026-10-29T19:00', 'Europe/London', '2026-10-29T19:00:00.000Z'],
  ['2026-03-29T00:59', 'Europe/London', '2026-03-29T00:59:00.000Z'],
  ['2026-03-29T01:30', 'Europe/London', null],
  ['2026-03-29T02:00', 'Europe/London', '2026-03-29T01:00:00.000Z'],
  ['2026-10-25T01:30', 'Europe/London', '2026-10-25T00:30:00.000Z'],
  ['2026-03-08T02:30', 'America/New_York', null],
  ['2026-03-08T03:30', 'America/New_York', '2026-03-08T07:30:00.000Z'],
  ['2026-01-01T00:15', 'Asia/Kathmandu', '2025-12-31T18:30:00.000Z'],
  ['2026-02-30T19:00', 'UTC', null],
  ['', 'UTC', null],
])('%s in %s is %s', ([wallTime, timeZone, instant]) => {
  expect(instantAt(wallTime, timeZone)).toBe(instant);
});
