import type { Route, RouteAnswer } from '@floodlit/league/api';
import { matchRoutes } from '@floodlit/league/matches';
import type { Season } from '@floodlit/league/seasons';
import { QueryClient, type QueryFilters } from '@tanstack/query-core';
import { z } from 'zod';
import { isRefusedWith, isTransient, pathOf, type Api, type InputArgs } from '../http';
import { isMadeStale, type LiveFeed } from '../live';

declare module '@tanstack/query-core' {
  interface Register {
    /** An `unsaved` answer, such as a search's, isn't saved under its path. */
    queryMeta: { route: Route; unsaved?: boolean };
  }
}

/** Answers kept between launches, by path. Saving undefined deletes one. */
interface SavedAnswers {
  get(path: string): unknown;
  save(answers: Record<string, unknown>): void;
}

const ClosedAnswer = z.object({ amendedAt: z.string().nullable(), answer: z.unknown() });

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

  /** For a read about a closed season. It is fetched once, and again only when the season has been amended. */
  function closedOptions<R extends Route>(
    { id, amendedAt }: Pick<Season, 'id' | 'amendedAt'>,
    route: R,
    ...input: InputArgs<R>
  ) {
    const key = `season:${id}:${pathOf(route, input[0])}`;
    const kept = () => ClosedAnswer.safeParse(saved?.get(key)).data;
    return {
      queryKey: [key, amendedAt],
      meta: { route: { ...route, follows: [] }, unsaved: true },
      staleTime: ({ state }: { state: { dataUpdatedAt: number } }) =>
        state.dataUpdatedAt > 0 ? ('static' as const) : 0,
      initialData: () => route.answer.safeParse(kept()?.answer).data as RouteAnswer<R> | undefined,
      initialDataUpdatedAt: () => (kept()?.amendedAt === amendedAt ? Date.now() : 0),
      async queryFn() {
        const answer = await api.call(route, ...input);
        saved?.save({ [key]: { amendedAt, answer } });
        return answer;
      },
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
    closedOptions,
    refetch,
    forgetSignedIn: () => queryClient.removeQueries(readsOf(({ access }) => access !== 'public')),
    /** Whether a screen shows data that the server has failed to renew. */
    isShowingOldData: () => queryClient.getQueriesData(FAILED).some(([, data]) => data !== undefined),
  };
}
