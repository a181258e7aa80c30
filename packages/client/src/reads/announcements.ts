import { withAnnouncement } from '@floodlit/league/live';
import type { NoticeList, noticeRoutes } from '@floodlit/league/notices';
import type { QueryClient, QueryKey } from '@tanstack/query-core';
import type { LiveFeed } from '../live';

// Spelled out, so that the launch doesn't load the notices' routes.
const NOTICES: [typeof noticeRoutes.list.path] = ['/notices'];

/** Writes each announcement into the notices that are held, if they are otherwise up to date. */
export function applyAnnouncements(
  feed: LiveFeed,
  queryClient: QueryClient,
  isCurrent: (key: QueryKey) => boolean,
) {
  feed.on('announcement', (message) => {
    const { data, fetchStatus, isInvalidated, dataUpdatedAt } =
      queryClient.getQueryState<NoticeList>(NOTICES) ?? {};
    const isUpToDate = fetchStatus === 'idle' && !isInvalidated && isCurrent(NOTICES);
    const updated = data && isUpToDate && withAnnouncement(data, message);
    if (updated) queryClient.setQueryData(NOTICES, updated, { updatedAt: dataUpdatedAt });
    else feed.markStale(['announcements']);
  });
}
