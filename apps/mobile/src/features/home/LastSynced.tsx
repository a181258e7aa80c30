import { timeLabel } from '@floodlit/league/calendar';
import { View } from 'react-native';
import { Icon, Text } from '@/shared/ui';
import { useIsOffline, useLastSynced, useLeague } from '@/state';

export function useSyncTime() {
  const { timeZone } = useLeague();
  const syncedAt = useLastSynced();
  return syncedAt === null ? null : timeLabel(syncedAt, timeZone);
}

/** Offline, the banner gives this time instead. */
export function LastSynced() {
  const syncTime = useSyncTime();
  const isOffline = useIsOffline();
  if (isOffline || !syncTime) return null;
  return (
    <View className="flex-row items-center justify-center gap-1">
      <Icon name="sync-outline" size={14} tone="quiet" />
      <Text variant="caption" tone="quiet">
        Last synced {syncTime}
      </Text>
    </View>
  );
}
