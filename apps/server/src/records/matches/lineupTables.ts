import { integer, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { clubs } from '../clubs/tables';
import { instant } from '../../platform/database/columns';
import { matches } from './tables';

export const lineups = pgTable(
  'lineups',
  {
    id: uuid().primaryKey().defaultRandom(),
    matchId: uuid()
      .notNull()
      .references(() => matches.id),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    starters: uuid().array().notNull(),
    bench: uuid().array().notNull(),
    submittedAt: instant().notNull(),
    version: integer().notNull().default(1),
  },
  (table) => [unique('one_lineup_per_side').on(table.matchId, table.clubId)],
);
