import { z } from 'zod';
import { defineRoutes, Id, IdParams, Instant, typedText, WebUrl, wholeNumber } from '../api';
import { Arena, EventKind, Minute, Snapshot, Stage, Week, Whistle } from '../matches';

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

export const Move = z
  .object({ scheduledKickoff: Instant, arena: Arena, week: Week })
  .partial()
  .refine((move) => Object.keys(move).length > 0, 'Give a new kick-off time, arena or week.');
export type Move = z.infer<typeof Move>;

export const Award = z.object({
  homeGoals: wholeNumber('The home score', 0, 99),
  awayGoals: wholeNumber('The away score', 0, 99),
  /** Every member can read it. */
  reason: typedText('A reason', 200),
});
export type Award = z.infer<typeof Award>;

const onMatch = { access: 'admin', params: IdParams, answer: Snapshot } as const;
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
    body: z.object({ at: Instant }),
  },
  undoWhistle: { ...onWhistle, method: 'DELETE', summary: 'Undo the last whistle of an unsigned match' },
  move: {
    ...onMatch,
    method: 'PATCH',
    path: '/admin/matches/:id',
    summary: 'Move a scheduled match to another time, arena or week',
    body: Move,
  },
  setStream: {
    ...onMatch,
    method: 'PUT',
    path: '/admin/matches/:id/stream',
    summary: 'Set or remove the stream link',
    body: z.object({ streamUrl: WebUrl.nullable() }),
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
    body: EventEntry.partial(),
  },
  deleteEvent: { ...onEvent, method: 'DELETE', summary: 'Delete a goal or a card' },
});
