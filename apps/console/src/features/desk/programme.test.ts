import { NEW_MATCH } from '@floodlit/league/matches';
import { expect, test } from 'vitest';
import { programmeOf } from './programme';

const at = (time, status = 'scheduled') => ({
  ...NEW_MATCH,
  status,
  scheduledKickoff: `2027-01-${time}:00Z`,
  actualKickoff: status === 'scheduled' ? null : `2027-01-${time}:00Z`,
});
const programme = (matches, now) => programmeOf(matches, Date.parse(`2027-01-${now}:00Z`), 'Europe/London');

test('the match in play comes before one that was due earlier', () => {
  const [late, playing, nextWeek] = [at('07T18:00'), at('07T19:00', 'halftime'), at('14T18:00')];
  expect(programme([late, playing, nextWeek], '07T19:30')).toEqual({ current: playing, others: [late] });
});

test("a match left unplayed last week doesn't stand in the way of today's", () => {
  const [forgotten, tonight] = [at('01T18:00'), at('07T19:00')];
  expect(programme([forgotten, tonight], '07T12:00').current).toBe(tonight);
  expect(programme([forgotten], '07T12:00').current).toBeUndefined();
});

test("a match that nobody ended stays on the desk, and gives way to tonight's", () => {
  const [unended, next] = [at('01T18:00', 'live'), at('07T19:00')];
  expect(programme([unended, next], '02T09:00')).toEqual({ current: unended, others: [next] });
  expect(programme([unended, next], '07T12:00')).toEqual({ current: next, others: [unended] });
});

test('a late match is still the next one after midnight', () => {
  const late = at('07T23:30');
  expect(programme([late, at('14T18:00')], '08T00:10').current).toBe(late);
});

test('a match that ends after midnight stays on the desk', () => {
  const late = { ...at('07T23:30', 'fulltime'), fulltimeAt: '2027-01-08T00:25:00Z' };
  expect(programme([late], '08T00:26').others).toEqual([late]);
});

test("after the last whistle, today's results stay beside the next match day", () => {
  const [played, first, second] = [at('07T19:00', 'fulltime'), at('14T18:00'), at('14T19:00')];
  expect(programme([played, first, second, at('21T18:00')], '07T22:00')).toEqual({
    current: first,
    others: [played, second],
  });
  expect(programme([played], '08T12:00')).toEqual({ current: undefined, others: [] });
});

test('a called-off match is listed with its day, but is never the next one', () => {
  const [off, on] = [{ ...at('07T18:00'), calledOff: { kind: 'postponed' } }, at('07T19:00')];
  expect(programme([off, on], '07T12:00')).toEqual({ current: on, others: [off] });
  expect(programme([off], '07T12:00').current).toBeUndefined();
});
