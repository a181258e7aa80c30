import { expect, test } from 'vitest';
import { difficultyOf, ratedFixtures } from './difficulty';
import { CLUBS, forAnySeason, matchOn } from './seasons.test-kit';
import { tableOf } from './standings';
import { weeksOf } from './weeks';

const LAST_BEATS_FIRST = matchOn(-7, { status: 'signed', homeId: 'P', awayId: 'A', homeGoals: 1 });

const ratingsDown = (rows) => rows.map(({ clubId }) => difficultyOf(rows, clubId)).join('');

test('once a result is signed, ratings fall from 5 to 1 down any table', () => {
  forAnySeason((matches) => {
    expect(ratingsDown(tableOf(CLUBS, [LAST_BEATS_FIRST, ...matches]))).toBe('5554443333222111');
  });
});

test('until then, every rating is 3', () => {
  expect(ratingsDown(tableOf(CLUBS, [{ ...LAST_BEATS_FIRST, status: 'fulltime' }]))).toBe('3'.repeat(16));
});

test("a club's week may hold one match, two or none, and a walkover is not still to play", () => {
  const rows = tableOf(CLUBS, [LAST_BEATS_FIRST]);
  const [week] = weeksOf([
    matchOn(1, { id: 'second', homeId: 'A', awayId: 'B' }),
    matchOn(0, { id: 'first', homeId: 'B', awayId: 'P' }),
    matchOn(0, { homeId: 'C', awayId: 'D', status: 'signed', actualKickoff: null }),
  ]);
  expect(ratedFixtures(rows, week, 'B')).toEqual([
    { matchId: 'first', opponentId: 'P', difficulty: 5 },
    { matchId: 'second', opponentId: 'A', difficulty: 1 },
  ]);
  expect(['A', 'C', 'E'].map((id) => ratedFixtures(rows, week, id).length)).toEqual([1, 0, 0]);
});
