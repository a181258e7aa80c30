import { z } from 'zod';
import { LeagueRules, Member } from '../accounts';
import { defineRoutes, IdParams } from '../api';
import { Club } from '../clubs';
import { ClubEntry, MemberEntry, RulesEntry, SeasonEntry } from './entries';

export const SeasonRules = LeagueRules.extend({ periodMinutes: z.int() });
export type SeasonRules = z.infer<typeof SeasonRules>;

/** How the admin keeps the league's records. The caller makes a new record's id, so a retry adds nothing. */
export const officeRoutes = defineRoutes({
  members: {
    method: 'GET',
    path: '/admin/members',
    summary: 'Every account by name, whatever its status',
    access: 'admin',
    answer: z.object({ members: z.array(Member) }),
    follows: ['members'],
  },
  saveMember: {
    method: 'PUT',
    path: '/admin/members/:id',
    summary: 'Add or edit a member',
    access: 'admin',
    params: IdParams,
    body: MemberEntry,
    answer: Member,
  },
  saveClub: {
    method: 'PUT',
    path: '/admin/clubs/:id',
    summary: 'Add or edit a club',
    access: 'admin',
    params: IdParams,
    body: ClubEntry,
    answer: Club,
  },
  rules: {
    method: 'GET',
    path: '/admin/rules',
    summary: "The current season's name and rules",
    access: 'admin',
    answer: SeasonRules,
    follows: ['rules'],
  },
  saveRules: {
    method: 'PUT',
    path: '/admin/rules',
    summary: 'Rename the current season or change its rules',
    access: 'admin',
    body: RulesEntry,
    answer: SeasonRules,
  },
  startSeason: {
    method: 'POST',
    path: '/admin/seasons',
    summary:
      "Start a season with the same clubs, members and rules; the current season's name changes nothing",
    access: 'admin',
    body: SeasonEntry,
    answer: SeasonRules,
  },
});
