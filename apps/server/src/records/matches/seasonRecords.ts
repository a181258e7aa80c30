import type { PlayerRecord } from '@floodlit/league/players';
import { appearancesIn, totalsOf } from '@floodlit/league/stats';
import { and, eq } from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit';
import { readTogether, type Database } from '../../platform/database/store';
import { readPlayerStats } from './playerStats';
import { matches } from './tables';
import { latestOf, readRegistrations } from '../members/players';
import type { SeasonRow } from '../seasons/tables';

export type SeasonRecord = PlayerRecord & { clubIds: string[] };

/** The record of everyone who has been in a squad in this season, by name. */
export const readSeasonRecords = (db: Database, season: SeasonRow): Promise<SeasonRecord[]> =>
  readTogether(db, async (moment) => {
    const signed = await readPlayerStats(
      moment,
      and(eq(matches.seasonId, season.id), eq(matches.status, 'signed')),
    );
    const appearances = appearancesIn(signed);
    const registrations = await readRegistrations(moment, season.id);
    const registrationsOf = groupBy(registrations, ({ id }) => id);
    return latestOf(registrations).map((player) => {
      const gameweeks = appearances.get(player.id) ?? [];
      const clubIds = uniq((registrationsOf[player.id] ?? []).map(({ clubId }) => clubId));
      return {
        ...player,
        season: season.name,
        seasonId: season.id,
        totals: totalsOf(gameweeks),
        gameweeks,
        clubIds,
      };
    });
  });
