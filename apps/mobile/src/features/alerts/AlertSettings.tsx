import { AlertKind, alertRoutes } from '@floodlit/league/alerts';
import { useState } from 'react';
import { useClubLookup } from '@/shared/football';
import { Button, Card, Notice, QueryView, SectionHeading, Text } from '@/shared/ui';
import { RowsSkeleton } from '@/shared/ui/RowsSkeleton';
import { useAction } from '@/shared/useAction';
import { useMember, useQueuedWrites, useRead } from '@/state';
import { AlertToggle } from './AlertToggle';
import { chooseAlerts } from './choices';
import { usePushPermission } from './registration';

function PermissionDenied({ onOpenSettings }: { onOpenSettings: () => unknown }) {
  const opening = useAction(onOpenSettings);
  return (
    <Card className="gap-3 p-3">
      <Notice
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

function Toggles({ saved, disabled }: { saved: Record<AlertKind, boolean>; disabled: boolean }) {
  const queued = useQueuedWrites(alertRoutes.setPrefs);
  const [failure, setFailure] = useState<Error>();
  const choose = (kind: AlertKind, isOn: boolean) =>
    chooseAlerts({ [kind]: isOn }).then(() => setFailure(undefined), setFailure);
  return (
    <>
      {failure && <Notice message={failure.message} />}
      <Card>
        {AlertKind.options.map((kind, index) => {
          const unsent = queued.findLast(({ body }) => kind in body);
          const isOn = unsent?.body[kind] ?? saved[kind];
          return (
            <AlertToggle
              key={kind}
              kind={kind}
              isOn={isOn}
              progress={unsent?.progress}
              disabled={disabled}
              divided={index > 0}
              onToggle={() => choose(kind, !isOn)}
            />
          );
        })}
      </Card>
    </>
  );
}

export function AlertSettings() {
  const { clubId } = useMember();
  const clubOf = useClubLookup();
  const prefs = useRead(alertRoutes.prefs);
  const { token, hasGateway, openSettings } = usePushPermission(clubId !== null);
  const isDenied = token === null;

  return (
    <>
      <SectionHeading
        title="Alerts"
        aside={clubId && prefs.data ? `For ${clubOf(clubId).name} matches` : undefined}
      />
      {!clubId && (
        <Notice
          tone="cyan"
          icon="information-circle-outline"
          message="Alerts follow your club's matches, and you aren't in a club."
        />
      )}
      {isDenied && <PermissionDenied onOpenSettings={openSettings} />}
      <QueryView query={prefs} skeleton={<RowsSkeleton rows={AlertKind.options.length} />}>
        {(saved) => <Toggles saved={saved} disabled={isDenied || !clubId} />}
      </QueryView>
      {!hasGateway && (
        <Text variant="label" tone="secondary" className="px-1">
          Alerts show while Floodlit is open. This version of the app can’t notify you once it is closed.
        </Text>
      )}
    </>
  );
}
