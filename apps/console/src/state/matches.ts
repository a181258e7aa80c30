import { withTimeline } from '@floodlit/client/live';
import { clubRoutes } from '@floodlit/league/clubs';
import { byKickoff, matchRoutes, newest, type Match, type Snapshot } from '@floodlit/league/matches';
import { useEffect, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/shallow';
import { feed } from './client';
import { together, useAnswer, type Answer } from './reads';

function useBook<Picked>(pick: (book: typeof feed.matches) => Picked) {
  const pickStable = useShallow(pick);
  return useSyncExternalStore(feed.matches.subscribe, () => pickStable(feed.matches));
}

/** The newest copy of each of the season's matches, by kick-off, once their clubs can be named. */
export function useSeasonMatches(): Answer<Match[]> {
  const { data, error } = together(useAnswer(matchRoutes.list, { query: {} }), useAnswer(clubRoutes.list));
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
