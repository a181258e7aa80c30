import { pgTable, text } from 'drizzle-orm/pg-core';
import { binary } from '../../platform/database/columns';

/** Uploaded crests and the league's logo, which anyone may fetch. A row never changes. */
export const pictures = pgTable('pictures', {
  url: text().primaryKey(),
  contentType: text().notNull(),
  bytes: binary().notNull(),
});
