import type { LeagueRules } from '@floodlit/league/accounts';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database/store';
import { found } from '../http/refusal';
import { seasons } from './tables';

const JULY = 6;

/** The current season's name, for use inside a query. */
export const CURRENT_SEASON = sql<string>`(select name from ${seasons} where is_current)`;

const readCurrentSeason = async (db: Database) =>
  found(await db.select().from(seasons).where(eq(seasons.isCurrent, true)), 'season');

export async function readRules(db: Database): Promise<LeagueRules> {
  const { name, startersCount, minWomenOnPitch, fantasyBudgetTenths, squadSize } =
    await readCurrentSeason(db);
  return { season: name, startersCount, minWomenOnPitch, fantasyBudget: fantasyBudgetTenths / 10, squadSize };
}

/** A name such as 2026/27 for the season that `date` falls in. */
function seasonNameAt(date: Date) {
  const firstYear = date.getFullYear() - (date.getMonth() < JULY ? 1 : 0);
  return `${firstYear}/${String(firstYear + 1).slice(2)}`;
}

/** Gives a new league a season with the default rules. Does nothing once there is a current one. */
export async function openFirstSeason(db: Database) {
  await db
    .insert(seasons)
    .values({ name: seasonNameAt(new Date()) })
    .onConflictDoNothing();
}
