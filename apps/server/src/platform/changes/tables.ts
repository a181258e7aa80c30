import type { Topic } from '@floodlit/league/api';
import { sql } from 'drizzle-orm';
import { bigint, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

/** The last minutes' changes. A write only adds rows, so it never waits for another. */
export const changeJournal = pgTable('change_journal', {
  id: uuid().primaryKey(),
  topics: text().array().$type<Topic[]>().notNull(),
  /** The clubs or members that it concerns. Null is everyone. */
  toldIds: uuid().array(),
  /** The `at` that apps were told. Null until a server has told them. */
  at: bigint({ mode: 'number' }),
  /** Well past `LONGEST_RESUMED_GAP_MS`. */
  expiresAt: instant()
    .notNull()
    .default(sql`now() + interval '10 minutes'`),
});

/** One row: the release, settings and copy of the database from which apps last got their answers. */
export const servedFrom = pgTable('served_from', { source: text().primaryKey() });
