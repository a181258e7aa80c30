import { accountRoutes } from '@floodlit/league/accounts';
import { clubRoutes } from '@floodlit/league/clubs';
import { CLOSE_CODES } from '@floodlit/league/live';
import { matchRoutes } from '@floodlit/league/matches';
import { officeRoutes } from '@floodlit/league/office';
import { seasonRoutes } from '@floodlit/league/seasons';
import { expect } from 'vitest';
import { idsOf } from '../../support/touchline';
import { FIXTURES, MEMBERS } from '../imports/support';
import { ago, SEASON } from '../support';
import { nameOf, ROUTES } from '../support/routes';
import { inSeason, refused, test } from './fixtures';

const clubsIn = async (caller, season?) => (await caller.call(clubRoutes.list, inSeason(season))).clubs;

/** A draft with a new club, a new member, a fixture and a result. */
async function draftWithElm(office, returning?) {
  const draft = await office.startSeason({ draft: true, ...returning });
  await office.import('clubs', ['name,short_name', 'Elm,ELM'], draft);
  await office.import('members', [MEMBERS, 'Eve Elm,eve@example.com,F,Elm,GK'], draft);
  await office.import(
    'fixtures',
    [
      FIXTURES,
      `1,${ago({ weeks: 1 }).slice(0, 10)},19:00,A,Ashby,Elm,1,0`,
      `2,${ago({ weeks: -1 }).slice(0, 10)},19:00,A,Ashby,Elm`,
    ],
    draft,
  );
  return draft;
}

test('nothing of a draft reaches a member', async ({ office, admin, captain }) => {
  const draft = await draftWithElm(office);
  const { matches } = await admin.call(matchRoutes.list, inSeason(draft));
  const elm = await admin.call(clubRoutes.one, { params: { id: matches[0].awayId }, ...inSeason(draft) });
  const ids = idsOf([draft, ...matches, elm, ...elm.squad]);
  const seen = [];
  for (const route of ROUTES.filter(({ method, access }) => method === 'GET' && access !== 'admin')) {
    for (const id of route.params ? ids : [null]) {
      const params = { id, week: 1 };
      seen.push(await captain.send(route, { params }));
      if (!route.query?.shape.season) continue;
      expect(await captain.refusal(route, { params, ...inSeason(draft) }), nameOf(route)).toMatchObject({
        status: 404,
      });
    }
  }
  const socket = await captain.watch();
  socket.send({ type: 'subscribe', matchIds: idsOf(matches) });
  await office.import(
    'fixtures',
    [FIXTURES, '2,2090-09-14,20:00,B,Ashby,Elm', '3,2090-09-21,20:00,B,Ashby,Elm'],
    draft,
  );
  await captain.call(matchRoutes.matchday);
  const text = JSON.stringify([seen, await socket.drain()]);
  expect([...ids, draft.name, 'Elm'].filter((secret) => text.includes(secret))).toEqual([]);
});

test('opening a draft brings in its clubs, members and rules, and nobody else', async ({
  office,
  admin,
  member,
  rival,
  league,
}) => {
  const draft = await draftWithElm(office, {
    clubIds: idsOf([league.home, league.away]),
    memberIds: idsOf(league.home.squad),
  });
  await admin.call(officeRoutes.saveClub, {
    params: league.home,
    ...inSeason(draft),
    body: { name: 'Ashby Town', shortName: 'AT' },
  });
  await office.changeRules({ startersCount: 5, periodMinutes: 20 }, draft);
  const socket = await rival.watch();
  expect(await office.open(draft)).toEqual(await office.open(draft));

  expect((await member.call(seasonRoutes.list)).seasons).toMatchObject([
    { id: draft.id, state: 'current' },
    { name: SEASON, state: 'closed' },
  ]);
  expect(await clubsIn(member)).toMatchObject([
    { id: league.home.id, name: 'Ashby Town' },
    { name: 'Birch' },
    { name: 'Elm' },
  ]);
  expect(await clubsIn(member, league.season)).toMatchObject(league.clubs.map(({ name }) => ({ name })));
  expect((await member.call(accountRoutes.me)).league).toMatchObject({ startersCount: 5 });
  expect(await admin.call(officeRoutes.rules, inSeason(league.season))).toMatchObject({ startersCount: 7 });
  expect((await member.call(matchRoutes.matchday)).upcoming).toMatchObject([{ week: 2, periodMinutes: 20 }]);

  expect(await socket.closed).toBe(CLOSE_CODES.notApproved);
  expect(await rival.call(accountRoutes.me)).toMatchObject({
    member: { status: 'approved', clubId: null, formerClubId: league.away.id, season: SEASON },
    league: null,
  });
  expect(await rival.refusal(clubRoutes.list)).toMatchObject(refused('not_approved', 403));
  await office.edit(league.rival, { clubId: league.away.id });
  expect(await clubsIn(rival)).toHaveLength(3);
});

