import { browserStorage, createWrites, isUnsent, type Writes } from '@floodlit/client/writes';
import { createWriteHooks } from '@floodlit/hooks/writes';
import { accountRoutes } from '@floodlit/league/accounts';
import type { Route, RouteInput } from '@floodlit/league/api';
import { v4 } from 'uuid';
import { api, feed, reads } from './client';

export const writes: Writes = createWrites({
  api,
  feed,
  storage: browserStorage('console.'),
  newId: v4,
  // The socket says what a write made stale. If it is down, this reconnects and reads everything once all are sent.
  renew: async () => feed.status() === 'online' || writes.list().some(isUnsent) || feed.wake(),
});

export const { useWrites, useChecking } = createWriteHooks(writes);

/** A form's write, which is never queued. `label` names it if its form has closed before its outcome is known. */
export const save = <R extends Route>(route: R, input: RouteInput<R>, label = 'Your change') =>
  writes.send(route, input, { label });

feed.on('status', (status) => {
  const admin = reads.held(accountRoutes.me)?.member;
  if (admin && status !== 'stopped') void writes.open(admin.id);
});
api.on('ended', (reason) => void writes.close({ discard: reason === 'signedOut' }));
api.on('switched', () => void writes.close());
