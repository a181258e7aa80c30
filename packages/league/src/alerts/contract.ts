import { z } from 'zod';
import { defineRoutes, Id, typedText } from '../api';

const AlertPrefs = z.object({
  /** The calling device's. The six choices are the member's, on every device. */
  pushToken: typedText('The push token', 4096).nullable(),
  t10: z.boolean(),
  kickoff: z.boolean(),
  goalFor: z.boolean(),
  goalAgainst: z.boolean(),
  cards: z.boolean(),
  fullTime: z.boolean(),
});

export const alertRoutes = defineRoutes({
  prefs: {
    method: 'GET',
    path: '/me/alerts',
    summary: "The caller's alerts, all off at first, and this device's push token",
    access: 'member',
    answer: AlertPrefs,
    follows: ['alerts'],
  },
  setPrefs: {
    method: 'PUT',
    path: '/me/alerts',
    summary: "Turn alerts on or off, or save this device's push token; a field left out stays as it is",
    access: 'member',
    body: AlertPrefs.extend({ writeId: Id }).partial(),
    answer: AlertPrefs,
  },
});
