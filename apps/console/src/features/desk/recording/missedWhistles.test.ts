import { clockMinute, NEW_MATCH } from '@floodlit/league/matches';
import { expect, test } from 'vitest';
import { dueTimeOf, missedWhistle, restartTimeOf } from './missedWhistles';

const after = (minutes) => Date.UTC(2027, 0, 7, 19) + minutes * 60_000;
const iso = (minutes) => new Date(after(minutes)).toISOString();
const firstHalf = { ...NEW_MATCH, status: 'live', periodMinutes: 25, actualKickoff: iso(0) };
const atBreak = { ...firstHalf, status: 'halftime', halftimeAt: iso(26.5) };

test('a forgotten whistle is offered at the time when it was due, allowing for stoppages', () => {
  const delayed = { ...firstHalf, stoppages: [{ stoppedAt: iso(10), resumedAt: iso(30) }] };
  expect(missedWhistle(delayed, after(54))).toBeNull();
  expect(missedWhistle(delayed, after(55))).toBe('halftime');
  expect(dueTimeOf(delayed, 'halftime', after(55))).toBe(iso(45));
  expect(dueTimeOf(delayed, 'fulltime', after(600))).toBe(iso(70));
  expect(dueTimeOf({ ...atBreak, status: 'live', resumedAt: iso(32) }, 'fulltime', after(600))).toBe(iso(57));
});

test('full time is never put before a recorded goal', () => {
  expect(dueTimeOf({ ...firstHalf, events: [{ minute: 56 }] }, 'fulltime', after(600))).toBe(iso(55));
});

test('a match that is ended early ends now, and one left at half-time ends there', () => {
  expect(dueTimeOf(firstHalf, 'fulltime', after(20))).toBe(iso(20));
  expect(missedWhistle(atBreak, after(600))).toBe('fulltime');
  expect(dueTimeOf(atBreak, 'fulltime', after(600))).toBe(iso(26.5));
});

test("a missed restart puts the clock on the goal's minute, but never starts before half-time", () => {
  const resumedAt = restartTimeOf(atBreak, 29, after(40));
  expect(clockMinute({ ...atBreak, resumedAt }, after(40))).toBe(29);
  expect(restartTimeOf(atBreak, 45, after(30))).toBe(atBreak.halftimeAt);
});
