import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SEEDED } from './examples.test-kit';
import { isInPlay, isOver, isProvisional, newest, Stage } from './match';

test('a result is provisional until it is signed', () => {
  const matches = Stage.options.map((status) => ({ status }));
  expect(matches.filter(isInPlay)).toEqual([{ status: 'live' }, { status: 'halftime' }]);
  expect(matches.filter(isOver)).toEqual([
    { status: 'fulltime' },
    { status: 'signed' },
    { status: 'disputed' },
  ]);
  expect(matches.filter(isProvisional)).toEqual([{ status: 'fulltime' }, { status: 'disputed' }]);
});

test('the first copy with the highest rev wins, in any order and with any repeats', () => {
  fc.assert(
    fc.property(fc.array(fc.record({ rev: fc.nat(8) }), { minLength: 1 }), (copies) => {
      const highest = Math.max(...copies.map(({ rev }) => rev));
      expect(copies.reduce((held, copy) => newest(held, copy))).toBe(
        copies.find(({ rev }) => rev === highest),
      );
    }),
    SEEDED,
  );
});
