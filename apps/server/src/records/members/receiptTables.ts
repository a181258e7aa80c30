import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { members } from './tables';

/** The queued writes that have been applied. */
export const receipts = pgTable(
  'receipts',
  {
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    writeId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.writeId] })],
);
