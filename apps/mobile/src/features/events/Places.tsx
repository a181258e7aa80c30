import { isFull, type LeagueEvent } from '@floodlit/league/events';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from '@/shared/ui';

export function Places({ event }: { event: LeagueEvent }) {
  const { going, capacity } = event;
  const full = isFull(event);
  return (
    <View className="flex-row items-center gap-3">
      {capacity === null ? (
        <Text variant="caption" tone="secondary" className="flex-1">
          Room for everyone
        </Text>
      ) : (
        <View className="h-1 flex-1 overflow-hidden rounded-full bg-raised">
          <View
            className={clsx('h-full rounded-full', full ? 'bg-red' : 'bg-lime')}
            style={{ width: `${(going / capacity) * 100}%` }}
          />
        </View>
      )}
      <Text variant="caption" weight="medium" tone={full ? 'redText' : 'secondary'}>
        {capacity === null ? going : `${going} of ${capacity}`} going
      </Text>
    </View>
  );
}
