import { useAction } from '@floodlit/hooks/writes';
import { AlertKind, alertRoutes } from '@floodlit/league/alerts';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button, Card, Icon, IconButton, Callout, Text } from '@/shared/ui';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { useQueuedWrites, useRead } from '@/state';
import { diskCache } from '@/state/diskCache';
import { chooseAlerts } from './choices';
import { ALERT_KINDS } from './kinds';
import { usePushPermission } from './registration';

const ANSWERED_KEY = 'alertsOfferAnswered';
const ALL_ON = Object.fromEntries(AlertKind.options.map((kind) => [kind, true]));

function TurnedOn({ progress }: { progress?: string }) {
  const navigation = useNavigation();
  const isDenied = usePushPermission(true).token === null;
  return (
    <Card>
      <ListRow
        icon={isDenied ? 'notifications-off-outline' : 'checkmark-circle-outline'}
        tone={isDenied || progress ? 'yellow' : 'lime'}
        title={isDenied ? 'Notifications are off' : (progress ?? 'Alerts are on')}
        detail={isDenied ? 'Allow them to get your alerts' : 'Choose your alerts in Settings'}
        onPress={() => navigation.navigate('Settings')}
      />
    </Card>
  );
}

/** Offers the six alerts, until the member dismisses it or turns one on, here or anywhere. */
export function AlertsOffer() {
  const saved = useRead(alertRoutes.prefs).data;
  const queued = useQueuedWrites(alertRoutes.setPrefs);
  const { hasGateway } = usePushPermission(false);
  const [isDismissed, setDismissed] = useState(false);
  const accept = useAction(() => chooseAlerts(ALL_ON));
  const hasAlerts = AlertKind.options.some(
    (kind) => queued.findLast(({ body }) => kind in body)?.body[kind] ?? saved?.[kind],
  );
  const isAnswered = isDismissed || hasAlerts;
  useEffect(() => {
    if (isAnswered) diskCache.save({ [ANSWERED_KEY]: true });
  }, [isAnswered]);

  if (accept.done && hasAlerts) return <TurnedOn progress={queued.at(-1)?.progress} />;
  if (!saved || isAnswered || diskCache.get(ANSWERED_KEY)) return null;
  return (
    <Card testID="alerts-offer" className="gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="notifications-outline" tone="lime" />
        <View className="flex-1">
          <Text weight="semibold">Follow your club’s matches</Text>
          <Text variant="caption" tone="secondary">
            {hasGateway ? 'Six alerts. Change them in Settings.' : 'Six alerts, while Floodlit is open.'}
          </Text>
        </View>
        <View className="-mr-2 self-start">
          <IconButton icon="close" tone="secondary" label="No thanks" onPress={() => setDismissed(true)} />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {AlertKind.options.map((kind) => (
          <View
            key={kind}
            className="shrink flex-row items-center gap-1.5 rounded-full border border-raised px-2.5 py-1"
          >
            <Icon name={ALERT_KINDS[kind].icon} size={14} tone={ALERT_KINDS[kind].tone} />
            <Text variant="caption" tone="secondary" className="shrink">
              {ALERT_KINDS[kind].name}
            </Text>
          </View>
        ))}
      </View>
      {accept.failure && <Callout message={accept.failure} />}
      <Button kind="secondary" label="Turn on all six" busy={accept.busy} onPress={accept.run} />
    </Card>
  );
}
