import { clubRoutes } from '@floodlit/league/clubs';
import { involves } from '@floodlit/league/matches';
import { api, useSeasonMatches } from '@/state';

export const fetchClub = async (id: string, query: { season: string }) =>
  (await api.call(clubRoutes.list, { query })).clubs.find((club) => club.id === id);

/** Undefined until they have loaded. */
export const useClubMatches = (id: string) => useSeasonMatches().data?.filter((match) => involves(match, id));
