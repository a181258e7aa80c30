import { EventTheme, RsvpAnswer } from '@floodlit/league/events';
import { boolean, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { members } from '../../records/members/tables';
import { instant, oneOf } from '../../platform/database/columns';

export const events = pgTable('events', {
  id: uuid().primaryKey(),
  type: oneOf(EventTheme).notNull(),
  title: text().notNull(),
  startsAt: instant().notNull(),
  venue: text().notNull(),
  capacity: integer(),
  isCancelled: boolean().notNull().default(false),
});

export const rsvps = pgTable(
  'rsvps',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    answer: oneOf(RsvpAnswer).notNull(),
    /** When it was tapped. Null for an answer stored by 0.1.0. */
    answeredAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.memberId] })],
);
