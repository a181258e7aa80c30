import { LeagueSettings, settingsRoutes } from '@floodlit/league/settings';
import { IoShieldCheckmarkOutline } from 'react-icons/io5';
import { EditSheet, LinkField } from '@/shared/forms';
import { IconDisc, MenuRow, useSheets } from '@/shared/ui';
import { api, save, useRead } from '@/state';

function PrivacyPolicySheet({ settings, onClose }: { settings: LeagueSettings; onClose: () => void }) {
  return (
    <EditSheet
      title="Privacy policy"
      action="Save link"
      done="Link saved"
      schema={LeagueSettings.pick({ privacyUrl: true })}
      record={settings}
      watched={['privacyUrl']}
      reload={() => api.call(settingsRoutes.read)}
      toValues={({ privacyUrl }) => ({ privacyUrl })}
      onSubmit={(body) => save(settingsRoutes.save, { body }, 'The privacy policy’s link')}
      onClose={onClose}
    >
      <LinkField
        name="privacyUrl"
        label="Link"
        hint="Your league’s own policy, which the app stores require. Without one, the app lists what it keeps."
      />
    </EditSheet>
  );
}

export function PrivacyPolicyRow() {
  const { data: settings } = useRead(settingsRoutes.read);
  const { sheet, open } = useSheets();
  return (
    <>
      <MenuRow
        lead={<IconDisc icon={IoShieldCheckmarkOutline} tone="cyan" />}
        title="Privacy policy"
        detail={settings && (settings.privacyUrl ?? 'Not set, so the app shows a summary')}
        onClick={settings && (() => open(PrivacyPolicySheet, { settings }))}
      />
      {sheet}
    </>
  );
}
