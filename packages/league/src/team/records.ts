import { z } from 'zod';
import { Player } from '../accounts';
import { Id, Instant } from '../api';
import { Lineup, Match, Substitution } from '../matches';
import { Reply } from '../replies';

export const AvailabilityState = z.enum(
  ['confirmed', 'unsure', 'not_coming', 'injured'],
  'Availability must be confirmed, unsure, not_coming or injured.',
);
export type AvailabilityState = z.infer<typeof AvailabilityState>;

/** As a club's captains see it: they learn that a note exists, never what it says. */
export const Availability = z.object({
  matchId: Id,
  memberId: Id,
  state: AvailabilityState,
  /** It was filled in from the player's reply, so the next fill may change it. */
  isFromReply: z.boolean().optional(),
  hasNote: z.boolean(),
  updatedBy: Id,
  updatedAt: Instant,
});
export type Availability = z.infer<typeof Availability>;

/** A mark that a save left out, and why: its player has `left`, or it was `changed_meanwhile`. */
export const SkippedMark = z.object({ memberId: Id, code: z.string(), message: z.string() });
export type SkippedMark = z.infer<typeof SkippedMark>;

const SentNote = z.object({
  noteId: Id,
  /** Null, as is its `name`, for a note about the result. */
  memberId: Id.nullable(),
  notedBy: Id,
  notedAt: Instant,
});

/** A note with its text, which only the admin reads. */
export const Note = SentNote.extend({
  matchId: Id,
  clubId: Id,
  name: z.string().nullable(),
  note: z.string(),
  notedByName: z.string(),
});
export type Note = z.infer<typeof Note>;

/** As the admin sees it. `note` holds all the player's notes, a paragraph each; the time and name are the last one's. */
export const NotedAvailability = Availability.extend({
  clubId: Id,
  name: z.string(),
  note: z.string().nullable(),
  notedAt: Instant.nullable(),
  notedByName: z.string().nullable(),
});
export type NotedAvailability = z.infer<typeof NotedAvailability>;

const CheckIn = z.object({ matchId: Id, clubId: Id, memberId: Id, at: Instant });

export const Decision = z.enum(['confirmed', 'disputed'], 'The decision must be confirmed or disputed.');
export type Decision = z.infer<typeof Decision>;

export const ResultSignoff = z.object({
  matchId: Id,
  clubId: Id,
  decision: Decision,
  /** Goes to the admin and to the club that gave it. */
  reason: z.string().nullable(),
  at: Instant,
  signedBy: Id,
  signedByName: z.string(),
});
export type ResultSignoff = z.infer<typeof ResultSignoff>;

export const PitchRules = z.object({ startersCount: z.int(), minWomenOnPitch: z.int() });
export type PitchRules = z.infer<typeof PitchRules>;

/** All that one club's captains keep for one match. */
export const Dugout = z.object({
  matchId: Id,
  clubId: Id,
  rules: PitchRules,
  /** The club's squad, and any who have left it since they played in this match. */
  players: z.array(Player),
  /** Those of them who must miss this match. */
  bannedIds: z.array(Id).default([]),
  availability: z.array(Availability),
  /** The players' replies for the day that the match is now on. */
  replies: z.array(Reply).default([]),
  /** How many others last replied for a day from which it has moved. */
  lapsedReplies: z.int().default(0),
  /** When those without a reply were last reminded of this day. */
  remindedAt: Instant.nullable().default(null),
  /** Who sent a note about whom, oldest first, without the text. */
  notes: z.array(SentNote).default([]),
  checkIns: z.array(CheckIn),
  lineup: Lineup.nullable(),
  /** Until there is a lineup, the starters of the club's last one. */
  lastStarters: z.array(Id),
  /** In the order made, without those undone. */
  substitutions: z.array(Substitution),
  /** Both clubs'. */
  signoffs: z.array(ResultSignoff),
});
export type Dugout = z.infer<typeof Dugout>;

/** How far a club has got with a match that isn't over. */
export const Preparation = z.object({
  match: Match,
  available: z.int(),
  unmarked: z.int(),
  /** How many more women must be able to play to meet the quota. */
  womenShort: z.int().default(0),
  /** How many marks filling in from the replies would change. */
  newReplies: z.int().default(0),
  /** How many marks were filled from replies for another day. */
  lapsedMarks: z.int().default(0),
  hasEnoughPlayers: z.boolean(),
  /** `outdated` was legal when submitted, but no longer is: a starter has dropped out, say. */
  lineup: z.enum(['missing', 'outdated', 'submitted']),
  /** How many slots of the submitted lineup are empty, if any are. */
  gaps: z.int().optional(),
  /** How many of its starters have replied Out. */
  dropouts: z.int().default(0),
  swaps: z.int(),
});
export type Preparation = z.infer<typeof Preparation>;

/** With its player's mark, whose fields are null if there is none. */
export const PrivateNote = Note.extend({
  readAt: Instant.nullable().default(null),
  match: Match,
  hasNote: z.boolean(),
  state: AvailabilityState.nullable(),
  updatedBy: Id.nullable(),
  updatedAt: Instant.nullable(),
});
export type PrivateNote = z.infer<typeof PrivateNote>;

export const OpenResult = z.object({ match: Match, signoffs: z.array(ResultSignoff) });
export type OpenResult = z.infer<typeof OpenResult>;

export const Duties = z.object({
  clubId: Id.nullable().default(null),
  /** The match in play, then the next one. */
  fixtures: z.array(Preparation),
  /** Every other coming match, soonest first. */
  later: z.array(Match).default([]),
  results: z.array(OpenResult),
  /** Those who have left the squad in the last two weeks, newest first. */
  departures: z.array(z.object({ memberId: Id, name: z.string(), at: Instant })).default([]),
});
export type Duties = z.infer<typeof Duties>;
