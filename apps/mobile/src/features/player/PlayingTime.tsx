import { counted } from '@floodlit/client/wording';
import { playingTimeOf, type Appearance } from '@floodlit/league/stats';
import { View } from 'react-native';
import { Card, Text } from '@/shared/ui';
import { IconTile } from '@/shared/ui/IconTile';

export function PlayingTime({ gameweeks }: { gameweeks: readonly Appearance[] }) {
  const time = playingTimeOf(gameweeks);
  if (!time) return null;
  const { minutes, average, timed, starts } = time;
  const basis =
    timed < gameweeks.length ? `known for ${timed} of ${gameweeks.length}` : counted(starts, 'start');
  return (
    <Card>
      <View accessible className="flex-row items-center gap-3 py-2.5 pl-3 pr-4">
        <IconTile icon="stopwatch-outline" tone="lime" />
        <View className="flex-1">
          <Text weight="semibold">Minutes played</Text>
          <Text variant="caption" tone="secondary">
            {average} a match · {basis}
          </Text>
        </View>
        <Text testID="minutes-played" variant="title" maxFontSizeMultiplier={1.3}>
          {minutes}
        </Text>
      </View>
    </Card>
  );
}
