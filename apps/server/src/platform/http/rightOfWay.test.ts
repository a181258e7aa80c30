import { expect, test } from 'vitest';
import { createRightOfWay } from './rightOfWay';

test.for(['saved', 'refused'])('a read waits until the score is %s', async (outcome) => {
  const { take, give } = createRightOfWay();
  const order = [];
  async function save() {
    await Promise.resolve();
    order.push(outcome);
    if (outcome === 'refused') throw new Error(outcome);
  }

  await Promise.allSettled([
    give(() => order.push('earlier read')),
    take(save()),
    give(() => order.push('later read')),
  ]);
  expect(order).toEqual(['earlier read', outcome, 'later read']);
  expect(give(() => 'at once')).toBe('at once');
});

test('a score that is stuck holds no read for good', async () => {
  const { take, give } = createRightOfWay();
  void take(new Promise(() => {}));
  expect(await give(() => 'answered')).toBe('answered');
});
