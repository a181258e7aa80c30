import { clubRoleOf, type Member } from '@floodlit/league/accounts';
import { Pill } from '@/shared/ui';
import { GRANT_NAMES, ROLE_NAMES, STATUS_NAMES } from '@/shared/wording';
import { useClubs } from '@/state';

/** "Harbour Town · MID · #8", or when a former player was last registered. */
export function useRegistrationLabel({ clubId, formerClubId, position, shirtNumber, season }: Member) {
  const { clubOf } = useClubs();
  if (clubId) return `${clubOf(clubId).name} · ${position}${shirtNumber ? ` · #${shirtNumber}` : ''}`;
  return formerClubId ? `Not registered · last in ${season}` : 'Not registered';
}

export const MemberDetail = ({ member }: { member: Member }) => (
  <>
    <span className="block truncate">{useRegistrationLabel(member)}</span>
    <span className="block truncate text-xs">{member.email}</span>
  </>
);

export function Standing({ member }: { member: Member }) {
  const { status, grants } = member;
  const role = clubRoleOf(member);
  if (status !== 'approved')
    return <Pill tone={status === 'pending' ? 'yellow' : 'redText'}>{STATUS_NAMES[status]}</Pill>;
  return (
    <>
      {role !== 'member' && <Pill tone="lime">{ROLE_NAMES[role]}</Pill>}
      {grants.admin && <Pill tone="cyan">{GRANT_NAMES.admin}</Pill>}
      {grants.scorer && <Pill tone="cyan">{GRANT_NAMES.scorer}</Pill>}
    </>
  );
}
