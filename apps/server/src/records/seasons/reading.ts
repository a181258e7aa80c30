import { fromTenths } from '@floodlit/league/fantasy';
import type { SeasonRules } from '@floodlit/league/office';
import { eq, ne, sql, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { prepared, type Given } from '../../platform/database/prepared';
import type { Database } from '../../platform/database/store';
import { conflict, found } from '../../platform/http/refusal';
import { seasons, type SeasonRow } from './tables';

/** The current season's id, for use inside a query. */
export const CURRENT_SEASON = sql<string>`(select id from ${seasons} where state = 'current')`;

/** A season's id, or `CURRENT_SEASON`. */
export type SeasonId = string | SQL<string>;

const findSeason = prepared((db, id: Given<string | undefined>) =>
  db
    .select()
    .from(seasons)
    .where(eq(seasons.id, sql`coalesce(${id}::uuid, ${CURRENT_SEASON})`)),
);

/** The season with this id, or else the current one. */
export const readSeason = async (db: Database, id?: string) => found(await findSeason(db, id), 'season');

/** The season that a write is for. Refuses a closed one. */
export async function readOpenSeason(db: Database, id?: string) {
  const season = await readSeason(db, id);
  if (season.state === 'closed') {
    throw conflict('season_over', `The season ${season.name} is closed, so its records can't be changed.`);
  }
  return season;
}

/** The current season, and the draft if there is one. */
export const readOpenSeasons = (db: Database) => db.select().from(seasons).where(ne(seasons.state, 'closed'));

export const BAN_RULES = ['sendingOffBan', 'yellowsPerBan'] as const;

export const rulesOf = (season: SeasonRow): SeasonRules => ({
  season: season.name,
  fantasyBudget: fromTenths(season.fantasyBudgetTenths),
  ...pick(season, [
    'startersCount',
    'minWomenOnPitch',
    'squadSize',
    'periodMinutes',
    'scoring',
    ...BAN_RULES,
  ]),
});
