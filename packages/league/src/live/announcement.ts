import { z } from 'zod';
import { Id, Instant } from '../api';
import { MAX_NOTICES_LISTED, PinnedAnnouncement, type NoticeList } from '../notices/notice';

/** An announcement to everyone was made, changed or withdrawn. It comes whole, so that no phone has to ask. */
export const AnnouncementMessage = z.object({
  type: z.literal('announcement'),
  id: Id,
  /** Null once it is withdrawn. */
  announcement: PinnedAnnouncement.extend({ pinnedUntil: Instant.nullable() }).nullable(),
  isNew: z.boolean(),
  /** The time of this change to the topic `announcements`, and of the one before it. */
  at: z.int(),
  previousAt: z.int(),
});
export type AnnouncementMessage = z.infer<typeof AnnouncementMessage>;

const newestFirst = (a: { createdAt: string }, b: { createdAt: string }) =>
  Date.parse(b.createdAt) - Date.parse(a.createdAt);

/** What `GET /notices` would answer after this message. Undefined if only the server can tell. */
export function withAnnouncement(
  list: NoticeList,
  { id, announcement, isNew }: AnnouncementMessage,
): NoticeList | undefined {
  let notices = list.notices.filter((notice) => notice.id !== id);
  const pinned = list.pinned.filter((pin) => pin.id !== id);
  const isListed = notices.length < list.notices.length;
  if (announcement) {
    const { pinnedUntil, ...words } = announcement;
    if (pinnedUntil) pinned.unshift({ ...words, pinnedUntil });
    if (isListed)
      notices = list.notices.map((notice) => (notice.id === id ? { ...notice, ...words } : notice));
    else if (isNew)
      notices.unshift({
        ...words,
        kind: 'announcement',
        link: `/notices/${id}`,
        isRead: false,
        isOutdated: false,
      });
  } else if (isListed && list.notices.length === MAX_NOTICES_LISTED) return undefined;

  notices = notices.sort(newestFirst).slice(0, MAX_NOTICES_LISTED);
  return {
    notices,
    unread: notices.filter(({ isRead }) => !isRead).length,
    pinned: pinned.sort(newestFirst),
  };
}
