import { z } from 'zod';
import { Player } from '../accounts';
import { defineRoutes, IdParams } from '../api';
import { Appearance, Leaderboards, Totals } from '../stats';
import { DirectoryPage, DirectoryQuery } from './directory';

export const PlayerRecord = Player.extend({
  season: z.string(),
  totals: Totals,
  gameweeks: z.array(Appearance),
});
export type PlayerRecord = z.infer<typeof PlayerRecord>;

/** The admin can enter a lineup after its match is signed, and a new season changes `rules`. */
export const STATS_TOPICS = ['table', 'lineups', 'members', 'rules'] as const;

export const playerRoutes = defineRoutes({
  directory: {
    method: 'GET',
    path: '/players',
    summary: 'A page of the approved players who match a search, by name',
    access: 'member',
    query: DirectoryQuery,
    answer: DirectoryPage,
    follows: ['members'],
  },
  one: {
    method: 'GET',
    path: '/players/:id',
    summary: "A player's totals and appearances in this season's signed matches, newest first",
    access: 'member',
    params: IdParams,
    answer: PlayerRecord,
    follows: STATS_TOPICS,
  },
  leaderboards: {
    method: 'GET',
    path: '/leaderboards',
    summary: "This season's top 50 men and top 50 women for each stat",
    access: 'member',
    answer: Leaderboards,
    follows: STATS_TOPICS,
  },
});
