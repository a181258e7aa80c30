import type { Gender, Grants, MemberStatus, Role } from '@floodlit/league/accounts';
import type { Withdrawal } from '@floodlit/league/clubs';
import type { Scoring, Season } from '@floodlit/league/seasons';

export const ROLE_NAMES: Record<Role, string> = {
  member: 'Member',
  captain: 'Captain',
  vice: 'Vice-captain',
  admin: 'Admin',
};

export const GRANT_NAMES: Record<keyof Grants, string> = { admin: 'Admin', scorer: 'Scorer' };

export const GENDER_NAMES: Record<Gender, string> = { F: 'Woman', M: 'Man' };

export const STATUS_NAMES: Record<MemberStatus, string> = {
  approved: 'Approved',
  pending: 'Pending',
  rejected: 'Rejected',
};

export const SEASON_STATE_NAMES: Record<Season['state'], string> = {
  draft: 'Draft',
  current: 'Current',
  closed: 'Closed',
};

export const WITHDRAWAL_NAMES: Record<Withdrawal, string> = {
  void: 'All its matches are void',
  award: 'Its unplayed matches are awarded 3–0',
};

export const SCORING_NAMES: Record<keyof Scoring, string> = {
  appearance: 'Appearance',
  assist: 'Assist',
  goalGK: 'Goal by a GK',
  goalDEF: 'Goal by a DEF',
  goalMID: 'Goal by a MID',
  goalFWD: 'Goal by a FWD',
  cleanSheet: 'Clean sheet',
  ownGoal: 'Own goal',
  yellow: 'Yellow card',
  red: 'Red card',
};
