import { createChance } from '@floodlit/dev/sample/chance';
import { FantasyChip, fantasyRoutes, totalPoints } from '@floodlit/league/fantasy';
import { officeRoutes } from '@floodlit/league/office';
import { startingPrices } from '@floodlit/server/features/fantasy/tables';
import { addWeeks } from 'date-fns/addWeeks';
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
  await db.insert(startingPrices).values({ memberId: cal, tenths: 125 });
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

test('a player who leaves or changes club keeps the points earned, and can be sold', async ({
  game,
  league,
  admin,
  member,
  server,
}) => {
  const [ada, ben] = league.home.squad;
  await Promise.all([game.enter(), game.managerOf(await server.as(ada)).enter()]);
  const desk = await game.kickOff(1);
  await desk.goal('home', { playerId: ada.id, assistId: ben.id });
  await game.sign(await desk.whistle('fulltime'));
  const standings = () => member.call(fantasyRoutes.standings, { query: {} });
  expect((await standings()).rows).toMatchObject([
    { rank: 1, total: 12 },
    { rank: 1, total: 12 },
  ]);

  await admin.call(officeRoutes.saveMember, { params: ada, body: { ...ada, status: 'rejected' } });
  await admin.call(officeRoutes.saveMember, {
    params: ben,
    body: { ...ben, role: 'member', clubId: league.clubs[2].id },
  });
  expect(await standings()).toMatchObject({ managers: 1, own: { total: 12 } });
  expect(totalPoints(await game.squadIn(1))).toBe(12);
  expect(await game.listing(ada.id)).toBeUndefined();
  expect(await game.listing(ben.id)).toMatchObject({ clubId: league.clubs[2].id, form: 5 });
  expect(await game.change({ transfers: [game.swap('Dee')] })).toMatchObject({
    sellingPrices: { [ada.id]: 9.5 },
  });
  expect((await game.change({ transfers: [game.swap('Ada')] })).players).not.toContain(ada.id);
});

test('over a seeded 30-week season, totals stay the sum of the weeks and locked squads stand', async ({
  game,
  league,
  member,
}) => {
  const chance = createChance('a fantasy season');
  const everyone = [...league.home.squad, ...league.away.squad].map(({ id }) => id);
  const scorer = () => ({ playerId: chance.pick(league.home.squad).id });
  for (let week = 5; week <= 30; week++) game.fixtures.push(await league.addMatch({ week }));
  await game.enter();
  const [goals, postponed, locked] = [[], [], new Map()];

  for (const match of game.fixtures) {
    const transfers = chance
      .shuffle((await game.team()).players)
      .slice(0, chance.between(0, 2))
      .map((outId) => ({ outId, inId: chance.pick(everyone) }));
    const chip = chance.percent(30) ? chance.pick(FantasyChip.options) : undefined;
    expect([200, 409]).toContain(
      (await member.send(fantasyRoutes.change, await game.asSeen({ transfers, chip }))).status,
    );
    if (match.week % 7 === 0) {
      postponed.push(await game.move(match, { scheduledKickoff: addWeeks(new Date(), 40).toISOString() }));
      continue;
    }
    locked.set(match.week, (await game.team()).players);
    for (const due of [match, ...postponed.splice(0)]) {
      const desk = await game.kickOff(match.week, due);
      goals.push({ desk, id: await desk.goal('home', scorer()) });
      await game.sign(await desk.whistle('fulltime'));
    }
    await game.season();
    const { desk, id } = chance.pick(goals);
    await desk.correct(id, scorer());
    const { total, weeks } = await game.season();
    expect(total).toBe(totalPoints(weeks));
  }

  const { weeks } = await game.season();
  expect(weeks.map(({ week }) => week)).toEqual([...locked.keys()]);
  for (const { week, points, cost } of weeks) {
    const squad = await game.squadIn(week);
    expect(squad.map(({ memberId }) => memberId)).toEqual(locked.get(week));
    expect(squad[0].outings).toHaveLength(week > 1 && week % 7 === 1 ? 2 : 1);
    expect(totalPoints(squad) - cost).toBe(points);
  }
});
