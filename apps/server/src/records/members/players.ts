import type { Player } from '@floodlit/league/accounts';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import { members } from './tables';
import type { Database } from '../../platform/database/store';

const { id, name, gender, clubId, position, role, photoUrl } = members;

// Sorted here because a database's collation depends on how it was installed.
const names = new Intl.Collator('en');
export const byName = (a: { name: string }, b: { name: string }) => names.compare(a.name, b.name);

/** Approved members of a club, by name, with only the fields that other members may see. */
export async function readPlayers(db: Database, filter?: SQL) {
  const rows = await db
    .select({ id, name, gender, clubId, position, role, photoUrl })
    .from(members)
    .where(and(eq(members.status, 'approved'), isNotNull(clubId), filter))
    .orderBy(id);
  // The table's check gives everyone in a club a gender and a position.
  return (rows as Player[]).sort(byName);
}
