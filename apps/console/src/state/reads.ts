import { UNLISTED_CLUB } from '@floodlit/client/drawing';
import { createReadHooks, type Read } from '@floodlit/hooks/reads';
import { clubRoutes, type Club } from '@floodlit/league/clubs';
import type { Sides } from '@floodlit/league/matches';
import { officeRoutes } from '@floodlit/league/office';
import { reads } from './client';
import { useSeason } from './season';

export type Answer<Data> = Pick<Read<Data>, 'data' | 'error'>;

export const { useRead } = createReadHooks(reads);

/** Two answers as one, which has data once both have. */
export const together = <A extends object, B extends object>(a: Answer<A>, b: Answer<B>): Answer<A & B> => ({
  data: a.data && b.data && { ...a.data, ...b.data },
  error: a.error ?? b.error,
});

export const useSeasonClubs = () => useRead(clubRoutes.list, { query: useSeason().query });

/** Every account as it stands in the page's season, with that season's clubs. */
export const useSeasonMembers = () =>
  together(useRead(officeRoutes.members, { query: useSeason().query }), useSeasonClubs());

export function useClubs() {
  const clubs = useSeasonClubs().data?.clubs ?? [];
  const clubOf = (id: string): Club => clubs.find((club) => club.id === id) ?? { ...UNLISTED_CLUB, id };
  return { clubs, clubOf };
}

export function useSides({ homeId, awayId }: Sides) {
  const { clubOf } = useClubs();
  const [home, away] = [clubOf(homeId), clubOf(awayId)];
  return { home, away, title: `${home.name} v ${away.name}` };
}
