import { z } from 'zod';
import { defineRoutes, Id } from '../api';
import { Match } from '../matches';

// Apart from the rest of the captains' contract, so that Home can ask without downloading all of that.

export const Due = z.object({
  task: z.enum(['availability', 'lineup', 'bench', 'signoff']),
  match: Match,
  /** How many slots of the submitted lineup are empty, if any are. */
  gaps: z.int().optional(),
});
export type Due = z.infer<typeof Due>;

export const dueRoutes = defineRoutes({
  now: {
    method: 'GET',
    path: '/team/due',
    summary: "The one thing that the club's captains should do now, if any",
    access: 'captain',
    answer: z.object({ due: Due.nullable(), clubId: Id.nullable().default(null) }),
    follows: ['team', 'fixtures', 'members', 'rules', 'bans'],
  },
});
