import { z } from 'zod';
import { Player } from '../accounts';
import { Id, Instant } from '../api';
import { Stage, Week } from '../matches';
import { DIFFICULTIES } from '../table';
import { FantasyChip } from './chips';
import { Doubt } from './doubts';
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
  /** In the market, those of the season's signed matches. */
  points: z.int().default(0),
  /** Appearances in the matches that form is taken over. */
  recent: z.object({ played: z.int(), of: z.int() }).default({ played: 0, of: 0 }),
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
  /** As the manager named them. `multiplier` shows who acted. */
  armband: z.enum(['captain', 'vice']).nullable().default(null),
  multiplier: z.int(),
  points: z.int(),
  outings: z.array(PlayerMatch),
});
export type ScoredPlayer = z.infer<typeof ScoredPlayer>;

/** What a week holds for each club. `week` is null once the last has locked. */
export const Outlook = z.object({
  week: Week.nullable(),
  /** By club id, in the order of play. A club without a match is left out. */
  opponents: z.record(
    z.string(),
    z.array(z.object({ matchId: Id, opponentId: Id, difficulty: z.literal(DIFFICULTIES) })),
  ),
  /** Those whom a ban keeps out of one of its matches. */
  bannedIds: z.array(Id),
});
export type Outlook = z.infer<typeof Outlook>;

const NamedPlayer = FantasyPlayer.pick({ memberId: true, name: true, distinctName: true });

/** A manager's own team in brief. */
export const TeamSummary = ManagerRow.extend(FantasyTeam.pick({ version: true, week: true }).shape).extend({
  managers: z.int(),
  /** The week last locked, if the team played in it. */
  latest: WeekScore.nullable(),
  /** The points that the open week's transfers will cost when it locks. */
  waitingCost: z.int(),
  /** The captain's comes first. */
  doubts: z.array(NamedPlayer.extend({ doubt: Doubt, isCaptain: z.boolean() })),
});
export type TeamSummary = z.infer<typeof TeamSummary>;

/** A locked week among the `managers` who played in it. */
export const WeekReview = WeekScore.pick({ week: true, state: true }).extend({
  managers: z.int(),
  average: z.int(),
  highest: z.int(),
  /** The first few of the `winnerCount` teams with the highest score. None until someone has played. */
  winners: z.array(ManagerRow.pick({ teamId: true, name: true, manager: true })),
  winnerCount: z.int(),
  /** A squad's worth of the highest scorers, best first. */
  bestPlayers: z.array(
    NamedPlayer.extend({ ...Player.pick({ clubId: true, position: true }).shape, points: z.int() }),
  ),
});
export type WeekReview = z.infer<typeof WeekReview>;
