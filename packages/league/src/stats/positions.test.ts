import { expect, test } from 'vitest';
import { isoAfter } from '../matches/examples.test-kit';
import { hasResults, tableOf } from '../table';
import { CLUBS, DAY_MINUTES, forAnySeason, matchOn } from '../table/seasons.test-kit';
import { positionsByWeek } from './positions';

const FOUR = CLUBS.slice(0, 4);
const onDay = (day) => isoAfter(day * DAY_MINUTES);
const win = (week, [homeId, awayId], homeGoals, day = (week - 1) * 7) =>
  matchOn(day, { week, homeId, awayId, homeGoals, awayGoals: 0, status: 'signed' });
const SEASON = [win(1, 'AB', 1), win(1, 'CD', 2), win(2, 'AC', 1), win(2, 'BD', 1), win(3, 'AD', 1)];

const pathOf = (clubId, matches, { clubs = FOUR, adjustments = [] } = {}) =>
  positionsByWeek(clubId, clubs, matches, adjustments).map(({ week, position }) => `${week}:${position}`);

test('gives a position for each week with a signed result', () => {
  expect(pathOf('A', [...SEASON, { ...win(4, 'BA', 9), status: 'fulltime' }])).toEqual(['1:2', '2:1', '3:1']);
  expect(pathOf('A', [matchOn(0, { week: 1 })])).toEqual([]);
});

test('a deduction counts from the week in which it was made', () => {
  const adjustments = [{ clubId: 'A', points: -20, createdAt: onDay(9) }];
  expect(pathOf('A', SEASON, { adjustments })).toEqual(['1:2', '2:4', '3:4']);
});

test('a postponed match counts in the week in which it was played', () => {
  const late = SEASON.with(1, win(1, 'CD', 2, 9));
  expect(pathOf('A', late)).toEqual(['1:1', '2:1', '3:1']);
});

test('a walkover awarded ahead counts at once, and adds no week', () => {
  const walkover = { ...win(9, 'BC', 3), actualKickoff: null, awardReason: 'Withdrew', awardedAt: onDay(8) };
  expect(pathOf('B', [...SEASON, walkover])).toEqual(['1:3', '2:1', '3:2']);
});

test("a withdrawn club's void matches count in no week", () => {
  const clubs = FOUR.with(3, { ...FOUR[3], withdrawal: 'void' });
  expect(pathOf('A', SEASON, { clubs })).toEqual(['1:1', '2:1', '3:1']);
});

test("the last position is always the table's", () => {
  const adjustments = [{ clubId: 'A', points: -3, createdAt: onDay(500) }];
  forAnySeason((season) => {
    const rows = tableOf(CLUBS, season, adjustments);
    expect(positionsByWeek('A', CLUBS, season, adjustments).at(-1)?.position).toBe(
      hasResults(rows) ? rows.find(({ clubId }) => clubId === 'A').position : undefined,
    );
  });
});
