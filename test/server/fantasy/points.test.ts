import { fantasyRoutes, totalPoints } from '@floodlit/league/fantasy';
import { inboxRoutes } from '@floodlit/league/team';
import { registrations } from '@floodlit/server/records/members/tables';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { test } from './game';

test('points move with each goal and correction, and prices only once the result is signed', async ({
  game,
  league,
  member,
  db,
}) => {
  const [cal, gus, hana] = ['Cal', 'Gus', 'Hana'].map(game.ashby);
  await league.addLineup(league.matchA, league.home);
  await db.update(registrations).set({ startingTenths: 125 }).where(eq(registrations.memberId, cal));
  await game.enter();
  await game.change({ chip: 'triple_captain' });
  const desk = await game.kickOff(1);
  const total = async () => (await game.season()).total;
  // Seven appearances, three clean sheets, and the captain's appearance twice more.
  expect(await game.season()).toMatchObject({ total: 30, weeks: [{ state: 'live' }] });

  const socket = await member.watch(desk.id);
  const goal = await desk.goal('home', { playerId: gus });
  expect((await socket.drain()).map(({ type }) => type)).not.toContain('league.changed');
  expect(await total()).toBe(36);
  await desk.correct(goal, { playerId: cal, assistId: gus });
  expect(await total()).toBe(45);
  const conceded = await desk.goal('away');
  expect(await total()).toBe(33);
  await desk.remove(conceded);
  expect((await game.squadIn(1)).find(({ memberId }) => memberId === cal)).toMatchObject({
    points: 18,
    outings: [
      {
        lines: [
          { deed: 'appearance', points: 2 },
          { deed: 'goal', points: 4 },
        ],
      },
    ],
  });

  const result = await desk.whistle('fulltime');
  expect(await game.listing(cal)).toMatchObject({ price: 12.5, form: 0 });
  await game.sign(result);
  expect([await game.listing(cal), await game.listing(hana)]).toMatchObject([
    { price: 12.6, form: 6 },
    { price: 7.9, form: 0 },
  ]);
  expect((await game.team()).sellingPrices).toMatchObject({ [cal]: 12.5, [hana]: 7.9 });
  expect(await member.call(fantasyRoutes.player, { params: { id: cal } })).toMatchObject({
    points: 6,
    played: [{ week: 1, scored: 1, conceded: 0 }],
    fixtures: [{ week: 2 }, { week: 3 }, { week: 4, opponentId: league.away.id }],
  });
});

test('leaving, or changing club or position, moves no points or rank, and a leaver can be sold', async ({
  game,
  league,
  member,
  server,
}) => {
  const [ada, ben] = league.home.squad;
  await league.addLineup(league.matchA, league.home);
  await Promise.all([game.enter(), game.managerOf(await server.as(ada)).enter()]);
  const desk = await game.kickOff(1);
  await desk.goal('home', { playerId: ada.id, assistId: ben.id });
  await game.sign(await desk.whistle('fulltime'));
  await game.sign(await (await game.kickOff(1, league.matchB)).whistle('fulltime'));
  const standings = () => member.call(fantasyRoutes.standings, { query: {} });
  const [before, squad] = [await standings(), await game.squadIn(1)];
  expect(before.rows).toMatchObject([
    { rank: 1, total: 36 },
    { rank: 1, total: 36 },
  ]);

  await game.edit(ada, { status: 'rejected' });
  await game.edit(ben, { role: 'member', position: 'FWD', clubId: league.clubs[2].id });
  expect(await standings()).toEqual(before);
  expect(await game.squadIn(1)).toEqual(squad);
  expect(totalPoints(await game.squadIn(1))).toBe(36);
  expect(await game.listing(ada.id)).toBeUndefined();
  const named = { memberId: ada.id, name: ada.name, hasLeft: true };
  expect((await member.call(fantasyRoutes.market)).leavers).toMatchObject([named]);
  expect(await member.call(fantasyRoutes.player, { params: ada })).toMatchObject({
    ...named,
    points: 7,
    fixtures: [],
  });
  expect(await game.listing(ben.id)).toMatchObject({ clubId: league.clubs[2].id, form: 9 });
  expect(await game.change({ transfers: [game.swap('Dee')] })).toMatchObject({
    sellingPrices: { [ada.id]: 9.5 },
  });
  expect((await game.change({ transfers: [game.swap('Ada')] })).players).not.toContain(ada.id);
  const back = { outId: game.birch('Ada'), inId: ada.id };
  expect(await game.refusalOf({ transfers: [back] })).toMatchObject({ code: 'not_for_sale' });
});

test("correcting a signed match's lineup or positions corrects its points", async ({
  game,
  league,
  admin,
}) => {
  const { starters, bench } = await league.addLineup(league.matchA, league.home);
  await game.enter();
  await game.sign(await game.play(1));
  expect(await game.season()).toMatchObject({ total: 28 });
  await admin.call(inboxRoutes.enterLineup, {
    params: { id: league.matchA.id, clubId: league.home.id },
    body: { starters, bench, version: 1, positions: { [game.ashby('Ben')]: 'FWD' } },
  });
  expect(await game.season()).toMatchObject({ total: 24 });
});

test('the vice-captain takes the multiplier once the captain can no longer appear', async ({
  game,
  league,
}) => {
  const [benched, keeper] = ['Hana', 'Gus'].map(game.ashby);
  const multiplied = async (week) => (await game.squadIn(week)).filter(({ multiplier }) => multiplier > 1);
  for (const match of game.fixtures.slice(0, 2)) await league.addLineup(match, league.home);
  await game.enter({ captainId: benched, viceCaptainId: keeper });
  await game.change({ chip: 'triple_captain' });
  const desk = await game.kickOff(1);
  expect(await multiplied(1)).toMatchObject([{ memberId: benched, points: 0 }]);
  await desk.whistle('fulltime');
  expect(await multiplied(1)).toMatchObject([{ memberId: keeper, multiplier: 3, points: 18 }]);
  expect(await game.season()).toMatchObject({ total: 38 });

  for (const viceCaptainId of [benched, game.birch('Cal')]) {
    expect(await game.refusalOf({ viceCaptainId })).toMatchObject({ status: 409, code: 'bad_vice_captain' });
  }
  expect(await game.change({ captainId: game.ashby('Cal') })).toMatchObject({ viceCaptainId: keeper });
  await game.play(2);
  expect(await multiplied(2)).toMatchObject([{ memberId: game.ashby('Cal'), points: 4 }]);

  const emptying = [{ viceCaptainId: null }, { captainId: keeper }, { transfers: [game.swap('Gus')] }];
  for (const change of emptying) {
    await game.change({ captainId: benched, viceCaptainId: keeper });
    expect(await game.change(change)).toMatchObject({ viceCaptainId: null });
  }
});
