import { randomUUID } from 'node:crypto';
import { permissionsOf, type ClubRole } from '@floodlit/league/accounts';
import { gapsInRecord } from '@floodlit/league/office';
import { eq, or } from 'drizzle-orm';
import { isUndefined, omitBy, pick } from 'es-toolkit';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { conflict, invalid, notFound, type Refusal } from '../../platform/http/refusal';
import { readClubs } from '../clubs/reading';
import type { SeasonRow } from '../seasons/tables';
import { memberNumbers } from './numbers';
import { clubRoleOf, readMembers, roleOf, type MemberRecord } from './reading';
import { members, registrations } from './tables';

/** A field left out stays as it is. An unknown id adds a member. */
export type MemberPatch = { id: string } & Partial<Omit<MemberRecord, 'authId' | 'season' | 'formerClubId'>>;

export interface MemberChange {
  before: MemberRecord | undefined;
  after: MemberRecord;
}

interface MemberProblem {
  id: string;
  field: keyof MemberPatch;
  refusal: Refusal;
}

const blankMember = (id: string, season: SeasonRow): MemberRecord => ({
  ...{ id, authId: randomUUID(), name: '', email: '', memberNo: '', photoUrl: null, season: season.name },
  ...{ clubId: null, formerClubId: null, gender: null, position: null, startingTenths: null },
  ...{ role: 'member', status: 'approved', grants: { admin: false, scorer: false } },
});

function isAdminAfter(before: MemberRecord, { role, grants }: MemberPatch, season: SeasonRow) {
  if (grants) return grants.admin;
  // Next season's list of members must not take a grant away today.
  const isDemoted = before.role === 'admin' && role === 'member' && season.state === 'current';
  return role === 'admin' || (before.grants.admin && !isDemoted);
}

function clubRoleAfter(before: MemberRecord, { role, clubId }: MemberRecord): ClubRole {
  if (!clubId) return 'member';
  if (role !== before.role && role !== 'admin') return role;
  return clubId === before.clubId ? clubRoleOf(before) : 'member';
}

function patched(before: MemberRecord, patch: MemberPatch, season: SeasonRow): MemberRecord {
  const asked = { ...before, ...omitBy(patch, isUndefined) };
  const admin = isAdminAfter(before, patch, season);
  return {
    ...asked,
    // Only a registration holds these.
    ...(!asked.clubId && pick(before, ['gender', 'position', 'startingTenths'])),
    role: roleOf(clubRoleAfter(before, asked), admin),
    grants: { ...asked.grants, admin },
  };
}

const captainedClub = (member?: MemberRecord) =>
  member?.role === 'captain' && member.status === 'approved' ? member.clubId : null;

/** Steps down the other captains of each club that is given a new one. */
function withOneCaptainEach(changes: MemberChange[]): MemberChange[] {
  const named = changes.filter(
    ({ before, after }) => captainedClub(after) && captainedClub(after) !== captainedClub(before),
  );
  const captainIds = new Map(named.map(({ after }) => [after.clubId, after.id]));
  return changes.map(({ before, after }) => {
    const isReplaced = after.role === 'captain' && (captainIds.get(after.clubId) ?? after.id) !== after.id;
    return { before, after: isReplaced ? { ...after, role: roleOf('member', after.grants.admin) } : after };
  });
}

function problemsOf(
  { before, after }: MemberChange,
  season: SeasonRow,
  clubIds: string[],
  hasAdmin: boolean,
) {
  const problems: MemberProblem[] = [];
  const add = (field: MemberProblem['field'], refusal: Refusal) =>
    problems.push({ id: after.id, field, refusal });

  for (const { field, message } of gapsInRecord(after)) add(field, invalid(message));
  if (after.clubId && !clubIds.includes(after.clubId)) add('clubId', notFound('club'));
  if (!before && !after.clubId && !after.grants.admin) {
    add('clubId', invalid('Everyone but an admin needs a club.'));
  }
  if (!hasAdmin && before && permissionsOf(before).runLeague) {
    const message = 'The league needs an admin. Approve another admin first.';
    add(after.grants.admin ? 'status' : 'role', conflict('last_admin', message));
  }
  const wasOnSale = before?.season === season.name && before.position && before.status !== 'pending';
  if (season.firstPickAt && wasOnSale && before.startingTenths !== after.startingTenths) {
    const message = 'Fantasy teams have been picked, so this starting price is fixed until next season.';
    add('startingTenths', conflict('fantasy_started', message));
  }
  return problems;
}

async function numberNewMembers(db: Database, season: SeasonRow, changes: MemberChange[]) {
  const unnumbered = changes.filter(({ after }) => !after.memberNo);
  if (unnumbered.length === 0) return;
  const stored = await db.select({ memberNo: members.memberNo }).from(members);
  const taken = [...stored, ...changes.map(({ after }) => after)].map(({ memberNo }) => memberNo);
  const nextNumber = memberNumbers(season.name, taken);
  for (const { after } of unnumbered) after.memberNo = nextNumber();
}

/** What these patches would do in a season, by member id and with the captains stepped down. It writes nothing. */
export async function planMembers(db: Database, season: SeasonRow, patches: MemberPatch[]) {
  const ids = new Set(patches.map(({ id }) => id));
  const isConcerned = or(isAmong(members.id, [...ids]), eq(registrations.role, 'captain'), members.isAdmin);
  const known = new Map((await readMembers(db, season.id, isConcerned)).map((member) => [member.id, member]));
  const clubIds = (await readClubs(db, season.id)).map(({ id }) => id);

  const everyone = withOneCaptainEach([
    ...patches.map((patch) => {
      const before = known.get(patch.id);
      return { before, after: patched(before ?? blankMember(patch.id, season), patch, season) };
    }),
    ...[...known.values()].filter(({ id }) => !ids.has(id)).map((before) => ({ before, after: before })),
  ]);
  const hasAdmin = everyone.some(({ after }) => permissionsOf(after).runLeague);
  const changes = everyone.filter(({ before, after }) => before !== after);
  await numberNewMembers(db, season, changes);
  return { changes, problems: changes.flatMap((change) => problemsOf(change, season, clubIds, hasAdmin)) };
}
