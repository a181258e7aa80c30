import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { binary } from '../../platform/database/columns';
import { members } from '../../records/members/tables';

/** Apart from `pictures`, so that no public route can reach one. */
export const photos = pgTable('photos', {
  memberId: uuid()
    .primaryKey()
    .references(() => members.id, { onDelete: 'cascade' }),
  url: text().notNull().unique(),
  contentType: text().notNull(),
  bytes: binary().notNull(),
});
