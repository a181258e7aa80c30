import { z } from 'zod';
import { defineRoutes, Done, Id, IdParams, Instant, oneLine, Seen, typedText } from '../api';

/** `captains` includes the vice-captains. */
export const AnnouncementAudience = z.enum(
  ['everyone', 'captains', 'club'],
  'The audience must be everyone, captains or club.',
);
export type AnnouncementAudience = z.infer<typeof AnnouncementAudience>;

/** What the admin enters. */
export const AnnouncementDetails = z
  .object({
    title: oneLine('The title', 120),
    body: typedText('The message', 2_000),
    audience: AnnouncementAudience.default('everyone'),
    clubId: Id.nullish(),
    pinnedUntil: Instant.nullish(),
    seen: Seen,
  })
  .refine(({ audience, clubId }) => audience !== 'club' || clubId, {
    path: ['clubId'],
    error: 'Choose a club.',
  })
  .refine(({ audience, clubId }) => audience === 'club' || !clubId, {
    path: ['audience'],
    error: 'To announce something to one club, the audience must be club.',
  });

export const Announcement = z.object({
  id: Id,
  title: z.string(),
  body: z.string(),
  audience: AnnouncementAudience,
  clubId: Id.nullable(),
  pinnedUntil: Instant.nullable(),
  createdAt: Instant,
  /** How many members it went to. */
  reach: z.int(),
});
export type Announcement = z.infer<typeof Announcement>;

export const announcementRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/admin/announcements',
    summary: 'Every announcement, newest first, and how many members each audience has now',
    access: 'admin',
    answer: z.object({
      announcements: z.array(Announcement),
      audiences: z.object({ everyone: z.int(), captains: z.int(), clubs: z.record(Id, z.int()) }),
    }),
    follows: ['notices', 'announcements', 'members'],
  },
  save: {
    method: 'PUT',
    path: '/admin/announcements/:id',
    summary: 'Announce something under a new id, or change its words or pin, which notifies nobody again',
    access: 'admin',
    params: IdParams,
    body: AnnouncementDetails,
    answer: Announcement,
  },
  withdraw: {
    method: 'DELETE',
    path: '/admin/announcements/:id',
    summary: "Take an announcement out of every member's list, and stop its unsent e-mails",
    access: 'admin',
    params: IdParams,
    answer: Done,
  },
});
