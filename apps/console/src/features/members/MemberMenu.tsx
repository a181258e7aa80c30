import {
  IoCreateOutline,
  IoDownloadOutline,
  IoExitOutline,
  IoIdCardOutline,
  IoKeyOutline,
  IoMailOutline,
  IoSwapHorizontal,
  IoTrashOutline,
} from 'react-icons/io5';
import { IconDisc, MenuRow, Sheet, type OpenSheet } from '@/shared/ui';
import { useSeason, useTimeZone } from '@/state';
import { MemberBansRow } from '@/features/bans';
import { HistoryRow, HistorySheet } from '@/features/history';
import { InviteSheet } from '@/features/invitations';
import { PhotoRow } from '@/features/pictures';
import { GrantsSheet } from './GrantsSheet';
import { Standing, useRegistrationLabel } from './MemberDetail';
import { MemberSheet } from './MemberSheet';
import { invitedLabel, type ListedMember } from './newcomers';
import { DownloadDataSheet, EraseSheet } from './personalData';
import { LeaveSheet, RegisterSheet, TransferSheet } from './registrationSheets';

interface Props {
  member: ListedMember;
  open: OpenSheet;
}

function Changes({ member, open }: Props) {
  const season = useSeason();
  const timeZone = useTimeZone();
  const register = `${member.formerClubId ? 'Renew' : 'Register'} for ${season.name}`;
  const leave = season.state === 'draft' ? `Leave out of ${season.name}` : 'Leave the league';
  return (
    <>
      <MenuRow
        lead={<IconDisc icon={IoCreateOutline} />}
        title="Edit"
        detail={member.clubId ? 'Name, position, shirt, club role, status' : 'Name, e-mail, status'}
        onClick={() => open(MemberSheet, { member })}
      />
      <PhotoRow member={member} open={open} />
      {member.newcomer?.canBeInvited && (
        <MenuRow
          lead={<IconDisc icon={IoMailOutline} tone="green" />}
          title={member.newcomer.invitedAt ? 'Invite again' : 'Invite'}
          detail={`Never signed in · ${invitedLabel(member.newcomer, timeZone)}`}
          onClick={() => open(InviteSheet, { memberIds: [member.id] })}
        />
      )}
      {member.clubId ? (
        <MenuRow
          lead={<IconDisc icon={IoSwapHorizontal} tone="link" />}
          title="Transfer"
          detail="To another club"
          onClick={() => open(TransferSheet, { member })}
        />
      ) : (
        <MenuRow
          lead={<IconDisc icon={IoIdCardOutline} tone="green" />}
          title={register}
          detail="Gives them a club and a Pass"
          onClick={() => open(RegisterSheet, { member, title: register })}
        />
      )}
      {season.state === 'current' && (
        <MenuRow
          lead={<IconDisc icon={IoKeyOutline} tone="cyan" />}
          title="Grants"
          detail="Admin and scorer"
          onClick={() => open(GrantsSheet, { member })}
        />
      )}
      {season.state === 'current' && member.position && <MemberBansRow member={member} open={open} />}
      {member.clubId && (
        <MenuRow
          lead={<IconDisc icon={IoExitOutline} tone="redText" />}
          title={leave}
          detail="Their record stays"
          onClick={() => open(LeaveSheet, { member, title: leave })}
        />
      )}
    </>
  );
}

/** All that can be done to a member in the page's season. */
export function MemberMenu({ member, open, onClose }: Props & { onClose: () => void }) {
  const { state } = useSeason();
  return (
    <Sheet title={member.name} detail={useRegistrationLabel(member)} onClose={onClose}>
      <div className="-mb-2 flex flex-wrap gap-2 empty:hidden">
        <Standing member={member} />
      </div>
      <ul className="sheet-rows">
        {state !== 'closed' && <Changes member={member} open={open} />}
        <HistoryRow onClick={() => open(HistorySheet, { subjectId: member.id, detail: member.name })} />
        <MenuRow
          lead={<IconDisc icon={IoDownloadOutline} tone="link" />}
          title="Download their data"
          detail="All that the league holds"
          onClick={() => open(DownloadDataSheet, { member })}
        />
        <MenuRow
          lead={<IconDisc icon={IoTrashOutline} tone="redText" />}
          title="Erase"
          detail="From every season, for good"
          onClick={() => open(EraseSheet, { member })}
        />
      </ul>
    </Sheet>
  );
}
