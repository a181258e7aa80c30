import type { Player } from '@floodlit/league/accounts';
import type { PlayerRecord } from '@floodlit/league/players';
import { appearancesIn, totalsOf, type PlayerStats, type Totals } from '@floodlit/league/stats';
import { groupBy, uniq } from 'es-toolkit';
import type { Database } from '../../platform/database/store';
import { latestOf, readRegistrations } from '../members/players';
import type { SeasonRow } from '../seasons/tables';
import { readSeasonMatches, type SeasonMatch } from './seasonMatches';

type PlayerWithClubs = Player & { clubIds: string[] };
export type SeasonRecord = PlayerWithClubs & { totals: Totals };

/** Everyone who has been in a squad in this season, by name. */
export async function readPlayersWithClubs(db: Database, season: SeasonRow): Promise<PlayerWithClubs[]> {
  const registrations = await readRegistrations(db, season.id);
  const registrationsOf = groupBy(registrations, ({ id }) => id);
  return latestOf(registrations).map((player) => ({
    clubIds: uniq((registrationsOf[player.id] ?? []).map(({ clubId }) => clubId)),
    ...player,
  }));
}

/** The players with their totals in the signed matches. */
export function seasonRecordsOf(players: PlayerWithClubs[], matches: SeasonMatch[]): SeasonRecord[] {
  const statsOf = new Map(players.map(({ id }): [string, PlayerStats[]] => [id, []]));
  for (const { match, statsByPlayer } of matches) {
    if (match.status === 'signed') statsByPlayer.forEach((stats, id) => statsOf.get(id)?.push(stats));
  }
  return players.map((player) => ({ totals: totalsOf(statsOf.get(player.id) ?? []), ...player }));
}

/** One player's totals, with each appearance. */
export function playerRecordOf(player: Player, season: SeasonRow, matches: SeasonMatch[]): PlayerRecord {
  const own = matches.flatMap((facts) => {
    const stats = facts.statsByPlayer.get(player.id);
    return stats ? { ...facts, statsByPlayer: new Map([[player.id, stats]]) } : [];
  });
  const gameweeks = appearancesIn(own).get(player.id) ?? [];
  return { ...player, season: season.name, seasonId: season.id, totals: totalsOf(gameweeks), gameweeks };
}

export const readSeasonRecords = async (db: Database, season: SeasonRow) =>
  seasonRecordsOf(await readPlayersWithClubs(db, season), await readSeasonMatches(db, season.id));
