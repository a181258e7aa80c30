import type { InputArgs, RequestParts } from '@floodlit/client/http';
import type { Route, RouteAnswer } from '@floodlit/league/api';
import { seasonRoutes, type Season } from '@floodlit/league/seasons';
import { useQuery } from '@tanstack/react-query';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { reads } from './client';
import { useLeague } from './profile';
import { useReadWith, type Read } from './reads';

type PastSeason = Omit<Season, 'state'>;
type SeasonId = string | null | undefined;

const PastSeasonContext = createContext<PastSeason | undefined>(undefined);

/** The closed season that this part of the screen is about. There is none in the current season. */
export const usePastSeason = () => use(PastSeasonContext);

export function usePastSeasonWithId(seasonId: SeasonId): PastSeason | undefined {
  const currentId = useLeague().seasonId;
  const id = currentId && seasonId !== currentId ? seasonId : null;
  const { data: listed } = useQuery({
    ...reads.options(seasonRoutes.list),
    enabled: Boolean(id),
    select: ({ seasons }) => seasons.find((season) => season.id === id),
  });
  return useMemo(() => (id ? (listed ?? { id, name: '', amendedAt: null }) : undefined), [id, listed]);
}

/** Keeps the reads and the links of everything inside it in one season: by default, the current one. */
export function InSeason({ id, children }: { id: SeasonId; children: ReactNode }) {
  return <PastSeasonContext value={usePastSeasonWithId(id)}>{children}</PastSeasonContext>;
}

export function useReadIn<R extends Route>(
  past: PastSeason | undefined,
  route: R,
  ...input: InputArgs<R>
): Read<RouteAnswer<R>> {
  function optionsIn(season: PastSeason) {
    const { params, query }: RequestParts = input[0] ?? {};
    const named = [{ params, query: Object.assign({ season: season.id }, query) }] as unknown as InputArgs<R>;
    return reads.closedOptions(season, route, ...(route.query?.shape.season ? named : input));
  }
  return useReadWith<RouteAnswer<R>>(past ? optionsIn(past) : reads.options(route, ...input));
}

/** `useRead` for what belongs to a season. */
export const useSeasonRead = <R extends Route>(route: R, ...input: InputArgs<R>) =>
  useReadIn(usePastSeason(), route, ...input);
