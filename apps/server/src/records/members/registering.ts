import { randomUUID } from 'node:crypto';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { keyBy, pick } from 'es-toolkit';
import { insertMany } from '../../platform/database/bulk';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { readClubs } from '../clubs/reading';
import type { SeasonRow } from '../seasons/tables';
import { planMembers, type MemberChange, type MemberPatch } from './planning';
import { clubRoleOf } from './reading';
import { registrations } from './tables';

const standing = alias(registrations, 'standing');

const standsIn = (season: SeasonRow) =>
  and(eq(registrations.seasonId, season.id), isNull(registrations.endedAt));

/** Ends each registration whose club, position or approval has changed, and writes the ones that now stand. */
export async function saveRegistrations(db: Database, season: SeasonRow, changes: MemberChange[]) {
  const now = new Date().toISOString();
  const isChanged = isAmong(
    registrations.memberId,
    changes.map(({ after }) => after.id),
  );
  // Replaced and not updated, since a unique index would refuse two captains changing places in one statement.
  const replaced = await db
    .delete(registrations)
    .where(and(standsIn(season), isChanged))
    .returning();
  const replacedOf = keyBy(replaced, ({ memberId }) => memberId);

  const rows = changes.flatMap(({ after }) => {
    const { id: memberId, clubId, gender, position, startingTenths } = after;
    const old = replacedOf[memberId];
    const isApproved = after.status === 'approved';
    const goesOn = isApproved && old?.clubId === clubId && old.position === position;
    // Nothing has been played in a draft, so it needs no past.
    const ended = old?.startedAt && !goesOn && season.state === 'current' ? [{ ...old, endedAt: now }] : [];
    if (!clubId || !gender || !position) return ended;
    const startedAt = isApproved ? (goesOn && old.startedAt) || now : null;
    const details = { clubId, gender, position, startingTenths, role: clubRoleOf(after) };
    return [
      ...ended,
      { ...details, id: randomUUID(), seasonId: season.id, memberId, startedAt, endedAt: null },
    ];
  });
  await insertMany(db, registrations, rows);

  await db
    .update(registrations)
    .set({ gender: sql`${standing.gender}`, startingTenths: sql`${standing.startingTenths}` })
    .from(standing)
    .where(
      and(
        isChanged,
        eq(registrations.seasonId, season.id),
        eq(standing.seasonId, season.id),
        eq(standing.memberId, registrations.memberId),
        isNull(standing.endedAt),
        ne(standing.id, registrations.id),
      ),
    );
}

/** Gives what a change in the current season does to the draft: the same, where the admin hasn't chosen otherwise. */
async function draftFollower(db: Database, draft: SeasonRow, changes: MemberChange[]) {
  const drafted = await db.select().from(registrations).where(standsIn(draft));
  const draftedOf = keyBy(drafted, ({ memberId }) => memberId);
  const clubs = await readClubs(db, draft.id);
  const changedIds = new Set(changes.map(({ after }) => after.id));
  const chosenCaptains = drafted.filter(
    ({ role, memberId }) => role === 'captain' && !changedIds.has(memberId),
  );

  return ({ before, after }: MemberChange): Partial<MemberPatch> => {
    const own = draftedOf[after.id];
    if (!before || own?.clubId !== before.clubId) return {};
    const keepsOtherCaptain =
      after.role === 'captain' && chosenCaptains.some(({ clubId }) => clubId === after.clubId);
    return {
      clubId: clubs.find(({ id }) => id === after.clubId)?.id ?? null,
      ...(own.gender === before.gender && { gender: after.gender }),
      ...(own.position === before.position && { position: after.position }),
      ...(own.role === clubRoleOf(before) && !keepsOtherCaptain && { role: clubRoleOf(after) }),
    };
  };
}

/** What changes made in the current season mean for the draft, or the other way round. */
export async function planInOtherSeason(db: Database, other: SeasonRow, changes: MemberChange[]) {
  const follow = other.state === 'draft' ? await draftFollower(db, other, changes) : undefined;
  const patches = changes.map((change) => ({
    ...pick(change.after, ['id', 'name', 'email', 'photoUrl', 'memberNo', 'status', 'grants']),
    ...follow?.(change),
  }));
  return (await planMembers(db, other, patches)).changes;
}

/** Forgets who was registered at clubs that are leaving a season without having played. */
export const deleteRegistrations = (db: Database, seasonId: string, clubIds: string[]) =>
  db
    .delete(registrations)
    .where(and(eq(registrations.seasonId, seasonId), isAmong(registrations.clubId, clubIds)));
