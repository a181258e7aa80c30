import { seasonRoutes } from '@floodlit/league/seasons';
import {
  IoCloudUploadOutline,
  IoMegaphoneOutline,
  IoPeopleOutline,
  IoPodiumOutline,
  IoShieldOutline,
  IoTicketOutline,
  IoTrophyOutline,
} from 'react-icons/io5';
import { IconDisc, MenuRow, Page, Section } from '@/shared/ui';
import { useAdmin, useRead } from '@/state';
import { ExportRow } from '@/features/export';
import { BansRow } from '@/features/bans';
import { HistoryRow } from '@/features/history';
import { InviteRow } from '@/features/invitations';
import { MailRow } from '@/features/mail';
import { PhotosRow } from '@/features/pictures';
import { RulesRow } from '@/features/seasons';
import { Account } from './Account';
import { AddressRow } from './Address';
import { IdentityRows } from './identityRows';
import { PrivacyPolicyRow } from './PrivacyPolicyRow';

export function LeaguePage() {
  const draft = useRead(seasonRoutes.list).data?.seasons.find(({ state }) => state === 'draft');
  return (
    <Page wide title="League" detail={`Season ${useAdmin().league.season}`}>
      <div className="grid grid-cols-1 items-start gap-4 md:grid-cols-2 lg:gap-6">
        <ul className="rows md:row-span-2">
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
            href="/league/announcements"
            lead={<IconDisc icon={IoMegaphoneOutline} tone="cyan" />}
            title="Announcements"
            detail="To everyone, a club or the captains"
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
          <ExportRow />
          <PhotosRow />
          <InviteRow />
        </ul>
        <Section title="Season">
          <ul className="rows">
            <RulesRow />
            <BansRow />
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
            <IdentityRows />
            <AddressRow />
            <PrivacyPolicyRow />
            <MailRow />
          </ul>
        </Section>
      </div>
      <Account />
    </Page>
  );
}
