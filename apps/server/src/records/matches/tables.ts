import { Arena, EventKind, Stage } from '@floodlit/league/matches';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { members } from '../members/tables';
import { clubs } from '../clubs/tables';
import { instant, oneOf } from '../../platform/database/columns';
import { seasons } from '../seasons/tables';

export const DATABASE_TIME_MS = sql`(extract(epoch from clock_timestamp()) * 1000)::bigint`;

export const ONE_MATCH_IN_PLAY = 'one_match_in_play_per_arena';

export const matches = pgTable(
  'matches',
  {
    id: uuid().primaryKey().defaultRandom(),
    rev: bigint({ mode: 'number' }).notNull().default(DATABASE_TIME_MS),
    season: text()
      .notNull()
      .references(() => seasons.name, { onUpdate: 'cascade' }),
    week: integer().notNull(),
    arena: oneOf(Arena).notNull(),
    homeId: uuid()
      .notNull()
      .references(() => clubs.id),
    awayId: uuid()
      .notNull()
      .references(() => clubs.id),
    status: oneOf(Stage).notNull().default('scheduled'),
    scheduledKickoff: instant().notNull(),
    actualKickoff: instant(),
    halftimeAt: instant(),
    resumedAt: instant(),
    fulltimeAt: instant(),
    homeGoals: integer().notNull().default(0),
    awayGoals: integer().notNull().default(0),
    awardReason: text(),
    streamUrl: text(),
    periodMinutes: integer().notNull(),
    movedByAdmin: boolean().notNull().default(false),
  },
  (table) => [
    index('matches_of_week').on(table.season, table.week),
    uniqueIndex(ONE_MATCH_IN_PLAY)
      .on(table.arena)
      .where(sql`status in ('live', 'halftime')`),
    check('two_different_clubs', sql`home_id <> away_id`),
  ],
);

export const matchEvents = pgTable(
  'match_events',
  {
    id: uuid().primaryKey(),
    matchId: uuid()
      .notNull()
      .references(() => matches.id),
    type: oneOf(EventKind).notNull(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    playerId: uuid().references(() => members.id),
    assistId: uuid().references(() => members.id),
    minute: integer().notNull(),
    recordedAt: instant().notNull(),
    /** A deleted event keeps its row, so that a late retry can't bring it back. */
    deletedAt: instant(),
  },
  (table) => [index('events_of_match').on(table.matchId)],
);
