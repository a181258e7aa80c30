import { AvailabilityState, Decision } from '@floodlit/league/team';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { members } from '../../records/members/tables';
import { clubs } from '../../records/clubs/tables';
import { instant, oneOf } from '../../platform/database/columns';
import { lineups } from '../../records/matches/lineupTables';
import { matches } from '../../records/matches/tables';

const aMember = () =>
  uuid()
    .notNull()
    .references(() => members.id);
const aMatch = () =>
  uuid()
    .notNull()
    .references(() => matches.id, { onDelete: 'cascade' });
const aClub = () =>
  uuid()
    .notNull()
    .references(() => clubs.id);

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

export const substitutions = pgTable(
  'substitutions',
  {
    id: uuid().primaryKey(),
    /** The order in which swaps were made, which their minutes needn't follow. */
    sequence: integer().generatedAlwaysAsIdentity(),
    lineupId: uuid()
      .notNull()
      .references(() => lineups.id, { onDelete: 'cascade' }),
    offId: aMember(),
    onId: aMember(),
    minute: integer().notNull(),
    /** An undone swap keeps its row, so that a late retry can't bring it back. */
    undoneAt: instant(),
  },
  (table) => [index('substitutions_of_lineup').on(table.lineupId)],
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
