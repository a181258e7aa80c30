import { boolean, pgTable, text } from 'drizzle-orm/pg-core';

/** One row, from the first save on. */
export const leagueSettings = pgTable('league_settings', {
  id: boolean().primaryKey().default(true),
  address: text(),
  privacyUrl: text(),
});
