import { setTimeout as sleep } from 'node:timers/promises';

const BATCH_EVERY_MS = 25;

/**
 * For a look-up that thousands may ask for at once, as after a restart. A lone call runs at once. Calls that
 * closely follow it share the next `load`, and each gets its whole result.
 */
export function batched<Key, Result>(load: (keys: Key[]) => Promise<Result>) {
  let rest: Promise<unknown> = Promise.resolve();
  let next: { keys: Key[]; result: Promise<Result> } | undefined;

  function openBatch() {
    const keys: Key[] = [];
    const result = rest.then(() => {
      next = undefined;
      rest = sleep(BATCH_EVERY_MS);
      return load(keys);
    });
    return { keys, result };
  }

  return (key: Key) => {
    next ??= openBatch();
    next.keys.push(key);
    return next.result;
  };
}
