import { useAction } from '@floodlit/hooks/writes';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { CopyButton } from '@/shared/CopyButton';
import { hasShareSheet } from '@/shared/share';
import { ShareTextButton } from '@/shared/ShareTextButton';
import { Button, Callout, Text } from '@/shared/ui';

export function WaysToSubscribe({ url }: { url: string }) {
  const open = useAction(() => openURL(url.replace(/^https?/, 'webcal')));
  return (
    <>
      {/* No app that comes with Android opens a webcal link. */}
      {Platform.OS !== 'android' && (
        <Button icon="calendar-outline" label="Open in Apple Calendar" onPress={open.run} />
      )}
      {open.failure !== undefined && <Callout message="No calendar app opened. Copy the address instead." />}
      <Text variant="label" tone="secondary">
        For Google Calendar, copy the address. Then, on its desktop website, choose Other calendars › From
        URL. Outlook calls this Subscribe from web.
      </Text>
      <CopyButton label="Copy address" text={() => url} next="Paste it into your calendar." />
      {hasShareSheet && <ShareTextButton label="Share address" text={() => url} />}
      <Text variant="caption" tone="secondary" className="text-center">
        Anyone with the address can see your matches and events.
      </Text>
    </>
  );
}
