import { fromRoot } from '@floodlit/dev/paths';
import { healthRoutes } from '@floodlit/league/health';
import { openPostgres } from '@floodlit/server/platform/database/postgres';
import { execaNode } from 'execa';
import pg from 'pg';
import { expect, inject, onTestFinished } from 'vitest';
import { openDesk, type Desk } from '../../support/desk';
import { startLink } from '../../support/link';
import { runSql } from '../../support/postgres';
import { SHIFTED_CLOCK } from '../../support/time';
import { serverAt } from '../support/caller';
import { migratedDatabase } from '../support/engine';
import { ENVIRONMENT } from '../support/environment';
import { withMail } from '../support/fixtures';
import { seedSmallLeague } from '../support/league';

const COMMAND = fromRoot('apps/server/dist/bin/floodlit.js');
const LISTENING = /listening at (http:[^"]+)/;

/** Runs the `floodlit` command with these settings and no others. */
export function runServer(env: Record<string, string | undefined>, args = ['serve']) {
  const process = execaNode(COMMAND, args, {
    nodeOptions: [],
    env: { ...SHIFTED_CLOCK, ...env },
    extendEnv: false,
    all: true,
    reject: false,
    ipc: false,
  });
  onTestFinished(async () => {
    process.kill('SIGKILL');
    await process;
  });
  return process;
}

export async function startInstance(DATABASE_URL: string, env: Record<string, string> = {}) {
  const process = runServer({ ...ENVIRONMENT, DATABASE_URL, PORT: '0', ...env });
  let log = '';
  const url = await new Promise<string>((resolve, reject) => {
    process.all.on('data', (chunk) => {
      log += chunk;
      const address = LISTENING.exec(log)?.[1];
      if (address) resolve(address);
    });
    void process.then(() => reject(new Error(`The server stopped:\n${log}`)));
  });
  const server = serverAt(url);
  return {
    ...server,
    process,
    healthBecomes: (status: number) =>
      expect.poll(() => server.anyone.send(healthRoutes.check)).toMatchObject({ status }),
    /** Signs in, and kicks the match off unless it is in play already. */
    async kickOff(admin: { email: string }, match: { id: string }) {
      const desk = await openDesk((await server.as(admin)).call, match.id);
      await desk.whistle('live');
      return desk;
    },
  };
}

/** A new database that holds the small league. */
export async function seededDatabase(clusterUrl?: string) {
  const url = await migratedDatabase(clusterUrl);
  const store = await openPostgres(url);
  const league = await seedSmallLeague(store.db);
  const [deputy] = await league.addMembers({ role: 'admin' });
  const nextInArenaA = await league.addMatch({ week: 2 });
  const { id: seasonId } = await league.addClosedSeason();
  const oldMatch = await league.addMatch({ seasonId, status: 'signed' });
  await league.addGoals(oldMatch, 1);
  await store.close();
  return { url, league: { ...league, deputy, nextInArenaA, oldMatch } };
}

/** Takes a lock in a transaction of its own, and gives the function that releases it. */
export async function holdLock(url: string, statement: string) {
  const holder = new pg.Client(url);
  await holder.connect();
  await holder.query(`begin; ${statement}`);
  return () => holder.end();
}

const WAITING =
  "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

export const waitingForLocks = (url: string) =>
  expect.poll(async () => (await runSql(url, WAITING)).rowCount);

/** A way to the database that can be cut or stalled. */
export async function faultyLinkTo(databaseUrl: string) {
  const link = await startLink(databaseUrl);
  onTestFinished(link.close);
  return { ...link, url: Object.assign(new URL(databaseUrl), { port: new URL(link.url).port }).href };
}

/** Records goals four at a time until they fail, calling `fault` after the tenth. Gives the acknowledged ids. */
export async function scoreUntilFailure(desk: Desk, fault: () => unknown) {
  const acknowledged: string[] = [];
  let failing: unknown;
  async function keepScoring() {
    for (;;) if (acknowledged.push(await desk.goal('home')) === 10) failing = fault();
  }
  await Promise.allSettled(Array.from({ length: 4 }, keepScoring));
  await failing;
  expect(acknowledged.length).toBeGreaterThanOrEqual(10);
  return acknowledged;
}

export const test = withMail.skipIf(inject('engine') !== 'postgres');
