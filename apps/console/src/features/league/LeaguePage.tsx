import { seasonRoutes } from '@floodlit/league/seasons';
import {
  IoCloudUploadOutline,
  IoPeopleOutline,
  IoPodiumOutline,
  IoShieldOutline,
  IoTicketOutline,
  IoTrophyOutline,
} from 'react-icons/io5';
import {
  Avatar,
  Button,
  ConfirmSheet,
  counted,
  IconDisc,
  MenuRow,
  Page,
  Section,
  TwoLines,
  useSheets,
} from '@/shared/ui';
import { api, useAdmin, useRead } from '@/state';
import { useUnsentEntries } from '@/features/desk';
import { HistoryRow } from '@/features/history';
import { MailRow } from '@/features/mail';
import { RulesRow } from '@/features/seasons';
import { AddressRow } from './Address';
import { PrivacyPolicyRow } from './PrivacyPolicyRow';

function Account() {
  const { admin } = useAdmin();
  const { sheet, open } = useSheets();
  const unsaved = useUnsentEntries().length;
  const askFirst = () =>
    open(ConfirmSheet, {
      title: 'Sign out?',
      children: `${counted(unsaved, 'entry', 'entries')} from the match desk never reached the server, and will be lost.`,
      action: 'Sign out',
      done: 'Signed out',
      onConfirm: api.signOut,
    });
  return (
    <Section title="Your account">
      <div className="card row flex-wrap py-4">
        <Avatar member={admin} />
        <TwoLines title={admin.name} detail={admin.email} />
        <Button small kind="danger" className="w-full sm:w-32" onClick={unsaved > 0 ? askFirst : api.signOut}>
          Sign out
        </Button>
      </div>
      {sheet}
    </Section>
  );
}

export function LeaguePage() {
  const draft = useRead(seasonRoutes.list).data?.seasons.find(({ state }) => state === 'draft');
  return (
    <Page title="League" detail={`Season ${useAdmin().league.season}`}>
      <ul className="rows">
        <MenuRow
          href="/league/members"
          lead={<IconDisc icon={IoPeopleOutline} />}
          title="Members"
          detail="Players, captains and admins"
        />
        <MenuRow
          href="/league/clubs"
          lead={<IconDisc icon={IoShieldOutline} tone="cyan" />}
          title="Clubs"
          detail="Names, crests and colours"
        />
        <MenuRow
          href="/league/table"
          lead={<IconDisc icon={IoPodiumOutline} tone="yellow" />}
          title="Table"
          detail="Deductions and withdrawals"
        />
        <MenuRow
          href="/league/events"
          lead={<IconDisc icon={IoTicketOutline} tone="green" />}
          title="Events"
          detail="Networking and CSR"
        />
        <MenuRow
          href="/league/import"
          lead={<IconDisc icon={IoCloudUploadOutline} tone="link" />}
          title="Import"
          detail="From a spreadsheet"
        />
      </ul>
      <Section title="Season">
        <ul className="rows">
          <RulesRow />
          <MenuRow
            href="/league/seasons"
            lead={<IconDisc icon={IoTrophyOutline} tone="yellow" />}
            title="Seasons"
            detail={draft ? `${draft.name} is being prepared` : 'Prepare the next, or look back'}
          />
          <HistoryRow href="/league/history" />
        </ul>
      </Section>
      <Section title="Settings">
        <ul className="rows">
          <AddressRow />
          <PrivacyPolicyRow />
          <MailRow />
        </ul>
      </Section>
      <Account />
    </Page>
  );
}
