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
  minute: Minute,
  recordedAt: Instant,
});
export type MatchEvent = z.infer<typeof MatchEvent>;

export const CalledOff = z.object({
  kind: z.enum(['postponed', 'cancelled'], 'A match can be postponed or cancelled.'),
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
  homeGoals: z.int().min(0),
  awayGoals: z.int().min(0),
  /** Set when the admin awarded the score, which then replaces the one that the events give. */
  awardReason: z.string().nullable(),
  streamUrl: z.string().nullable(),
  periodMinutes: z.int().positive(),
});
export type Match = z.infer<typeof Match>;

export const Snapshot = Match.extend({ events: z.array(MatchEvent) });
export type Snapshot = z.infer<typeof Snapshot>;

export type Sides = Pick<Match, 'homeId' | 'awayId'>;
export type Score = Pick<Match, 'homeGoals' | 'awayGoals'>;

export const isInPlay = ({ status }: Pick<Match, 'status'>) => status === 'live' || status === 'halftime';

export const isToBePlayed = ({ status, calledOff }: Pick<Match, 'status' | 'calledOff'>) =>
  status === 'scheduled' && !calledOff;

export const isOver = (match: Pick<Match, 'status'>) => match.status !== 'scheduled' && !isInPlay(match);

export const isProvisional = (match: Pick<Match, 'status'>) => isOver(match) && match.status !== 'signed';

export const involves = (match: Sides, clubId: string | null) =>
  match.homeId === clubId || match.awayId === clubId;

export const opponentOf = (match: Sides, clubId: string) =>
  match.homeId === clubId ? match.awayId : match.homeId;

/** The one rule for merging copies of a match, wherever they came from: the higher `rev` wins. */
export const newest = <Copy extends Pick<Match, 'rev'>>(held: Copy | undefined, arrived: Copy) =>
  held && held.rev >= arrived.rev ? held : arrived;
