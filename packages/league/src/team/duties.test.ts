import { expect, test } from 'vitest';
import { aMatch } from '../matches/examples.test-kit';
import { dueNow, preparationOf } from './duties';
import { aDugout, BENCH, marked, STARTERS } from './examples.test-kit';

const next = (fields) => preparationOf(aMatch({ status: 'scheduled' }), aDugout(fields));
const result = (status, ...signers) => ({
  match: aMatch({ status }),
  signoffs: signers.map((clubId) => ({ clubId })),
});
const taskOf = (fixtures, ...results) => dueNow({ fixtures, results }, 'home')?.task;

test('before a match: availability until there are enough players, then the lineup, then nothing', () => {
  expect(taskOf([next({ lineup: null, availability: marked('confirmed', ...STARTERS.slice(1)) })])).toBe(
    'availability',
  );
  expect(taskOf([next({ lineup: null })])).toBe('lineup');
  expect(taskOf([next()])).toBeUndefined();
  expect(taskOf([])).toBeUndefined();
});

test('a lineup is due again when a starter drops out, but not when a substitute does', () => {
  expect(taskOf([next({ availability: marked('confirmed', ...STARTERS.slice(1), ...BENCH) })])).toBe(
    'lineup',
  );
  expect(taskOf([next({ availability: marked('confirmed', ...STARTERS) })])).toBeUndefined();
});

test("a match in play comes first, then a result that waits for this club's signature", () => {
  const toPick = next({ lineup: null });
  expect(taskOf([preparationOf(aMatch(), aDugout()), toPick], result('fulltime'))).toBe('bench');
  expect(taskOf([toPick], result('fulltime', 'away'))).toBe('signoff');
  expect(taskOf([toPick], result('fulltime', 'home'), result('disputed', 'away'))).toBe('lineup');
});
