import { randomUUID } from 'node:crypto';
import { clubRoleOf } from '@floodlit/league/accounts';
import { and, eq, getTableColumns, isNull } from 'drizzle-orm';
import { groupBy, keyBy, pick } from 'es-toolkit';
import { insertMany } from '../../platform/database/bulk';
import { isAmong } from '../../platform/database/columns';
import { asObject } from '../../platform/database/json';
import type { Database } from '../../platform/database/store';
import { flatMapPaced, mapPaced } from '../../platform/pacing';
import { readClubs } from '../clubs/reading';
import type { SeasonRow } from '../seasons/tables';
import { planMembers, withoutUnchanged, type MemberChange, type MemberPatch } from './planning';
import { registrations } from './tables';

/** Ends each registration whose club, position, shirt or approval has changed, and writes the ones that now stand. */
export async function saveRegistrations(db: Database, season: SeasonRow, changes: MemberChange[]) {
  const now = new Date().toISOString();
  const isChanged = isAmong(
    registrations.memberId,
    changes.map(({ after }) => after.id),
  );
  // Replaced and not updated, since a unique index would refuse two captains changing places in one statement.
  const replaced = await db
    .delete(registrations)
    .where(and(eq(registrations.seasonId, season.id), isChanged))
    .returning({ row: asObject(getTableColumns(registrations)) });
  const replacedOf = groupBy(
    replaced.map(({ row }) => row),
    ({ memberId }) => memberId,
  );

  const rows = await flatMapPaced(changes, ({ after }) => {
    const { id: memberId, clubId, gender, position, shirtNumber, startingTenths } = after;
    // Gender and starting price are the same all season.
    const own = (replacedOf[memberId] ?? []).map((row) => ({
      ...row,
      gender: gender ?? row.gender,
      startingTenths,
    }));
    const old = own.find(({ endedAt }) => !endedAt);
    const ended = own.filter(({ endedAt }) => endedAt);
    const isApproved = after.status === 'approved';
    const goesOn =
      isApproved && old?.clubId === clubId && old.position === position && old.shirtNumber === shirtNumber;
    // Nothing has been played in a draft, so it needs no past.
    if (old?.startedAt && !goesOn && season.state === 'current') ended.push({ ...old, endedAt: now });
    if (!clubId || !gender || !position) return ended;
    const startedAt = isApproved ? (goesOn && old.startedAt) || now : null;
    const details = { clubId, gender, position, shirtNumber, startingTenths, role: clubRoleOf(after) };
    return [
      ...ended,
      { id: randomUUID(), seasonId: season.id, memberId, startedAt, endedAt: null, ...details },
    ];
  });
  await insertMany(db, registrations, rows);
}

/** Gives a function that repeats a change in the draft, except where the admin has chosen otherwise there. */
async function draftFollower(db: Database, draft: SeasonRow, changes: MemberChange[]) {
  const drafted = await db
    .select()
    .from(registrations)
    .where(and(eq(registrations.seasonId, draft.id), isNull(registrations.endedAt)));
  const draftedOf = keyBy(drafted, ({ memberId }) => memberId);
  const clubs = await readClubs(db, draft.id);
  const todaysCaptainIds = new Set(
    changes.flatMap(({ before }) => (before?.role === 'captain' ? before.id : [])),
  );
  const chosenCaptains = drafted.filter(
    ({ role, memberId }) => role === 'captain' && !todaysCaptainIds.has(memberId),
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
      ...(own.shirtNumber === before.shirtNumber && { shirtIfFree: after.shirtNumber }),
      ...(own.role === clubRoleOf(before) && !keepsOtherCaptain && { clubRole: clubRoleOf(after) }),
    };
  };
}

/** What changes made in the current season mean for the draft, or the other way round. */
export async function planInOtherSeason(db: Database, other: SeasonRow, changes: MemberChange[]) {
  const follow = other.state === 'draft' ? await draftFollower(db, other, changes) : undefined;
  const patches = await mapPaced(changes, (change) => ({
    ...pick(change.after, ['id', 'name', 'email', 'photoUrl', 'memberNo', 'status', 'grants']),
    ...follow?.(change),
  }));
  return withoutUnchanged(await planMembers(db, other, patches));
}

/** Forgets who was registered at clubs that are leaving a season without having played. */
export const deleteRegistrations = (db: Database, seasonId: string, clubIds: string[]) =>
  db
    .delete(registrations)
    .where(and(eq(registrations.seasonId, seasonId), isAmong(registrations.clubId, clubIds)));
