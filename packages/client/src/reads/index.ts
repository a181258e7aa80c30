import type { Route, RouteAnswer } from '@floodlit/league/api';
import { matchRoutes } from '@floodlit/league/matches';
import type { Season } from '@floodlit/league/seasons';
import { hashKey, matchQuery, QueryClient, type Query, type QueryFilters } from '@tanstack/query-core';
import { z } from 'zod';
import { isRefusedWith, isTransient, parseKnown, pathOf, troubleOf, type Api, type InputArgs } from '../http';
import { isMadeStale, type LiveFeed } from '../live';
import { applyAnnouncements } from './announcements';
import { leanProgramme } from './leanProgramme';
import { withNewestRows } from './news';
import { refetchWhenStale } from './refetching';
import { isCaptainsRow, isSavedRoute, type SavedAnswers } from './savedAnswers';
import { createSyncTimes } from './syncTimes';

export { createDiskCache, MATCH_PREFIX } from './diskCache';
export { isDeskRoute } from './savedAnswers';
export { saveFeed } from './savedFeed';

declare module '@tanstack/query-core' {
  interface Register {
    /** An `unsaved` answer, such as a search's, isn't saved under its path. */
    queryMeta: { route: Route; unsaved?: boolean };
  }
}

const ClosedAnswer = z.object({ amendedAt: z.string().nullable(), answer: z.unknown() });

/** The feed says when a read goes stale, so this is only a backstop. */
const FOLLOWED_FRESH_MS = 5 * 60_000;

/** The one kind of error that beats cached data: the thing is gone, or no longer this member's to see. */
export const isWithdrawn = (error: unknown) => isRefusedWith(error, 403, 404);

const readsOf = (isWanted: (route: Route) => boolean): QueryFilters => ({
  predicate: ({ meta }) => meta !== undefined && isWanted(meta.route),
});

const FAILED: QueryFilters = { predicate: (query) => isTransient(query.state.error) && query.isActive() };

const toSave = (route: Route, data: unknown) =>
  data && route.path === matchRoutes.list.path
    ? leanProgramme(data as RouteAnswer<typeof matchRoutes.list>)
    : data;

/** A TanStack Query cache of routes' answers, which the feed keeps fresh. */
export function createReads(api: Api, feed: LiveFeed, saved?: SavedAnswers, isSaved = isSavedRoute) {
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

  const syncTimes = createSyncTimes(feed, saved);

  function recall(route: Route, path: string) {
    if (route.path !== matchRoutes.list.path) return parseKnown(route.answer, saved?.get(path)).data;
    const { data } = parseKnown(matchRoutes.list.answer, saved?.get(path));
    return data && withNewestRows(data, feed.matches);
  }

  function options<R extends Route>(route: R, ...input: InputArgs<R>) {
    const path = pathOf(route, input[0]);
    return {
      queryKey: [path],
      meta: { route, unsaved: !isSaved(route) },
      staleTime: route.follows ? FOLLOWED_FRESH_MS : 0,
      // News can update only what is in memory, and the disk cache holds these few answers there anyway.
      ...(isSaved(route) && path === route.path && { gcTime: Infinity }),
      initialData: () => recall(route, path) as RouteAnswer<R> | undefined,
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
      initialData: () => parseKnown(route.answer, kept()?.answer).data as RouteAnswer<R> | undefined,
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

  /** Resolves once the reads that follow these topics are fetched anew. Rejects while one of them shows old data. */
  async function renew(topics: readonly string[]) {
    const following = readsOf((route) => isMadeStale(route, topics));
    const outdated: QueryFilters = {
      predicate: (query) => query.state.isInvalidated && matchQuery(following, query),
    };
    await refetch(following);
    // That leaves out closed and hidden screens, and the server's own word of the change may have cut it short.
    const left = queryClient
      .getQueryCache()
      .findAll(outdated)
      .filter((query) => query.isActive() || query.isFetched());
    await Promise.allSettled(left.map((query) => query.fetch()));
    for (const { state } of queryClient.getQueryCache().findAll(outdated)) {
      if (state.data !== undefined && isTransient(state.error)) throw state.error;
    }
  }

  /** A route's answer as this device has it, without asking. */
  function held<R extends Route>(route: R, ...input: InputArgs<R>) {
    const path = pathOf(route, input[0]);
    const answer = queryClient.getQueryCache().get(hashKey([path]))?.state.data ?? recall(route, path);
    return answer as RouteAnswer<R> | undefined;
  }

  function forgetSignedIn() {
    queryClient.removeQueries(readsOf(({ access }) => access !== 'public'));
    syncTimes.forget(() => true);
  }

  function forgetCaptains() {
    const captains = readsOf(({ access }) => access === 'captain');
    saved?.save(
      Object.fromEntries(
        saved
          .keys()
          .filter(isCaptainsRow)
          .map((key) => [key, undefined]),
      ),
    );
    syncTimes.forget(isCaptainsRow);
    queryClient.removeQueries({ ...captains, type: 'inactive' });
    // An open screen would keep a removed read. Cancelling comes first, since it puts the old data back.
    void refetch(captains);
    for (const query of queryClient.getQueryCache().findAll(captains)) query.setState({ data: undefined });
  }

  queryClient.getQueryCache().subscribe((change) => {
    const { queryKey, meta } = change.query as Query;
    if (change.type === 'removed') syncTimes.removed(queryKey);
    if (change.type !== 'updated' || !meta) return;
    const { action } = change;
    const save = (data: unknown) =>
      meta.unsaved || saved?.save({ [String(queryKey)]: toSave(meta.route, data) });
    // A list's next page makes its first no newer.
    if (action.type === 'fetch' && !action.meta?.fetchMore) syncTimes.asking(queryKey, meta.route);
    if (action.type === 'success' && action.manual) syncTimes.edited(queryKey, () => save(action.data));
    if (action.type === 'success' && !action.manual) {
      save(action.data);
      syncTimes.answered(queryKey);
    }
    if (action.type === 'error' && isWithdrawn(action.error)) save(undefined);
  });
  const refetchUnhurried = refetchWhenStale(feed, { queryClient, syncTimes, refetch });
  applyAnnouncements(feed, queryClient, syncTimes.isCurrent);
  feed.on('pong', () => void queryClient.refetchQueries(FAILED, { cancelRefetch: false }));

  return {
    queryClient,
    options,
    closedOptions,
    refetch,
    /** For a moment that every phone reaches together, such as a deadline. */
    refetchUnhurried,
    renew,
    held,
    forgetSignedIn,
    /** For when the member stops leading the club that these reads were about. */
    forgetCaptains,
    lastSynced: syncTimes.lastSynced,
    onSynced: syncTimes.subscribe,
    /** Whether a read has been fetched since the last change or gap that could have outdated it. */
    isCurrent: syncTimes.isCurrent,
    /** Why a screen shows data that couldn't be renewed, if one does. */
    trouble: () =>
      troubleOf(
        queryClient
          .getQueryCache()
          .findAll(FAILED)
          .find(({ state }) => state.data !== undefined)?.state.error,
      ),
  };
}

export type Reads = ReturnType<typeof createReads>;

/** What `options` gives, whatever the route. */
export interface ReadOptions {
  queryKey: string[];
  meta: { route: Route };
  queryFn: () => Promise<unknown>;
}
