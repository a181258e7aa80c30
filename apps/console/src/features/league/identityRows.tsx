import { UNNAMED_ARENAS } from '@floodlit/league/identity';
import { Arena } from '@floodlit/league/matches';
import { LeagueSettings, settingsRoutes } from '@floodlit/league/settings';
import { mapValues } from 'es-toolkit';
import { Fragment } from 'react';
import { IoFlagOutline, IoLocationOutline, IoTextOutline } from 'react-icons/io5';
import { EditSheet, TextField } from '@/shared/forms';
import { IconDisc, MenuRow, useSheets } from '@/shared/ui';
import { api, save, useRead } from '@/state';
import { LogoRow } from '@/features/pictures';

interface Props {
  settings: LeagueSettings;
  onClose: () => void;
}

function NameSheet({ settings, onClose }: Props) {
  return (
    <EditSheet
      title="League’s name"
      action="Save name"
      done="Name saved"
      schema={LeagueSettings.pick({ name: true })}
      record={settings}
      watched={['name']}
      reload={() => api.call(settingsRoutes.read)}
      toValues={({ name }) => ({ name: name ?? '' })}
      read={({ name }) => ({ name: name.trim() || null })}
      onSubmit={(body) => save(settingsRoutes.save, { body }, 'The league’s name')}
      onClose={onClose}
    >
      <TextField
        name="name"
        label="Name"
        icon={IoTextOutline}
        autoCapitalize="words"
        hint="It shows on sign-in, the Pass and e-mails."
      />
    </EditSheet>
  );
}

function ArenasSheet({ settings, onClose }: Props) {
  return (
    <EditSheet
      title="Arenas"
      action="Save arenas"
      done="Arenas saved"
      schema={LeagueSettings.pick({ arenas: true })}
      record={settings}
      watched={['arenas']}
      reload={() => api.call(settingsRoutes.read)}
      toValues={({ arenas }) => ({
        arenas: mapValues(arenas, (each) => ({ ...each, address: each.address ?? '' })),
      })}
      read={({ arenas }) => ({
        arenas: mapValues(arenas, ({ name, address }, arena) => ({
          name: name.trim() || UNNAMED_ARENAS[arena].name,
          address: address.trim() || null,
        })),
      })}
      onSubmit={(body) => save(settingsRoutes.save, { body }, 'The arenas')}
      onClose={onClose}
    >
      {Arena.options.map((arena) => (
        <Fragment key={arena}>
          <TextField
            name={`arenas.${arena}.name`}
            label={`Name of arena ${arena}`}
            icon={IoFlagOutline}
            autoCapitalize="words"
          />
          <TextField
            name={`arenas.${arena}.address`}
            label={`Address of arena ${arena}`}
            icon={IoLocationOutline}
            hint="Optional"
          />
        </Fragment>
      ))}
    </EditSheet>
  );
}

export function IdentityRows() {
  const { data: settings } = useRead(settingsRoutes.read);
  const { sheet, open } = useSheets();
  return (
    <>
      <MenuRow
        lead={<IconDisc icon={IoTextOutline} />}
        title="Name"
        detail={settings && (settings.name ?? 'Not set')}
        onClick={settings && (() => open(NameSheet, { settings }))}
      />
      <LogoRow />
      <MenuRow
        lead={<IconDisc icon={IoLocationOutline} />}
        title="Arenas"
        detail={settings && `${settings.arenas.A.name} and ${settings.arenas.B.name}`}
        onClick={settings && (() => open(ArenasSheet, { settings }))}
      />
      {sheet}
    </>
  );
}
