import { deskRoutes } from '@floodlit/league/desk';
import { tableRoutes } from '@floodlit/league/table';
import { expect } from 'vitest';
import { test } from './support';

const settle = (admin, { id }, homeGoals, awayGoals) =>
  admin.call(deskRoutes.award, { params: { id }, body: { homeGoals, awayGoals, reason: 'Settled' } });
const rowsFor = async (caller) => (await caller.call(tableRoutes.table)).rows;
const pointsFor = async (caller) => (await rowsFor(caller)).map(({ points }) => points);

test('a result counts from the moment it is signed, and open apps are told', async ({
  admin,
  member,
  live,
}) => {
  await live.goal('away');
  await live.whistle('fulltime');
  expect(await pointsFor(member)).toEqual([0, 0, 0, 0]);

  const socket = await member.watch();
  await settle(admin, live, 1, 2);
  const rows = await rowsFor(member);
  expect(rows[0]).toEqual({
    position: 1,
    clubId: live.away.id,
    adjustment: 0,
    withdrawn: false,
    ...{ played: 1, won: 1, drawn: 0, lost: 0, goalsFor: 2, goalsAgainst: 1, points: 3, form: ['W'] },
  });
  expect(rows[3]).toMatchObject({ clubId: live.home.id, points: 0, form: ['L'] });
  await expect.poll(async () => (await socket.next('league.changed')).stale).toContain('table');

  await settle(admin, live, 2, 2);
  expect(await pointsFor(member)).toEqual([1, 1, 0, 0]);
  await admin.call(deskRoutes.withdrawAward, { params: { id: live.id } });
  expect(await pointsFor(member)).toEqual([0, 0, 0, 0]);
});

test("neither last season's results nor disputed ones count", async ({ league, member }) => {
  const closed = await league.addClosedSeason();
  await league.addMatch({ seasonId: closed.id, status: 'signed', awayGoals: 5 });
  await league.addMatch({ status: 'disputed', awayGoals: 5 });
  expect(await rowsFor(member)).toMatchObject(league.clubs.map(({ id }) => ({ clubId: id, played: 0 })));
});

test("the table's ETag outlasts a goal, but not a signed result", async ({ server, admin, member, live }) => {
  const get = (headers) => fetch(`${server.url}/table`, { headers: { ...member.headers, ...headers } });
  // Without its own cache-control, fetch would add "no-cache" to a conditional request.
  const held = { 'if-none-match': (await get()).headers.get('etag'), 'cache-control': 'max-age=0' };
  await live.goal('home');
  expect((await get(held)).status).toBe(304);
  await settle(admin, live, 1, 0);
  expect((await get(held)).status).toBe(200);
});
