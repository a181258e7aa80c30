import { View } from 'react-native';
import { Icon, Text } from '@/shared/ui';
import { useSyncLabels } from '@/shared/useSyncLabels';
import { useIsOffline } from '@/state';

export function useSyncTime() {
  const synced = useSyncLabels();
  return synced?.day ? `${synced.day}, ${synced.time}` : synced?.time;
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
