import type { Member } from '@floodlit/league/accounts';
import { involves, type Match } from '@floodlit/league/matches';
import { and, eq } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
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

/** Has these clubs' phones, and the admins' consoles, read the captains' records again. */
export async function tellClubsAndAdmins({ db, announce }: Writing, clubIds: string[]) {
  announce('stale', { topics: ['team'], clubIds });
  const admins = await db.select({ id: members.id }).from(members).where(eq(members.isAdmin, true));
  for (const { id } of admins) announce('stale', { topics: ['team'], memberId: id });
}
