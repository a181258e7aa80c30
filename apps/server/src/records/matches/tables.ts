import { Position } from '@floodlit/league/accounts';
import { Arena, EventKind, Stage, type CalledOff, type Half, type Stoppage } from '@floodlit/league/matches';
import type { PitchRules } from '@floodlit/league/team';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { DATABASE_TIME_MS, instant, oneOf } from '../../platform/database/columns';
import { aClub, clubInSeason } from '../clubs/tables';
import { aMember, members } from '../members/tables';

export const ONE_MATCH_IN_PLAY = 'one_match_in_play_per_arena';

export const matches = pgTable(
  'matches',
  {
    id: uuid().primaryKey().defaultRandom(),
    rev: bigint({ mode: 'number' }).notNull().default(DATABASE_TIME_MS),
    seasonId: uuid().notNull(),
    week: integer().notNull(),
    arena: oneOf(Arena).notNull(),
    homeId: uuid().notNull(),
    awayId: uuid().notNull(),
    status: oneOf(Stage).notNull().default('scheduled'),
    calledOff: jsonb().$type<CalledOff>(),
    scheduledKickoff: instant().notNull(),
    actualKickoff: instant(),
    halftimeAt: instant(),
    resumedAt: instant(),
    fulltimeAt: instant(),
    stoppages: jsonb().$type<Stoppage[]>().notNull().default([]),
    abandonedAt: instant(),
    replayId: uuid(),
    replayOfId: uuid(),
    homeGoals: integer().notNull().default(0),
    awayGoals: integer().notNull().default(0),
    awardReason: text(),
    awardedAt: instant(),
    goalsStand: boolean().notNull().default(true),
    accepted: boolean().notNull().default(false),
    resultNote: text(),
    streamUrl: text(),
    periodMinutes: integer().notNull(),
    /** The starters and quota that it kicked off under. Until then, the season's apply. */
    pitchRules: jsonb().$type<PitchRules>(),
    movedByAdmin: boolean().notNull().default(false),
    /** Set while a club's withdrawal has awarded or cancelled it: what undoing that puts back. */
    beforeWithdrawal: jsonb().$type<{ calledOff: CalledOff | null }>(),
  },
  (table) => [
    clubInSeason('home_club', table.seasonId, table.homeId),
    clubInSeason('away_club', table.seasonId, table.awayId),
    index('matches_of_week').on(table.seasonId, table.week),
    index('matches_by_kickoff').on(table.actualKickoff),
    uniqueIndex(ONE_MATCH_IN_PLAY)
      .on(table.arena)
      .where(sql`status in ('live', 'halftime')`),
    check('two_different_clubs', sql`home_id <> away_id`),
  ],
);

/** A row with this column goes when its match is deleted. */
export const aMatch = () =>
  uuid()
    .notNull()
    .references(() => matches.id, { onDelete: 'cascade' });

export const matchEvents = pgTable(
  'match_events',
  {
    id: uuid().primaryKey(),
    matchId: aMatch(),
    type: oneOf(EventKind).notNull(),
    clubId: aClub(),
    playerId: uuid().references(() => members.id),
    assistId: uuid().references(() => members.id),
    minute: integer().notNull(),
    half: integer().$type<Half>(),
    recordedAt: instant().notNull(),
    /** A deleted event keeps its row, so that a late retry can't bring it back. */
    deletedAt: instant(),
    /** Set for a deleted goal that stays on the timeline. */
    ruledOutAt: instant(),
  },
  (table) => [index('events_of_match').on(table.matchId)],
);

export const lineups = pgTable(
  'lineups',
  {
    id: uuid().primaryKey().defaultRandom(),
    matchId: aMatch(),
    clubId: aClub(),
    submittedAt: instant().notNull(),
    version: integer().notNull().default(1),
  },
  (table) => [unique('one_lineup_per_side').on(table.matchId, table.clubId)],
);

/** Everyone whom a match names, with the club and position that they had at its kick-off. */
export const matchPlayers = pgTable(
  'match_players',
  {
    matchId: aMatch(),
    memberId: aMember(),
    clubId: aClub(),
    position: oneOf(Position).notNull(),
    /** Null for someone who isn't in the lineup, but is named by a swap, a goal or a card. */
    place: text({ enum: ['starter', 'bench'] }),
    /** The order among the starters or on the bench, from 0. */
    slot: integer(),
  },
  (table) => [primaryKey({ columns: [table.matchId, table.memberId] })],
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
