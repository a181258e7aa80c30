import { z } from 'zod';
import { Player } from '../accounts';
import { defineRoutes, Id, IdParams, InSeason } from '../api';
import { Club } from '../clubs';
import { Season } from '../seasons';
import { Appearance, Leader, Leaderboards, Totals } from '../stats';
import { DirectoryPage, DirectoryQuery } from './directory';

export const PlayerRecord = Player.extend({
  season: z.string(),
  seasonId: Id.nullable().default(null),
  totals: Totals,
  gameweeks: z.array(Appearance),
});
export type PlayerRecord = z.infer<typeof PlayerRecord>;

/** Any change to a signed match or its lineups changes `table`, and a new season changes `rules`. */
const STATS_TOPICS = ['table', 'members', 'rules'] as const;

export const playerRoutes = defineRoutes({
  directory: {
    method: 'GET',
    path: '/players',
    summary: 'A page of the approved players who match a search, by name',
    access: 'member',
    query: DirectoryQuery.extend(InSeason.shape),
    answer: DirectoryPage,
    follows: ['members'],
  },
  one: {
    method: 'GET',
    path: '/players/:id',
    summary:
      "A player's totals and appearances in a season's signed matches; by default, their latest season",
    access: 'member',
    params: IdParams,
    query: InSeason,
    answer: PlayerRecord,
    follows: STATS_TOPICS,
  },
  career: {
    method: 'GET',
    path: '/players/:id/career',
    summary: "A player's totals in each of their seasons, newest first, and in all",
    access: 'member',
    params: IdParams,
    answer: z.object({
      seasons: z.array(z.object({ season: Season, clubs: z.array(Club), totals: Totals })),
      totals: Totals,
    }),
    follows: [...STATS_TOPICS, 'clubs'],
  },
  honours: {
    method: 'GET',
    path: '/honours',
    summary: "Each closed season's champions and its top scorers among men and among women, newest first",
    access: 'member',
    answer: z.object({
      seasons: z.array(
        z.object({
          season: Season,
          champion: Club.extend({ points: z.int() }).nullable(),
          topScorers: z.array(Leader),
        }),
      ),
    }),
    follows: ['seasons'],
  },
  leaderboards: {
    method: 'GET',
    path: '/leaderboards',
    summary: "A season's top 50 men and top 50 women for each stat",
    access: 'member',
    query: InSeason,
    answer: Leaderboards,
    follows: STATS_TOPICS,
  },
});
