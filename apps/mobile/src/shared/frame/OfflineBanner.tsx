import { View } from 'react-native';
import { dayLabel, daysUntil, timeLabel } from '@floodlit/league/calendar';
import { serverNow, useAccountPhase, useIsOffline, useLastSynced, useLeague } from '@/state';
import { Icon, Text } from '../ui';

function Banner() {
  const synced = useLastSynced();
  const { timeZone } = useLeague();
  return (
    <View className="flex-row items-center justify-center gap-2 bg-yellow/13 px-4 py-1.5">
      <Icon name="cloud-offline-outline" size={18} tone="yellow" />
      <View accessible testID="offline-banner" role="status" aria-live="polite" className="shrink">
        <Text variant="label" weight="semibold" tone="yellow">
          {synced === null ? 'Offline' : `Offline · last synced ${timeLabel(synced, timeZone)}`}
        </Text>
        {synced !== null && daysUntil(synced, timeZone, serverNow()) !== 0 && (
          <Text variant="caption" tone="yellow">
            {dayLabel(synced, timeZone)}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Dates the league data on screen while the server can't be reached. */
export function OfflineBanner() {
  const offline = useIsOffline();
  const approved = useAccountPhase() === 'approved';
  return offline && approved ? <Banner /> : null;
}
