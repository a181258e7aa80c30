import { logFailure } from '@floodlit/client/log';
import { noticeRoutes, type Notice } from '@floodlit/league/notices';
import { useMemo } from 'react';
import { queueWrite, useQueuedWrites, useRead } from '@/state';

/** The member's notices. One that was read on this phone counts as read before the server has heard. */
export function useNotices() {
  const read = useRead(noticeRoutes.list);
  const queued = useQueuedWrites(noticeRoutes.markRead);
  const data = useMemo(() => {
    if (!read.data) return undefined;
    const readHere = new Set(queued.flatMap(({ body }) => body.ids));
    const notices = read.data.notices.map((notice) =>
      readHere.has(notice.id) ? { ...notice, isRead: true } : notice,
    );
    return { ...read.data, notices, unread: notices.filter(({ isRead }) => !isRead).length };
  }, [read.data, queued]);
  return { ...read, data };
}

export function markRead(notices: readonly Notice[]) {
  const ids = notices.filter(({ isRead }) => !isRead).map(({ id }) => id);
  if (ids.length === 0) return;
  queueWrite(
    noticeRoutes.markRead,
    { body: { ids } },
    { label: 'Notices marked as read', refreshes: ['notices'] },
  ).catch(logFailure('Marking notices as read'));
}
