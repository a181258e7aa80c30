import { randomUUID } from 'node:crypto';
import { clubRoutes } from '@floodlit/league/clubs';
import { deskRoutes } from '@floodlit/league/desk';
import { healthRoutes } from '@floodlit/league/health';
import { matchRoutes } from '@floodlit/league/matches';
import { expect } from 'vitest';
import { test } from './support';

const namesOf = (rows) => rows.map(({ name }) => name);

test('the server says that it is ready, and sends / to the app', async ({ server }) => {
  expect(await server.anyone.call(healthRoutes.check)).toEqual({ ok: true });
  expect((await fetch(server.url, { redirect: 'manual' })).headers.get('location')).toBe('/app/');
});

test('clubs and squads come by name', async ({ member, league }) => {
  await league.addClub('Åbbey');
  expect(namesOf((await member.call(clubRoutes.list)).clubs)).toEqual(['Åbbey', ...namesOf(league.clubs)]);
  const { squad } = await member.call(clubRoutes.one, { params: league.home });
  expect(namesOf(squad)).toEqual(namesOf(league.home.squad));
});

test("lists hold one season's matches only", async ({ member, league }) => {
  const closed = await league.addClosedSeason('2019/20');
  const old = await league.addMatch({ seasonId: closed.id, scheduledKickoff: '2019-09-05T18:00:00Z' });
  const thisSeason = [{ id: league.matchA.id }, { id: league.matchB.id }];
  expect(await member.call(matchRoutes.list, { query: {} })).toMatchObject({ matches: thisSeason });
  expect(await member.call(matchRoutes.matchday)).toMatchObject({ upcoming: thisSeason });
  expect(await member.call(matchRoutes.one, { params: old })).toMatchObject({ season: '2019/20' });
  expect(await member.call(matchRoutes.list, { query: { season: closed.id } })).toMatchObject({
    matches: [{ id: old.id }],
  });
});

test('every read shows a write as soon as it is answered', async ({ member, live, scheduled }) => {
  const matchday = () => member.call(matchRoutes.matchday);
  const listed = async () => (await member.call(matchRoutes.list, { query: { week: 1 } })).matches[0];
  for (const write of [() => live.goal('home'), () => live.whistle('halftime'), () => live.whistle('live')]) {
    await Promise.all([matchday(), listed(), write()]);
    const { events, ruledOut, ...match } = await live.snapshot();
    expect(await matchday()).toMatchObject({
      live: [{ ...match, events }],
      upcoming: [{ id: scheduled.id }],
    });
    expect(await listed()).toEqual(match);
  }
  await live.whistle('fulltime');
  expect(await matchday()).toMatchObject({ live: [], recent: [{ id: live.id, homeGoals: 1 }] });
});

test('an unchanged read costs a 304, and still needs a token', async ({ server, member, live }) => {
  const read = (headers) => fetch(`${server.url}/matchday`, { headers, cache: 'no-cache' });
  const held = { 'if-none-match': (await read(member.headers)).headers.get('etag') };
  expect((await read({ ...held, ...member.headers })).status).toBe(304);
  expect((await read(held)).status).toBe(401);
  await live.goal('home');
  expect((await read({ ...held, ...member.headers })).status).toBe(200);
});

test('lineups come with their players, and lock at kick-off', async ({ member, admin, league }) => {
  const sheet = await league.addLineup(league.matchA, league.home);
  const read = () => member.call(matchRoutes.lineups, { params: league.matchA });
  const { lineups, players } = await read();
  expect(lineups).toMatchObject([{ ...sheet, locked: false }]);
  expect(namesOf(players)).toEqual(namesOf(league.home.squad));
  await admin.call(deskRoutes.setStatus, { params: league.matchA, body: { status: 'live' } });
  expect(await read()).toMatchObject({ lineups: [{ locked: true }] });
});

test('an unknown id, page or week gets a plain refusal', async ({ member }) => {
  for (const route of [clubRoutes.one, matchRoutes.one, matchRoutes.lineups]) {
    expect(await member.refusal(route, { params: { id: randomUUID() } })).toMatchObject({ status: 404 });
    expect(await member.refusal(route, { params: { id: "1' or '\0" } })).toMatchObject({ status: 400 });
  }
  for (const week of ['next', '', '0', '1.5', '1e99']) {
    expect((await member.refusal(matchRoutes.list, { query: { week } })).message).toMatch('The week must be');
  }
  expect(await member.refusal({ method: 'GET', path: '/nowhere' })).toMatchObject({ status: 404 });
  expect(await member.refusal({ method: 'GET', path: '/matches/%E0%A4%A' })).toMatchObject({ status: 400 });
});
