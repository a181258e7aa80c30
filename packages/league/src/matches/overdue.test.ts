import { expect, test } from 'vitest';
import { clockMinute } from './clock';
import { after, aMatch, isoAfter } from './examples.test-kit';
import { pickMatchday } from './matchday';
import { isAwaitingResult, isNotPlayed, lapsesAt, overdueWhistle } from './overdue';

const fixture = (minutes) =>
  aMatch({ status: 'scheduled', actualKickoff: null, scheduledKickoff: isoAfter(minutes) });
const rain = { id: 'rain', reason: 'Rain', stoppedAt: isoAfter(10), resumedAt: isoAfter(30) };

test("three hours after its time, a match is not played, and is nobody's next", () => {
  const season = [fixture(0), fixture(9000)];
  expect([after(179, 59), after(180)].map((now) => isNotPlayed(season[0], now))).toEqual([false, true]);
  expect(pickMatchday(season, after(179)).upcoming).toEqual([season[0]]);
  expect(pickMatchday(season, after(180)).upcoming).toEqual([season[1]]);
});

test("past 150' on its own clock, a match awaits its result", () => {
  const match = aMatch({ stoppages: [rain] });
  const [last, next] = [after(169, 59), after(170)];
  expect([clockMinute(match, last), isAwaitingResult(match, last)]).toEqual([150, false]);
  expect(isAwaitingResult(match, next)).toBe(true);
  expect(pickMatchday([match], next).live).toEqual([]);
});

test('a match left at half-time or stopped awaits its result after three hours', () => {
  expect(lapsesAt(aMatch({ status: 'halftime', halftimeAt: isoAfter(25) }))).toBe(after(205));
  expect(lapsesAt(aMatch({ stoppages: [{ ...rain, resumedAt: null }] }))).toBe(after(190));
});

test('a finished or called-off match is never overdue', () => {
  expect(lapsesAt(aMatch({ status: 'fulltime', fulltimeAt: isoAfter(50) }))).toBe(Infinity);
  expect(lapsesAt({ ...fixture(0), calledOff: { kind: 'postponed', reason: 'Rain' } })).toBe(Infinity);
});

test('a whistle is overdue ten minutes of play after its half should have ended', () => {
  const first = aMatch({ stoppages: [rain] });
  expect([54, 55, 80].map((now) => overdueWhistle(first, after(now)))).toEqual([
    null,
    'halftime',
    'fulltime',
  ]);
  const second = aMatch({ halftimeAt: isoAfter(28), resumedAt: isoAfter(33) });
  expect([67, 68].map((now) => overdueWhistle(second, after(now)))).toEqual([null, 'fulltime']);
});
