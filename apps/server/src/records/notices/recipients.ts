import { and, eq, inArray, isNotNull, or, type SQL } from 'drizzle-orm';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { isInSquad } from '../members/players';
import { members, registrations } from '../members/tables';
import { CURRENT_SEASON } from '../seasons/reading';

/** A filter for `readRecipients`: captains and vice-captains. */
export const LEADS_CLUB = inArray(registrations.role, ['captain', 'vice']);

/** The members who may see the league, and so get notices. `filter` is on them and their standing registration. */
export const readRecipients = (db: Database, filter?: SQL) =>
  db
    .select({ id: members.id, clubId: registrations.clubId })
    .from(members)
    .leftJoin(registrations, and(eq(registrations.memberId, members.id), isInSquad(CURRENT_SEASON)))
    .where(
      and(
        eq(members.status, 'approved'),
        or(isNotNull(registrations.id), members.isAdmin, members.isScorer),
        filter,
      ),
    );

/** Gives the ids of a club's players who pass `filter`, for any of these clubs. */
export async function readClubRecipients(db: Database, clubIds: string[], filter?: SQL) {
  const rows = await readRecipients(db, and(isAmong(registrations.clubId, clubIds), filter));
  return (clubId: string) => rows.flatMap((row) => (row.clubId === clubId ? row.id : []));
}
