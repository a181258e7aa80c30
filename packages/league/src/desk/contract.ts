import { z } from 'zod';
import { Player } from '../accounts';
import {
  defineRoutes,
  Done,
  Id,
  IdParams,
  InSeason,
  Instant,
  Seen,
  typedText,
  WebUrl,
  wholeNumber,
} from '../api';
import { Arena, CalledOff, EventKind, Half, Match, Minute, Snapshot, Stage, Week, Whistle } from '../matches';
import { PitchRules } from '../team';

/** When the desk made an entry that may have waited for a signal. It stands in for the time of arrival. */
const Tapped = z.object({ tappedAt: Instant.optional() });

/** `at` back-dates a whistle or a stoppage. */
const Timed = Tapped.extend({ at: Instant.optional() });

/** Every member can read it. */
const Reason = typedText('A reason', 200);

export const MAX_EVENTS = 200;

export const EventEntry = z.object({
  type: EventKind,
  clubId: Id,
  playerId: Id.nullish(),
  assistId: Id.nullish(),
  minute: Minute.optional(),
  /** Without it, the whistles and the minute decide. */
  half: Half.nullish(),
});
export type EventEntry = z.infer<typeof EventEntry>;

export const NewEvent = EventEntry.extend({
  ...Tapped.shape,
  /** The events that the desk showed. One like this among the others is refused with `possible_duplicate`. */
  seenEventIds: z
    .array(Id)
    .max(2 * MAX_EVENTS)
    .optional(),
  /** Answers `possible_duplicate`. */
  keepBoth: z.boolean().optional(),
});
export type NewEvent = z.infer<typeof NewEvent>;

const NightsMatches = z
  .array(Id)
  .min(1, 'Choose at least one match.')
  .max(100, 'Choose at most 100 matches.');

export const StatusChange = Timed.extend({
  status: z.enum(['live', 'halftime', 'fulltime'], 'The status must be live, halftime or fulltime.'),
  /** The status that the caller saw, so that a late retry of a kick-off can't start the second half. */
  from: Stage.optional(),
});
export type StatusChange = z.infer<typeof StatusChange>;

const Slot = z.object({ scheduledKickoff: Instant, arena: Arena, week: Week });

export const FixtureEntry = Slot.extend({ homeId: Id, awayId: Id }).refine(
  ({ homeId, awayId }) => homeId !== awayId,
  { path: ['awayId'], message: "A club can't play itself." },
);
export type FixtureEntry = z.infer<typeof FixtureEntry>;

export const Move = Slot.partial()
  .extend({ seen: Seen })
  .refine(
    (move) => move.scheduledKickoff ?? move.arena ?? move.week,
    'Give a new kick-off time, arena or week.',
  );
export type Move = z.infer<typeof Move>;

export const Award = z.object({
  homeGoals: wholeNumber('The home score', 0, 99),
  awayGoals: wholeNumber('The away score', 0, 99),
  reason: Reason,
  /** Whether players keep the goals and assists that were recorded. They do, unless this is false. */
  goalsStand: z.boolean().optional(),
  seen: Seen,
});
export type Award = z.infer<typeof Award>;

export const SquadPlayer = Player.extend({
  /** The match has them on this club's side. */
  isNamed: z.boolean(),
  /** They are named, or were at the club at kick-off. For anyone else, the admin must first correct the lineup. */
  mayBeNamed: z.boolean(),
});
export type SquadPlayer = z.infer<typeof SquadPlayer>;

const onMatch = { access: 'admin', params: IdParams, answer: Snapshot } as const;
const atDesk = { ...onMatch, access: 'scorer' } as const;
const onFixture = { ...onMatch, path: '/admin/matches/:id' };
const onCallOff = { ...onMatch, path: '/admin/matches/:id/call-off' };
const onAward = { ...onMatch, path: '/admin/matches/:id/award' };
const onWhistle = {
  ...atDesk,
  path: '/admin/matches/:id/whistles/:whistle',
  params: IdParams.extend({ whistle: Whistle }),
};
const onStoppage = {
  ...atDesk,
  path: '/admin/matches/:id/stoppages/:stoppageId',
  params: IdParams.extend({ stoppageId: Id }),
};
const onNight = { access: 'admin', method: 'POST', answer: z.object({ matches: z.array(Match) }) } as const;
const onEvent = {
  ...atDesk,
  path: '/admin/matches/:id/events/:eventId',
  params: IdParams.extend({ eventId: Id }),
};

