import { ReplyAnswer } from '@floodlit/league/replies';
import { AvailabilityState, Decision } from '@floodlit/league/team';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, oneOf } from '../../platform/database/columns';
import { aClub } from '../../records/clubs/tables';
import { aMatch } from '../../records/matches/tables';
import { aMember, members } from '../../records/members/tables';

export const availability = pgTable(
  'availability',
  {
    matchId: aMatch(),
    clubId: aClub(),
    memberId: aMember(),
    state: oneOf(AvailabilityState).notNull(),
    isFromReply: boolean().notNull().default(false),
    updatedBy: aMember(),
    updatedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.matchId, table.clubId, table.memberId] })],
);

export const replies = pgTable(
  'replies',
  {
    matchId: aMatch(),
    clubId: aClub(),
    memberId: aMember(),
    answer: oneOf(ReplyAnswer).notNull(),
    answeredAt: instant().notNull(),
    /** The reply counts while this is the match's scheduled kick-off. It follows a move within its day. */
    kickoff: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.matchId, table.clubId, table.memberId] }),
    index('replies_of_member').on(table.memberId),
  ],
);

/** When a club's silent players were last asked to reply, for each day that the match has had. */
export const replyReminders = pgTable(
  'reply_reminders',
  { matchId: aMatch(), clubId: aClub(), kickoff: instant().notNull(), remindedAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.matchId, table.clubId, table.kickoff] })],
);

/** Captains' private notes to the admin. A player may have any number, marked or not. */
export const notes = pgTable(
  'notes',
  {
    id: uuid().primaryKey().defaultRandom(),
    matchId: aMatch(),
    clubId: aClub(),
    /** Null for a note about the result. */
    memberId: uuid().references(() => members.id),
    /** Only the admin's routes may give this out. */
    note: text().notNull(),
    notedBy: aMember(),
    notedAt: instant().notNull(),
    /** When an admin marked it as read. */
    readAt: instant(),
  },
  (table) => [index('notes_by_side').on(table.matchId, table.clubId)],
);

/** Kept by match and club, since a player may be checked in before there is a lineup. */
export const checkIns = pgTable(
  'check_ins',
  { matchId: aMatch(), clubId: aClub(), memberId: aMember(), at: instant().notNull() },
  (table) => [primaryKey({ columns: [table.matchId, table.clubId, table.memberId] })],
);

export const signoffs = pgTable(
  'signoffs',
  {
    matchId: aMatch(),
    clubId: aClub(),
    decision: oneOf(Decision).notNull(),
    reason: text(),
    signedBy: aMember(),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.matchId, table.clubId] })],
);
