import type { Member } from '@floodlit/league/accounts';
import { involves, type Match } from '@floodlit/league/matches';
import { and, eq } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { LEADS_CLUB, readClubRecipients } from '../../records/notices/recipients';
import { members } from '../../records/members/tables';
import type { Writing } from '../../platform/changes/changes';
import { prepared, type Given } from '../../platform/database/prepared';
import { forbidden } from '../../platform/http/refusal';

/** The club for which a captain acts in a match. */
export function ownClubIn(match: Match, { clubId }: Member) {
  if (!clubId || !involves(match, clubId)) throw forbidden("Your club isn't playing in this match.");
  return clubId;
}

/** Picks a table's rows for one club in one match. */
export const ofSide = (
  table: { matchId: PgColumn; clubId: PgColumn },
  side: Record<'matchId' | 'clubId', string | Given<string>>,
) => and(eq(table.matchId, side.matchId), eq(table.clubId, side.clubId));

const readAdmins = prepared((db) =>
  db.select({ id: members.id }).from(members).where(eq(members.isAdmin, true)),
);

async function tellAdminsAnd({ db, announce }: Writing, memberIds: string[]) {
  const admins = await readAdmins(db);
  announce('stale', { topics: ['team'], memberIds: [...memberIds, ...admins.map(({ id }) => id)] });
}

/** Has these clubs' phones, and the admins' consoles, read the captains' records again. */
export async function tellClubsAndAdmins(writing: Writing, clubIds: string[]) {
  writing.announce('stale', { topics: ['team'], clubIds });
  await tellAdminsAnd(writing, []);
}

/** The same for what the rest of the clubs' players can't see, so that their Homes needn't ask again. */
export async function tellCaptainsAndAdmins(writing: Writing, clubIds: string[], ...playerIds: string[]) {
  const captains = await readClubRecipients(writing.db, clubIds, LEADS_CLUB);
  await tellAdminsAnd(writing, [...playerIds, ...clubIds.flatMap(captains)]);
}
