import { Withdrawal, type Kit } from '@floodlit/league/clubs';
import { sql } from 'drizzle-orm';
import {
  foreignKey,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import { instant, oneOf } from '../../platform/database/columns';
import { aSeason } from '../seasons/tables';

/** Only the id lasts from season to season. */
export const clubs = pgTable('clubs', { id: uuid().primaryKey().defaultRandom() });

export const aClub = () =>
  uuid()
    .notNull()
    .references(() => clubs.id);

export const seasonClubs = pgTable(
  'season_clubs',
  {
    seasonId: aSeason(),
    clubId: aClub(),
    name: text().notNull(),
    shortName: text().notNull(),
    crestUrl: text(),
    kit: jsonb().$type<Kit>().notNull(),
    withdrawal: oneOf(Withdrawal),
  },
  (table) => [
    primaryKey({ columns: [table.seasonId, table.clubId] }),
    uniqueIndex('club_name_in_season').on(table.seasonId, sql`lower(name)`),
  ],
);

/** A foreign key that keeps a row's club among its season's. */
export const clubInSeason = (name: string, seasonId: PgColumn, clubId: PgColumn) =>
  foreignKey({
    name,
    columns: [seasonId, clubId],
    foreignColumns: [seasonClubs.seasonId, seasonClubs.clubId],
  });

export const adjustments = pgTable(
  'adjustments',
  {
    id: uuid().primaryKey(),
    seasonId: uuid().notNull(),
    clubId: uuid().notNull(),
    points: integer().notNull(),
    reason: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [clubInSeason('adjusted_club', table.seasonId, table.clubId).onDelete('cascade')],
);
