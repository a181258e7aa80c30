import type { Route, RouteAnswer } from '@floodlit/league/api';
import { matchRoutes } from '@floodlit/league/matches';
import { QueryClient, type QueryFilters } from '@tanstack/query-core';
import { isRefusedWith, isTransient, pathOf, type Api, type InputArgs } from '../http';
import { isMadeStale, type LiveFeed } from '../live';

declare module '@tanstack/query-core' {
  interface Register {
    /** An `unsaved` answer, such as a search's, is kept off the disk. */
    queryMeta: { route: Route; unsaved?: boolean };
  }
}

/** Answers kept between launches, by path. Saving undefined deletes one. */
interface SavedAnswers {
  get(path: string): unknown;
  save(answers: Record<string, unknown>): void;
}

/** The feed says when a read goes stale, so this is only a backstop. */
const FOLLOWED_FRESH_MS = 5 * 60_000;

/** The one kind of error that beats cached data: the thing is gone, or no longer this member's to see. */
export const isWithdrawn = (error: unknown) => isRefusedWith(error, 403, 404);

const readsOf = (isWanted: (route: Route) => boolean): QueryFilters => ({
  predicate: ({ meta }) => meta !== undefined && isWanted(meta.route),
});

const FAILED: QueryFilters = { type: 'active', predicate: ({ state }) => isTransient(state.error) };

/** A TanStack Query cache of routes' answers, which the feed keeps fresh. */
export function createReads(api: Api, feed: LiveFeed, saved?: SavedAnswers) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // A phone's network flag can stick at "offline", so only a request can tell.
      queries: {
        networkMode: 'always',
        refetchOnWindowFocus: false,
        retry: (failures, error) => failures < 1 && isTransient(error),
      },
      mutations: { networkMode: 'always' },
    },
  });

  function options<R extends Route>(route: R, ...input: InputArgs<R>) {
    const path = pathOf(route, input[0]);
    return {
      queryKey: [path],
      // A match is saved from the feed's book, whichever way it came.
      meta: { route, unsaved: route.path === matchRoutes.one.path },
      staleTime: route.follows ? FOLLOWED_FRESH_MS : 0,
      initialData: () => route.answer.safeParse(saved?.get(path)).data as RouteAnswer<R> | undefined,
      initialDataUpdatedAt: 0,
      queryFn: () => api.call(route, ...input),
    };
  }

  async function refetch(filters?: QueryFilters) {
    // Invalidating alone would let a first fetch that is under way finish, with an answer from before the change.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  }

  queryClient.getQueryCache().subscribe((change) => {
    if (change.type !== 'updated' || change.query.meta?.unsaved) return;
    const { action, query } = change;
    const path = String(query.queryKey);
    if (action.type === 'success') saved?.save({ [path]: action.data });
    if (action.type === 'error' && isWithdrawn(action.error)) saved?.save({ [path]: undefined });
  });
  feed.on('stale', (stale) => void refetch(readsOf((route) => isMadeStale(route, stale))));
  feed.on('pong', () => void queryClient.refetchQueries(FAILED, { cancelRefetch: false }));

  return {
    queryClient,
    options,
    refetch,
    forgetSignedIn: () => queryClient.removeQueries(readsOf(({ access }) => access !== 'public')),
    /** Whether a screen shows data that the server has failed to renew. */
    isShowingOldData: () => queryClient.getQueriesData(FAILED).some(([, data]) => data !== undefined),
  };
}
