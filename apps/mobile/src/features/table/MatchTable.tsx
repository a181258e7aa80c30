import type { Sides } from '@floodlit/league/matches';
import { tableRoutes } from '@floodlit/league/table';
import { QueryView } from '@/shared/ui';
import { useSeasonRead } from '@/state';
import { AsItStandsLabel } from './AsItStands';
import { clubsSkeleton } from './ClubRow';
import { Standings } from './Standings';
import { useAsItStands } from './useAsItStands';

/** Match's Table tab, with the two clubs marked. It is "As it stands" whenever a score is still unsigned. */
export function MatchTable({ match }: { match: Sides }) {
  const table = useSeasonRead(tableRoutes.table);
  const live = useAsItStands(table.data?.adjustments);
  return (
    <QueryView query={table} skeleton={clubsSkeleton}>
      {({ rows, adjustments }) => (
        <>
          {live && <AsItStandsLabel />}
          <Standings rows={live ?? rows} adjustments={adjustments} marked={match} />
        </>
      )}
    </QueryView>
  );
}
