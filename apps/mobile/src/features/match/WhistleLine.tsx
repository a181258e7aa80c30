import { timeLabel } from '@floodlit/league/calendar';
import { scoreText, WHISTLES } from '@floodlit/league/matches';
import type { WhistleRow } from '@floodlit/league/timeline';
import { View } from 'react-native';
import { Icon, Text, type IconName } from '@/shared/ui';
import { useLeague } from '@/state';
import { Rail, type RailEnds } from './Rail';

const ICONS: Record<WhistleRow['id'], IconName> = {
  kickoff: 'stopwatch-outline',
  halftime: 'pause',
  fulltime: 'flag-outline',
};

export function WhistleLine({ row: { id, at, score }, rail }: { row: WhistleRow; rail: RailEnds }) {
  const { timeZone } = useLeague();
  return (
    <View role="listitem" className="flex-row items-center gap-2 py-1.5">
      <Rail {...rail} />
      <View className="h-px flex-1 bg-raised" />
      <View className="flex-row items-center gap-1 rounded-full border border-raised bg-page px-3 py-[5px]">
        <Icon name={ICONS[id]} size={13} tone="secondary" />
        <Text variant="caption" weight="bold">
          {WHISTLES[id].label} {id === 'kickoff' ? timeLabel(at, timeZone) : scoreText(score)}
        </Text>
      </View>
      <View className="h-px flex-1 bg-raised" />
    </View>
  );
}
