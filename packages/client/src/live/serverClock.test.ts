import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createServerClock } from './serverClock';

function phoneBehindBy(trueOffset) {
  let deviceTime = 0;
  const clock = createServerClock(() => deviceTime);
  function ping(outMs, backMs) {
    const pingedAt = deviceTime;
    deviceTime += outMs + backMs;
    clock.measure(pingedAt + outMs + trueOffset, pingedAt);
  }
  return { clock, ping };
}

test('a slow, lopsided pong leaves a good offset alone', () => {
  const { clock, ping } = phoneBehindBy(600_000);
  const changed = vi.fn();
  clock.subscribe(changed);
  ping(20, 20);
  ping(10, 3_900);
  expect(clock.offset()).toBe(600_000);
  expect(changed).toHaveBeenCalledOnce();
});

test('after any pong the error is within its round trip and a tenth of a second', () => {
  const delay = fc.nat(4_000);
  const property = fc.property(fc.integer(), fc.array(fc.tuple(delay, delay)), (trueOffset, trips) => {
    const { clock, ping } = phoneBehindBy(trueOffset);
    for (const [outMs, backMs] of trips) {
      ping(outMs, backMs);
      expect(Math.abs(clock.offset() - trueOffset)).toBeLessThanOrEqual(outMs + backMs + 100);
    }
  });
  fc.assert(property, { seed: 1 });
});
