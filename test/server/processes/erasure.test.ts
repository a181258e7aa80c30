import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@floodlit/league/accounts';
import { alertRoutes } from '@floodlit/league/alerts';
import { banRoutes } from '@floodlit/league/bans';
import { deskRoutes } from '@floodlit/league/desk';
import { erasureRoutes } from '@floodlit/league/erasure';
import { fantasyRoutes } from '@floodlit/league/fantasy';
import { matchRoutes, newest } from '@floodlit/league/matches';
import { officeRoutes } from '@floodlit/league/office';
import { playerRoutes } from '@floodlit/league/players';
import { seasonRoutes } from '@floodlit/league/seasons';
import { tableRoutes } from '@floodlit/league/table';
import { uploadRoutes } from '@floodlit/league/uploads';
import sharp from 'sharp';
import { expect } from 'vitest';
import { dumpOf, runSql } from '../../support/postgres';
import { idsOf, touchlineAt } from '../../support/touchline';
import { seededDatabase, startInstance, test } from './fixtures';

const EARLIER = { name: 'Zoë O’Quill', email: 'quill@example.org', memberNo: 'ZQ-7001' };
const TODAY = { name: 'Zoë Xanthe', email: 'zx+league@example.org', memberNo: 'ZQ-7002' };
const TRACES = /Zoë|Quill|Xanthe|zx\+league|ZQ-700|Ada Ashby/gi;
const DESCRIPTIONS = ['name', 'manager', 'photoUrl', 'role', 'hasLeft', 'reason', 'amendedAt'];

test("after an erasure a dump holds nothing of the member's, and no score, table or rank has changed", async ({
  mail,
}) => {
  const { url, league } = await seededDatabase();
  const { captain: zoe, home, away, matchA, oldMatch, nextInArenaA } = league;
  const server = await startInstance(url, { SMTP_URL: mail.url });
  const [admin, own, vice, rival] = await Promise.all(
    [league.admin, zoe, league.vice, league.rival].map((each) => server.as(each)),
  );
  for (const details of [EARLIER, TODAY])
    await admin.call(officeRoutes.saveMember, { params: zoe, body: { ...zoe, ...details } });
  const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const photo = await admin.call(uploadRoutes.setPhoto, { params: zoe, body: new Uint8Array(picture) });
  const players = idsOf([...home.squad, away.squad[1], away.squad[5]]);
  await own.call(fantasyRoutes.enter, { body: { name: 'Xanthe XI', players, captainId: zoe.id } });
  await rival.call(fantasyRoutes.enter, {
    body: { name: 'Zoë Xanthe fans', players, captainId: players[1] },
  });
  await vice.call(alertRoutes.setPrefs, { body: { ...(await vice.call(alertRoutes.prefs)), goalFor: true } });
  await touchlineAt(vice.call, matchA.id).mark([zoe], 'injured', 'Her knee again');
  await touchlineAt(vice.call, matchA.id).mark([league.member], 'unsure', `A lift from Zoë: ${TODAY.email}`);

  const first = await server.kickOff(league.admin, matchA);
  await first.goal('home', { playerId: zoe.id });
  await first.stopPlay("zoë o'quill is hurt");
  await first.whistle('fulltime');
  for (const { call } of [own, rival]) await touchlineAt(call, matchA.id).confirm();
  await (await server.kickOff(league.admin, nextInArenaA)).whistle('fulltime');
  await touchlineAt(rival.call, nextInArenaA.id).dispute('Xanthe handled it');
  const reason = 'ZOË XANTHE (ZQ-7001) was not registered';
  await admin.call(deskRoutes.award, { params: league.matchB, body: { homeGoals: 3, awayGoals: 0, reason } });
  await admin.call(officeRoutes.saveAdjustment, {
    params: { id: randomUUID() },
    body: { clubId: home.id, points: -1, reason },
  });
  await admin.call(banRoutes.save, {
    params: { id: randomUUID() },
    body: { memberId: zoe.id, matchCount: 1, reason: 'Spitting' },
  });
  const draft = await admin.call(officeRoutes.startSeason, { body: { season: '2027/28', draft: true } });
  await admin.call(officeRoutes.changeMembers, {
    query: { season: draft.id },
    body: { action: 'move', memberIds: [zoe.id], clubId: away.id },
  });
  await own.call(erasureRoutes.request);
  await own.call(accountRoutes.requestCode, { body: { email: TODAY.email } });
  const rowsAbout = async (table) =>
    (await runSql(url, `select from ${table} t where t::text like '%${zoe.id}%'`)).rowCount;
  await expect.poll(() => rowsAbout('link_codes')).toBe(1);

  const data = await admin.call(erasureRoutes.memberData, { params: zoe });
  expect(data).toMatchObject({
    member: TODAY,
    photo: expect.stringMatching(/^data:image/),
    records: {
      notes: [{ note: 'Her knee again' }],
      bans: [{ reason: 'Spitting' }],
      fantasyTeams: [{ name: 'Xanthe XI' }],
      goalsAndCards: [{ type: 'goal' }, { type: 'goal' }],
    },
    names: { [matchA.id]: 'Week 1: Ashby v Birch' },
  });
  expect(JSON.stringify(data)).not.toMatch(new RegExp(`argon2|${league.vice.email}`));

  const standings = async () =>
    JSON.stringify(
      await Promise.all([
        rival.call(tableRoutes.table),
        rival.call(playerRoutes.leaderboards),
        rival.call(playerRoutes.honours),
        rival.call(fantasyRoutes.standings),
      ]),
      (field, value) => (DESCRIPTIONS.includes(field) ? undefined : value),
      1,
    );
  const amendedAt = async () => (await rival.call(seasonRoutes.list)).seasons[1].amendedAt;
  const readOld = () => rival.call(matchRoutes.one, { params: oldMatch });
  const before = { standings: await standings(), amendedAt: await amendedAt(), old: await readOld() };
  const others = [zoe.email, zoe.memberNo, photo.url, 'Her knee', 'Spitting', "· Xanthe 1'"];
  const dumpBefore = await dumpOf(url);
  expect(others.filter((text) => dumpBefore.includes(text))).toEqual(others);

  await admin.call(erasureRoutes.erase, { params: zoe });

  const dump = await dumpOf(url);
  expect(dump.split('\n').filter((line) => line.match(TRACES))).toEqual([]);
  expect(others.filter((text) => dump.includes(text))).toEqual([]);
  for (const kept of ['Former member handled it', "Ashby 1–0 Birch · 1'", 'Ada Birch'])
    expect(dump.includes(kept), kept).toBe(true);
  for (const table of [
    'pgboss.job',
    'link_codes',
    'sessions',
    'passwords',
    'erasure_requests',
    'photos',
    `(select * from registrations where season_id = '${draft.id}')`,
  ])
    expect(await rowsAbout(table), table).toBe(0);
  expect(await standings()).toEqual(before.standings);
  expect(await amendedAt()).not.toBe(before.amendedAt);
  expect(newest(before.old, await readOld())).toMatchObject({
    homeGoals: 1,
    events: [{ playerName: 'Former member' }],
  });
  expect(await own.refusal(accountRoutes.me)).toMatchObject({ status: 401 });
});
