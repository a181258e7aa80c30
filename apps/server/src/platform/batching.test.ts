import { expect, test } from 'vitest';
import { batched } from './batching';

test('calls that follow closely share one load, whatever became of the one before', async () => {
  const load = batched(async (keys) => (keys.includes(0) ? Promise.reject(new Error('Lost')) : keys));
  await expect(load(0)).rejects.toThrow('Lost');
  expect(await Promise.all([1, 2, 3].map((key) => load(key)))).toEqual(Array(3).fill([1, 2, 3]));
  expect(await load(4)).toEqual([4]);
});
