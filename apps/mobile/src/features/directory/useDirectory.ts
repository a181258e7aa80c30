import { WHOLE_DIRECTORY } from '@floodlit/client/offline';
import { useCatchUp, useInViewOptions, useShown } from '@floodlit/hooks/reads';
import type { Player } from '@floodlit/league/accounts';
import {
  directoryOf,
  LARGEST_PAGE,
  playerRoutes,
  type DirectoryPage,
  type DirectoryQuery,
} from '@floodlit/league/players';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { api, refetchOpenReads, useIsOffline, useRead } from '@/state';

export type DirectoryFilters = Pick<DirectoryQuery, 'clubId' | 'position'>;

const route = playerRoutes.directory;
const TYPING_PAUSE_MS = 200;

/** Someone renamed between two pages could be on both. */
const playersOn = (pages: DirectoryPage[]): Player[] => [
  ...new Map(pages.flatMap(({ players }) => players.map((player) => [player.id, player]))).values(),
];

function usePages(query: DirectoryQuery) {
  const [settledSearch] = useDebounce(query.search, TYPING_PAUSE_MS);
  const queryKey = [route.path, query];
  useShown(queryKey);
  const inView = useInViewOptions();
  const pages = useInfiniteQuery({
    ...inView,
    queryKey,
    meta: { route, unsaved: true },
    enabled: settledSearch === query.search && inView.enabled,
    initialPageParam: '',
    queryFn: ({ pageParam }) => api.call(route, { query: { ...query, after: pageParam || undefined } }),
    getNextPageParam: ({ next }) => next,
  });
  useCatchUp(queryKey, pages);
  return pages;
}

/**
 * The server's pages for a search. One saved copy of the directory answers until they arrive, and in
 * their place when they can't, so a search is instant, works offline, and takes no room on the disk.
 */
export function useDirectory(search: string, filters: DirectoryFilters) {
  const query = { ...filters, search: search.trim() || undefined };
  const pages = usePages(query);
  const copy = useRead(route, WHOLE_DIRECTORY).data;
  const searchCopy = useMemo(() => copy && directoryOf(copy.players), [copy]);
  const isCutOff = useIsOffline() || pages.isError;

  function listing() {
    const loaded = pages.data?.pages ?? [];
    const served = loaded[0] && { players: playersOn(loaded), total: loaded[0].total, isPartial: false };
    if (served && !(isCutOff && pages.hasNextPage)) return served;
    const saved = searchCopy?.({ ...query, limit: isCutOff ? LARGEST_PAGE : undefined });
    if (!saved || (served && served.players.length >= saved.players.length)) return served;
    const isPartial = copy?.next !== null;
    // No match in a partial copy proves nothing, so the server's answer is awaited.
    return isPartial && !isCutOff && saved.total === 0 ? undefined : { ...saved, isPartial };
  }

  return {
    data: listing(),
    error: pages.error,
    refetch: refetchOpenReads,
    isCutOff,
    isLoadingMore: pages.isFetchingNextPage && !isCutOff,
    async loadMore() {
      // A list reports its end only once, so a fetch that is under way is waited for, not a reason to stop.
      if (pages.isFetching && !pages.isFetchingNextPage) await pages.refetch({ cancelRefetch: false });
      if (pages.hasNextPage || pages.isLoading) await pages.fetchNextPage({ cancelRefetch: false });
    },
  };
}
