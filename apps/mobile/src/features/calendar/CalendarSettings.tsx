import { useAction } from '@floodlit/hooks/writes';
import { calendarFeedRoutes } from '@floodlit/league/calendarFeed';
import { useState } from 'react';
import { View } from 'react-native';
import { SaveStatus } from '@/shared/SaveStatus';
import { Sheet } from '@/shared/sheet';
import { Button, Card, Callout, SectionHeading, Text } from '@/shared/ui';
import { ListRow } from '@/shared/ui/ListRow';
import { sendWrite, useRead } from '@/state';
import { WaysToSubscribe } from './WaysToSubscribe';

const WRITE_LABELS = { turnOn: 'Turning on your calendar', turnOff: 'Turning off your calendar' };
type Change = keyof typeof WRITE_LABELS;

export function CalendarSettings() {
  const address = useRead(calendarFeedRoutes.address);
  const url = address.data?.url;
  const [sheet, setSheet] = useState<Change>();
  const close = () => setSheet(undefined);

  async function send(change: Change) {
    const about = { label: WRITE_LABELS[change], refreshes: ['calendar'] as const };
    await sendWrite(calendarFeedRoutes[change], {}, about);
    await address.refetch();
  }
  const turnOn = useAction(() => send('turnOn'), { open: sheet === 'turnOn' });
  const turnOff = useAction(() => send('turnOff').then(close), { open: sheet === 'turnOff' });

  async function subscribe() {
    setSheet('turnOn');
    if (!url) await turnOn.run();
  }

  function askToTurnOff() {
    turnOff.reset();
    setSheet('turnOff');
  }

  return (
    <View className="mt-2 gap-3">
      <SectionHeading title="Calendar" aside={url ? 'On' : undefined} />
      <Card>
        <ListRow
          icon="calendar-outline"
          title="Add to your calendar"
          detail="Your club’s matches and the events you’re going to, kept up to date"
          onPress={subscribe}
        />
        {url ? (
          <ListRow
            divided
            icon="close-circle-outline"
            tone="redText"
            title="Turn off calendar"
            onPress={askToTurnOff}
          />
        ) : null}
      </Card>
      {turnOff.done && !url && (
        <Callout
          tone="green"
          icon="checkmark-circle-outline"
          message="Turned off. You can now remove it from your calendar app."
        />
      )}
      <Sheet open={sheet === 'turnOn'} title="Add to your calendar" onClose={close}>
        <Text variant="label" tone="secondary">
          Each entry has an alarm while your “10 minutes before kick-off” alert is on. Some calendars take a
          day to show a change.
        </Text>
        {url ? (
          <WaysToSubscribe url={url} />
        ) : (
          <>
            <SaveStatus failure={turnOn.failure} />
            <Button label="Get your calendar’s address" busy={turnOn.busy} onPress={turnOn.run} />
          </>
        )}
      </Sheet>
      <Sheet
        open={sheet === 'turnOff'}
        title="Turn off your calendar?"
        cancelLabel="Keep it on"
        onClose={close}
        action={<Button kind="danger" label="Turn off" busy={turnOff.busy} onPress={turnOff.run} />}
      >
        <Text tone="secondary">
          Its address stops working, in your calendars and for anyone you shared it with. Adding it again
          gives you a new one.
        </Text>
        <SaveStatus failure={turnOff.failure} />
      </Sheet>
    </View>
  );
}
