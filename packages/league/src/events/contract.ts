import { z } from 'zod';
import { defineRoutes, Done, Id, IdParams, Instant, Seen, typedText, wholeNumber } from '../api';

export const EventTheme = z.enum(['networking', 'csr'], 'The type must be networking or csr.');
export type EventTheme = z.infer<typeof EventTheme>;

export const EVENT_THEME_NAMES: Record<EventTheme, string> = { networking: 'Networking', csr: 'CSR' };

export const RsvpAnswer = z.enum(['going', 'maybe', 'not_going'], 'Answer going, maybe or not_going.');
export type RsvpAnswer = z.infer<typeof RsvpAnswer>;

export const RSVP_NAMES: Record<RsvpAnswer, string> = {
  going: 'Going',
  maybe: 'Maybe',
  not_going: 'Not going',
};

/** What the admin enters. Without a capacity, there is room for everyone. */
export const EventDetails = z.object({
  type: EventTheme,
  title: typedText('The title', 120),
  startsAt: Instant,
  venue: typedText('The venue', 200),
  capacity: wholeNumber('The capacity', 1, 100_000).nullish(),
  seen: Seen,
});

export const LeagueEvent = z.object({
  id: Id,
  type: EventTheme,
  title: z.string(),
  startsAt: Instant,
  venue: z.string(),
  capacity: z.int().nullable(),
  /** How many places are taken. */
  going: z.int(),
  myAnswer: RsvpAnswer.nullable(),
  answeredAt: Instant.nullable().default(null),
  isCancelled: z.boolean(),
});
export type LeagueEvent = z.infer<typeof LeagueEvent>;

export const Rsvp = z.object({
  answer: RsvpAnswer,
  /** The answer that the member saw, or null for none. If that has changed, the newer one stays. */
  seen: RsvpAnswer.nullish(),
  /** When it was tapped. One that arrives late leaves alone an answer given after this. */
  savedAt: Instant.optional(),
  writeId: Id.optional(),
});
export type Rsvp = z.infer<typeof Rsvp>;

const EventList = z.object({ events: z.array(LeagueEvent) });

export const eventRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/events',
    summary: 'Upcoming events, soonest first, and any cancelled one that the caller had meant to attend',
    access: 'member',
    answer: EventList,
    follows: ['events', 'rsvps'],
  },
  rsvp: {
    method: 'PUT',
    path: '/events/:id/rsvp',
    summary: 'Answer an invitation; a `writeId` that was seen before changes nothing',
    access: 'member',
    params: IdParams,
    body: Rsvp,
    answer: LeagueEvent,
  },
  all: {
    method: 'GET',
    path: '/admin/events',
    summary: 'Every event, past and cancelled ones too, earliest first',
    access: 'admin',
    answer: EventList,
    follows: ['events'],
  },
  guests: {
    method: 'GET',
    path: '/admin/events/:id/rsvps',
    summary: 'Who has answered, by name',
    access: 'admin',
    params: IdParams,
    answer: z.object({ rsvps: z.array(z.object({ memberId: Id, name: z.string(), answer: RsvpAnswer })) }),
    follows: ['events', 'members'],
  },
  save: {
    method: 'PUT',
    path: '/admin/events/:id',
    summary: 'Create an event under a new id, or edit one',
    access: 'admin',
    params: IdParams,
    body: EventDetails,
    answer: LeagueEvent,
  },
  cancel: {
    method: 'DELETE',
    path: '/admin/events/:id',
    summary: 'Cancel an event',
    access: 'admin',
    params: IdParams,
    answer: Done,
  },
});
