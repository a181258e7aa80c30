import type { Snapshot } from '@floodlit/league/matches';
import { partsIn, type Part } from '@floodlit/league/stats';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit';
import { members } from '../accounts/tables';
import { isAmong } from '../database/columns';
import type { Database } from '../database/store';
import { lineups } from '../lineups/tables';
import { selectMatches, withEvents } from '../matches/reading';
import { substitutions } from '../team/tables';

const { matchId, clubId, starters, bench } = lineups;

/** Each match that passes `filter`, with every player's part in it. Needs `readTogether` or a write's locks. */
export async function readParts(
  db: Database,
  filter?: SQL,
): Promise<{ match: Snapshot; parts: Map<string, Part> }[]> {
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
    return { match, parts: partsIn(facts, (id) => positions.get(id)) };
  });
}
