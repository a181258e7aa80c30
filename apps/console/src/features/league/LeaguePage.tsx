import { officeRoutes } from '@floodlit/league/office';
import {
  IoCloudUploadOutline,
  IoOptionsOutline,
  IoPeopleOutline,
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
  Loaded,
  MenuRow,
  Page,
  Section,
  TwoLines,
  useSheets,
} from '@/shared/ui';
import { api, useAdmin, useAnswer } from '@/state';
import { useOutbox } from '@/features/desk';
import { RulesSheet, SeasonSheet } from './seasonSheets';

function Account() {
  const { admin } = useAdmin();
  const { sheet, open } = useSheets();
  const unsaved = useOutbox().items.length;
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
  const { sheet, open } = useSheets();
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
        <Loaded answer={useAnswer(officeRoutes.rules)}>
          {(rules) => (
            <ul className="rows">
              <MenuRow
                lead={<IconDisc icon={IoOptionsOutline} tone="white" />}
                title="Rules"
                detail={`${rules.startersCount} a side · at least ${counted(rules.minWomenOnPitch, 'woman', 'women')}`}
                onClick={() => open(RulesSheet, { rules })}
              />
              <MenuRow
                lead={<IconDisc icon={IoTrophyOutline} tone="yellow" />}
                title="Start a new season"
                detail="This one’s data is kept"
                onClick={() => open(SeasonSheet, { rules })}
              />
            </ul>
          )}
        </Loaded>
      </Section>
      <Account />
      {sheet}
    </Page>
  );
}
