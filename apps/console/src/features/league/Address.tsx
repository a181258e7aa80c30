import { LeagueSettings, settingsRoutes } from '@floodlit/league/settings';
import { IoGlobeOutline } from 'react-icons/io5';
import { EditSheet, LinkField } from '@/shared/forms';
import { Button, IconDisc, MenuRow, useSheets } from '@/shared/ui';
import { api, save, useRead } from '@/state';

function AddressSheet({ settings, onClose }: { settings: LeagueSettings; onClose: () => void }) {
  return (
    <EditSheet
      title="League’s address"
      action="Save address"
      done="Address saved"
      schema={LeagueSettings.pick({ address: true })}
      record={settings}
      watched={['address']}
      reload={() => api.call(settingsRoutes.read)}
      toValues={({ address }) => ({ address: address ?? location.origin })}
      onSubmit={(body) => save(settingsRoutes.save, { body }, 'The league’s address')}
      onClose={onClose}
    >
      <LinkField
        name="address"
        label="Address"
        hint="Where members open Floodlit. Links in e-mails lead here, so check that it is yours."
      />
    </EditSheet>
  );
}

export function AddressRow() {
  const { data: settings } = useRead(settingsRoutes.read);
  const { sheet, open } = useSheets();
  return (
    <>
      <MenuRow
        lead={<IconDisc icon={IoGlobeOutline} tone="cyan" />}
        title="Address"
        detail={settings && (settings.address ?? 'Not set, so e-mails carry no links')}
        onClick={settings && (() => open(AddressSheet, { settings }))}
      />
      {sheet}
    </>
  );
}

/** Asks for the address until the league has one. */
export function AddressPrompt() {
  const { data: settings } = useRead(settingsRoutes.read);
  const { sheet, open } = useSheets();
  return (
    <>
      {settings?.address === null && (
        <div className="flex items-center justify-center gap-3 bg-card px-4 text-sm text-secondary">
          <p className="py-2">Links in e-mails need the league’s address.</p>
          <Button kind="link" className="shrink-0" onClick={() => open(AddressSheet, { settings })}>
            Set it
          </Button>
        </div>
      )}
      {sheet}
    </>
  );
}
