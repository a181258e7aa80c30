import { z } from 'zod';
import { Player } from '../accounts';
import { defineRoutes, Id, IdParams, Instant } from '../api';
import { Match } from '../matches';

export const Preview = z.object({
  /** The two clubs' other signed matches in every season, newest first, without the void ones. */
  meetings: z.array(Match),
  /** Each club's best three in the match's season. A goal stays with the club that it was scored for. */
  topScorers: z.array(Player.extend({ goals: z.int() })),
});
export type Preview = z.infer<typeof Preview>;

export const Report = z.object({
  /** Everyone tied on the most fantasy points. */
  bestPlayers: z.array(Player.extend({ points: z.int() })),
  /** The clubs that have confirmed the result. A dispute's author and reason stay private. */
  signatures: z.array(z.object({ clubId: Id, name: z.string(), at: Instant })),
});
export type Report = z.infer<typeof Report>;

export const centreRoutes = defineRoutes({
  preview: {
    method: 'GET',
    path: '/matches/:id/preview',
    summary: "The past meetings and the top scorers of a match's two clubs",
    access: 'member',
    params: IdParams,
    answer: Preview,
    follows: ['table', 'clubs', 'members', 'seasons'],
  },
  report: {
    method: 'GET',
    path: '/matches/:id/report',
    summary: "A finished match's best fantasy scorers, and who has signed its result",
    access: 'member',
    params: IdParams,
    answer: Report,
    follows: ['fixtures', 'lineups', 'members', 'rules', 'signoffs'],
  },
});
