import { accountRoutes } from '@floodlit/league/accounts';
import { matchRoutes, newest } from '@floodlit/league/matches';
import { officeRoutes } from '@floodlit/league/office';
import { expect } from 'vitest';
import { backUp, runSql } from '../../support/postgres';
import { callerAt } from '../support';
import { seededDatabase, startInstance, test } from './fixtures';

const refresh = ({ anyone }, { refreshToken }) =>
  anyone.call(accountRoutes.refresh, { body: { refreshToken } });

/** Backs up at 1–0, then plays on to 2–0 and renames a closed season's scorer, which is what phones hold. */
async function playPastBackup() {
  const { url, league } = await seededDatabase();
  const server = await startInstance(url);
  const member = await server.as(league.member);
  const desk = await server.kickOff(league.admin, league.matchA);
  await desk.goal('home');
  const restore = await backUp(url);
  await desk.goal('home');
  const admin = await server.as(league.admin);
  const body = { ...league.captain, name: 'Ada Renamed' };
  await admin.call(officeRoutes.saveMember, { params: league.captain, body });
  const heldOld = await member.call(matchRoutes.one, { params: league.oldMatch });
  expect(heldOld.events).toMatchObject([{ playerName: body.name }]);

  const oldScorerSeenBy = async (caller) =>
    newest(heldOld, await caller.call(matchRoutes.one, { params: heldOld })).events[0].playerName;
  return { url, league, server, member, restore, oldScorerSeenBy, held: await desk.snapshot() };
}

test('a restored backup outranks what phones hold, and signs nobody out', async () => {
  const { url, league, server, member, restore, held, oldScorerSeenBy } = await playPastBackup();
  const rotated = await refresh(server, await refresh(server, member));
  server.process.kill();
  await server.process;
  await restore();

  const restarted = await startInstance(url);
  const { accessToken } = await refresh(restarted, rotated);
  const caller = callerAt(restarted.url, accessToken);
  const { live } = await caller.call(matchRoutes.matchday);
  expect(newest(held, live[0])).toMatchObject({ homeGoals: 1 });
  expect(await oldScorerSeenBy(caller)).toBe(league.captain.name);
});

test('so does one restored under a running server, which forgets a match that the backup lacks', async () => {
  const { url, league, server, member, restore, held, oldScorerSeenBy } = await playPastBackup();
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
  expect(await oldScorerSeenBy(member)).toBe(league.captain.name);
});
