import { playerStatsIn, type MatchPlayer } from '@floodlit/league/stats';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { groupBy, keyBy } from 'es-toolkit';
import { isAmong } from '../../platform/database/columns';
import { asObject } from '../../platform/database/json';
import type { Database } from '../../platform/database/store';
import { mapPaced } from '../../platform/pacing';
import { selectMatches, withPlainEvents } from './reading';
import { lineups, matchPlayers, substitutions } from './tables';

const { matchId, memberId, clubId, position, place } = matchPlayers;
const { offId, onId, minute } = substitutions;

// One value for each match, which arrives several times sooner than a row for each player.
const PLAYERS = sql<MatchPlayer[]>`json_agg(${asObject({ memberId, clubId, position, place })})`;

/** Each match that passes `filter`, with what every player did in it. Needs `readTogether` or a write's locks. */
export async function readPlayerStats(db: Database, filter?: SQL) {
  const snapshots = await withPlainEvents(db, await selectMatches(db, filter));
  const ids = snapshots.map(({ id }) => id);
  const named = await db
    .select({ matchId, players: PLAYERS })
    .from(matchPlayers)
    .where(isAmong(matchId, ids))
    .groupBy(matchId);
  const swaps = await db
    .select({ matchId: lineups.matchId, clubId: lineups.clubId, offId, onId, minute })
    .from(substitutions)
    .innerJoin(lineups, eq(lineups.id, substitutions.lineupId))
    .where(and(isAmong(lineups.matchId, ids), isNull(substitutions.undoneAt)))
    .orderBy(substitutions.sequence);

  const namedIn = keyBy(named, (row) => row.matchId);
  const swapsIn = groupBy(swaps, (swap) => swap.matchId);
  return mapPaced(snapshots, (match) => {
    const facts = {
      match,
      players: namedIn[match.id]?.players ?? [],
      substitutions: swapsIn[match.id] ?? [],
    };
    return { statsByPlayer: playerStatsIn(facts), ...facts };
  });
}
