import type { Club } from '@floodlit/league/clubs';
import type { Leader, Totals } from '@floodlit/league/stats';
import { jsonb, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { aMember } from '../../records/members/tables';
import { aSeason } from '../../records/seasons/tables';

// A closed season can't change, so it is added up once. These hold no member's name or photo, which can.

export const seasonHonours = pgTable('season_honours', {
  seasonId: aSeason().primaryKey(),
  champion: jsonb().$type<Club & { points: number }>(),
  topScorers: jsonb().$type<Omit<Leader, 'name' | 'photoUrl'>[]>().notNull(),
});

export const seasonTotals = pgTable(
  'season_totals',
  {
    memberId: aMember(),
    seasonId: aSeason(),
    clubs: jsonb().$type<Club[]>().notNull(),
    totals: jsonb().$type<Totals>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.seasonId] })],
);
