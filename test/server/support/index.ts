import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { onTestFinished, vi } from 'vitest';

export { ago, openDesk } from '../../support/desk';
export { callerAt } from './caller';
export { test, withRealHashes } from './fixtures';
export { PASSWORD, SEASON } from './league';
export { openSocket } from './socket';
export { leavingUnchanged } from './unchanged';

/** Runs `count` copies of an action at once. */
export const together = <Result>(count: number, action: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => action(index)));

/** How many answers had each status, such as `{ 200: 1, 409: 4 }`. */
export function statusCounts(answers: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

/** Moves this process's clock, and so the server's, for the rest of the test. PostgreSQL keeps its own. */
export function skipAhead(duration: Duration) {
  vi.setSystemTime(add(new Date(), duration));
  onTestFinished(() => void vi.useRealTimers());
}
