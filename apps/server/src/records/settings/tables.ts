import { UNNAMED_ARENAS, type Arenas } from '@floodlit/league/identity';
import { boolean, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

/** One row, from the first save on. */
export const leagueSettings = pgTable('league_settings', {
  id: boolean().primaryKey().default(true),
  address: text(),
  privacyUrl: text(),
  name: text(),
  logoUrl: text(),
  arenas: jsonb().$type<Arenas>().notNull().default(UNNAMED_ARENAS),
});
