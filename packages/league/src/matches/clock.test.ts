import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clockMinute, defaultMinute, msToNextMinute } from './clock';
import { after, aMatch, isoAfter, SEEDED } from './examples.test-kit';

const atBreak = aMatch({ halftimeAt: isoAfter(25, 20) });
const resumed = { ...atBreak, resumedAt: isoAfter(32) };

test.each([
  [0, 0, 1],
  [0, 59, 1],
  [1, 0, 2],
  [12, 30, 13],
  [27, 0, 28],
])('%i min %i s after the actual kick-off is minute %i', (minutes, seconds, minute) => {
  expect(clockMinute(aMatch(), after(minutes, seconds))).toBe(minute);
});

test('there is no minute before kick-off', () => {
  const scheduled = aMatch({ actualKickoff: null });
  expect(clockMinute(scheduled, after(10))).toBeNull();
  expect(msToNextMinute(scheduled, after(10))).toBeNull();
});

test('half-time freezes the clock for as long as it lasts', () => {
  expect([26, 31, 600].map((now) => clockMinute(atBreak, after(now)))).toEqual([26, 26, 26]);
  expect(msToNextMinute(atBreak, after(31))).toBeNull();
});

test('the second half carries on from the second at which the clock froze', () => {
  expect(clockMinute(resumed, after(32, 39))).toBe(26);
  expect(clockMinute(resumed, after(32, 40))).toBe(27);
});

test('full time stops the clock', () => {
  const ended = { ...resumed, fulltimeAt: isoAfter(57) };
  expect(clockMinute(ended, after(900))).toBe(51);
  expect(msToNextMinute(ended, after(900))).toBeNull();
});

test('a time just behind the last whistle does not turn the clock back', () => {
  expect(clockMinute(aMatch(), after(0, -2))).toBe(1);
  expect(clockMinute(resumed, after(31, 30))).toBe(26);
});

test('a default minute is one that an event may have', () => {
  expect(defaultMinute(aMatch(), after(12, 30))).toBe(13);
  expect(defaultMinute(aMatch(), after(900))).toBe(150);
});

test('the minute turns over exactly when msToNextMinute says, whatever the break', () => {
  const seconds = fc.nat(3600);
  fc.assert(
    fc.property(seconds, seconds, seconds, (firstHalf, rest, secondHalf) => {
      const match = aMatch({ halftimeAt: isoAfter(0, firstHalf), resumedAt: isoAfter(0, firstHalf + rest) });
      const now = after(0, firstHalf + rest + secondHalf);
      const minute = Math.floor((firstHalf + secondHalf) / 60) + 1;
      const turn = now + Number(msToNextMinute(match, now));
      expect([now, turn - 1, turn].map((time) => clockMinute(match, time))).toEqual([
        minute,
        minute,
        minute + 1,
      ]);
    }),
    SEEDED,
  );
});
