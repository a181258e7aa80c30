import { isRefusedWith, isTransient, pathOf, type InputArgs } from '@floodlit/client/http';
import { isMadeStale } from '@floodlit/client/live';
import type { Route, RouteAnswer } from '@floodlit/league/api';
import { matchRoutes } from '@floodlit/league/matches';
import { noop, QueryClient, queryOptions, useQuery, type QueryFilters } from '@tanstack/react-query';
import { useCallback } from 'react';
import { api, feed, onPong } from './client';
import { diskCache } from './diskCache';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { route: Route };
  }
}

/** Show `data` if there is any, else `error` if there is one, else a skeleton. */
export interface Read<Data> {
  data: Data | undefined;
  error: Error | null;
  /** Never rejects. */
  refetch: () => Promise<void>;
}

/** The feed says when a read goes stale, so this is only a backstop. */
const FOLLOWED_FRESH_MS = 5 * 60_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // The phone's network flag can stick at "offline", so only a request can tell.
    queries: {
      networkMode: 'always',
      refetchOnWindowFocus: false,
      retry: (failures, error) => failures < 1 && isTransient(error),
    },
    mutations: { networkMode: 'always' },
  },
});

/** The one kind of error that beats cached data: the thing is gone, or no longer this member's to see. */
export const isWithdrawn = (error: unknown) => isRefusedWith(error, 403, 404);

function readOptions<R extends Route>(route: R, ...input: InputArgs<R>) {
  const path = pathOf(route, input[0]);
  return queryOptions({
    queryKey: [path],
    meta: { route },
    staleTime: route.follows ? FOLLOWED_FRESH_MS : 0,
    initialData: () => route.answer.safeParse(diskCache.get(path)).data as RouteAnswer<R> | undefined,
    initialDataUpdatedAt: 0,
    async queryFn() {
      try {
        const answer = await api.call(route, ...input);
        // A match is saved from the feed's book, whichever way it came.
        if (route.path !== matchRoutes.one.path) diskCache.save({ [path]: answer });
        return answer;
      } catch (error) {
        if (isWithdrawn(error)) diskCache.save({ [path]: undefined });
        throw error;
      }
    },
  });
}

/** A route's answer: from the disk at once, then from the server, and again whenever it goes stale. */
export function useRead<R extends Route>(route: R, ...input: InputArgs<R>): Read<RouteAnswer<R>> {
  const { data, error, refetch } = useQuery(readOptions(route, ...input));
  return {
    data: isWithdrawn(error) ? undefined : data,
    error,
    refetch: useCallback(() => refetch().then(noop), [refetch]),
  };
}

/** Fetches and saves a read before any screen asks for it. */
export function prefetchRead<R extends Route>(route: R, ...input: InputArgs<R>) {
  queryClient.query(readOptions(route, ...input)).catch(noop);
}

const readsOf = (isWanted: (route: Route) => boolean): QueryFilters => ({
  predicate: ({ meta }) => meta !== undefined && isWanted(meta.route),
});

async function refetchReads(filters?: QueryFilters) {
  // Invalidating alone would let a first fetch that is under way finish, with an answer from before the change.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** For pull to refresh, which also cuts short a wait to reconnect. */
export function refetchOpenReads() {
  if (feed.status() === 'offline') feed.wake();
  return refetchReads();
}

export const forgetLeagueReads = () =>
  queryClient.removeQueries(readsOf(({ access }) => access !== 'public'));

const failedReads: QueryFilters = { type: 'active', predicate: ({ state }) => isTransient(state.error) };

/** Whether a screen shows data that the server has failed to renew. */
export const isShowingOldData = () =>
  queryClient.getQueriesData(failedReads).some(([, data]) => data !== undefined);

feed.on('stale', (stale) => void refetchReads(readsOf((route) => isMadeStale(route, stale))));
onPong(() => void queryClient.refetchQueries(failedReads, { cancelRefetch: false }));
