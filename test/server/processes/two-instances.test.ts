import { accountRoutes } from '@floodlit/league/accounts';
import { deskRoutes } from '@floodlit/league/desk';
import { CLOSE_CODES } from '@floodlit/league/live';
import { matchRoutes } from '@floodlit/league/matches';
import { QUEUE } from '@floodlit/server/platform/jobs/queue';
import { expect, inject } from 'vitest';
import { createDatabase, runSql } from '../../support/postgres';
import { callerAt, statusCounts, together } from '../support';
import { migratedDatabase } from '../support/engine';
import {
  holdLock,
  scoreUntilFailure,
  seededDatabase,
  startInstance,
  test,
  waitingForLocks,
} from './fixtures';

async function startPair() {
  const { url, league } = await seededDatabase();
  const [first, second] = await together(2, () => startInstance(url));
  return { url, league, first, second };
}

test('instances that start together on an empty database all come up', async () => {
  const url = await createDatabase(inject('clusterUrl'));
  await together(3, async () => (await startInstance(url)).healthBecomes(200));
});

test('so do two that create the job queue in the same instant', async () => {
  const url = await migratedDatabase();
  const earlier = await startInstance(url);
  earlier.process.kill();
  await earlier.process;
  await runSql(url, `select pgboss.delete_queue('${QUEUE}')`);

  // The lock stops the first halfway through creating the queue, until the second has begun.
  const release = await holdLock(url, 'lock table pgboss.job');
  const starting = together(2, () => startInstance(url));
  await waitingForLocks(url).toBe(2);
  await release();
  for (const instance of await starting) await instance.healthBecomes(200);
});

test("a write on one instance reaches the other's sockets, reads and sessions", async () => {
  const { league, first, second } = await startPair();
  const [member, captain] = await Promise.all([second.as(league.member), second.as(league.captain)]);
  const [socket, captainSocket] = await Promise.all([member.watch(league.matchA.id), captain.watch()]);
  expect(await member.call(matchRoutes.matchday)).toMatchObject({ live: [] });

  const desk = await first.kickOff(league.admin, league.matchA);
  const id = await desk.goal('home');
  const snapshot = await desk.snapshot();
  expect(await socket.next('match.event')).toMatchObject({ event: { id } });
  expect(socket.latest(desk.id)).toMatchObject(snapshot);
  expect(await member.call(matchRoutes.matchday)).toMatchObject({ live: [snapshot] });

  await first.anyone.call(accountRoutes.signOut, { body: { refreshToken: member.refreshToken } });
  expect(await socket.closed).toBe(CLOSE_CODES.sessionEnded);
  expect(await member.refusal(matchRoutes.matchday)).toMatchObject({ status: 401 });

  const admin = await first.as(league.admin);
  await admin.call(accountRoutes.setStatus, { params: league.captain, body: { status: 'rejected' } });
  expect(await captainSocket.closed).toBe(CLOSE_CODES.notApproved);
  expect(await captain.refusal(matchRoutes.matchday)).toMatchObject({ status: 403 });
});

test('two admins recording at once lose nothing', async () => {
  const { league, first, second } = await startPair();
  const desks = [
    await first.kickOff(league.admin, league.matchA),
    await second.kickOff(league.deputy, league.matchA),
  ];
  const sockets = await Promise.all(
    [first, second].map(async ({ as }) => (await as(league.member)).watch(league.matchA.id)),
  );

  const ids = await together(40, (index) => desks[index % 2].goal(index % 4 ? 'home' : 'away'));
  const snapshot = await desks[0].snapshot();
  expect(snapshot).toMatchObject({ homeGoals: 30, awayGoals: 10 });
  for (const socket of sockets) {
    const announced = [];
    while (announced.length < ids.length) announced.push((await socket.next('match.event')).event.id);
    expect(announced.sort()).toEqual(ids.sort());
    expect(socket.latest(snapshot.id)).toMatchObject(snapshot);
  }
});

test('of two kick-offs racing for one arena, one wins', async () => {
  const { league, first, second } = await startPair();
  const admins = [await first.as(league.admin), await second.as(league.deputy)];
  const ids = [league.matchA.id, league.nextInArenaA.id];
  for (let round = 0; round < 20; round++) {
    const answers = await together(2, (side) =>
      admins[side].send(deskRoutes.setStatus, { params: { id: ids[side] }, body: { status: 'live' } }),
    );
    expect(statusCounts(answers)).toEqual({ 200: 1, 409: 1 });
    for (const id of ids)
      await admins[0].call(deskRoutes.undoWhistle, { params: { id, whistle: 'kickoff' } });
  }
});

test('killing either instance loses no acknowledged write, and no session', async () => {
  const { url, league, first, second } = await startPair();
  const { accessToken } = await first.as(league.member);

  async function killWhileScoring(victim, survivor) {
    const member = callerAt(survivor.url, accessToken);
    const socket = await member.watch(league.matchA.id);
    const desk = await victim.kickOff(league.admin, league.matchA);
    const acknowledged = await scoreUntilFailure(desk, () => victim.process.kill('SIGKILL'));

    const relief = await survivor.kickOff(league.admin, league.matchA);
    acknowledged.push(await relief.goal('home'));
    const snapshot = await relief.snapshot();
    expect(snapshot.events.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
    expect(snapshot.homeGoals).toBe(snapshot.events.length);
    await expect.poll(() => socket.latest(desk.id)).toMatchObject(snapshot);
  }
  await killWhileScoring(first, second);
  await killWhileScoring(second, await startInstance(url));
});
