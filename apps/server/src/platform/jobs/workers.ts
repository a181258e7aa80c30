import { eq, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import PgBoss from 'pg-boss';
import type { Changes } from '../changes/changes';
import { withoutParameters } from '../database/errors';
import { untilDatabaseAnswers } from '../database/retry';
import type { Store } from '../database/store';
import {
  bossIn,
  executeSql,
  isUrgentJobDue,
  jobOf,
  jobs,
  paceOf,
  QUEUE,
  type JobKind,
  type StoredJob,
} from './queue';

/** How many jobs an instance runs at a time. The last place is kept for urgent ones. */
export const WORKERS = 4;

// A new job is announced, so polling only finds retries and jobs that were queued for later.
const POLL_MS = 2_000;
const HOURLY_CHECK_MS = 5 * 60_000;
const DAY_SECONDS = 86_400;

/** Fails a job that trying again would not help. */
export class FinalFailure extends Error {}

export interface RunningJob {
  id: string;
  queuedAt: string;
  /** See `setHasActed`. */
  hasActed: boolean;
}

type Run<Data> = (data: Data, job: RunningJob) => Promise<unknown>;
type Fetched = PgBoss.JobWithMetadata<StoredJob>;

interface Lane {
  size: number;
  workers: Set<Promise<unknown>>;
}

async function openQueue(store: Store, onError: (error: Error) => void) {
  const boss = new PgBoss({
    db: {
      executeSql: (statement, values?: unknown[]) =>
        values ? executeSql(store.db, statement, values) : store.runScript(statement),
    },
    schedule: false,
    maintenanceIntervalSeconds: 60,
    archiveCompletedAfterSeconds: DAY_SECONDS,
    archiveFailedAfterSeconds: 14 * DAY_SECONDS,
    deleteAfterSeconds: 1,
  });
  await boss.on('error', onError).start();
  await store.db.transaction(async (db) => {
    // Two instances that created the queue at once would deadlock.
    await db.execute(sql`select pg_advisory_xact_lock(hashtext('floodlit queue'))`);
    await bossIn(db).createQueue(QUEUE, { name: QUEUE, policy: 'short' });
  });
  return boss;
}

/**
 * Runs queued jobs from when the server is ready until it closes. pg-boss's own workers aren't used, since
 * they pause for at least half a second after each fetch, and as long on stopping.
 */
export async function startWorkers(app: FastifyInstance, store: Store, changes: Changes) {
  const report = (err: unknown) => app.log.warn({ err }, 'The job queue failed');
  const boss = await openQueue(store, report);
  const handlers = new Map<string, { isUrgent?: boolean; run: Run<never> }>();
  const hourlyJobs: PgBoss.JobInsert[] = [];
  const forAnyJob: Lane = { size: WORKERS - 1, workers: new Set() };
  const forUrgentJobs: Lane = { size: 1, workers: new Set() };
  const closing = new AbortController();
  let timers: NodeJS.Timeout[] = [];
  let wakings = 0;

  const fail = ({ id, data: { kind } }: Fetched, error: Error) =>
    store.db.transaction(async (db) => {
      const isThis = eq(jobs.id, id);
      if (error instanceof FinalFailure)
        await db.update(jobs).set({ retryLimit: jobs.retryCount }).where(isThis);
      const reason = withoutParameters(error).message;
      await boss.fail(QUEUE, id, { reason }, { db: { executeSql: (...query) => executeSql(db, ...query) } });
      // pg-boss doubles the wait without limit.
      const latest = sql`now() + make_interval(secs => ${paceOf(handlers.get(kind) ?? {}).longestWaitSeconds})`;
      await db
        .update(jobs)
        .set({ startAfter: sql`least(${jobs.startAfter}, ${latest})` })
        .where(isThis);
    });

  /** Gives the step that records how the job went. */
  async function run(job: Fetched) {
    const { kind, data, hasActed = false } = job.data;
    try {
      const handler = handlers.get(kind);
      if (!handler) throw new Error(`This release has no job named ${kind}.`);
      const result = await handler.run(data as never, {
        id: job.id,
        queuedAt: new Date(job.createdOn).toISOString(),
        hasActed,
      });
      return () => boss.complete(QUEUE, job.id, { result });
    } catch (err) {
      app.log.warn({ err, kind, jobId: job.id }, 'A job failed');
      return () => fail(job, err as Error);
    }
  }

  async function work(lane: Lane) {
    while (!closing.signal.aborted) {
      const wakingsBefore = wakings;
      const mayFetch = lane === forAnyJob || (await isUrgentJobDue(store.db));
      const [job] = mayFetch ? await boss.fetch<StoredJob>(QUEUE, { includeMetadata: true }) : [];
      if (job) {
        addWorker(forAnyJob);
        const record = await run(job);
        // A job whose end isn't recorded runs again.
        await record().catch(() => untilDatabaseAnswers(record, closing.signal));
      } else if (wakings === wakingsBefore) return;
    }
  }

  const isFull = ({ workers, size }: Lane) => workers.size >= size;

  function addWorker(lane: Lane) {
    if (isFull(lane)) return;
    const { workers } = lane;
    const worker = work(lane)
      .catch(report)
      .finally(() => workers.delete(worker));
    workers.add(worker);
  }

  function wake() {
    wakings++;
    addWorker(isFull(forAnyJob) ? forUrgentJobs : forAnyJob);
  }

  app.addHook('onReady', async () => {
    changes.on('jobs', wake);
    timers = [
      setInterval(wake, POLL_MS),
      setInterval(() => void boss.insert(hourlyJobs).catch(report), HOURLY_CHECK_MS),
    ];
    wake();
  });
  app.addHook('preClose', async () => {
    closing.abort();
    timers.forEach(clearInterval);
  });
  app.addHook('onClose', async () => {
    await Promise.all([...forAnyJob.workers, ...forUrgentJobs.workers]);
    await boss.stop({ graceful: false });
  });

  /** A job may run twice if its instance dies. It must end within two minutes, and what it gives is stored. */
  function handle<Data>({ name, isUrgent }: JobKind<Data>, run: Run<Data>) {
    handlers.set(name, { isUrgent, run });
  }

  return {
    handle,

    /** Runs once in each hour, on one of the instances. */
    hourly(name: string, run: () => Promise<void>) {
      const kind = { name, keyOf: () => 'hourly' };
      handle(kind, run);
      hourlyJobs.push({ ...jobOf(kind, null), singletonSeconds: 3_600, retryLimit: 0 });
    },
  };
}

export type Workers = Awaited<ReturnType<typeof startWorkers>>;
