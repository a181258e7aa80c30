import { invitationRoutes } from '@floodlit/league/invitations';
import type { ReactNode } from 'react';
import { IoCheckmark, IoPaperPlaneOutline } from 'react-icons/io5';
import { Button, counted, IconDisc, MenuRow, TwoLines, useSheets } from '@/shared/ui';
import { useRead } from '@/state';
import { InviteSheet } from './InviteSheet';

const PLANE = <IconDisc icon={IoPaperPlaneOutline} />;

/** Invites those who have had no invitation or, once all have, everyone who still hasn't signed in. */
function useInviting() {
  const { sheet, open } = useSheets();
  const waiting = useRead(invitationRoutes.list).data?.neverSignedIn.filter((each) => each.canBeInvited);
  const uninvited = waiting?.filter(({ invitedAt }) => !invitedAt) ?? [];
  const memberIds = (uninvited.length > 0 ? uninvited : waiting)?.map(({ memberId }) => memberId);
  return {
    waiting: waiting?.length,
    uninvited: uninvited.length,
    sheet,
    invite: () => open(InviteSheet, { memberIds }),
  };
}

/** A tick takes the place of `lead` once every member has been invited. */
export function InviteRow({ lead = PLANE }: { lead?: ReactNode }) {
  const { waiting, uninvited, sheet, invite } = useInviting();
  function detail() {
    if (uninvited > 0) return `${counted(uninvited, 'member')} not yet invited`;
    return waiting
      ? `${counted(waiting, 'member')} invited, not yet signed in`
      : 'For members who have never signed in';
  }
  return (
    <>
      <MenuRow
        lead={waiting && !uninvited ? <IconDisc icon={IoCheckmark} tone="green" /> : lead}
        title="Invitations"
        detail={detail()}
        onClick={waiting ? invite : undefined}
      />
      {sheet}
    </>
  );
}

/** The last of a season's first steps. It shows while anyone has had no invitation. */
export function InviteStep() {
  const { uninvited, sheet, invite } = useInviting();
  return (
    <>
      {uninvited > 0 && (
        <div className="card row flex-wrap py-4">
          {PLANE}
          <TwoLines title="One step left" detail="E-mail your members their way into the app." />
          <Button small className="w-full sm:w-auto sm:px-5" onClick={invite}>
            Invite {counted(uninvited, 'member')}
          </Button>
        </div>
      )}
      {sheet}
    </>
  );
}
