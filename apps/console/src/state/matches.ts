import { createMatchHooks } from '@floodlit/hooks/reads';
import { byKickoff, matchRoutes, newest, type Match } from '@floodlit/league/matches';
import { useShallow } from 'zustand/shallow';
import { api, feed } from './client';
import { together, useRead, useSeasonClubs, type Answer } from './reads';
import { useSeason } from './season';

const { useBook, useFollowedMatch } = createMatchHooks(feed);

/** The newest copy of each of the season's matches, by kick-off, once their clubs can be named. */
export function useSeasonMatches(): Answer<Match[]> {
  const { query } = useSeason();
  const { data, error } = together(useRead(matchRoutes.list, { query }), useSeasonClubs());
  return {
    data: useBook(
      useShallow(({ row }) => data?.matches.map((listed) => newest(row(listed.id), listed)).sort(byKickoff)),
    ),
    error,
  };
}

/** Follows one match and its events. */
export const useSnapshot = (id: string) => useFollowedMatch(id, useRead(matchRoutes.one, { params: { id } }));

export const fetchMatch = (id: string) => api.call(matchRoutes.one, { params: { id } });
