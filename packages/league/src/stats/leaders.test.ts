import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SEEDED } from '../matches/examples.test-kit';
import { leaderboardsOf, RankedStat, totalsOf } from '.';

const contender = (id, gender, totals) => ({ id, gender, totals: { ...totalsOf([]), ...totals } });

it('shares a rank between equal totals, fewer appearances first, and leaves out those on zero', () => {
  const { F } = leaderboardsOf([
    contender('ana', 'F', { goals: 4, appearances: 7 }),
    contender('bea', 'F', { goals: 0, appearances: 7 }),
    contender('cleo', 'F', { goals: 4, appearances: 5 }),
    contender('dee', 'F', { goals: 1, appearances: 1 }),
  ]);
  expect(F.goals.map(({ rank, id }) => `${rank} ${id}`)).toEqual(['1 cleo', '1 ana', '3 dee']);
});

it('lists the best 50 of one gender, each ranked one below all who have more', () => {
  const anyGender = fc.constantFrom('M', 'F');
  const anyTotals = fc.array(fc.tuple(anyGender, fc.nat(12)), { maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(anyTotals, anyGender, fc.constantFrom(...RankedStat.options), (entries, gender, stat) => {
      const board = leaderboardsOf(entries.map(([own, total], id) => contender(id, own, { [stat]: total })))[
        gender
      ][stat];
      const totals = entries
        .filter(([own, total]) => own === gender && total > 0)
        .map(([, total]) => total)
        .sort((a, b) => b - a);
      expect(board).toMatchObject(
        totals
          .slice(0, 50)
          .map((total) => ({ gender, total, rank: totals.filter((other) => other > total).length + 1 })),
      );
    }),
    SEEDED,
  );
});

it('says how many more share the last place listed', () => {
  const goals = [...Array(40).fill(3), ...Array(30).fill(2), 1];
  const board = leaderboardsOf(goals.map((total, id) => contender(id, 'M', { goals: total }))).M.goals;
  expect(board.at(-1)).toMatchObject({ rank: 41, moreTied: 20 });
  expect(board.filter((leader) => 'moreTied' in leader)).toHaveLength(1);
});
