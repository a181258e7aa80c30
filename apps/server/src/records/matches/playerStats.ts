import type { Snapshot } from '@floodlit/league/matches';
import { playerStatsIn, type PlayerStats } from '@floodlit/league/stats';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit';
import { members } from '../members/tables';
import { isAmong } from '../../platform/database/columns';
import type { Database } from '../../platform/database/store';
import { lineups } from './lineupTables';
import { selectMatches, withEvents } from './reading';
import { substitutions } from '../../features/team/tables';

const { matchId, clubId, starters, bench } = lineups;

/** Each match that passes `filter`, with every player's part in it. Needs `readTogether` or a write's locks. */
export async function readPlayerStats(
  db: Database,
  filter?: SQL,
): Promise<{ match: Snapshot; statsByPlayer: Map<string, PlayerStats> }[]> {
  const snapshots = await withEvents(db, await selectMatches(db, filter));
  const ofThese = isAmong(
    matchId,
    snapshots.map(({ id }) => id),
  );
  const sheets = await db.select({ matchId, clubId, starters, bench }).from(lineups).where(ofThese);
  const swaps = await db
    .select({ matchId, clubId, onId: substitutions.onId })
    .from(substitutions)
    .innerJoin(lineups, eq(lineups.id, substitutions.lineupId))
    .where(and(ofThese, isNull(substitutions.undoneAt)));
  const started = await db
    .select({ id: members.id, position: members.position })
    .from(members)
    .where(isAmong(members.id, uniq(sheets.flatMap((sheet) => sheet.starters))));

  const sheetsOf = groupBy(sheets, (sheet) => sheet.matchId);
  const swapsOf = groupBy(swaps, (swap) => swap.matchId);
  const positions = new Map(started.map(({ id, position }) => [id, position]));
  return snapshots.map((match) => {
    const facts = { match, lineups: sheetsOf[match.id] ?? [], substitutions: swapsOf[match.id] ?? [] };
    return { match, statsByPlayer: playerStatsIn(facts, (id) => positions.get(id)) };
  });
}
