import { View } from 'react-native';
import type { Trouble } from '@floodlit/client/http';
import { useAccountPhase, useServerIsNewer, useTrouble } from '@/state';
import { Icon, Text, TROUBLE_ICONS } from '../ui';
import { useSyncLabels } from '../useSyncLabels';

const HEADINGS: Record<Trouble, string> = {
  no_connection: 'Offline',
  server_trouble: 'Server trouble',
  bad_answer: 'Server trouble',
  app_too_old: 'Update Floodlit',
};

function Banner({ trouble, text, detail }: { trouble: Trouble; text: string; detail?: string }) {
  return (
    <View className="flex-row items-center justify-center gap-2 bg-yellow/13 px-4 py-1.5">
      <Icon name={TROUBLE_ICONS[trouble]} size={18} tone="yellow" />
      <View accessible testID="offline-banner" role="status" aria-live="polite" className="shrink">
        <Text variant="label" weight="semibold" tone="yellow">
          {text}
        </Text>
        {detail && (
          <Text variant="caption" tone="yellow">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

function DatedBanner({ trouble }: { trouble: Trouble }) {
  const synced = useSyncLabels();
  const text = HEADINGS[trouble] + (synced ? ` · last synced ${synced.time}` : '');
  return <Banner trouble={trouble} text={text} detail={synced?.day} />;
}

/** Dates the league data on this screen while it can't be renewed, and says why. */
export function OfflineBanner() {
  const trouble = useTrouble();
  const isServerNewer = useServerIsNewer();
  if (useAccountPhase() !== 'approved') return null;
  if (trouble) return <DatedBanner trouble={trouble} />;
  return isServerNewer ? <Banner trouble="app_too_old" text="Update Floodlit to see everything" /> : null;
}
