import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isOver } from '../matches';
import { after, SEEDED } from '../matches/examples.test-kit';
import { resultsOf } from './results';
import { DAY_MINUTES, forAnySeason, matchOn } from './seasons.test-kit';
import { comingWeeks, currentWeek, weeksOf } from './weeks';

const LONDON = 'Europe/London';

const round = (week, day, status = 'scheduled') =>
  [0, 1, 2, 3].map((hour) => matchOn(day + hour / 24, { week, status }));
const [FIRST, SECOND, TONIGHT, NEXT] = [
  round(1, -14, 'signed'),
  round(2, -7, 'signed'),
  round(3, 0),
  round(4, 7),
];
const SEASON = [...FIRST, ...SECOND, ...TONIGHT, ...NEXT];

const currentAt = (matches, minutes, zone = LONDON) =>
  currentWeek(weeksOf(matches), after(minutes), zone)?.week;
const comingAt = (matches, minutes) => comingWeeks(weeksOf(matches), after(minutes)).map(({ week }) => week);

test.for([
  ['before the season', -30 * DAY_MINUTES, 1],
  ['between two weeks', -3 * DAY_MINUTES, 3],
  ['at 23:59 on its night', 299, 3],
  ['at midnight', 300, 4],
  ['after the season', 60 * DAY_MINUTES, 4],
])('the current week %s', ([, minutes, week]) => {
  expect(currentAt(SEASON, minutes)).toBe(week);
});

test("midnight is the league's own", () => {
  expect(currentAt(SEASON, 300, 'America/New_York')).toBe(3);
});

test('a week lasts while a match runs past midnight, or has a second evening to come', () => {
  expect(currentAt([...SEASON, matchOn(0.2, { week: 3, status: 'live' })], 320)).toBe(3);
  expect(currentAt([...SEASON, matchOn(2, { week: 3 })], DAY_MINUTES)).toBe(3);
});

test("wherever an old week's match is moved, and whatever its status, the current week stays", () => {
  const moved = fc.tuple(fc.integer({ min: -14, max: 90 }), fc.constantFrom('scheduled', 'live', 'signed'));
  const property = fc.property(moved, ([day, status]) => {
    expect(currentAt([...SEASON, matchOn(day, { week: 1, status })], 0)).toBe(3);
  });
  fc.assert(property, SEEDED);
});

test('a match brought forward takes its week with it neither in Fixtures nor in the ratings', () => {
  const season = [...SEASON, matchOn(-1, { week: 4, status: 'signed' })];
  expect([currentAt(season, 0), comingAt(season, 0)]).toEqual([3, [3, 4]]);
});

test('a whole postponed week has its turn on its new date', () => {
  const season = [...FIRST, ...round(2, 14), ...TONIGHT, ...NEXT];
  expect(comingAt(season, -60)).toEqual([3, 4, 2]);
  expect(currentAt(season, 10 * DAY_MINUTES)).toBe(2);
});

test('a week is a coming one until its last match starts, or is left unplayed', () => {
  const playing = matchOn(0, { week: 3, status: 'live' });
  expect(comingAt([...SEASON, playing], 5)).toEqual([3, 4]);
  expect(comingAt([...FIRST, playing, ...NEXT], 5)).toEqual([4]);
  expect(comingAt(SEASON, DAY_MINUTES)).toEqual([4]);
});

test('a season without matches has no weeks', () => {
  expect([currentAt([], 0), comingAt([], 0)]).toEqual([undefined, []]);
});

test('results run newest first, and a postponed match stands where it was played', () => {
  const runs = resultsOf([matchOn(-1, { week: 1, status: 'fulltime' }), ...SEASON]);
  expect(runs.map(({ week }) => week)).toEqual([1, 2, 1]);
  expect(runs[1].matches).toEqual(SECOND.toReversed());
});

test('results hold every past match once', () => {
  forAnySeason((season) => {
    const listed = resultsOf(season).flatMap(({ matches }) => matches.map(({ id }) => id));
    expect(listed.reverse()).toEqual(season.filter(isOver).map(({ id }) => id));
  });
});

test.for([
  ["on the next week's night, before its first kick-off", 6.9, 4],
  ['between two weeks', 12, 4],
  ['ahead, to an earlier week', -7, 2],
  ['by two days', 2, 3],
  ['to before the season', -30, 3],
])('a match moved %s is listed where it is played', ([, day, playedIn]) => {
  const moved = matchOn(day, { week: 3 });
  const weeks = weeksOf([...SEASON, moved]);
  const weeksWith = (list) => weeks.filter((week) => week[list].includes(moved)).map(({ week }) => week);
  expect(weeksWith('matches')).toEqual([playedIn]);
  expect(weeksWith('movedAway')).toEqual(playedIn === 3 ? [] : [3]);
});

test('a match moved onto a midweek round is listed there, unless it is then postponed', () => {
  const season = [...TONIGHT, ...round(4, 3)];
  const moved = matchOn(3, { week: 3 });
  expect(weeksOf([...season, moved])[1].matches).toContain(moved);
  const postponed = { ...moved, calledOff: { kind: 'postponed', reason: 'Snow' } as const };
  expect(weeksOf([...season, postponed])[0].matches).toContain(postponed);
});

test("next month's walkover is listed under the day of its award", () => {
  const awardedAt = new Date(after(-10 * DAY_MINUTES)).toISOString();
  const walkover = {
    ...matchOn(28, { week: 7 }),
    status: 'signed' as const,
    awardReason: 'No team',
    awardedAt,
  };
  expect(resultsOf([...SEASON, walkover])).toMatchObject([
    { week: 2 },
    { week: 7, date: awardedAt },
    { week: 1 },
  ]);
});
