import { useAction } from '@floodlit/hooks/writes';
import { AlertKind, alertRoutes } from '@floodlit/league/alerts';
import { useClubLookup } from '@/shared/football';
import { QueuedSwitches } from '@/shared/QueuedSwitches';
import { Button, Card, Callout, QueryView, SectionHeading, Text } from '@/shared/ui';
import { RowsSkeleton } from '@/shared/ui/RowsSkeleton';
import { useMember, useQueuedWrites, useRead } from '@/state';
import { chooseAlerts } from './choices';
import { ALERT_KINDS } from './kinds';
import { usePushPermission } from './registration';

function PermissionDenied({ onOpenSettings }: { onOpenSettings: () => unknown }) {
  const opening = useAction(onOpenSettings);
  return (
    <Card className="gap-3 p-3">
      <Callout
        tone="yellow"
        icon="notifications-off-outline"
        message="Notifications are off for Floodlit. Allow them to choose your alerts."
      />
      <Button kind="secondary" icon="open-outline" label="Open system settings" onPress={opening.run} />
      {opening.failure && (
        <Text role="status" variant="label" tone="secondary">
          {opening.failure}
        </Text>
      )}
    </Card>
  );
}

export function AlertSettings() {
  const { clubId } = useMember();
  const clubOf = useClubLookup();
  const prefs = useRead(alertRoutes.prefs);
  const queued = useQueuedWrites(alertRoutes.setPrefs);
  const { token, hasGateway, openSettings } = usePushPermission(clubId !== null);
  const isDenied = token === null;

  return (
    <>
      <SectionHeading
        title="Alerts"
        aside={clubId && prefs.data ? `For ${clubOf(clubId).name} matches` : undefined}
      />
      {!clubId && (
        <Callout
          tone="cyan"
          icon="information-circle-outline"
          message="Alerts follow your club's matches, and you aren't in a club."
        />
      )}
      {isDenied && <PermissionDenied onOpenSettings={openSettings} />}
      <QueryView query={prefs} skeleton={<RowsSkeleton rows={AlertKind.options.length} />}>
        {(saved) => (
          <QueuedSwitches
            kinds={AlertKind.options}
            lookOf={(kind) => ALERT_KINDS[kind]}
            saved={saved}
            queued={queued}
            disabled={isDenied || !clubId}
            onChoose={(kind, isOn) => chooseAlerts({ [kind]: isOn })}
          />
        )}
      </QueryView>
      {!hasGateway && (
        <Text variant="label" tone="secondary" className="px-1">
          Alerts show while Floodlit is open. This version of the app can’t notify you once it is closed.
        </Text>
      )}
    </>
  );
}
