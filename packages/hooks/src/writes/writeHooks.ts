import { progressText, type Write, type Writes } from '@floodlit/client/writes';
import type { Route, RouteInput } from '@floodlit/league/api';
import { useMemo, useSyncExternalStore } from 'react';

const inputOf = <R extends Route>({ params, body }: Write) => ({ params, body }) as unknown as RouteInput<R>;

const isTo = ({ method, path }: Route, write: Write) => write.method === method && write.path === path;

export function createWriteHooks(writes: Writes) {
  /** Every unfinished write, oldest first. */
  const useWrites = () => useSyncExternalStore(writes.subscribe, writes.list);

  /** A route's queued writes, oldest first, to lay over what the server last said. */
  function useQueuedWrites<R extends Route>(route: R) {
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
  function useRefusedWrites<R extends Route>(route: R) {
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

  /** What to say while it isn't known whether a write was saved. */
  const useChecking = () =>
    useSyncExternalStore(writes.subscribe, () => {
      const unknown = writes.list().findLast(({ state }) => state === 'unknown');
      return unknown && `${unknown.label}: ${progressText(unknown)}`;
    });

  return { useWrites, useQueuedWrites, useRefusedWrites, useChecking };
}
