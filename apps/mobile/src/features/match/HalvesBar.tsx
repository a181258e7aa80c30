import type { Match } from '@floodlit/league/matches';
import { halvesPlayed } from '@floodlit/league/timeline';
import { View } from 'react-native';
import { useClockMinute } from '@/shared/football';
import { Text } from '@/shared/ui';
import { useIsOffline } from '@/state';

function Half({ name, played, isCurrent }: { name: string; played: number; isCurrent: boolean }) {
  const isOffline = useIsOffline();
  const percent = Math.round(played * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={name}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="flex-1 gap-1"
    >
      <View className="h-1 rounded-full bg-white/15">
        <View
          className={`h-1 rounded-full ${isOffline ? 'bg-secondary' : 'bg-lime'}`}
          style={{ width: `${percent}%` }}
        />
      </View>
      <Text
        variant="caption"
        weight={isCurrent ? 'semibold' : 'regular'}
        tone={isCurrent ? 'white' : 'secondary'}
        className="text-center"
      >
        {name}
      </Text>
    </View>
  );
}

/** The clock as a bar. */
export function HalvesBar({ match }: { match: Match }) {
  const [first, second] = halvesPlayed(match, useClockMinute(match) ?? 0);
  return (
    <View className="flex-row gap-1 px-4 pt-1">
      <Half name="1st half" played={first} isCurrent={match.halftimeAt === null} />
      <Half name="2nd half" played={second} isCurrent={match.resumedAt !== null} />
    </View>
  );
}
