import { NoticeKind } from '@floodlit/league/notices';
import { bigint, boolean, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, oneOf } from '../../platform/database/columns';
import { aMember } from '../members/tables';

/** What a notice says, once for all who get it. */
export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey(),
    /** Rises with each notice. */
    position: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    key: text().notNull(),
    kind: oneOf(NoticeKind).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    link: text().notNull(),
    /** For a change, the value that it led to. */
    changedTo: text(),
    createdAt: instant().notNull(),
    emailUntil: instant(),
  },
  (table) => [index('notices_by_key').on(table.key)],
);

export const noticeRecipients = pgTable(
  'notice_recipients',
  {
    noticeId: uuid()
      .notNull()
      .references(() => notices.id, { onDelete: 'cascade' }),
    memberId: aMember(),
    /** The notice's key, until the notice is outdated for this member. */
    key: text(),
    /** For a change, the last value that this member knew before it. */
    changedFrom: text(),
    isRead: boolean().notNull().default(false),
    /** Null if no e-mail is to go. */
    email: text({ enum: ['due', 'sent'] }),
  },
  (table) => [
    primaryKey({ columns: [table.noticeId, table.memberId] }),
    uniqueIndex('one_notice_per_key').on(table.memberId, table.key),
  ],
);

/** Has a row only for a kind that the member has turned on or off. */
export const emailPrefs = pgTable(
  'email_prefs',
  { memberId: aMember(), kind: oneOf(NoticeKind).notNull(), isOn: boolean().notNull() },
  (table) => [primaryKey({ columns: [table.memberId, table.kind] })],
);
