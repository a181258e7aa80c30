import { openPglite } from '@floodlit/dev/pglite';
import { openPostgres } from '@floodlit/server/platform/database/postgres';
import type { Store } from '@floodlit/server/platform/database/store';
import { inject } from 'vitest';
import { emptyDatabase } from '../../support/database';
import { createDatabase } from '../../support/postgres';

/** A store on the project's engine, for one test after another. */
export async function openReusableStore() {
  const store =
    inject('engine') === 'pglite'
      ? await openPglite()
      : await openPostgres(await createDatabase(inject('clusterUrl')));
  const listeners = new Set<(payload: string) => void>();
  const tellAll = (payload: string) => listeners.forEach((listener) => listener(payload));
  const ignore = () => {};
  let listening: Promise<void> | undefined;

  const listen: Store['listen'] = (channel, onNotice) => {
    listeners.add(onNotice);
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
