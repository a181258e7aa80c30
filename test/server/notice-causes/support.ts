import { noticeRoutes } from '@floodlit/league/notices';
import { members } from '@floodlit/server/records/members/tables';
import { noticeRecipients, notices } from '@floodlit/server/records/notices/tables';
import { eq, not } from 'drizzle-orm';
import { groupBy, mapValues } from 'es-toolkit';
import { test as base } from '../office/fixtures';

export const names = (...people) =>
  people
    .flat()
    .map(({ name }) => name)
    .sort();

export const test = base
  // The whole league's unread notices, as who has each title. They then count as read.
  .extend('news', ({ db }) => async () => {
    const unread = await db
      .select({ title: notices.title, name: members.name })
      .from(noticeRecipients)
      .innerJoin(notices, eq(notices.id, noticeRecipients.noticeId))
      .innerJoin(members, eq(members.id, noticeRecipients.memberId))
      .where(not(noticeRecipients.isRead));
    await db.update(noticeRecipients).set({ isRead: true });
    return mapValues(
      groupBy(unread, ({ title }) => title),
      (rows) => names(rows),
    );
  })
  .extend(
    'listOf',
    ({ server }) =>
      async (account) =>
        (await (await server.as(account)).call(noticeRoutes.list)).notices,
  )
  .extend('captains', ({ league }) => names(league.captain, league.vice));
