import { MATCH_STATES, type MatchState } from '@floodlit/client/wording';
import { View } from 'react-native';
import { useIsOffline } from '@/state';
import { Pulse } from '../motion';
import { Icon, Text } from '../ui';

export function LiveDot({ isLit }: { isLit: boolean }) {
  return (
    <View className="h-4 w-4 items-center justify-center">
      {isLit ? (
        <Pulse className="absolute inset-0 rounded-full bg-lime/25" />
      ) : (
        <View className="absolute inset-0 rounded-full bg-quiet/25" />
      )}
      <View className={`h-2 w-2 rounded-full ${isLit ? 'bg-lime' : 'bg-quiet'}`} />
    </View>
  );
}

/** Says whether a match in play is running, at half-time or stopped. */
export function LiveLabel({ state }: { state: MatchState }) {
  const isOffline = useIsOffline();
  const isPaused = state !== 'live';
  const runningTone = isOffline ? 'secondary' : 'lime';
  return (
    <View className="flex-row items-center gap-1.5">
      {isPaused ? <Icon name="pause-circle" size={16} tone="yellow" /> : <LiveDot isLit={!isOffline} />}
      <Text
        variant="caption"
        weight="bold"
        tone={isPaused ? 'yellow' : runningTone}
        className="uppercase tracking-[0.7px]"
      >
        {MATCH_STATES[state].label}
      </Text>
    </View>
  );
}
