import { setImmediate } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createSignInTurns } from './signInTurns';

function floodFrom(networks: number) {
  const inTurn = createSignInTurns();
  let served = 0;
  const flood = Promise.allSettled(
    range(900).map((n) => inTurn({ ip: `network ${n % networks}` }, () => setImmediate(served++))),
  );
  return { flood, servedBefore: (origin) => inTurn(origin, async () => served) };
}

test("a flood from one network hardly delays another's sign-in", async () => {
  const { servedBefore } = floodFrom(1);
  // As with a real request, the refusals before it have been sent.
  await setImmediate();
  expect(await servedBefore({ ip: 'home' })).toBeLessThanOrEqual(12);
});

test('a flood from many networks is cut short, and a known device waits for none of it', async () => {
  const { flood, servedBefore } = floodFrom(900);
  expect(await servedBefore({ ip: 'network 1', knownAs: 'admin' })).toBe(0);
  expect((await flood).filter(({ status }) => status === 'rejected')).toHaveLength(100);
});
