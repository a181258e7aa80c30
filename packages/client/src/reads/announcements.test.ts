import { MAX_NOTICES_LISTED, noticeRoutes } from '@floodlit/league/notices';
import { noop, QueryObserver } from '@tanstack/query-core';
import { expect, test } from 'vitest';
import { idOf } from '../__mocks__';
import { pass } from '../live/__mocks__/startFeed';
import { startReads } from './__mocks__/startReads';

const words = (number) => ({
  id: idOf(number),
  title: 'Bar',
  body: 'Open late',
  createdAt: '2026-10-22T17:00:00.000Z',
});
const noticeOf = (number) => ({
  ...words(number),
  ...{ kind: 'announcement', link: `/notices/${idOf(number)}`, isRead: false, isOutdated: false },
});

async function openBell(notices = []) {
  const { server, reads, disk } = await startReads();
  server.changedAt.announcements = 1;
  server.answer({ '/notices': { notices, unread: notices.length, pinned: [] } });
  new QueryObserver(reads.queryClient, reads.options(noticeRoutes.list)).subscribe(noop);
  await pass(1_000);
  server.requests.length = 0;

  async function announce(number, { isLost = false, isWithdrawn = false } = {}) {
    const previousAt = server.changedAt.announcements;
    const at = (server.changedAt.announcements = Date.now() + server.clockAheadMs);
    const announcement = isWithdrawn ? null : { ...words(number), pinnedUntil: null };
    if (!isLost)
      server.socket.deliver({
        type: 'announcement',
        id: idOf(number),
        announcement,
        isNew: !isWithdrawn,
        at,
        previousAt,
      });
    await pass(100);
  }
  return { server, disk, announce };
}

test('an announcement reaches the list and the disk with no request', async () => {
  const { server, disk, announce } = await openBell();
  await announce(1);
  await announce(2);
  await announce(1, { isWithdrawn: true });
  await pass(60_000);
  expect(disk.get('/notices').data).toEqual({ notices: [noticeOf(2)], unread: 1, pinned: [] });
  expect(server.requests).toEqual([]);
});

test('one that follows a lost one has the list fetched', async () => {
  const { server, announce } = await openBell();
  await announce(1, { isLost: true });
  await announce(2);
  await pass(60_000);
  expect(server.requests).toEqual(['/notices']);
});

test('a withdrawal from a full list has it fetched, for the notice that moves up', async () => {
  const { server, announce } = await openBell(
    Array.from({ length: MAX_NOTICES_LISTED }, (_, index) => noticeOf(index)),
  );
  await announce(1, { isWithdrawn: true });
  expect(server.requests).toEqual(['/notices']);
});
