import { AvailabilityState, Decision } from '@floodlit/league/team';
import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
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
    updatedBy: aMember(),
    updatedAt: instant().notNull(),
    /** Only the admin's routes may select this. */
    note: text(),
    notedBy: uuid().references(() => members.id),
    notedAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.matchId, table.clubId, table.memberId] })],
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
