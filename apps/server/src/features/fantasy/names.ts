import { freeTeamName, isSameTeamName, suggestedTeamName } from '@floodlit/league/fantasy';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../platform/database/store';
import { conflict } from '../../platform/http/refusal';
import { fantasyTeams } from './tables';

interface Naming {
  seasonId: string;
  managerName: string;
  /** A new team has none. */
  current: string | undefined;
  asked: string | undefined;
}

/**
 * The name that a team is to have, which no other can take until the transaction ends. This is a lock and not a
 * unique index, because erasures and release 0.1.0 leave teams that share a name, and those keep it.
 */
export async function claimTeamName(db: Database, { seasonId, managerName, current, asked }: Naming) {
  const wanted = asked ?? current ?? suggestedTeamName(managerName);
  if (current !== undefined && isSameTeamName(wanted, current)) return wanted;
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('fantasy names'))`);
  const teams = await db
    .select({ name: fantasyTeams.name })
    .from(fantasyTeams)
    .where(eq(fantasyTeams.seasonId, seasonId));
  const free = freeTeamName(
    wanted,
    teams.map(({ name }) => name),
  );
  if (asked !== undefined && free !== asked)
    throw conflict('name_taken', `Another team has that name. Choose your own, such as “${free}”.`);
  return free;
}
