import { z } from 'zod';
import { defineRoutes, Id, Instant } from '../api';

export const SeasonState = z.enum(['draft', 'current', 'closed']);

export const Season = z.object({
  id: Id,
  name: z.string(),
  state: SeasonState,
  /** Set at closing, and when a name or photo in it is corrected. A closed season's reads change only with it. */
  amendedAt: Instant.nullable(),
});
export type Season = z.infer<typeof Season>;

export const seasonRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/seasons',
    summary: 'Every season, newest first; only an admin sees the draft',
    access: 'member',
    answer: z.object({ seasons: z.array(Season) }),
    follows: ['seasons'],
  },
});
