import { expect, test } from 'vitest';
import { createChangeLog } from './changeLog';

test('a slow first pong refetches nothing from before the launch, and the next pong settles what it left open', () => {
  let now = 10_000;
  const changes = createChangeLog(() => now);
  const changedAt = { clubs: 9_000, table: 10_010, fixtures: 10_090 };

  now = 13_000;
  expect(changes.takeMissed({ serverTime: 10_120, changedAt }, 10_100)).toEqual(['fixtures']);
  now = 15_140;
  expect(changes.takeMissed({ serverTime: 15_120, changedAt }, 15_100)).toEqual(['table']);
});

test('on another instance, a change is found though its clock is behind, and old ones are left though their stamps differ', () => {
  let now = 0;
  const changes = createChangeLog(() => now);
  changes.takeMissed({ serverTime: now });
  changes.hear(['clubs'], 10_000);
  changes.hear(['table'], 59_000);
  now = 60_000;
  changes.takeMissed({ serverTime: now });

  expect(changes.resume()).toBe(true);
  const changedAt = { clubs: 10_002, table: 58_000, events: 52_000 };
  expect(changes.takeMissed({ serverTime: 58_500, changedAt })).toEqual(['table', 'events']);
});
