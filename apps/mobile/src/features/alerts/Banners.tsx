import type { MatchAlert } from '@floodlit/league/alerts';
import { useNavigation } from '@react-navigation/native';
import { use, useCallback, useDeferredValue, useEffect } from 'react';
import { View } from 'react-native';
import { useHeaderHeight } from '@/shared/frame';
import { useOpenLink } from '@/shared/useOpenLink';
import { alertInbox, useAlertBanners, useRefusedWrite } from '@/state';
import { Banner } from './Banner';
import { ALERT_KINDS } from './kinds';
import { PushGatewayContext } from './PushGateway';

const SHOWN_MS = 8_000;

function AlertBanner({ alert, onOpen }: { alert: MatchAlert; onOpen: (alert: MatchAlert) => void }) {
  useEffect(() => {
    const timer = setTimeout(() => alertInbox.settle(alert), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [alert]);
  return (
    <Banner
      {...ALERT_KINDS[alert.kind]}
      title={alert.title}
      body={alert.body}
      testID="alert-banner"
      onPress={() => onOpen(alert)}
      onDismiss={() => alertInbox.settle(alert)}
    />
  );
}

/** It stays over the form that it opens, since it gives the reason. */
function RefusalBanner() {
  const openLink = useOpenLink();
  const refused = useRefusedWrite();
  if (!refused) return null;
  const { id, label, form, refusal, reason, dismiss } = refused;
  return (
    <Banner
      key={id}
      icon="alert-circle-outline"
      tone="redText"
      title={`${label} ${refusal?.skipped ? 'not all saved' : 'not saved'}`}
      body={reason}
      testID="refusal-banner"
      onPress={form ? () => openLink(form) : dismiss}
      onDismiss={dismiss}
    />
  );
}

/** Alerts, and writes that weren't saved, under the header of whichever screen is open. */
export function Banners() {
  const navigation = useNavigation();
  const top = useHeaderHeight();
  const gateway = use(PushGatewayContext);
  // Deferred, so that a goal's score is painted before its banner.
  const alerts = useDeferredValue(useAlertBanners());

  const open = useCallback(
    (alert: MatchAlert) => {
      alertInbox.settle(alert);
      navigation.navigate('Match', { id: alert.matchId });
    },
    [navigation],
  );

  useEffect(() => {
    const handlers = { arrived: alertInbox.take, shown: alertInbox.settle, tapped: open };
    return gateway?.onReceive((alert, outcome) => handlers[outcome](alert));
  }, [gateway, open]);

  return (
    <View className="absolute inset-x-2 mt-1 gap-2" style={{ top }}>
      <RefusalBanner />
      {alerts.map((alert) => (
        <AlertBanner key={alert.id} alert={alert} onOpen={open} />
      ))}
    </View>
  );
}
