import { expect, onTestFinished, test, vi } from 'vitest';
import { mapPaced } from './pacing';

test.for([
  [0, [false, false, false]],
  [5, [false, true, true]],
] as const)(
  'with rows of %i ms each, other work has had its turn before them: %j',
  async ([cost, expected]) => {
    let [now, hasHadTurn] = [0, false];
    const clock = vi.spyOn(performance, 'now').mockImplementation(() => now);
    onTestFinished(() => clock.mockRestore());
    setImmediate(() => (hasHadTurn = true));
    const seen = await mapPaced([cost, cost, cost], (ms) => {
      now += ms;
      return hasHadTurn;
    });
    expect(seen).toEqual(expected);
  },
);
