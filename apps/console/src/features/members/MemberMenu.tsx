import type { Member } from '@floodlit/league/accounts';
import {
  IoCreateOutline,
  IoExitOutline,
  IoIdCardOutline,
  IoKeyOutline,
  IoSwapHorizontal,
} from 'react-icons/io5';
import { IconDisc, MenuRow, Sheet, type OpenSheet } from '@/shared/ui';
import { useSeason } from '@/state';
import { HistoryRow, HistorySheet } from '@/features/history';
import { PhotoRow } from '@/features/pictures';
import { GrantsSheet } from './GrantsSheet';
import { Standing, useRegistrationLabel } from './MemberDetail';
import { MemberSheet } from './MemberSheet';
import { LeaveSheet, RegisterSheet, TransferSheet } from './registrationSheets';

interface Props {
  member: Member;
  open: OpenSheet;
}

function Changes({ member, open }: Props) {
  const season = useSeason();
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
      </ul>
    </Sheet>
  );
}
