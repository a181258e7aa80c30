import { accountRoutes } from '@floodlit/league/accounts';
import { CLOSE_CODES } from '@floodlit/league/live';
import { matchRoutes } from '@floodlit/league/matches';
import { openPostgres } from '@floodlit/server/platform/database/postgres';
import { matches } from '@floodlit/server/records/matches/tables';
import { expect, onTestFinished } from 'vitest';
import { startPostgres } from '../../support/postgres';
import { together } from '../support';
import {
  faultyLinkTo,
  holdLock,
  scoreUntilFailure,
  seededDatabase,
  startInstance,
  test,
  waitingForLocks,
} from './fixtures';

test('the server rides out a database restart and a crash, and keeps its sockets', async () => {
  const cluster = await startPostgres({ fsync: 'off' });
  onTestFinished(cluster.stop);
  const { url, league } = await seededDatabase(cluster.url);
  const server = await startInstance(url);
  const desk = await server.kickOff(league.admin, league.matchA);
  const member = await server.as(league.member);
  const socket = await member.watch(desk.id);

  for (const how of ['clean', 'crash']) {
    const acknowledged = await scoreUntilFailure(desk, () => cluster.halt(how));
    await server.healthBecomes(503);
    // A 4xx here would sign every phone out.
    const refresh = await server.anyone.refusal(accountRoutes.refresh, {
      body: { refreshToken: member.refreshToken },
    });
    expect(refresh.status).toBeGreaterThanOrEqual(500);
    expect((await member.refusal(matchRoutes.matchday)).status).toBeGreaterThanOrEqual(500);

    await cluster.resume();
    await server.healthBecomes(200);
    acknowledged.push(await desk.goal('away'));
    await expect
      .poll(() => socket.latest(desk.id).events.map(({ id }) => id))
      .toEqual(expect.arrayContaining(acknowledged));
  }
});

/** Two instances, of which `remote` reaches the database through a link that can fail. */
async function startPairWithLink() {
  const { url, league } = await seededDatabase();
  const link = await faultyLinkTo(url);
  const [near, remote] = await Promise.all([startInstance(url), startInstance(link.url)]);
  return { url, league, link, near, remote, desk: await near.kickOff(league.admin, league.matchA) };
}

test.for(['cut', 'stall'])('an instance catches up on writes made during a %s of its link', async (fault) => {
  const { league, link, near, remote, desk } = await startPairWithLink();
  const [member, leaver] = await Promise.all([remote.as(league.member), remote.as(league.vice)]);
  const [socket, leaverSocket] = await Promise.all([member.watch(desk.id), leaver.watch()]);
  await member.call(matchRoutes.matchday);

  link[fault]();
  await desk.goal('home');
  await desk.whistle('fulltime');
  await near.anyone.call(accountRoutes.signOut, { body: { refreshToken: leaver.refreshToken } });
  await remote.healthBecomes(503);
  link.restore();

  const result = { status: 'fulltime', homeGoals: 1 };
  await expect.poll(() => socket.latest(desk.id)).toMatchObject(result);
  expect((await socket.next('league.changed')).stale).toContain('fixtures');
  expect(await member.call(matchRoutes.matchday)).toMatchObject({ live: [], recent: [result] });
  expect(await leaverSocket.closed).toBe(CLOSE_CODES.sessionEnded);
});

test('connections that die as a transaction begins are not lost to the pool', async () => {
  const link = await faultyLinkTo((await seededDatabase()).url);
  const store = await openPostgres(link.url);
  const countMatches = () => store.db.transaction((db) => db.$count(matches));
  await together(10, countMatches);

  link.cut();
  await together(10, () => expect(countMatches()).rejects.toThrow());
  link.restore();
  expect(await countMatches()).toBe(4);
  await store.close();
});

test('a write gets a connection while reads hold all of theirs', async () => {
  const { url } = await seededDatabase();
  const store = await openPostgres(url);
  const release = await holdLock(url, 'lock table clubs');
  const reads = together(20, async () => store.db.execute('select from clubs'));
  await waitingForLocks(url).toBe(8);

  expect(await store.db.transaction((db) => db.$count(matches))).toBe(4);
  await release();
  await reads;
  await store.close();
});

test("an instance cut off in mid-write doesn't keep the match from the other", async () => {
  const { url, league, link, remote, desk } = await startPairWithLink();
  const remoteDesk = await remote.kickOff(league.deputy, league.matchA);
  // Holding the row makes the remote write wait at a known step, and take the lock only once it is cut off.
  const release = await holdLock(url, 'select from matches for update');
  void remoteDesk.goal('away').catch(() => {});
  await waitingForLocks(url).toBe(1);
  link.stall();
  await release();
  await waitingForLocks(url).toBe(0);

  await expect.poll(() => desk.goal('home')).toBeDefined();
  expect(await desk.snapshot()).toMatchObject({ homeGoals: 1, awayGoals: 0 });
});
