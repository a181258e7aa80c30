import { permissionsOf } from '@floodlit/league/accounts';
import { startingTenthsOf } from '@floodlit/league/fantasy';
import { gapsInRecord } from '@floodlit/league/office';
import { eq } from 'drizzle-orm';
import { groupBy, uniqBy } from 'es-toolkit';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { conflict, invalid, notFound, type Refusal } from '../../platform/http/refusal';
import { flatMapPaced } from '../../platform/pacing';
import { readClubs } from '../clubs/reading';
import { CURRENT_SEASON } from '../seasons/reading';
import type { SeasonRow } from '../seasons/tables';
import type { MemberChange } from './planning';
import { readPlayers, readRegistrations } from './players';
import { readMembers, type MemberRecord } from './reading';
import { takenShirts } from './shirts';
import { members, registrations } from './tables';

interface MemberProblem {
  id: string;
  field: keyof MemberRecord;
  refusal: Refusal;
}

const isAnyOf = (changes: MemberChange[]) =>
  isAmong(
    registrations.memberId,
    changes.map(({ after }) => after.id),
  );

function recordProblems({ before, after }: MemberChange, clubIds: string[], hasAdmin: boolean) {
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
  return problems;
}

/** Once a team is picked, whoever has been on sale keeps the price that they started at, imported or not. */
async function priceProblems(
  db: Database,
  season: SeasonRow,
  changes: MemberChange[],
): Promise<MemberProblem[]> {
  const repriced = changes.filter(
    ({ before, after }) => before && before.startingTenths !== after.startingTenths,
  );
  if (!season.firstPickAt || repriced.length === 0) return [];
  const registrationsOf = groupBy(await readRegistrations(db, season.id, isAnyOf(repriced)), ({ id }) => id);
  const message = 'Fantasy teams have been picked, so this starting price is fixed until next season.';
  return repriced.flatMap(({ after: { id, startingTenths } }) => {
    const own = registrationsOf[id];
    if (!own || startingTenths === startingTenthsOf(own, season.firstPickAt)) return [];
    return { id, field: 'startingTenths', refusal: conflict('fantasy_started', message) };
  });
}

/** Approval is the person's, so next season's list could otherwise lock out someone who is playing today. */
async function approvalProblems(
  db: Database,
  season: SeasonRow,
  changes: MemberChange[],
): Promise<MemberProblem[]> {
  const unapproved = changes.filter(
    ({ before, after }) => before?.status === 'approved' && after.status !== 'approved',
  );
  if (season.state !== 'draft' || unapproved.length === 0) return [];
  return (await readPlayers(db, CURRENT_SEASON, isAnyOf(unapproved))).map(({ id, name }) => {
    const message = `This would lock ${name} out of the current season. Leave them out of ${season.name} instead.`;
    return { id, field: 'status', refusal: conflict('playing_now', message) };
  });
}

const shirtProblems = async (db: Database, season: SeasonRow, changes: MemberChange[]) =>
  (await takenShirts(db, season.id, changes)).map(
    ({ member: { id, shirtNumber }, wearer }): MemberProblem => {
      const message = `${wearer} has number ${shirtNumber} at this club. Choose another, or none.`;
      return { id, field: 'shirtNumber', refusal: conflict('shirt_taken', message) };
    },
  );

/** Why these changes can't be saved. */
export async function memberProblems(db: Database, season: SeasonRow, changes: MemberChange[]) {
  const admins = await readMembers(db, season.id, eq(members.isAdmin, true));
  const afterwards = uniqBy([...changes.map(({ after }) => after), ...admins], ({ id }) => id);
  const hasAdmin = afterwards.some((member) => permissionsOf(member).runLeague);
  const clubIds = (await readClubs(db, season.id)).map(({ id }) => id);
  return [
    ...(await flatMapPaced(changes, (change) => recordProblems(change, clubIds, hasAdmin))),
    ...(await shirtProblems(db, season, changes)),
    ...(await priceProblems(db, season, changes)),
    ...(await approvalProblems(db, season, changes)),
  ];
}
