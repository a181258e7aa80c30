import { withTimeline } from '@floodlit/client/live';
import { createMatchHooks } from '@floodlit/hooks/reads';
import { byKickoff, matchRoutes, newest, type Match } from '@floodlit/league/matches';
import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import { api, feed } from './client';
import { withUnsent } from './entries';
import { together, useRead, useSeasonClubs, type Answer } from './reads';
import { useSeason } from './season';
import { useWrites } from './writes';

const { useBook, useFollowedMatch } = createMatchHooks(feed);

/** The season's matches with the desk's unsent entries, by kick-off, once their clubs can be named. */
export function useSeasonMatches(): Answer<Match[]> {
  const { query } = useSeason();
  const { data, error } = together(useRead(matchRoutes.list, { query }), useSeasonClubs());
  const rows = useBook(
    useShallow(({ row }) => data?.matches.map((listed) => newest(row(listed.id), listed))),
  );
  const writes = useWrites();
  return {
    data: useMemo(() => rows?.map((row) => withUnsent(row, writes)).sort(byKickoff), [rows, writes]),
    error,
  };
}

/** Follows one match and its events, with the desk's unsent entries. */
export function useSnapshot(id: string) {
  const { data, listed, error } = useFollowedMatch(id, useRead(matchRoutes.one, { params: { id } }));
  const writes = useWrites();
  const shown = useMemo(() => {
    // Before its kick-off a match has no events, so with no signal its row in the list is enough.
    const known = data ?? (listed && !listed.actualKickoff ? withTimeline(listed, undefined) : undefined);
    return known && withUnsent(known, writes);
  }, [data, listed, writes]);
  return { data: shown, error };
}

export const fetchMatch = (id: string) => api.call(matchRoutes.one, { params: { id } });
