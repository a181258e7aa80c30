import type { ClubRole, Member } from '@floodlit/league/accounts';
import {
  and,
  desc,
  eq,
  getTableColumns,
  isNull,
  ne,
  sql,
  type InferColumnsDataTypes,
  type SQL,
} from 'drizzle-orm';
import { keyBy, omit } from 'es-toolkit';
import { isAmong } from '../../platform/database/columns';
import { asObject } from '../../platform/database/json';
import type { Database } from '../../platform/database/store';
import { found } from '../../platform/http/refusal';
import { mapPaced } from '../../platform/pacing';
import { CURRENT_SEASON, type SeasonId } from '../seasons/reading';
import { seasons } from '../seasons/tables';
import { members, registrations } from './tables';

/** A member as they stand in one season. */
export type MemberRecord = Member & { startingTenths: number | null };

const { memberId, clubId, gender, position, shirtNumber, role, startingTenths, endedAt } = registrations;
const REGISTRATION = { clubId, gender, position, shirtNumber, role, startingTenths };
const ACCOUNT = asObject(omit(getTableColumns(members), ['erasedAt']));
const STANDING = sql<InferColumnsDataTypes<
  typeof REGISTRATION
> | null>`case when ${clubId} is not null then ${asObject(REGISTRATION)} end`;

export const roleOf = (clubRole: ClubRole, isAdmin: boolean) =>
  clubRole === 'member' && isAdmin ? 'admin' : clubRole;

async function readLastRegistrations(db: Database, ids: string[]) {
  if (ids.length === 0) return [];
  return db
    .selectDistinctOn([memberId], { ...REGISTRATION, memberId, season: seasons.name })
    .from(registrations)
    .innerJoin(seasons, eq(seasons.id, registrations.seasonId))
    .where(and(isAmong(memberId, ids), ne(seasons.state, 'draft')))
    .orderBy(memberId, desc(seasons.sequence), desc(endedAt));
}

/** Members who aren't erased, each with the registration that stands in this season, or else with their last. */
export async function readMembers(db: Database, seasonId: SeasonId, filter?: SQL): Promise<MemberRecord[]> {
  const rows = await db
    .select({ account: ACCOUNT, standing: STANDING, season: seasons.name })
    .from(members)
    .innerJoin(seasons, eq(seasons.id, seasonId))
    .leftJoin(
      registrations,
      and(eq(memberId, members.id), eq(registrations.seasonId, seasonId), isNull(endedAt)),
    )
    .where(and(isNull(members.erasedAt), filter))
    .orderBy(members.id);
  const unregistered = rows.flatMap(({ account, standing }) => (standing ? [] : account.id));
  const lastOf = keyBy(await readLastRegistrations(db, unregistered), (last) => last.memberId);

  return mapPaced(rows, ({ account: { isAdmin, isScorer, ...person }, standing, season }) => {
    const last = lastOf[person.id];
    const { gender = null, position = null, startingTenths = null } = standing ?? last ?? {};
    return {
      gender,
      position,
      startingTenths,
      clubId: standing?.clubId ?? null,
      shirtNumber: standing?.shirtNumber ?? null,
      formerClubId: last?.clubId ?? null,
      role: roleOf(standing?.role ?? 'member', isAdmin),
      season: last?.season ?? season,
      grants: { admin: isAdmin, scorer: isScorer },
      ...person,
    };
  });
}

export const readMember = async (db: Database, id: string, seasonId: SeasonId = CURRENT_SEASON) =>
  found(await readMembers(db, seasonId, eq(members.id, id)), 'member');

/** Reads a member and holds off any change to them until the transaction ends. */
export async function lockMember(db: Database, id: string) {
  await db.select({ id: members.id }).from(members).where(eq(members.id, id)).for('share');
  return readMember(db, id);
}

/** Takes the lock that a change to members needs, which waits for `lockMember`. It comes before any match's. */
export const lockMembers = (db: Database, ids: string[]) =>
  db.select({ id: members.id }).from(members).where(isAmong(members.id, ids)).for('no key update');
