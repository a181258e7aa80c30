import { hash, verify } from '@node-rs/argon2';
import { beforeEach, expect, test, vi } from 'vitest';
import { matchesHash } from './passwords';

vi.mock('@node-rs/argon2', () => ({ hash: vi.fn(), verify: vi.fn() }));
beforeEach(() => void vi.resetAllMocks());

test('a missing hash costs the same work as a wrong password', async () => {
  expect(await matchesHash(undefined, 'a guess')).toBe(false);
  expect(hash).toHaveBeenCalledOnce();
});

test('two are worked on at a time', async () => {
  let finish;
  vi.mocked(verify).mockReturnValue(new Promise((resolve) => (finish = resolve)));
  const burst = Array.from({ length: 5 }, () => matchesHash('stored', 'a guess'));
  await vi.waitFor(() => expect(verify).toHaveBeenCalledTimes(2));

  finish(true);
  expect(await Promise.all(burst)).toEqual(Array(5).fill(true));
});
