import { clubRoutes } from '@floodlit/league/clubs';
import { matchRoutes } from '@floodlit/league/matches';
import { positionsByWeek } from '@floodlit/league/stats';
import { tableRoutes } from '@floodlit/league/table';
import { useMemo } from 'react';
import { PositionChart } from '@/shared/football/PositionChart';
import { NotLoaded } from '@/shared/ui/NotLoaded';
import { useSeasonRead } from '@/state';

export function PositionHistory({ clubId }: { clubId: string }) {
  const clubs = useSeasonRead(clubRoutes.list).data?.clubs;
  const adjustments = useSeasonRead(tableRoutes.table).data?.adjustments;
  const programme = useSeasonRead(matchRoutes.list);
  const matches = programme.data?.matches;
  const positions = useMemo(
    () => (clubs && matches ? positionsByWeek(clubId, clubs, matches, adjustments) : []),
    [clubId, clubs, matches, adjustments],
  );
  if (!matches) return <NotLoaded read={programme} subject="position by week" />;
  return <PositionChart title="Position by week" positions={positions} />;
}
