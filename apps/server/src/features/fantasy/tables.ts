import { FantasyChip } from '@floodlit/league/fantasy';
import { sql } from 'drizzle-orm';
import { check, integer, jsonb, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { members } from '../../records/members/tables';
import { instant, oneOf } from '../../platform/database/columns';
import { seasons } from '../../records/seasons/tables';

const season = () =>
  text()
    .notNull()
    .references(() => seasons.name, { onUpdate: 'cascade' });

const member = () =>
  uuid()
    .notNull()
    .references(() => members.id);

/** Imported prices. A player without one starts at their position's. */
export const startingPrices = pgTable('starting_prices', {
  memberId: member().primaryKey(),
  tenths: integer().notNull(),
});

/** Locks that had happened when the programme changed, and that it may no longer show. */
export const fantasyLocks = pgTable(
  'fantasy_locks',
  {
    season: season(),
    week: integer().notNull(),
    at: instant().notNull(),
    /** The match whose early kick-off locked the week, if one did. */
    whistledIn: uuid(),
  },
  (table) => [primaryKey({ columns: [table.season, table.week] })],
);

export const fantasyTeams = pgTable(
  'fantasy_teams',
  {
    id: uuid().primaryKey().defaultRandom(),
    season: season(),
    ownerId: member(),
    name: text().notNull(),
    version: integer().notNull().default(1),
    /** The request that made this version, by which a repeat of it is known. */
    lastChange: jsonb(),
  },
  (table) => [unique('one_team_per_season').on(table.season, table.ownerId)],
);

const team = () =>
  uuid()
    .notNull()
    .references(() => fantasyTeams.id);

/** A team as it was left in each week in which its manager changed it. */
export const fantasySquads = pgTable(
  'fantasy_squads',
  {
    teamId: team(),
    week: integer().notNull(),
    players: uuid().array().notNull(),
    /** In the order of `players`. */
    paidTenths: integer().array().notNull(),
    captainId: uuid().notNull(),
    bankTenths: integer().notNull(),
    chip: oneOf(FantasyChip),
  },
  (table) => [
    primaryKey({ columns: [table.teamId, table.week] }),
    unique('each_chip_once').on(table.teamId, table.chip),
    check('bank_not_overdrawn', sql`bank_tenths >= 0`),
  ],
);

export const fantasyTransfers = pgTable(
  'fantasy_transfers',
  {
    teamId: team(),
    /** Counts a team's transfers from 0. */
    ordinal: integer().notNull(),
    week: integer().notNull(),
    outId: member(),
    inId: member(),
    soldTenths: integer().notNull(),
    paidTenths: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.teamId, table.ordinal] })],
);
