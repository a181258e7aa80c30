import { ClubRole, Gender, MemberStatus, Position } from '@floodlit/league/accounts';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, oneOf } from '../../platform/database/columns';
import { clubInSeason } from '../clubs/tables';

/** The person and their login. */
export const members = pgTable('members', {
  id: uuid().primaryKey().defaultRandom(),
  authId: uuid().notNull().defaultRandom(),
  /** Trimmed and in lower case. */
  email: text().notNull().unique('member_email'),
  name: text().notNull(),
  status: oneOf(MemberStatus).notNull().default('pending'),
  photoUrl: text(),
  memberNo: text().notNull().unique('member_number'),
  isAdmin: boolean().notNull().default(false),
  isScorer: boolean().notNull().default(false),
  /** The row stays, with nothing personal in it, for the matches that name it. */
  erasedAt: instant(),
});

export const aMember = () =>
  uuid()
    .notNull()
    .references(() => members.id);

/** A member's time at one club, in one position and shirt, in one season. A change of any starts a new row. */
export const registrations = pgTable(
  'registrations',
  {
    id: uuid().primaryKey().defaultRandom(),
    seasonId: uuid().notNull(),
    memberId: aMember(),
    clubId: uuid().notNull(),
    /** Null while the member isn't approved. */
    startedAt: instant(),
    /** Null for the registration that stands, or that stood when its season closed. */
    endedAt: instant(),
    position: oneOf(Position).notNull(),
    shirtNumber: integer(),
    role: oneOf(ClubRole).notNull().default('member'),
    /** The same in all of a member's rows for a season. */
    gender: oneOf(Gender).notNull(),
    /** The imported fantasy price, likewise. Without one, a player starts at their position's. */
    startingTenths: integer(),
  },
  (table) => [
    clubInSeason('registered_club', table.seasonId, table.clubId),
    index('registrations_of_club').on(table.seasonId, table.clubId),
    index('registrations_of_member').on(table.memberId, table.seasonId),
    uniqueIndex('one_standing_registration')
      .on(table.seasonId, table.memberId)
      .where(sql`ended_at is null`),
    uniqueIndex('one_wearer_per_shirt')
      .on(table.seasonId, table.clubId, table.shirtNumber)
      .where(sql`shirt_number is not null and ended_at is null`),
    uniqueIndex('one_captain_per_club')
      .on(table.seasonId, table.clubId)
      .where(sql`role = 'captain' and started_at is not null and ended_at is null`),
  ],
);
