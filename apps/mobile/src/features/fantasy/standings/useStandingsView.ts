import type { RouteAnswer } from '@floodlit/league/api';
import { fantasyRoutes } from '@floodlit/league/fantasy';
import { useState } from 'react';
import { usePastSeason, useSeasonRead } from '@/state';

/** With neither, the standings are everyone's for the season. */
interface Scope {
  week?: number;
  club?: string;
}

interface Turned extends Pick<RouteAnswer<typeof fantasyRoutes.standings>, 'weeks' | 'ownClubId'> {
  seasonId?: string;
  scope: Scope;
  page: number;
  scrollTo?: { key: string };
}

const START: Turned = { scope: {}, page: 1, weeks: [], ownClubId: null };

/** The page of standings on show, and the ways to turn to another. Each season starts at the top of the overall list. */
export function useStandingsView() {
  const seasonId = usePastSeason()?.id;
  const [last, setLast] = useState(START);
  const turned = last.seasonId === seasonId ? last : START;
  const { scope, page, scrollTo } = turned;
  const standings = useSeasonRead(fantasyRoutes.standings, { query: { ...scope, page } });
  // Kept from the page before, so that the choices stay while the next one loads or fails to.
  const { weeks, ownClubId } = standings.data ?? turned;
  const turn = (to: Partial<Turned>) => setLast({ seasonId, weeks, ownClubId, scope, page: 1, ...to });
  return { standings, scope, page, scrollTo, weeks, ownClubId, turn };
}

export type StandingsView = ReturnType<typeof useStandingsView>;
