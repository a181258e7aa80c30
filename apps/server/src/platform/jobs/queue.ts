import { randomUUID } from 'node:crypto';
import { and, eq, lt, sql } from 'drizzle-orm';
import { integer, jsonb, pgSchema, text, uuid } from 'drizzle-orm/pg-core';
import PgBoss from 'pg-boss';
import type { Writing } from '../changes/changes';
import { instant } from '../database/columns';
import type { Database } from '../database/store';

declare module '../changes/changes' {
  interface ChangeKinds {
    /** There are jobs to run. */
    jobs: null;
  }
}

export const QUEUE = 'floodlit';

export interface JobKind<Data> {
  /** Is stored with each job, so it must stay the same from release to release. */
  name: string;
  /** Someone is waiting for it: it goes ahead of the others, and is retried sooner and for less long. */
  isUrgent?: boolean;
  /** Jobs that wait with the same key become one. */
  keyOf?: (data: Data) => string;
}

export interface StoredJob {
  kind: string;
  data: unknown;
  /** It has done, or may have done, what must not be done twice. */
  hasActed?: boolean;
}

// An urgent job is tried for about two hours, and any other for about two days.
const URGENT = { priority: 1, retryLimit: 65, longestWaitSeconds: 120 };
const ORDINARY = { priority: 0, retryLimit: 200, longestWaitSeconds: 900 };

export const paceOf = ({ isUrgent }: { isUrgent?: boolean }) => (isUrgent ? URGENT : ORDINARY);

/** The columns of pg-boss's own table that it has no method for. */
export const jobs = pgSchema('pgboss').table('job', {
  id: uuid().notNull(),
  name: text().notNull(),
  data: jsonb().$type<StoredJob>().notNull(),
  state: text().$type<PgBoss.JobWithMetadata['state']>().notNull(),
  singletonKey: text(),
  priority: integer().notNull(),
  retryCount: integer().notNull(),
  retryLimit: integer().notNull(),
  startAfter: instant().notNull(),
  createdOn: instant().notNull(),
  completedOn: instant(),
  /** Has no `reason` when pg-boss itself failed the job, for running too long. */
  output: jsonb().$type<{ reason?: string; result?: unknown }>(),
});

/** Lets pg-boss, which numbers its parameters, query through a pool or a transaction. */
export async function executeSql(db: Database, statement: string, values: unknown[]) {
  const parts = statement
    .split(/\$(\d+)/)
    .map((part, index) => (index % 2 ? sql.param(values[Number(part) - 1] ?? null) : sql.raw(part)));
  return (await db.execute(sql.join(parts))) as { rows: unknown[] };
}

/** For calls that must be part of a transaction. */
export const bossIn = (db: Database) =>
  new PgBoss({ db: { executeSql: (...query) => executeSql(db, ...query) } });

export const jobOf = <Data>(kind: JobKind<Data>, data: Data) => ({
  name: QUEUE,
  data: { kind: kind.name, data } satisfies StoredJob,
  singletonKey: `${kind.name} ${kind.keyOf?.(data) ?? randomUUID()}`,
  priority: paceOf(kind).priority,
  retryLimit: paceOf(kind).retryLimit,
  retryDelay: 1,
  retryBackoff: true,
  // After this long, its instance is taken to have died.
  expireInSeconds: 120,
});

/** False if the job is gone, or if another run of it has set this value already. */
export async function setHasActed(db: Database, id: string, hasActed: boolean) {
  const mark = sql`${JSON.stringify({ hasActed })}::text::jsonb`;
  const marked = await db
    .update(jobs)
    .set({ data: sql`${jobs.data} || ${mark}` })
    .where(and(eq(jobs.name, QUEUE), eq(jobs.id, id), sql`not ${jobs.data} @> ${mark}`))
    .returning({ id: jobs.id });
  return marked.length > 0;
}

export const isUrgentJobDue = async (db: Database) =>
  (await db.$count(
    jobs,
    and(eq(jobs.priority, URGENT.priority), lt(jobs.state, 'active'), lt(jobs.startAfter, sql`now()`)),
  )) > 0;

/** Queues a job for each item in the write's transaction, so that they run only if it commits. */
export async function queueJobs<Data>(
  { db, announce }: Writing,
  kind: JobKind<Data>,
  items: Data[],
  startAfter?: Date,
) {
  const queued = items.map((data) => ({ ...jobOf(kind, data), startAfter }));
  if (kind.keyOf) {
    // pg-boss merges a job only with one that has never been tried.
    const keys = sql.param(queued.map(({ singletonKey }) => singletonKey));
    await db
      .delete(jobs)
      .where(and(eq(jobs.state, 'retry'), sql`${jobs.singletonKey} = any(${keys}::text[])`));
  }
  await bossIn(db).insert(queued);
  announce('jobs', null);
}
