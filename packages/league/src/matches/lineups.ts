import { z } from 'zod';
import { Player } from '../accounts';
import { Id, Instant } from '../api';

export const Lineup = z.object({
  id: Id,
  matchId: Id,
  clubId: Id,
  starters: z.array(Id),
  bench: z.array(Id),
  submittedAt: Instant,
  locked: z.boolean(),
  version: z.int(),
});
export type Lineup = z.infer<typeof Lineup>;

/** A match's submitted lineups, and the approved players whom they name. */
export const TeamSheets = z.object({ lineups: z.array(Lineup), players: z.array(Player) });
export type TeamSheets = z.infer<typeof TeamSheets>;
