import { setImmediate } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { conflict } from './refusal';
import { createTurns } from './turns';

const LIMITS = { atOnce: 2, most: 4, refusal: () => conflict('full', 'Full.') };

test.for([
  [false, [0, 1, 2, 3]],
  [true, [0, 1, 5, 4]],
] as const)('with newestFirst %s, six at once are served as %j', async ([newestFirst, expected]) => {
  const inTurn = createTurns({ ...LIMITS, newestFirst });
  const served: number[] = [];
  const outcomes = Promise.allSettled(range(6).map((n) => inTurn('a', () => setImmediate(served.push(n)))));
  expect(served).toEqual([0, 1]);
  expect(await inTurn('b', () => served.length)).toBe(2);
  expect((await outcomes).filter(({ status }) => status === 'rejected')).toHaveLength(2);
  expect(served).toEqual(expected);
});

test('work that fails gives up its turn', async () => {
  const inTurn = createTurns(LIMITS);
  for (const n of range(6))
    await expect(inTurn('a', () => Promise.reject(Error(`${n}`)))).rejects.toThrow(`${n}`);
});
