import { withTimeline } from '@floodlit/client/live';
import { byKickoff, matchRoutes, newest, type Match, type Snapshot } from '@floodlit/league/matches';
import { useEffect, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/shallow';
import { api, feed } from './client';
import { together, useAnswer, useSeasonClubs, type Answer } from './reads';
import { useSeason } from './season';

function useBook<Picked>(pick: (book: typeof feed.matches) => Picked) {
  const pickStable = useShallow(pick);
  return useSyncExternalStore(feed.matches.subscribe, () => pickStable(feed.matches));
}

/** The newest copy of each of the season's matches, by kick-off, once their clubs can be named. */
export function useSeasonMatches(): Answer<Match[]> {
  const { query } = useSeason();
  const { data, error } = together(useAnswer(matchRoutes.list, { query }), useSeasonClubs());
  return {
    data: useBook(({ row }) => data?.matches.map((listed) => newest(row(listed.id), listed)).sort(byKickoff)),
    error,
  };
}

/** Follows one match and its events. */
export function useSnapshot(id: string): Answer<Snapshot> {
  const { error } = useAnswer(matchRoutes.one, { params: { id } });
  const { row, snapshot } = useBook((book) => ({ row: book.row(id), snapshot: book.snapshot(id) }));
  useEffect(() => feed.watch(id), [id]);
  return { data: row && snapshot && withTimeline(row, snapshot), error };
}

export const fetchMatch = (id: string) => api.call(matchRoutes.one, { params: { id } });
