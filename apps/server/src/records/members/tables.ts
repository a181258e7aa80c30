import { Gender, MemberStatus, Position, Role } from '@floodlit/league/accounts';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { clubs } from '../clubs/tables';
import { instant, oneOf } from '../../platform/database/columns';
import { seasons } from '../seasons/tables';

export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey().defaultRandom(),
    authId: uuid().notNull().defaultRandom(),
    /** Trimmed and in lower case. */
    email: text().notNull().unique('member_email'),
    name: text().notNull(),
    gender: oneOf(Gender),
    clubId: uuid().references(() => clubs.id),
    position: oneOf(Position),
    role: oneOf(Role).notNull().default('member'),
    status: oneOf(MemberStatus).notNull().default('pending'),
    photoUrl: text(),
    memberNo: text().notNull().unique('member_number'),
    season: text()
      .notNull()
      .references(() => seasons.name, { onUpdate: 'cascade' }),
  },
  (table) => [
    index('members_of_club').on(table.clubId),
    check(
      'player_is_complete',
      sql`case when club_id is null then role = 'admin' else gender is not null and position is not null end`,
    ),
  ],
);

/** Apart from `members`, so that no read of a member can carry a hash. */
export const passwords = pgTable('passwords', {
  memberId: uuid()
    .primaryKey()
    .references(() => members.id),
  hash: text().notNull(),
});

/** A used or voided code has no tries left. It stays for an hour, to count toward the hourly limit. */
export const resetCodes = pgTable(
  'reset_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    hash: text().notNull(),
    triesLeft: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('reset_codes_of_member').on(table.memberId)],
);
