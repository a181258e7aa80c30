import { FantasyChip } from '@floodlit/league/fantasy';
import { sql } from 'drizzle-orm';
import { boolean, check, integer, jsonb, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, oneOf } from '../../platform/database/columns';
import { aMember } from '../../records/members/tables';
import { aSeason, seasons } from '../../records/seasons/tables';

/** A week that was postponed whole, or has no match, has no row. */
export const fantasyWeeks = pgTable(
  'fantasy_weeks',
  {
    seasonId: uuid()
      .notNull()
      .references(() => seasons.id, { onDelete: 'cascade' }),
    week: integer().notNull(),
    deadline: instant().notNull(),
    isFinal: boolean().notNull(),
    /** The matches that have kicked off and score in it. */
    matchIds: uuid().array().notNull().default([]),
  },
  (table) => [primaryKey({ columns: [table.seasonId, table.week] })],
);

export const fantasyTeams = pgTable(
  'fantasy_teams',
  {
    id: uuid().primaryKey().defaultRandom(),
    seasonId: aSeason(),
    ownerId: aMember(),
    name: text().notNull(),
    version: integer().notNull().default(1),
    /** The manager's last request, by which a repeat of it is known. */
    lastChange: jsonb(),
  },
  (table) => [unique('one_team_per_season').on(table.seasonId, table.ownerId)],
);

const aTeam = () =>
  uuid()
    .notNull()
    .references(() => fantasyTeams.id);

/** A team as it was left in each week in which its manager changed it. */
export const fantasySquads = pgTable(
  'fantasy_squads',
  {
    teamId: aTeam(),
    week: integer().notNull(),
    players: uuid().array().notNull(),
    /** In the order of `players`. */
    paidTenths: integer().array().notNull(),
    captainId: uuid().notNull(),
    viceCaptainId: uuid(),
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
    teamId: aTeam(),
    /** Counts a team's transfers from 0. */
    ordinal: integer().notNull(),
    week: integer().notNull(),
    outId: aMember(),
    inId: aMember(),
    soldTenths: integer().notNull(),
    paidTenths: integer().notNull(),
    /** In points, as the manager was shown. Only a Wildcard or Free Hit changes it, to 0. */
    cost: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.teamId, table.ordinal] })],
);
