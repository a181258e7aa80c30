import type { Skipped } from '@floodlit/league/receipts';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { aMember, members } from './tables';
import { instant } from '../../platform/database/columns';

/** One row for each signed-in device. Deleting the row ends the session. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: aMember(),
    /** The highest generation of refresh token presented so far; lower ones are refused. */
    generation: integer().notNull().default(0),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
    refreshedAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [index('sessions_of_member').on(table.memberId)],
);

/** Apart from `members`, so that no read of a member can carry a hash. */
export const passwords = pgTable('passwords', {
  memberId: uuid()
    .primaryKey()
    .references(() => members.id),
  hash: text().notNull(),
});

/** A used or voided code has no tries left. It stays for an hour, to count toward the hourly limit. */
export const resetCodes = pgTable(
  'reset_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: aMember(),
    hash: text().notNull(),
    triesLeft: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('reset_codes_of_member').on(table.memberId)],
);

/** What became of each write that came with an id. */
export const receipts = pgTable(
  'receipts',
  {
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    writeId: uuid().notNull(),
    isSaved: boolean().notNull().default(true),
    skipped: jsonb().$type<Skipped>().notNull().default([]),
    createdAt: instant()
      .notNull()
      .default(sql`now()`),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.writeId] })],
);
