import type { Database } from '@floodlit/server/platform/database/store';
import { jobs, queueJobs } from '@floodlit/server/platform/jobs/queue';
import { GATHERING } from '@floodlit/server/records/notices/notifying';
import { and, isNull, sql } from 'drizzle-orm';
import { expect } from 'vitest';

const UNFINISHED = and(
  isNull(jobs.completedOn),
  sql`(${jobs.data} ->> 'kind' <> ${GATHERING.name} or ${jobs.startAfter} <= now())`,
);

/** Waits until every job has succeeded or been given up on, except those that are still gathering notices. */
export const jobsDone = (db: Database) => expect.poll(async () => db.$count(jobs, UNFINISHED)).toBe(0);

/** Queues a job for each item, and wakes no server. */
export const queueQuietly = (db: Database, name: string, items: unknown[] = [null]) =>
  queueJobs({ db, announce() {} }, { name }, items);
