import { and, eq, inArray, not, sql, type SQL } from 'drizzle-orm';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { isInSquad } from '../members/players';
import { members, registrations } from '../members/tables';
import { CURRENT_SEASON } from '../seasons/reading';

/** A filter for `readRecipients`: captains and vice-captains. */
export const LEADS_CLUB = inArray(registrations.role, ['captain', 'vice']);

// Not a join, which PostgreSQL can plan as a slow nested loop just after a league's first import.
const PLAYERS = sql`(select ${registrations.memberId} from ${registrations} where ${isInSquad(CURRENT_SEASON)})`;

/** Picks the members who may see the league, and so get notices. */
export const SEES_LEAGUE = sql`(${eq(members.status, 'approved')} and (${members.isAdmin} or ${members.isScorer} or ${members.id} in ${PLAYERS}))`;

/** Those members, picked by a `filter` on them and their standing registration. */
export const readRecipients = (db: Database, filter?: SQL) =>
  db
    .select({ id: members.id, clubId: registrations.clubId })
    .from(members)
    .leftJoin(registrations, and(eq(registrations.memberId, members.id), isInSquad(CURRENT_SEASON)))
    .where(and(SEES_LEAGUE, filter));

/** Which of these members get no notices. */
export async function readOutsiders(db: Database, ids: string[]) {
  const rows = await db
    .select({ id: members.id })
    .from(members)
    .where(and(isAmong(members.id, ids), not(SEES_LEAGUE)));
  return new Set(rows.map(({ id }) => id));
}

/** Gives the ids of a club's players who pass `filter`, for any of these clubs. */
export async function readClubRecipients(db: Database, clubIds: string[], filter?: SQL) {
  const rows = await readRecipients(db, and(isAmong(registrations.clubId, clubIds), filter));
  return (clubId: string) => rows.flatMap((row) => (row.clubId === clubId ? row.id : []));
}
