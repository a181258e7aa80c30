import { z } from 'zod';
import { Player } from '../accounts';
import { Id, Instant } from '../api';
import { Stage, Week } from '../matches';
import { FantasyChip } from './chips';
import { PointsLine } from './points';

export const FantasyPlayer = Player.pick({
  name: true,
  clubId: true,
  position: true,
  hasLeft: true,
  distinctName: true,
}).extend({
  memberId: Id,
  price: z.number(),
  form: z.number(),
  selectedPct: z.number(),
});
export type FantasyPlayer = z.infer<typeof FantasyPlayer>;

/** One of a player's matches, played or to come. */
export const PlayerMatch = z.object({
  matchId: Id,
  /** The week that it scores in. A match brought forward to before the first deadline has none. */
  week: Week.nullable(),
  status: Stage,
  kickoff: Instant,
  opponentId: Id,
  scored: z.int(),
  conceded: z.int(),
  lines: z.array(PointsLine),
  points: z.int(),
});
export type PlayerMatch = z.infer<typeof PlayerMatch>;

export const Transfer = z.object({
  teamId: Id,
  outId: Id,
  inId: Id,
  week: Week,
  /** In points. */
  cost: z.int(),
  soldFor: z.number(),
  boughtFor: z.number(),
});
export type Transfer = z.infer<typeof Transfer>;

/** A team as it stands for its next deadline. Only its owner sees this. */
export const FantasyTeam = z.object({
  id: Id,
  ownerId: Id,
  name: z.string(),
  version: z.int(),
  /** The week that a change counts in; null once the last has locked. */
  week: Week.nullable(),
  players: z.array(Id),
  captainId: Id,
  viceCaptainId: Id.nullable().default(null),
  bank: z.number(),
  /** By player id. */
  sellingPrices: z.record(z.string(), z.number()),
  /** What the whole squad sells for. */
  value: z.number(),
  freeTransfers: z.int(),
  unlimitedTransfers: z.boolean(),
  isFirstWeek: z.boolean(),
  activeChip: FantasyChip.nullable(),
  chipsUsed: z.array(FantasyChip),
  chipWeeks: z.partialRecord(FantasyChip, Week),
});
export type FantasyTeam = z.infer<typeof FantasyTeam>;

/** `at` is null until the league has fixtures. */
export const Deadline = z.object({ week: Week, at: Instant.nullable() });
export type Deadline = z.infer<typeof Deadline>;

export const ManagerRow = z.object({
  teamId: Id,
  name: z.string(),
  manager: z.string(),
  rank: z.int(),
  /** Before the latest week; null for a team that had yet to play. */
  lastRank: z.int().nullable(),
  weekPoints: z.int(),
  total: z.int(),
});
export type ManagerRow = z.infer<typeof ManagerRow>;

/** `points` has `cost`, that of the week's transfers, already taken off. */
export const WeekScore = z.object({
  week: Week,
  points: z.int(),
  cost: z.int(),
  chip: FantasyChip.nullable(),
  state: z.enum(['live', 'provisional', 'final']),
});
export type WeekScore = z.infer<typeof WeekScore>;

/** One of a locked squad. `points` has been multiplied. */
export const ScoredPlayer = z.object({
  memberId: Id,
  multiplier: z.int(),
  points: z.int(),
  outings: z.array(PlayerMatch),
});
export type ScoredPlayer = z.infer<typeof ScoredPlayer>;
