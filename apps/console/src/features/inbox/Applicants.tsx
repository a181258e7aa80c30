import { useAction } from '@floodlit/hooks/writes';
import { accountRoutes, type Member, type MemberStatus } from '@floodlit/league/accounts';
import { useEffect } from 'react';
import { IoCheckmark } from 'react-icons/io5';
import {
  Avatar,
  Button,
  ConfirmSheet,
  counted,
  ignoreSecondTap,
  Paged,
  SaveStatus,
  Section,
  toast,
  TwoLines,
  useSheets,
} from '@/shared/ui';
import { save } from '@/state';
import { MemberDetail } from '@/features/members';

function Applicant({ member }: { member: Member }) {
  const { sheet, open } = useSheets();
  const decide = (status: MemberStatus) =>
    save(
      accountRoutes.setStatus,
      {
        params: { id: member.id },
        body: { status, seen: { status: member.status } },
      },
      `The decision on ${member.name}`,
    );
  const approval = useAction(async () => {
    await decide('approved');
    toast(`${member.name} approved`);
  });
  // When this row goes, the next one's buttons take its place.
  useEffect(() => ignoreSecondTap, []);

  const askToReject = () =>
    open(ConfirmSheet, {
      title: `Reject ${member.name}?`,
      detail: member.email,
      children:
        'They can still sign in, but see nothing of the league. You can approve them later in Members.',
      action: 'Reject',
      done: `${member.name} rejected`,
      onConfirm: () => decide('rejected'),
    });

  return (
    <li className="grid grid-cols-1 gap-3 p-4">
      <div className="flex flex-wrap items-center gap-3">
        <Avatar member={member} />
        <TwoLines title={member.name} detail={<MemberDetail member={member} />} />
        <div className="grid w-full grid-cols-2 gap-2 sm:w-64">
          <Button small kind="danger" aria-label={`Reject ${member.name}`} onClick={askToReject}>
            Reject
          </Button>
          <Button
            small
            icon={IoCheckmark}
            aria-label={`Approve ${member.name}`}
            busy={approval.busy}
            onClick={() => approval.run()}
          >
            Approve
          </Button>
        </div>
      </div>
      <SaveStatus {...approval} />
      {sheet}
    </li>
  );
}

export function Applicants({ applicants }: { applicants: Member[] }) {
  if (applicants.length === 0) return null;
  return (
    <Section title="Accounts to approve" detail={counted(applicants.length, 'account')}>
      <Paged items={applicants} step={10}>
        {(member) => <Applicant key={member.id} member={member} />}
      </Paged>
    </Section>
  );
}
