import { z } from 'zod';
import { Player } from '../accounts';
import { Id, Instant } from '../api';
import { Minute } from './match';

export const Lineup = z.object({
  id: Id,
  matchId: Id,
  clubId: Id,
  starters: z.array(Id),
  /** The pitch's slots, counted from 0, whose starter has left the club since. `starters` skips them. */
  gaps: z.array(z.int()).default([]),
  bench: z.array(Id),
  submittedAt: Instant,
  locked: z.boolean(),
  version: z.int(),
});
export type Lineup = z.infer<typeof Lineup>;

export const Substitution = z.object({ id: Id, lineupId: Id, offId: Id, onId: Id, minute: Minute });
export type Substitution = z.infer<typeof Substitution>;

/** A match's submitted lineups, their substitutions in the order made, and the players whom they name, as at kick-off. */
export const TeamSheets = z.object({
  lineups: z.array(Lineup),
  substitutions: z.array(Substitution),
  players: z.array(Player),
});
export type TeamSheets = z.infer<typeof TeamSheets>;