/** What a scorer records at the match desk, and what the admin decides about a match. */
export const deskRoutes = defineRoutes({
  squads: {
    ...atDesk,
    method: 'GET',
    path: '/admin/matches/:id/squads',
    summary: 'Everyone who has been at either club this season, as at kick-off, and the rules for a lineup',
    answer: z.object({ players: z.array(SquadPlayer), rules: PitchRules }),
    follows: ['members', 'lineups', 'rules'],
  },
  setStatus: {
    ...atDesk,
    method: 'POST',
    path: '/admin/matches/:id/status',
    summary: 'Kick off, pause, resume or end a match',
    body: StatusChange,
  },
  correctWhistle: {
    ...onWhistle,
    method: 'PATCH',
    summary: "Correct a whistle's time",
    body: Tapped.extend({ at: Instant, seen: Seen }),
  },
  undoWhistle: { ...onWhistle, method: 'DELETE', summary: 'Undo the last whistle of an unsigned match' },
  stopPlay: {
    ...onStoppage,
    method: 'PUT',
    summary: 'Stop play, which freezes the clock; a known id changes nothing',
    body: Timed.extend({ reason: Reason }),
  },
  resumePlay: {
    ...onStoppage,
    method: 'PATCH',
    summary: 'Resume play after a stoppage or, with `at`, correct when it resumed',
    body: Timed,
  },
  deleteStoppage: {
    ...onStoppage,
    method: 'DELETE',
    summary: 'Delete a stoppage, as if the clock had run on',
  },
  add: {
    ...onFixture,
    method: 'PUT',
    summary: 'Add a match; a known id changes nothing',
    query: InSeason,
    body: FixtureEntry,
  },
  delete: { ...onFixture, method: 'DELETE', summary: 'Delete an unplayed match', answer: Done },
  callOff: {
    ...onCallOff,
    method: 'PUT',
    summary: 'Postpone or cancel a match, or abandon one that has started, which adds its replay',
    body: CalledOff.extend({ ...Timed.shape, reason: Reason, seen: Seen }),
  },
  reinstate: {
    ...onCallOff,
    method: 'DELETE',
    summary: "Put a called-off match back on; an abandoned one's replay is deleted",
  },
  postponeNight: {
    ...onNight,
    path: '/admin/nights/postpone',
    summary: 'Postpone several matches, all or none',
    body: z.object({ matchIds: NightsMatches, reason: Reason }),
  },
  moveNight: {
    ...onNight,
    path: '/admin/nights/move',
    summary: 'Move several matches to another day, all or none; each keeps its time and arena',
    body: z.object({
      matchIds: NightsMatches,
      date: z.iso
        .date('Give a date such as 2026-10-22.')
        .startsWith('2', 'Give a date from the year 2000 to 2999.'),
    }),
  },
  move: {
    ...onFixture,
    method: 'PATCH',
    summary: 'Move a scheduled match to another time, arena or week',
    body: Move,
  },
  setStream: {
    ...onMatch,
    method: 'PUT',
    path: '/admin/matches/:id/stream',
    summary: 'Set or remove the stream link',
    body: z.object({ streamUrl: WebUrl.nullable(), seen: Seen }),
  },
  award: {
    ...onAward,
    method: 'PUT',
    summary:
      'Award a score, which signs the match whatever its status; the score that was played is accepted instead',
    body: Award,
  },
  withdrawAward: {
    ...onAward,
    method: 'DELETE',
    summary: 'Take back an awarded, accepted or imported score',
  },
  acceptScore: {
    ...onMatch,
    method: 'PUT',
    path: '/admin/matches/:id/acceptance',
    summary: "Sign the recorded score in the captains' place, as an ordinary result",
    body: z.object({ reason: Reason.optional(), seen: Seen }),
  },
  recordEvent: {
    ...onEvent,
    method: 'PUT',
    summary: 'Record a goal or a card; a known id changes nothing',
    body: NewEvent,
  },
  correctEvent: {
    ...onEvent,
    method: 'PATCH',
    summary: 'Correct a goal or a card',
    body: EventEntry.partial().extend({ ...Tapped.shape, seen: Seen }),
  },
  deleteEvent: { ...onEvent, method: 'DELETE', summary: 'Delete a goal or a card', query: Tapped },
});
