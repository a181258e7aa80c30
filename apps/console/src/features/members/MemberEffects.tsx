import { permissionsOf, type Member } from '@floodlit/league/accounts';
import { Effects } from '@/shared/ui';
import { ROLE_NAMES } from '@/shared/wording';
import { useClubs, useSeason, useSeasonMembers } from '@/state';

interface Props {
  before: Member | undefined;
  /** As typed, so perhaps not yet valid. */
  changes: Partial<Record<'clubId' | 'gender' | 'position' | 'role' | 'status', string | null>>;
}

/** What saving these changes does beyond the member's own record. */
export function MemberEffects({ before, changes }: Props) {
  const season = useSeason();
  const { clubOf } = useClubs();
  const members = useSeasonMembers().data?.members ?? [];
  const after = { ...before, ...changes };
  const isApproved = after.status === 'approved';
  const isMoving = Boolean(before?.clubId) && after.clubId !== before?.clubId;

  const replaced =
    after.role === 'captain' &&
    isApproved &&
    !isMoving &&
    members.find(
      ({ id, role, clubId }) => role === 'captain' && clubId === after.clubId && id !== before?.id,
    );
  const stepsDown = replaced && `${replaced.name} steps down as captain.`;
  if (!before?.clubId) return <Effects of={[stepsDown]} />;

  const club = clubOf(before.clubId).name;
  const may = permissionsOf(before);
  const isPlaying = may.showPass && season.state === 'current';
  return (
    <Effects
      of={[
        stepsDown,
        isMoving && may.leadClub && `They step down as ${ROLE_NAMES[before.role].toLowerCase()} of ${club}.`,
        isPlaying &&
          (isMoving || !isApproved) &&
          `They leave the squad, unplayed lineups and availability of ${club}, whose captains are told.`,
        ((may.showPass && !isApproved) || (isPlaying && !after.clubId)) &&
          'They lose their Pass and their places at coming events, and leave the directory and the fantasy market.',
        isPlaying &&
          after.position !== before.position &&
          'The new position applies from now. Played matches keep the old one.',
        isPlaying &&
          after.gender !== before.gender &&
          `They move to the other leaderboards for all of ${season.name}.`,
      ]}
    />
  );
}