test('a club and its members return as they were after a season away', async ({
  office,
  admin,
  league: { home, away, rival, clubs },
}) => {
  await office.startSeason({ clubIds: [home.id] });
  const draft = await office.startSeason({ season: '2028/29', draft: true });
  const change = (body) => admin.call(officeRoutes.setReturning, { params: draft, body });
  await change({ add: { clubIds: [away.id], memberIds: [rival.id] }, remove: { clubIds: [home.id] } });
  await office.import('clubs', ['name,short_name', 'CEDAR,'], draft);
  await admin.call(officeRoutes.saveClub, {
    params: clubs[3],
    ...inSeason(draft),
    body: { name: 'Dover', shortName: 'DOV' },
  });
  expect(await clubsIn(admin, draft)).toMatchObject(clubs.slice(1).map(({ squad, ...club }) => club));
  expect(await office.member(rival, draft)).toEqual({ ...rival, role: 'member', season: draft.name });
  expect(await office.member(home.squad[0])).toMatchObject({ clubId: home.id, role: 'captain' });

  await change({ remove: { memberIds: [rival.id] } });
  expect(await office.member(rival, draft)).toMatchObject({ clubId: null });
});

test('a draft follows the current season, except where the admin has chosen otherwise', async ({
  office,
  league: { home, away, clubs, rival, pending },
  side,
}) => {
  const draft = await office.startSeason({ draft: true });
  await office.edit(side.dee, { clubId: clubs[2].id }, draft);
  await office.edit(side.eli, { position: 'GK' }, draft);
  await office.edit(away.squad[3], { role: 'captain' }, draft);
  expect(await office.member(side.dee)).toEqual(side.dee);
  expect(await office.member(rival)).toEqual(rival);

  for (const [player, today, nextSeason] of [
    [side.cal, { clubId: away.id }, { clubId: away.id }],
    [side.fin, { clubId: null }, { clubId: null }],
    [side.gus, { position: 'DEF' }, { position: 'DEF' }],
    [side.ben, { role: 'captain' }, { role: 'captain' }],
    [side.dee, { clubId: away.id }, { clubId: clubs[2].id }],
    [side.eli, { position: 'FWD' }, { position: 'GK' }],
    [away.squad[2], { role: 'captain' }, { role: 'member' }],
  ]) {
    await office.edit(player, today);
    expect(await office.member(player, draft), player.name).toMatchObject(nextSeason);
  }
  await office.edit(pending, { status: 'approved' });
  await office.edit(side.ivo, { status: 'rejected' });
  await office.open(draft);
  expect((await office.squadOf(home)).map(({ name, role }) => `${name} ${role}`)).toEqual([
    ...['Ada Ashby member', 'Ben Ashby captain', 'Eli Ashby member', 'Gus Ashby member', 'Hana Ashby member'],
    `${pending.name} member`,
  ]);
});

test("next season's list takes nobody's approval or grant away today", async ({ office, league }) => {
  const draft = await office.startSeason({ draft: true });
  await expect(
    office.import('members', [MEMBERS, `,${league.member.email},,,,,pending`], draft),
  ).rejects.toThrow('This would lock Cal Ashby out of the current season.');
  await office.import('members', [MEMBERS, `,${league.admin.email},F,Ashby,GK,member`], draft);
  expect(await office.member(league.admin)).toEqual(league.admin);
});

test('there is one draft at a time, which can be discarded whatever it holds', async ({
  office,
  admin,
  league,
}) => {
  const draft = await draftWithElm(office);
  expect(await office.startSeason({ draft: true })).toEqual(draft);
  expect(await admin.refusal(officeRoutes.startSeason, { body: { season: 'Summer' } })).toMatchObject(
    refused('draft_exists'),
  );
  expect(await admin.refusal(officeRoutes.discardDraft, { params: league.season })).toMatchObject(
    refused('not_a_draft'),
  );

  await admin.call(officeRoutes.discardDraft, { params: draft });
  expect((await admin.call(seasonRoutes.list)).seasons).toMatchObject([{ name: SEASON }]);
  expect(await office.member(league.captain)).toEqual(league.captain);
  expect(await clubsIn(admin, await office.startSeason({ draft: true }))).toHaveLength(4);
});
