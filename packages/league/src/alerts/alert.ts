import { z } from 'zod';
import { Id } from '../api';

export const AlertKind = z.enum(['t10', 'kickoff', 'goalFor', 'goalAgainst', 'cards', 'fullTime']);
export type AlertKind = z.infer<typeof AlertKind>;

export const MatchAlert = z.object({
  id: Id,
  kind: AlertKind,
  matchId: Id,
  title: z.string(),
  body: z.string(),
});
export type MatchAlert = z.infer<typeof MatchAlert>;
