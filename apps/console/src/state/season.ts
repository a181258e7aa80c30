import type { Season } from '@floodlit/league/seasons';
import { createContext, use } from 'react';
import { useAdmin } from './session';

/** Set around the pages of a draft or a closed season. */
export const SeasonContext = createContext<Season | null>(null);

export function useCurrentSeason() {
  const { seasonId: id, season: name } = useAdmin().league;
  return { id, name, state: 'current' as const, query: { season: id } };
}

/** The season that this page shows and changes. Its `query` names it in a read or a write. */
export function useSeason() {
  const current = useCurrentSeason();
  const { id, name, state } = use(SeasonContext) ?? current;
  return { id, name, state, query: { season: id } };
}

/** A link to a page of this season, from a page of any. */
export const seasonPath = (seasonId: string, path = '/league') => `~/console/seasons/${seasonId}${path}`;
