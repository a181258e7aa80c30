import { z } from 'zod';
import { Grants, Member } from '../accounts';
import { defineRoutes, Done, IdParams, InSeason, Seen } from '../api';
import { Club, Withdrawal } from '../clubs';
import { LeagueRules, Season } from '../seasons';
import { Adjustment } from '../table';
import { BulkChange } from './bulkChanges';
import { AdjustmentEntry, ClubEntry, MemberEntry, Returning, RulesEntry, SeasonEntry } from './entries';

export const SeasonRules = LeagueRules.extend({
  periodMinutes: z.int(),
  /** The matches missed for a sending-off. */
  sendingOffBan: z.int().default(0),
  /** The yellow cards that earn a one-match ban, or 0 if none do. */
  yellowsPerBan: z.int().default(0),
});
export type SeasonRules = z.infer<typeof SeasonRules>;

const SeasonWithRules = Season.extend(SeasonRules.shape);

const inSeason = { access: 'admin', query: InSeason } as const;
const onRecord = { ...inSeason, params: IdParams };
const onClub = { ...onRecord, path: '/admin/clubs/:id' };
const onWithdrawal = { ...onRecord, path: '/admin/clubs/:id/withdrawal', answer: Club };
const onAdjustment = { ...onRecord, path: '/admin/adjustments/:id' };
const onRules = { ...inSeason, path: '/admin/rules', answer: SeasonRules };
const onDraft = { access: 'admin', params: IdParams } as const;

/** How the admin keeps the league's records. The caller makes a new record's id, so a retry adds nothing. */
export const officeRoutes = defineRoutes({
  members: {
    ...inSeason,
    method: 'GET',
    path: '/admin/members',
    summary: 'Every account by name, whatever its status, with its registration for the season',
    answer: z.object({ members: z.array(Member) }),
    follows: ['members'],
  },
  saveMember: {
    ...onRecord,
    method: 'PUT',
    path: '/admin/members/:id',
    summary: 'Add, edit, transfer or renew a member, or end their registration',
    body: MemberEntry,
    answer: Member,
  },
  changeMembers: {
    ...inSeason,
    method: 'PATCH',
    path: '/admin/members',
    summary: 'Approve members, move them to a club or renew them at their last one: all of them, or none',
    body: BulkChange,
    answer: Done,
  },
  setGrants: {
    method: 'PUT',
    path: '/admin/members/:id/grants',
    summary: 'Give or take the admin and scorer grants, which stand beside the club role',
    access: 'admin',
    params: IdParams,
    body: Grants.extend({ seen: Seen }),
    answer: Member,
  },
  saveClub: { ...onClub, method: 'PUT', summary: 'Add or edit a club', body: ClubEntry, answer: Club },
  deleteClub: {
    ...onClub,
    method: 'DELETE',
    summary: "Take a club out of a season in which it hasn't played, with its fixtures and registrations",
    answer: Done,
  },
  withdrawClub: {
    ...onWithdrawal,
    method: 'PUT',
    summary: 'Withdraw a club: void all its matches, or award its unplayed ones 3–0',
    body: z.object({ results: Withdrawal, seen: Seen }),
  },
  undoWithdrawal: { ...onWithdrawal, method: 'DELETE', summary: 'Put a withdrawn club and its matches back' },
  saveAdjustment: {
    ...onAdjustment,
    method: 'PUT',
    summary: "Add or edit an adjustment to a club's points; a deduction is negative",
    body: AdjustmentEntry,
    answer: Adjustment,
  },
  deleteAdjustment: {
    ...onAdjustment,
    method: 'DELETE',
    summary: 'Delete a points adjustment',
    answer: Done,
  },
  rules: { ...onRules, method: 'GET', summary: "A season's name and rules", follows: ['rules'] },
  saveRules: { ...onRules, method: 'PUT', summary: 'Rename a season or change its rules', body: RulesEntry },
  startSeason: {
    method: 'POST',
    path: '/admin/seasons',
    summary: 'Start a season with the same rules, or prepare it as the draft; a repeat changes nothing',
    access: 'admin',
    body: SeasonEntry,
    answer: SeasonWithRules,
  },
  setReturning: {
    ...onDraft,
    method: 'PATCH',
    path: '/admin/seasons/:id/returning',
    summary: 'Bring clubs and members of earlier seasons into the draft, or take them out of it',
    body: z.object({ add: Returning.partial().optional(), remove: Returning.partial().optional() }),
    answer: Done,
  },
  openSeason: {
    ...onDraft,
    method: 'POST',
    path: '/admin/seasons/:id/open',
    summary: "Open the draft, which closes the current season and cancels that one's unplayed matches",
    answer: SeasonWithRules,
  },
  discardDraft: {
    ...onDraft,
    method: 'DELETE',
    path: '/admin/seasons/:id',
    summary: 'Delete the draft season, with its clubs, registrations and fixtures',
    answer: Done,
  },
});
