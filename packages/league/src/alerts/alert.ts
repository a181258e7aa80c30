import { z } from 'zod';
import { Id } from '../api';

export const AlertKind = z.enum(['t10', 'kickoff', 'goalFor', 'goalAgainst', 'cards', 'fullTime']);
export type AlertKind = z.infer<typeof AlertKind>;

export const MatchAlert = z.object({
  id: Id,
  /** A correction has no switch: it goes to whoever had the alert that it takes back. */
  kind: z.enum([...AlertKind.options, 'correction']),
  matchId: Id,
  title: z.string(),
  body: z.string(),
  /** The alert that a correction takes back. */
  replaces: Id.nullish(),
});
export type MatchAlert = z.infer<typeof MatchAlert>;
