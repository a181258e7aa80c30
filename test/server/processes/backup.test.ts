import { accountRoutes } from '@floodlit/league/accounts';
import { matchRoutes, newest } from '@floodlit/league/matches';
import { expect } from 'vitest';
import { backUp, runSql } from '../../support/postgres';
import { callerAt } from '../support';
import { seededDatabase, startInstance, test } from './fixtures';

const refresh = ({ anyone }, { refreshToken }) =>
  anyone.call(accountRoutes.refresh, { body: { refreshToken } });

/** Backs up at 1–0, then plays on to 2–0, which is what phones hold. */
async function playPastBackup() {
  const { url, league } = await seededDatabase();
  const server = await startInstance(url);
  const member = await server.as(league.member);
  const desk = await server.kickOff(league.admin, league.matchA);
  await desk.goal('home');
  const restore = await backUp(url);
  await desk.goal('home');
  return { url, league, server, member, restore, held: await desk.snapshot() };
}

test('a restored backup outranks what phones hold, and signs nobody out', async () => {
  const { url, server, member, restore, held } = await playPastBackup();
  const rotated = await refresh(server, await refresh(server, member));
  server.process.kill();
  await server.process;
  await restore();

  const restarted = await startInstance(url);
  const { accessToken } = await refresh(restarted, rotated);
  const { live } = await callerAt(restarted.url, accessToken).call(matchRoutes.matchday);
  expect(newest(held, live[0])).toMatchObject({ homeGoals: 1 });
});

test('so does one restored under a running server, which forgets a match that the backup lacks', async () => {
  const { url, league, server, member, restore, held } = await playPastBackup();
  const { rows } = await runSql(
    url,
    "update matches set id = gen_random_uuid() where arena = 'B' returning id",
  );
  await server.kickOff(league.admin, rows[0]);
  const socket = await member.watch(held.id);

  await restore();
  await expect.poll(() => newest(held, socket.latest(held.id) ?? held)).toMatchObject({ homeGoals: 1 });
  expect(Object.keys((await socket.ping()).revs)).toEqual([held.id]);
  expect(await member.call(matchRoutes.matchday)).toMatchObject({ live: [{ homeGoals: 1 }] });
});
