import { randomUUID } from 'node:crypto';
import { deskRoutes } from '@floodlit/league/desk';
import { eventRoutes } from '@floodlit/league/events';
import { openPostgres } from '@floodlit/server/platform/database/postgres';
import { matches } from '@floodlit/server/records/matches/tables';
import { expect, inject } from 'vitest';
import { runSql } from '../../support/postgres';
import { statusCounts, together } from '../support';
import { seededDatabase, startInstance, test } from './fixtures';

/** A database with a role of its own, since no limit holds for a superuser. */
async function seededWithRole() {
  const { url, league } = await seededDatabase();
  const role = new URL(url).pathname.slice(1);
  await runSql(url, `create role ${role} login password '${new URL(url).password}' in role floodlit`);
  return { url, league, role, roleUrl: Object.assign(new URL(url), { username: role }).href };
}

/** A match in play, on a server that has such a role. */
async function startWithRole() {
  const { league, role, roleUrl } = await seededWithRole();
  const server = await startInstance(roleUrl);
  const desk = await server.kickOff(league.admin, league.matchA);
  const admin = await server.as(league.admin);
  const socket = await admin.watch(desk.id);
  const body = { type: 'goal', clubId: league.matchA.homeId };
  const goal = () =>
    admin.send(deskRoutes.recordEvent, { params: { id: desk.id, eventId: randomUUID() }, body });
  const run = (statement) => runSql(inject('clusterUrl'), statement);

  return {
    admin,
    /** The listening connection is spared, so the server can learn of the fault only from its pool. */
    async expectOutage(fault) {
      await run(`alter role ${role} ${fault}`);
      await run(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
        where usename = '${role}' and query !~* '^(listen|select 1$)'`);
      await server.healthBecomes(503);
      expect(statusCounts(await together(4, goal))).toEqual({ 503: 4 });
    },
    async expectRecovery(cure) {
      await run(`alter role ${role} ${cure}`);
      await server.healthBecomes(200);
      expect(statusCounts(await together(4, goal))).toEqual({ 200: 4 });
      await expect.poll(() => socket.latest(desk.id)).toMatchObject({ homeGoals: 4 });
    },
  };
}

test('a read-only database gives 503 to /health and to writes, and reads go on', async () => {
  const { admin, expectOutage, expectRecovery } = await startWithRole();
  await expectOutage('set default_transaction_read_only = on');
  expect(statusCounts(await together(8, () => admin.send(eventRoutes.list)))).toEqual({ 200: 8 });
  await expectRecovery('reset default_transaction_read_only');
});

test('a database that is out of connections gives 503 until it has some', async () => {
  const { expectOutage, expectRecovery } = await startWithRole();
  await expectOutage('connection limit 0');
  await expectRecovery('connection limit -1');
});

test('with no connection to spare, a write takes the one that reads use', async () => {
  const { url, role, roleUrl } = await seededWithRole();
  const store = await openPostgres(roleUrl);
  await store.db.execute('select');
  await runSql(url, `alter role ${role} connection limit 1`);
  expect(await store.db.transaction((db) => db.$count(matches))).toBe(4);
  await store.close();
});
