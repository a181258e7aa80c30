import { integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { matches } from '../../records/matches/tables';

/** The weeks that a match was moved from, under which a fixtures file may still list it. */
export const formerWeeks = pgTable(
  'former_weeks',
  {
    matchId: uuid()
      .notNull()
      .references(() => matches.id, { onDelete: 'cascade' }),
    week: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.matchId, table.week] })],
);
