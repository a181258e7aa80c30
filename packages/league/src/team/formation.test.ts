import fc from 'fast-check';
import { expect, test } from 'vitest';
import { slotPositions } from '../matches';
import { SEEDED } from '../matches/examples.test-kit';
import { aDugout, EVERYONE, marked, STARTERS } from './examples.test-kit';
import { openingSlots, vacancyFor, withSlotFilled } from './formation';

test('a side of any size has that many slots, one of them in goal', () => {
  expect(slotPositions(7)).toEqual(['GK', 'DEF', 'DEF', 'MID', 'MID', 'MID', 'FWD']);
  for (let count = 1; count <= 11; count++) {
    expect(slotPositions(count)).toHaveLength(count);
    expect(slotPositions(count).lastIndexOf('GK')).toBe(0);
  }
});

test("a new lineup starts from the last one, less those who can't play", () => {
  const availability = [...marked('injured', 'm2'), ...marked('unsure', ...STARTERS.toSpliced(1, 1))];
  expect(openingSlots(aDugout({ lineup: null, lastStarters: STARTERS, availability }))).toEqual(
    STARTERS.with(1, null),
  );
});

test('a player takes a gap in their own position, and the goal only as the last gap', () => {
  const slots = [null, null, 'w1', null, 'w2', 'm4', 'm5'];
  expect(['GK', 'DEF', 'FWD'].map((position) => vacancyFor(slots, { position }))).toEqual([0, 1, 3]);
  expect(vacancyFor(STARTERS.with(0, null), { position: 'FWD' })).toBe(0);
  expect(vacancyFor(STARTERS, { position: 'GK' })).toBeUndefined();
});

test('no run of taps puts a player in two slots', () => {
  const taps = fc.array(fc.tuple(fc.nat(6), fc.constantFrom(...EVERYONE)));
  fc.assert(
    fc.property(taps, (run) => {
      const slots = run.reduce((held, [slot, id]) => withSlotFilled(held, slot, id), STARTERS);
      expect(new Set(slots).size).toBe(7);
    }),
    SEEDED,
  );
});
