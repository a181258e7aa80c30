import { clubRoutes } from '@floodlit/league/clubs';
import { matchRoutes } from '@floodlit/league/matches';
import { positionsByWeek } from '@floodlit/league/stats';
import { tableRoutes } from '@floodlit/league/table';
import { useMemo } from 'react';
import { View } from 'react-native';
import { ordinal } from '@/shared/football';
import { Card, Text } from '@/shared/ui';
import { NotLoaded } from '@/shared/ui/NotLoaded';
import { useSeasonRead } from '@/state';
import { PositionChart } from './PositionChart';

/** A club's position week by week, once there are two to join. */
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
  if (positions.length < 2) return null;
  return (
    <Card className="gap-1 px-3 pb-2 pt-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label" weight="semibold">
          Position by week
        </Text>
        <Text variant="caption" tone="secondary">
          Best: {ordinal(Math.min(...positions.map(({ position }) => position)))}
        </Text>
      </View>
      <PositionChart positions={positions} />
    </Card>
  );
}
