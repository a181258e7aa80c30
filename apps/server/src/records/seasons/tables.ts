import { sql } from 'drizzle-orm';
import { boolean, integer, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';

/** Each season with its LeagueRules. */
export const seasons = pgTable(
  'seasons',
  {
    name: text().primaryKey(),
    isCurrent: boolean().notNull().default(true),
    startersCount: integer().notNull().default(7),
    minWomenOnPitch: integer().notNull().default(2),
    fantasyBudgetTenths: integer().notNull().default(1000),
    squadSize: integer().notNull().default(11),
    periodMinutes: integer().notNull().default(25),
  },
  (table) => [
    uniqueIndex('one_current_season')
      .on(table.isCurrent)
      .where(sql`is_current`),
  ],
);
