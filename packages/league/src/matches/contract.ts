import { z } from 'zod';
import { defineRoutes, IdParams, InSeason } from '../api';
import { TeamSheets } from './lineups';
import { Match, Snapshot, Week } from './match';
import { Matchday } from './matchday';

export const matchRoutes = defineRoutes({
  matchday: {
    method: 'GET',
    path: '/matchday',
    summary: "The matches in play, and each club's next match and last result",
    access: 'member',
    answer: Matchday,
    follows: ['fixtures'],
  },
  list: {
    method: 'GET',
    path: '/matches',
    summary: "A season's matches, or one week's, by scheduled kick-off",
    access: 'member',
    query: InSeason.extend({
      week: z.coerce.number<number>('The week must be a number.').pipe(Week).optional(),
    }),
    answer: z.object({ matches: z.array(Match) }),
    follows: ['fixtures'],
  },
  one: {
    method: 'GET',
    path: '/matches/:id',
    summary: 'A match with its events, earliest first',
    access: 'member',
    params: IdParams,
    answer: Snapshot,
  },
  lineups: {
    method: 'GET',
    path: '/matches/:id/lineups',
    summary: "A match's submitted lineups",
    access: 'member',
    params: IdParams,
    answer: TeamSheets,
    follows: ['lineups', 'bans', 'members'],
  },
});
