import type { Store } from '@floodlit/server/platform/database/store';
import { emptyDatabase } from './database';

/** Lets one test after another use a store, since opening a database costs more than a test. */
export function reusable(store: Store) {
  const listeners = new Set<(payload: string) => void>();
  const tellAll = (payload: string) => listeners.forEach((listener) => listener(payload));
  const ignore = () => {};
  let listening: Promise<void> | undefined;

  const listen: Store['listen'] = (channel, onNotify) => {
    listeners.add(onNotify);
    return (listening ??= store.listen(channel, tellAll, ignore, ignore));
  };

  return {
    ...store,
    listen,
    /** Forgets the last test's rows and servers. */
    async reset() {
      listeners.clear();
      await emptyDatabase(store.db);
    },
  };
}
