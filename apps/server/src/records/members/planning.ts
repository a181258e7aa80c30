import { randomUUID } from 'node:crypto';
import { clubRoleOf, type ClubRole } from '@floodlit/league/accounts';
import { eq, or } from 'drizzle-orm';
import { isEqual, isUndefined, omitBy, partition, pick } from 'es-toolkit';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { flatMapPaced, mapPaced } from '../../platform/pacing';
import type { SeasonRow } from '../seasons/tables';
import { memberNumbers } from './numbers';
import { readMembers, roleOf, type MemberRecord } from './reading';
import { takenShirts } from './shirts';
import { members, registrations } from './tables';

/** A field left out stays as it is. An unknown id adds a member. */
export interface MemberPatch extends Partial<Omit<MemberRecord, 'authId' | 'season' | 'formerClubId'>> {
  id: string;
  /** Unlike `role`, it holds through a transfer and never changes a grant. */
  clubRole?: ClubRole;
  /** Unlike `shirtNumber`, it is given up and not refused if a clubmate wears it. */
  shirtIfFree?: number | null;
}

export interface MemberChange {
  before: MemberRecord | undefined;
  after: MemberRecord;
}

export const withoutUnchanged = (changes: MemberChange[]) =>
  flatMapPaced(changes, (change) => (isEqual(change.before, change.after) ? [] : [change]));

const blankMember = (id: string, season: SeasonRow): MemberRecord => ({
  id,
  authId: randomUUID(),
  name: '',
  email: '',
  memberNo: '',
  photoUrl: null,
  season: season.name,
  clubId: null,
  formerClubId: null,
  gender: null,
  position: null,
  shirtNumber: null,
  startingTenths: null,
  role: 'member',
  status: 'approved',
  grants: { admin: false, scorer: false },
});

function isAdminAfter(before: MemberRecord, { role, grants }: MemberPatch, season: SeasonRow) {
  if (grants) return grants.admin;
  // Next season's list of members must not take a grant away today.
  const isDemoted = before.role === 'admin' && role === 'member' && season.state === 'current';
  return role === 'admin' || (before.grants.admin && !isDemoted);
}

function clubRoleAfter(before: MemberRecord, { role, clubId }: MemberRecord): ClubRole {
  if (role !== before.role && role !== 'admin') return role;
  return clubId === before.clubId ? clubRoleOf(before) : 'member';
}

function patched(
  before: MemberRecord,
  { clubRole, shirtIfFree = before.shirtNumber, ...patch }: MemberPatch,
  season: SeasonRow,
): MemberRecord {
  const asked = { ...before, shirtNumber: shirtIfFree, ...omitBy(patch, isUndefined) };
  const admin = isAdminAfter(before, patch, season);
  const grants = { ...asked.grants, admin };
  if (asked.clubId)
    return { ...asked, grants, role: roleOf(clubRole ?? clubRoleAfter(before, asked), admin) };
  // Position, price and gender need a registration. This season's leavers keep an editable gender, for its leaderboards.
  const hasLeft = before.formerClubId !== null && before.season === season.name;
  const gender = ((before.clubId || hasLeft) && asked.gender) || before.gender;
  return {
    ...asked,
    ...pick(before, ['position', 'startingTenths']),
    shirtNumber: null,
    gender,
    grants,
    role: roleOf('member', admin),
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

async function numberNewMembers(db: Database, season: SeasonRow, changes: MemberChange[]) {
  const unnumbered = changes.filter(({ after }) => !after.memberNo);
  if (unnumbered.length === 0) return;
  const stored = await db.select({ memberNo: members.memberNo }).from(members);
  const taken = [...stored, ...changes.map(({ after }) => after)].map(({ memberNo }) => memberNo);
  const nextNumber = memberNumbers(season.name, taken);
  for (const { after } of unnumbered) after.memberNo = nextNumber();
}

/** A number that a player only brings along, to another club or season, gives way to its wearer there. */
async function giveUpTakenShirts(
  db: Database,
  season: SeasonRow,
  changes: MemberChange[],
  patches: MemberPatch[],
) {
  const chosenIds = new Set(patches.flatMap(({ id, shirtNumber }) => (shirtNumber ? id : [])));
  const chosenFirst = partition(changes, ({ after }) => chosenIds.has(after.id)).flat();
  for (const { member } of await takenShirts(db, season.id, chosenFirst)) {
    if (!chosenIds.has(member.id)) member.shirtNumber = null;
  }
}

/** What these patches would do in a season, with the captains stepped down. It writes nothing. */
export async function planMembers(
  db: Database,
  season: SeasonRow,
  patches: MemberPatch[],
  allMembers?: MemberRecord[],
) {
  const ids = new Set(patches.map(({ id }) => id));
  const isConcerned = or(isAmong(members.id, [...ids]), eq(registrations.role, 'captain'));
  const stored = allMembers ?? (await readMembers(db, season.id, isConcerned));
  const known = new Map(stored.map((member) => [member.id, member]));

  const everyone = withOneCaptainEach([
    ...(await mapPaced(patches, (patch) => {
      const before = known.get(patch.id);
      return { before, after: patched(before ?? blankMember(patch.id, season), patch, season) };
    })),
    ...[...known.values()].filter(({ id }) => !ids.has(id)).map((before) => ({ before, after: before })),
  ]);
  const changes = everyone.filter(({ before, after }) => before !== after);
  await numberNewMembers(db, season, changes);
  await giveUpTakenShirts(db, season, changes, patches);
  return changes;
}
