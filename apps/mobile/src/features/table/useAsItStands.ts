import { asItStands } from '@floodlit/league/centre';
import { clubRoutes } from '@floodlit/league/clubs';
import { matchRoutes } from '@floodlit/league/matches';
import type { Adjustment } from '@floodlit/league/table';
import { useMemo } from 'react';
import { useAllNewest, usePastSeason, useSeasonRead } from '@/state';

/** The table with live and provisional scores counted, if there are any. A goal moves it with no request. */
export function useAsItStands(adjustments: Adjustment[] | undefined) {
  const past = usePastSeason();
  const clubs = useSeasonRead(clubRoutes.list).data?.clubs;
  const matches = useAllNewest(useSeasonRead(matchRoutes.list).data?.matches);
  return useMemo(
    () => (!past && clubs && matches && adjustments ? asItStands(clubs, matches, adjustments) : null),
    [past, clubs, matches, adjustments],
  );
}
