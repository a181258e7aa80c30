import { UNLISTED_CLUB } from '@floodlit/client/drawing';
import type { Api, InputArgs } from '@floodlit/client/http';
import type { Route, RouteAnswer } from '@floodlit/league/api';
import { clubRoutes, type Club } from '@floodlit/league/clubs';
import type { Sides } from '@floodlit/league/matches';
import { officeRoutes } from '@floodlit/league/office';
import { useQuery } from '@tanstack/react-query';
import { api, feed, reads } from './client';
import { useSeason } from './season';

export interface Answer<Data> {
  data: Data | undefined;
  error: Error | null;
}

/** A route's answer, fetched again whenever the feed says that it is stale. */
export function useAnswer<R extends Route>(route: R, ...input: InputArgs<R>): Answer<RouteAnswer<R>> {
  const { data, error } = useQuery<RouteAnswer<R>>(reads.options(route, ...input));
  return { data, error };
}

/** Two answers as one, which has data once both have. */
export const together = <A extends object, B extends object>(a: Answer<A>, b: Answer<B>): Answer<A & B> => ({
  data: a.data && b.data && { ...a.data, ...b.data },
  error: a.error ?? b.error,
});

/** A write. Without a socket to say what it made stale, it reconnects and reads everything again. */
export const save: Api['call'] = async (route, ...input) => {
  const answer = await api.call(route, ...input);
  if (feed.status() !== 'online') feed.wake();
  return answer;
};

export const useSeasonClubs = () => useAnswer(clubRoutes.list, { query: useSeason().query });

/** Every account as it stands in the page's season, with that season's clubs. */
export const useSeasonMembers = () =>
  together(useAnswer(officeRoutes.members, { query: useSeason().query }), useSeasonClubs());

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
