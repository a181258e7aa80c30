import { fantasyRoutes } from '@floodlit/league/fantasy';
import { View } from 'react-native';
import { ordinal } from '../../../shared/football';
import { Card, Icon, Skeleton, Text } from '../../../shared/ui';
import { useRead } from '../../../state';
import { WeekState } from '../points/WeekState';
import { counted } from '../wording';

/** One line on how the team is doing in the week last locked. */
export function LatestWeek({ teamId, onPress }: { teamId: string; onPress: () => void }) {
  const { data: season, error } = useRead(fantasyRoutes.season, { params: { id: teamId } });
  if (!season) return error ? null : <Skeleton className="h-11 rounded-2xl" />;
  const latest = season.weeks.at(-1);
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
