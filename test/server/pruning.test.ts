import { randomUUID } from 'node:crypto';
import { alerts } from '@floodlit/server/features/alerts/tables';
import { jobs } from '@floodlit/server/platform/jobs/queue';
import { receipts, sessions } from '@floodlit/server/records/members/loginTables';
import { noticeRecipients, notices } from '@floodlit/server/records/notices/tables';
import { like, sql } from 'drizzle-orm';
import { expect, onTestFinished, vi } from 'vitest';
import { ago, test } from './support';
import { queueQuietly } from './support/jobs';

test('old alerts, notices, sessions, receipts and jobs go by themselves, and younger ones stay', async ({
  startServer,
  league,
  db,
}) => {
  // A server's first start makes the job queue's tables.
  await (await startServer()).app.close();
  const memberId = league.member.id;
  const alert = { kind: 'kickoff', matchId: league.matchA.id, title: '', body: '', memberIds: [] };
  for (const days of [80, 360, 720, 740]) {
    const createdAt = ago({ days });
    await db.insert(alerts).values({ ...alert, key: String(days), createdAt });
    const noticeId = randomUUID();
    await db.insert(notices).values({ ...alert, id: noticeId, kind: 'picked', key: '', link: '', createdAt });
    await db.insert(noticeRecipients).values({ noticeId, memberId });
    await db.insert(sessions).values({ memberId, refreshedAt: createdAt });
    await db.insert(receipts).values({ memberId, writeId: randomUUID(), createdAt });
  }
  for (const days of [13, 15]) {
    await queueQuietly(db, `old ${days}`);
    await db
      .update(jobs)
      .set({ state: 'failed', completedOn: ago({ days }) })
      .where(like(jobs.singletonKey, `old ${days}%`));
  }
  await db.execute(sql`update pgboss.version set maintained_on = null`);

  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  await startServer();
  vi.advanceTimersByTime(5 * 60_000);

  const counts = async () => ({
    alerts: await db.$count(alerts),
    notices: await db.$count(noticeRecipients),
    sessions: await db.$count(sessions),
    receipts: await db.$count(receipts),
    jobs: await db.$count(jobs, like(jobs.singletonKey, 'old%')),
  });
  await expect.poll(counts).toEqual({ alerts: 1, notices: 1, sessions: 2, receipts: 3, jobs: 1 });
});
