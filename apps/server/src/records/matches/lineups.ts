import type { Lineup, Match, Substitution } from '@floodlit/league/matches';
import { and, eq, isNull } from 'drizzle-orm';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { substitutions } from '../../features/team/tables';
import { lineups } from './lineupTables';

const { id, lineupId, offId, onId, minute } = substitutions;

export const withLock = (match: Match, row: typeof lineups.$inferSelect): Lineup => ({
  ...row,
  locked: match.status !== 'scheduled',
});

export async function readLineups(db: Database, match: Match) {
  const rows = await db.select().from(lineups).where(eq(lineups.matchId, match.id)).orderBy(lineups.clubId);
  return rows.map((row) => withLock(match, row));
}

/** In the order made, without those undone. */
export const readSubstitutions = (db: Database, of: Lineup[]): Promise<Substitution[]> =>
  db
    .select({ id, lineupId, offId, onId, minute })
    .from(substitutions)
    .where(
      and(
        isAmong(
          lineupId,
          of.map((lineup) => lineup.id),
        ),
        isNull(substitutions.undoneAt),
      ),
    )
    .orderBy(substitutions.sequence);

export const namedPlayerIds = (submitted: Lineup[], swaps: Substitution[]) => [
  ...submitted.flatMap(({ starters, bench }) => [...starters, ...bench]),
  ...swaps.map((swap) => swap.onId),
];
