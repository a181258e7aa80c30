import { AnnouncementAudience } from '@floodlit/league/notices';
import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, oneOf } from '../../platform/database/columns';
import { clubs } from '../../records/clubs/tables';

export const announcements = pgTable('announcements', {
  id: uuid().primaryKey(),
  title: text().notNull(),
  body: text().notNull(),
  audience: oneOf(AnnouncementAudience).notNull(),
  clubId: uuid().references(() => clubs.id, { onDelete: 'cascade' }),
  pinnedUntil: instant(),
  createdAt: instant().notNull(),
  reach: integer().notNull(),
  /** The row stays, so that a late retry can't announce it again. */
  isWithdrawn: boolean().notNull().default(false),
});
