import type { Member } from '@floodlit/league/accounts';
import { involves, type Match } from '@floodlit/league/matches';
import { and, eq } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { readSquad } from '../../records/members/players';
import { CURRENT_SEASON } from '../../records/seasons/reading';
import { members } from '../../records/members/tables';
import type { Writing } from '../../platform/changes/changes';
import { forbidden } from '../../platform/http/refusal';

/** The club for which a captain acts in a match. */
export function ownClubIn(match: Match, { clubId }: Member) {
  if (!clubId || !involves(match, clubId)) throw forbidden("Your club isn't playing in this match.");
  return clubId;
}

/** Picks a table's rows for one club in one match. */
export const ofSide = (
  table: { matchId: PgColumn; clubId: PgColumn },
  side: { matchId: string; clubId: string },
) => and(eq(table.matchId, side.matchId), eq(table.clubId, side.clubId));

async function tellAdminsAnd({ db, announce }: Writing, memberIds: string[]) {
  const admins = await db.select({ id: members.id }).from(members).where(eq(members.isAdmin, true));
  announce('stale', { topics: ['team'], memberIds: [...memberIds, ...admins.map(({ id }) => id)] });
}

/** Has these clubs' phones, and the admins' consoles, read the captains' records again. */
export async function tellClubsAndAdmins(writing: Writing, clubIds: string[]) {
  writing.announce('stale', { topics: ['team'], clubIds });
  await tellAdminsAnd(writing, []);
}

/** The same for what only one player, their captains and the admins can see. */
export async function tellCaptainsAndAdmins(writing: Writing, clubId: string, playerId: string) {
  const captains = (await readSquad(writing.db, CURRENT_SEASON, clubId)).filter(
    ({ role }) => role !== 'member',
  );
  await tellAdminsAnd(writing, [playerId, ...captains.map(({ id }) => id)]);
}
