import { z } from 'zod';
import { defineRoutes, Done } from '../api';

const onOwnFeed = { path: '/me/calendar', access: 'member' } as const;

export const calendarFeedRoutes = defineRoutes({
  address: {
    ...onOwnFeed,
    method: 'GET',
    summary: "The address of the caller's calendar feed, if it is on",
    answer: z.object({ url: z.string().nullable() }),
    follows: ['calendar', 'settings'],
  },
  turnOn: {
    ...onOwnFeed,
    method: 'PUT',
    summary: "Turn on the caller's calendar feed; one that is on keeps its address",
    answer: z.object({ url: z.string() }),
  },
  turnOff: {
    ...onOwnFeed,
    method: 'DELETE',
    summary: "Revoke the address of the caller's calendar feed, for good",
    answer: Done,
  },
  feed: {
    method: 'GET',
    path: '/calendar/:secret/floodlit.ics',
    summary: "A member's matches and events, as iCalendar",
    access: 'public',
    params: z.object({ secret: z.string().regex(/^[\w-]+$/, "This isn't a calendar's address.") }),
    answer: z.instanceof(Uint8Array),
    answerType: 'text/calendar',
  },
});
