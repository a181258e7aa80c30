import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { aMember, members } from '../../records/members/tables';

/** The long codes that e-mailed links carry. Using or voiding one makes it expire. */
export const linkCodes = pgTable(
  'link_codes',
  {
    /** The id of the job that sends it, so that a retry replaces it. */
    id: uuid().primaryKey(),
    memberId: aMember(),
    hash: text().notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    isInvitation: boolean().notNull().default(false),
  },
  (table) => [index('link_codes_of_member').on(table.memberId)],
);

/** The last invitation to each member's present address. */
export const invitations = pgTable('invitations', {
  memberId: uuid()
    .primaryKey()
    .references(() => members.id, { onDelete: 'cascade' }),
  invitedAt: instant()
    .notNull()
    .default(sql`now()`),
});

export const failedSignIns = pgTable('failed_sign_ins', {
  /** A digest, since people mistype other people's addresses. */
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});
