import { z } from 'zod';
import { Id, Instant } from '../api';
import { NoticeKind } from './kinds';

export const MAX_NOTICES_LISTED = 100;

/** The screens that a notice can open, as paths under `/app`. */
export type NoticeLink =
  | `/${'fixtures' | 'events' | 'fantasy' | 'team'}`
  | `/${'notices' | 'match' | 'player' | 'club'}/${string}`
  | `/team/${string}/${'availability' | 'lineup' | 'signoff'}`;

export const Notice = z.object({
  /** An announcement's notice has the announcement's id. */
  id: Id,
  kind: NoticeKind,
  title: z.string(),
  body: z.string(),
  /** What it opens: a `NoticeLink`. */
  link: z.string(),
  createdAt: Instant,
  isRead: z.boolean(),
  /** It has stopped being true since it was read or e-mailed. */
  isOutdated: z.boolean(),
});
export type Notice = z.infer<typeof Notice>;

export const PinnedAnnouncement = Notice.pick({ id: true, title: true, body: true, createdAt: true }).extend({
  pinnedUntil: Instant,
});
export type PinnedAnnouncement = z.infer<typeof PinnedAnnouncement>;

/** Both lists are newest first. */
export const NoticeList = z.object({
  notices: z.array(Notice),
  /** Of those listed. */
  unread: z.int(),
  /** Also those from before the member joined, which aren't among their notices. */
  pinned: z.array(PinnedAnnouncement),
});
export type NoticeList = z.infer<typeof NoticeList>;
