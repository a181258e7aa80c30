import { and, eq, lt, lte, max, min, or, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { Context } from '../../context';
import type { Writing } from '../../platform/changes/changes';
import { isAmong } from '../../platform/database/columns';
import { jobs, queueJobs } from '../../platform/jobs/queue';
import { GATHERING } from '../../records/notices/notifying';
import { noticeRecipients, notices } from '../../records/notices/tables';
import { NOTICE_EMAIL } from './emails';

/** A steady run of notices holds the first one's e-mail for no longer than this. */
const LONGEST_WAIT_MS = 10 * 60_000;
const QUEUED_AT_ONCE = 250;

/** Queues one e-mail for each member. One who has a later notice is left to that notice's job. */
export function gatherNotices({ workers, db, write }: Context) {
  workers.handle(GATHERING, async ({ memberIds, position }) => {
    const { memberId, noticeId, email } = noticeRecipients;
    const longAgo = new Date(Date.now() - LONGEST_WAIT_MS).toISOString();
    const ready = await db
      .select({ memberId })
      .from(noticeRecipients)
      .innerJoin(notices, eq(notices.id, noticeId))
      .where(and(isAmong(memberId, memberIds), eq(email, 'due')))
      .groupBy(memberId)
      .having(or(lte(max(notices.position), position), lt(min(notices.createdAt), longAgo)))
      // In order, so that two of these jobs can't deadlock.
      .orderBy(memberId);
    for (const some of chunk(ready, QUEUED_AT_ONCE))
      await write((writing) => queueJobs(writing, NOTICE_EMAIL, some));
  });
}

export async function stopGathering({ db, announce }: Writing) {
  await db
    .update(jobs)
    .set({ startAfter: sql`now()` })
    .where(and(eq(jobs.state, 'created'), sql`${jobs.data} ->> 'kind' = ${GATHERING.name}`));
  announce('jobs', null);
}
