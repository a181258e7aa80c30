import type { Database } from '@floodlit/server/platform/database/store';
import { jobs } from '@floodlit/server/platform/jobs/queue';
import { isNull } from 'drizzle-orm';
import { expect } from 'vitest';

/** Waits until every job has succeeded or been given up on. */
export const jobsDone = (db: Database) =>
  expect.poll(async () => db.$count(jobs, isNull(jobs.completedOn))).toBe(0);
