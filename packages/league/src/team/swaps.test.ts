import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SEEDED } from '../matches/examples.test-kit';
import { aDugout, checkedIn, EVERYONE, marked, STARTERS } from './examples.test-kit';
import { afterSwaps, swapProblem, swapsAfterCorrection, touchlineOf } from './swaps';

const card = (type, playerId) => ({ type, playerId });
const codeOf = (offId, onId, events = [], fields = {}) =>
  swapProblem(aDugout(fields), events, { offId, onId })?.code;

test.each([
  ['m1', 'm6', undefined],
  ['w1', 'w3', undefined],
  ['w1', 'm6', 'quota'],
  ['m6', 'w3', 'not_on_pitch'],
  ['m1', 'm2', 'already_on'],
  ['m1', 'm1', 'already_on'],
  ['m1', 'm7', 'not_eligible'],
  ['m1', 'stranger', 'not_eligible'],
])('%s off and %s on: %s', (offId, onId, code) => {
  expect(codeOf(offId, onId)).toBe(code);
});

test('a player may come back on, and a late arrival or an injured substitute once checked in', () => {
  expect(codeOf('m2', 'm1', [], { substitutions: [{ offId: 'm1', onId: 'm6' }] })).toBeUndefined();
  expect(codeOf('m1', 'm7', [], { checkIns: checkedIn('m7') })).toBeUndefined();
  const availability = marked('injured', 'm6');
  expect(codeOf('m1', 'm6', [], { availability })).toBe('not_eligible');
  expect(codeOf('m1', 'm6', [], { availability, checkIns: checkedIn('m6') })).toBeUndefined();
});

test('a player who is sent off, from the pitch or the bench, is in no swap', () => {
  expect(codeOf('m1', 'm6', [card('red', 'm1')])).toBe('sent_off');
  expect(codeOf('m1', 'm6', [card('yellow', 'm6'), card('yellow', 'm6')])).toBe('sent_off');
  expect(codeOf('m1', 'm6', [card('yellow', 'm6')])).toBeUndefined();
});

test("a woman's red card blocks only the swaps that lower the number of women further", () => {
  const events = [card('red', 'w1')];
  expect(codeOf('m1', 'm6', events)).toBeUndefined();
  expect(codeOf('w2', 'w3', events)).toBeUndefined();
  expect(codeOf('w2', 'm6', events)).toBe('quota');
});

test('whatever is tried, only red cards take a side below its numbers', () => {
  const anyone = fc.constantFrom(...EVERYONE);
  const tries = fc.array(fc.record({ offId: anyone, onId: anyone, dice: fc.nat(12) }), { minLength: 30 });
  fc.assert(
    fc.property(tries, (run) => {
      const dugout = aDugout({ checkIns: checkedIn('m7') });
      const events = [];
      for (const { dice, ...swap } of run) {
        if (dice === 6) events.push(card('red', swap.offId));
        else if (!swapProblem(dugout, events, swap)) dugout.substitutions.push(swap);
        const { slots, onPitch, bench, sentOff } = touchlineOf(dugout, events);
        expect(new Set(slots).size).toBe(7);
        expect(slots).not.toContain('w4');
        expect(slots.filter((id) => id.startsWith('w')).length).toBeGreaterThanOrEqual(2);
        expect([...onPitch, ...bench.map(({ id }) => id)].some((id) => sentOff.has(id))).toBe(false);
      }
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

test("a corrected starter takes over the wrong one's swaps, unless they were that one's substitute", () => {
  const swaps = [
    { offId: 'm1', onId: 'm6' },
    { offId: 'm2', onId: 'm1' },
  ];
  expect(swapsAfterCorrection(swaps, STARTERS, STARTERS.with(0, 'm7'))).toEqual([
    { offId: 'm7', onId: 'm6' },
    { offId: 'm2', onId: 'm7' },
  ]);
  expect(swapsAfterCorrection(swaps, STARTERS, STARTERS.with(0, 'm6'))).toEqual([swaps[1]]);
});

test('after any correction each swap could have been made, and reordering the starters changes none', () => {
  const anyone = fc.constantFrom(...EVERYONE);
  const tries = fc.array(fc.record({ offId: anyone, onId: anyone }), { minLength: 15 });
  const sevenOf = (ids) => fc.shuffledSubarray(ids, { minLength: 7, maxLength: 7 });
  const possible = (swaps, starters) =>
    swaps.reduce((made, swap) => {
      const onPitch = afterSwaps(starters, made);
      return onPitch.includes(swap.offId) && !onPitch.includes(swap.onId) ? [...made, swap] : made;
    }, []);
  fc.assert(
    fc.property(tries, sevenOf(EVERYONE), sevenOf(STARTERS), (tried, corrected, reordered) => {
      const made = possible(tried, STARTERS);
      const kept = swapsAfterCorrection(made, STARTERS, corrected);
      expect(possible(kept, corrected)).toEqual(kept);
      expect(swapsAfterCorrection(made, STARTERS, reordered)).toEqual(made);
    }),
    SEEDED,
  );
});
