import { sql } from 'drizzle-orm';
import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../../platform/database/columns';
import { members } from '../../../records/members/tables';

export const erasureRequests = pgTable('erasure_requests', {
  memberId: uuid()
    .primaryKey()
    .references(() => members.id, { onDelete: 'cascade' }),
  requestedAt: instant()
    .notNull()
    .default(sql`now()`),
});
