import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { members } from '../../records/members/tables';

export const calendarFeeds = pgTable('calendar_feeds', {
  memberId: uuid()
    .primaryKey()
    .references(() => members.id, { onDelete: 'cascade' }),
  /** Not hashed, since each of the member's devices must be given the same address. */
  secret: text().notNull().unique('calendar_secret'),
  createdAt: instant().notNull(),
  /** The highest SEQUENCE given out. */
  sequence: integer().notNull().default(0),
  /** By id, each entry as a calendar last fetched it. */
  served: jsonb().$type<Record<string, { digest: string; sequence: number }>>().notNull().default({}),
});

export type FeedRow = typeof calendarFeeds.$inferSelect;
