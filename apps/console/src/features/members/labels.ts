import type { MemberStatus, Role } from '@floodlit/league/accounts';

export const ROLE_NAMES: Record<Role, string> = {
  member: 'Member',
  captain: 'Captain',
  vice: 'Vice-captain',
  admin: 'Admin',
};

export const STATUS_NAMES: Record<MemberStatus, string> = {
  approved: 'Approved',
  pending: 'Pending',
  rejected: 'Rejected',
};
