import { z } from 'zod';
import { Player, Position } from '../accounts';
import { Id, Instant } from '../api';
import { Minute } from './match';

export const Lineup = z.object({
  id: Id,
  matchId: Id,
  clubId: Id,
  starters: z.array(Id),
  /** The pitch's empty slots, counted from 0, as when a starter has left the club. `starters` skips them. */
  gaps: z.array(z.int()).default([]),
  bench: z.array(Id),
  submittedAt: Instant,
  locked: z.boolean(),
  version: z.int(),
});
export type Lineup = z.infer<typeof Lineup>;

/** The position of each slot: 1-2-3-1 for seven, 1-4-4-2 for eleven. */
export function slotPositions(count: number) {
  const outfield = count - 1;
  const FWD = Math.min(outfield, Math.max(1, Math.floor(outfield / 4)));
  const DEF = Math.floor((outfield - FWD) / 2);
  const lines = { GK: 1, DEF, MID: outfield - FWD - DEF, FWD };
  return Position.options.flatMap((position) => Array.from({ length: lines[position] }, () => position));
}

export const Substitution = z.object({ id: Id, lineupId: Id, offId: Id, onId: Id, minute: Minute });
export type Substitution = z.infer<typeof Substitution>;

/** A match's submitted lineups, their substitutions in the order made, and the players whom they name, as at kick-off. */
export const TeamSheets = z.object({
  lineups: z.array(Lineup),
  substitutions: z.array(Substitution),
  players: z.array(Player),
});
export type TeamSheets = z.infer<typeof TeamSheets>;
