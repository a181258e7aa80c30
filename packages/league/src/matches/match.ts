import { z } from 'zod';
import { Id, Instant, wholeNumber } from '../api';

export const MAX_MINUTE = 150;
export const Minute = wholeNumber('The minute', 1, MAX_MINUTE);
export const Week = wholeNumber('The week', 1, 999);

export const Arena = z.enum(['A', 'B'], 'The arena must be A or B.');
export type Arena = z.infer<typeof Arena>;

export const Stage = z.enum(['scheduled', 'live', 'halftime', 'fulltime', 'signed', 'disputed']);
export type Stage = z.infer<typeof Stage>;

export const EventKind = z.enum(['goal', 'own_goal', 'yellow', 'red']);
export type EventKind = z.infer<typeof EventKind>;

export const Half = z.literal([1, 2], 'The half must be 1 or 2.');
export type Half = z.infer<typeof Half>;

export const MatchEvent = z.object({
  id: Id,
  matchId: Id,
  type: EventKind,
  /** The club credited with a goal, or the booked player's club. */
  clubId: Id,
  playerId: Id.nullable(),
  playerName: z.string().nullable(),
  assistId: Id.nullable(),
  assistName: z.string().nullable(),
  /** What to show for a surname that a clubmate shares. */
  playerDistinctName: z.string().optional(),
  assistDistinctName: z.string().optional(),
  minute: Minute,
  /** Null where the whistles and the minute decide. `halfOf` gives the half either way. */
  half: Half.nullable().default(null),
  recordedAt: Instant,
});
export type MatchEvent = z.infer<typeof MatchEvent>;

export const RuledOutGoal = MatchEvent.extend({ ruledOutAt: Instant });
export type RuledOutGoal = z.infer<typeof RuledOutGoal>;

/** A break in play within a half. The match stays `live`, and its clock is frozen. */
export const Stoppage = z.object({
  id: Id,
  reason: z.string(),
  stoppedAt: Instant,
  resumedAt: Instant.nullable(),
});
export type Stoppage = z.infer<typeof Stoppage>;

export const CalledOff = z.object({
  kind: z.enum(['postponed', 'cancelled', 'abandoned'], 'A match can be postponed, cancelled or abandoned.'),
  reason: z.string(),
});
export type CalledOff = z.infer<typeof CalledOff>;

/** A match as lists give it: a snapshot without its events. */
export const Match = z.object({
  id: Id,
  rev: z.int(),
  season: z.string(),
  /** Null only in a copy saved on a phone before seasons had ids. */
  seasonId: Id.nullable().default(null),
  week: Week,
  arena: Arena,
  homeId: Id,
  awayId: Id,
  status: Stage,
  calledOff: CalledOff.nullable().default(null),
  scheduledKickoff: Instant,
  actualKickoff: Instant.nullable(),
  halftimeAt: Instant.nullable(),
  resumedAt: Instant.nullable(),
  fulltimeAt: Instant.nullable(),
  /** Earliest first. */
  stoppages: z.array(Stoppage).default([]),
  /** An abandoned match has the status `fulltime`, but no result. */
  abandonedAt: Instant.nullable().default(null),
  /** The match that replays this abandoned one. */
  replayId: Id.nullable().default(null),
  /** The abandoned match that this one replays. */
  replayOfId: Id.nullable().default(null),
  homeGoals: z.int().min(0),
  awayGoals: z.int().min(0),
  /** Set when the admin awarded a score that wasn't the one played. It replaces the one that the events give. */
  awardReason: z.string().nullable(),
  awardedAt: Instant.nullable().default(null),
  /** False when an award took the recorded goals and assists away from their players. */
  goalsStand: z.boolean().default(true),
  /** An ordinary result that the admin signed in the captains' place, or imported. */
  accepted: z.boolean().default(false),
  /** What the admin said on accepting it. Every member can read it. */
  resultNote: z.string().nullable().default(null),
  streamUrl: z.string().nullable(),
  periodMinutes: z.int().positive(),
});
export type Match = z.infer<typeof Match>;

export const Snapshot = Match.extend({
  events: z.array(MatchEvent),
  /** Kept apart from `events`, so that nothing counts them. */
  ruledOut: z.array(RuledOutGoal).default([]),
});
export type Snapshot = z.infer<typeof Snapshot>;

export type Sides = Pick<Match, 'homeId' | 'awayId'>;
export type Score = Pick<Match, 'homeGoals' | 'awayGoals'>;

/** The fields of a match whose result the admin has neither awarded nor accepted. */
export const NO_ADMIN_RESULT = {
  awardReason: null,
  awardedAt: null,
  goalsStand: true,
  accepted: false,
  resultNote: null,
};

/** The fields of a match to which nothing has happened yet. */
export const NEW_MATCH = {
  status: 'scheduled',
  calledOff: null,
  actualKickoff: null,
  halftimeAt: null,
  resumedAt: null,
  fulltimeAt: null,
  stoppages: [],
  abandonedAt: null,
  replayId: null,
  replayOfId: null,
  homeGoals: 0,
  awayGoals: 0,
  streamUrl: null,
  ...NO_ADMIN_RESULT,
} satisfies Partial<Match>;

export const isAbandoned = ({ calledOff }: Pick<Match, 'calledOff'>) => calledOff?.kind === 'abandoned';

export const isInPlay = ({ status }: Pick<Match, 'status'>) => status === 'live' || status === 'halftime';

export const isToBePlayed = ({ status, calledOff }: Pick<Match, 'status' | 'calledOff'>) =>
  status === 'scheduled' && !calledOff;

/** To be played, or postponed and waiting for a date. */
export const isOutstanding = ({ status, calledOff }: Pick<Match, 'status' | 'calledOff'>) =>
  status === 'scheduled' && calledOff?.kind !== 'cancelled';

type Standing = Pick<Match, 'status'> & Partial<Pick<Match, 'calledOff'>>;

/** It has a result, signed or not. */
export const isOver = (match: Standing) =>
  match.status !== 'scheduled' && !isInPlay(match) && !match.calledOff;

export const isProvisional = (match: Standing) => isOver(match) && match.status !== 'signed';

export const involves = (match: Sides, clubId: string | null) =>
  match.homeId === clubId || match.awayId === clubId;

export const opponentOf = (match: Sides, clubId: string) =>
  match.homeId === clubId ? match.awayId : match.homeId;

/** The one rule for merging copies of a match, wherever they came from: the higher `rev` wins. */
export const newest = <Copy extends Pick<Match, 'rev'>>(held: Copy | undefined, arrived: Copy) =>
  held && held.rev >= arrived.rev ? held : arrived;
