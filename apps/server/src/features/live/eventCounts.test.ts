import { expect, onTestFinished, test, vi } from 'vitest';
import { gatherCounts } from './eventCounts';

function startTelling() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const told = [];
  const tell = gatherCounts(({ news, topics }, entryIds) =>
    told.push([news?.going ?? topics[0], ...entryIds]),
  );
  const count = (going, version) =>
    tell({ topics: ['events'], news: { about: 'event', id: 'mixer', going, version } }, [`v${version}`]);
  return { told, tell, count };
}

test('the first count goes at once, and then only the latest of each second', () => {
  const { told, count } = startTelling();
  count(5, 1);
  count(7, 3);
  count(6, 2);
  expect(told).toEqual([[5, 'v1']]);
  vi.advanceTimersByTime(2_000);
  count(8, 4);
  expect(told.slice(1)).toEqual([
    [7, 'v3', 'v2'],
    [8, 'v4'],
  ]);
});

test('a held count goes before a later change to the events, and delays no other', () => {
  const { told, tell, count } = startTelling();
  count(5, 1);
  count(6, 2);
  tell({ topics: ['table'] }, []);
  tell({ topics: ['events'] }, []);
  expect(told.map(([what]) => what)).toEqual([5, 'table', 6, 'events']);
});
