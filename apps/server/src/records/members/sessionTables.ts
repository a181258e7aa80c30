import { sql } from 'drizzle-orm';
import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { members } from './tables';
import { instant } from '../../platform/database/columns';

/** One row for each signed-in device. Deleting the row ends the session. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    /** The highest generation of refresh token presented so far; lower ones are refused. */
    generation: integer().notNull().default(0),
    refreshedAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [index('sessions_of_member').on(table.memberId)],
);
