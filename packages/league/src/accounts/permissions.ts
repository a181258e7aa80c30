import type { Member } from './member';

/** What a member may do. The server checks these, and the screens offer only what they allow. */
export function permissionsOf({ status, clubId, role, grants }: Member) {
  const isApproved = status === 'approved';
  const isPlaying = isApproved && clubId !== null;
  const keepScore = isApproved && (grants.admin || grants.scorer);
  return {
    seeLeague: isPlaying || keepScore,
    showPass: isPlaying,
    leadClub: isPlaying && (role === 'captain' || role === 'vice'),
    keepScore,
    runLeague: isApproved && grants.admin,
  };
}
