import { createWrites, isUnsent, progressText, type Write } from '@floodlit/client/writes';
import type { Route, RouteInput } from '@floodlit/league/api';
import { useMemo, useSyncExternalStore } from 'react';
import { api, feed } from './client';
import { newId } from './newId';
import { renewReads } from './reads';
import { writeStorage } from './writeStorage';

export const writes = createWrites({ api, feed, storage: writeStorage, newId, renew: renewReads });

export const { queue: queueWrite, send: sendWrite } = writes;

const useWrites = () => useSyncExternalStore(writes.subscribe, writes.list);

const inputOf = <R extends Route>({ params, body }: Write) => ({ params, body }) as unknown as RouteInput<R>;

const isTo = ({ method, path }: Route, write: Write) => write.method === method && write.path === path;

/** A route's queued writes, oldest first, to lay over what the server last said. */
export function useQueuedWrites<R extends Route>(route: R) {
  const all = useWrites();
  return useMemo(
    () =>
      all
        .filter((write) => write.isQueued && write.state !== 'refused' && isTo(route, write))
        .map((write) => {
          const isWaiting = write.state === 'waiting';
          return {
            ...inputOf<R>(write),
            state: write.state,
            isWaiting,
            progress: isWaiting ? progressText(write) : undefined,
          };
        }),
    [all, route],
  );
}

/** A route's refused writes, oldest first, to fill its form again. */
export function useRefusedWrites<R extends Route>(route: R) {
  const all = useWrites();
  return useMemo(
    () =>
      all.flatMap((write) => {
        const { id, refusal } = write;
        return refusal && isTo(route, write)
          ? { ...inputOf<R>(write), id, refusal, dismiss: () => writes.dismiss(id) }
          : [];
      }),
    [all, route],
  );
}

/** What signing out would discard, each named once. */
export const useUnsentLabels = () => [
  ...new Set(
    useWrites()
      .filter(isUnsent)
      .map(({ label }) => label),
  ),
];

/** The oldest refusal that the member hasn't dismissed. */
export function useRefusedWrite() {
  const write = useWrites().find(({ refusal }) => refusal);
  return write && { ...write, reason: write.refusal?.message ?? '', dismiss: () => writes.dismiss(write.id) };
}
