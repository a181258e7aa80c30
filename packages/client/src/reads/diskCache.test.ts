import { afterEach, expect, test, vi } from 'vitest';
import { createDiskCache } from './diskCache';

afterEach(() => void vi.useRealTimers());

async function openCache() {
  vi.useFakeTimers();
  const disk = new Map();
  const multiSet = vi.fn(async (rows) => rows.forEach(([key, text]) => disk.set(key, JSON.parse(text).data)));
  const storage = {
    getAllKeys: async () => [...disk.keys()],
    multiGet: async () => [],
    multiSet,
    multiRemove: async (keys) => keys.forEach((key) => disk.delete(key)),
  };
  const cache = createDiskCache(storage, { namespace: '', mayWait: () => true });
  await cache.open('noor');
  return { cache, multiSet, stored: () => Object.fromEntries(disk) };
}

test('rows that may wait are written once, within 5 s or when the app leaves', async () => {
  const { cache, multiSet, stored } = await openCache();
  for (const points of [1, 2, 3]) cache.save({ '/table': points });
  expect([cache.get('/table'), stored()]).toEqual([3, {}]);
  vi.advanceTimersByTime(5_000);
  expect(multiSet).toHaveBeenCalledOnce();
  cache.save({ '/clubs': 16 });
  cache.flush();
  expect(stored()).toEqual({ 'noor:/table': 3, 'noor:/clubs': 16 });
});

test("a deletion never waits, and one member's waiting rows never reach the next one's cache", async () => {
  const { cache, stored } = await openCache();
  cache.save({ '/team/due': 1 });
  cache.flush();
  cache.save({ '/team/due': undefined });
  expect(stored()).toEqual({});
  cache.save({ '/notices': 2 });
  await cache.erase();
  await cache.open('sam');
  vi.runAllTimers();
  expect(stored()).toEqual({});
});
