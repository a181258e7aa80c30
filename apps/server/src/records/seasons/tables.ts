import { DEFAULT_SCORING, SeasonState, type Scoring } from '@floodlit/league/seasons';
import { sql } from 'drizzle-orm';
import { bigint, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, oneOf } from '../../platform/database/columns';

/** Each season with its LeagueRules. */
export const seasons = pgTable(
  'seasons',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The order of the seasons, which their names needn't follow. */
    sequence: integer().notNull().generatedByDefaultAsIdentity(),
    name: text().notNull().unique('season_name'),
    state: oneOf(SeasonState).notNull().default('current'),
    amendedAt: instant(),
    /** The least `rev` of a closed season's matches, so that one row re-stamps them all. */
    leastRev: bigint({ mode: 'number' }).notNull().default(0),
    startersCount: integer().notNull().default(7),
    minWomenOnPitch: integer().notNull().default(2),
    fantasyBudgetTenths: integer().notNull().default(1000),
    squadSize: integer().notNull().default(11),
    periodMinutes: integer().notNull().default(25),
    sendingOffBan: integer().notNull().default(0),
    yellowsPerBan: integer().notNull().default(0),
    scoring: jsonb().$type<Scoring>().notNull().default(DEFAULT_SCORING),
    /** When the first fantasy team was picked, which fixes the budget, squad size, scoring and starting prices. */
    firstPickAt: instant(),
  },
  (table) => [
    uniqueIndex('one_current_season_and_one_draft')
      .on(table.state)
      .where(sql`state <> 'closed'`),
  ],
);

export type SeasonRow = typeof seasons.$inferSelect;

export const aSeason = () =>
  uuid()
    .notNull()
    .references(() => seasons.id);
