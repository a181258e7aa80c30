import { fromTenths } from '@floodlit/league/fantasy';
import type { SeasonRules } from '@floodlit/league/office';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../platform/database/store';
import { found } from '../../platform/http/refusal';
import { seasons } from './tables';

const JULY = 6;

/** The current season's name, for use inside a query. */
export const CURRENT_SEASON = sql<string>`(select name from ${seasons} where is_current)`;

export async function readRules(db: Database): Promise<SeasonRules> {
  const current = await db.select().from(seasons).where(eq(seasons.isCurrent, true));
  const { name, isCurrent: _isCurrent, fantasyBudgetTenths, ...rules } = found(current, 'season');
  return { ...rules, season: name, fantasyBudget: fromTenths(fantasyBudgetTenths) };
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
