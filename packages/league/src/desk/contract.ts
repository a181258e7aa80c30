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
import { Arena, CalledOff, EventKind, Minute, Snapshot, Stage, Week, Whistle } from '../matches';
import { PitchRules } from '../team';

export const EventEntry = z.object({
  type: EventKind,
  clubId: Id,
  playerId: Id.nullish(),
  assistId: Id.nullish(),
  minute: Minute.optional(),
});
export type EventEntry = z.infer<typeof EventEntry>;

export const StatusChange = z.object({
  status: z.enum(['live', 'halftime', 'fulltime'], 'The status must be live, halftime or fulltime.'),
  /** Back-dates the whistle. */
  at: Instant.optional(),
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
  /** Every member can read it. */
  reason: typedText('A reason', 200),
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
const onFixture = { ...onMatch, path: '/admin/matches/:id' };
const onCallOff = { ...onMatch, path: '/admin/matches/:id/call-off' };
const onAward = { ...onMatch, path: '/admin/matches/:id/award' };
const onWhistle = {
  ...onMatch,
  path: '/admin/matches/:id/whistles/:whistle',
  params: IdParams.extend({ whistle: Whistle }),
};
const onEvent = {
  ...onMatch,
  path: '/admin/matches/:id/events/:eventId',
  params: IdParams.extend({ eventId: Id }),
};

/** What the admin records at the match desk. */
export const deskRoutes = defineRoutes({
  squads: {
    ...onMatch,
    method: 'GET',
    path: '/admin/matches/:id/squads',
    summary: 'Everyone who has been at either club this season, as at kick-off, and the rules for a lineup',
    answer: z.object({ players: z.array(SquadPlayer), rules: PitchRules }),
    follows: ['members', 'lineups', 'rules'],
  },
  setStatus: {
    ...onMatch,
    method: 'POST',
    path: '/admin/matches/:id/status',
    summary: 'Kick off, pause, resume or end a match',
    body: StatusChange,
  },
  correctWhistle: {
    ...onWhistle,
    method: 'PATCH',
    summary: "Correct a whistle's time",
    body: z.object({ at: Instant, seen: Seen }),
  },
  undoWhistle: { ...onWhistle, method: 'DELETE', summary: 'Undo the last whistle of an unsigned match' },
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
    summary: 'Postpone or cancel a match',
    body: CalledOff.extend({ reason: typedText('A reason', 200), seen: Seen }),
  },
  reinstate: { ...onCallOff, method: 'DELETE', summary: 'Put a called-off match back on' },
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
    summary: 'Award a score, which signs the match whatever its status',
    body: Award,
  },
  withdrawAward: { ...onAward, method: 'DELETE', summary: 'Take back an awarded score' },
  recordEvent: {
    ...onEvent,
    method: 'PUT',
    summary: 'Record a goal or a card; a known id changes nothing',
    body: EventEntry,
  },
  correctEvent: {
    ...onEvent,
    method: 'PATCH',
    summary: 'Correct a goal or a card',
    body: EventEntry.partial().extend({ seen: Seen }),
  },
  deleteEvent: { ...onEvent, method: 'DELETE', summary: 'Delete a goal or a card' },
});
