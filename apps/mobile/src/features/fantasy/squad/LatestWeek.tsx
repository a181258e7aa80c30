import { counted } from '@floodlit/client/wording';
import { fantasyRoutes } from '@floodlit/league/fantasy';
import { useEffect } from 'react';
import { View } from 'react-native';
import { ordinal } from '@/shared/football';
import { Card, Icon, Skeleton, Text } from '@/shared/ui';
import { prefetchRead, useRead } from '@/state';
import { WeekState } from '../points/WeekState';

/** One line on how the team is doing in the week last locked. */
export function LatestWeek({ teamId, onPress }: { teamId: string; onPress: () => void }) {
  const { data: season, error } = useRead(fantasyRoutes.season, { params: { id: teamId } });
  const latest = season?.weeks.at(-1);
  const week = latest?.week;

  // So that a look at the squad saves the rest of the game for when the signal has gone.
  useEffect(() => {
    if (week) prefetchRead(fantasyRoutes.week, { params: { id: teamId, week } });
    prefetchRead(fantasyRoutes.standings, { query: { page: 1 } });
    prefetchRead(fantasyRoutes.transfers);
  }, [teamId, week]);

  if (!season) return error ? null : <Skeleton className="h-11 rounded-2xl" />;

  if (!latest) return null;
  const place = `${ordinal(season.rank)} of ${season.managers}`;
  return (
    <Card
      label={`Week ${latest.week}, ${latest.state}: ${counted(latest.points, 'point')}. ${place}`}
      onPress={onPress}
      highlighted={latest.state === 'live'}
      className="flex-row items-center gap-1 py-1 pl-3 pr-2"
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Text variant="label" weight="bold">
          Week {latest.week} · {counted(latest.points, 'pt')}
        </Text>
        <WeekState state={latest.state} />
      </View>
      <Text variant="caption" tone="secondary">
        {place}
      </Text>
      <Icon name="chevron-forward" size={16} tone="quiet" />
    </Card>
  );
}
