import { erasureRoutes } from '@floodlit/league/erasure';
import { fantasyRoutes } from '@floodlit/league/fantasy';
import { expect } from 'vitest';
import { statusCounts } from '../support';
import { test } from './game';

const TAKEN = { status: 409, code: 'name_taken' };

test("a team's name is visible and its own", async ({ game, admin, member }) => {
  await game.enter({ name: ' Late  Tackle' });
  const enter = (name) => admin.send(fantasyRoutes.enter, { body: { ...game.pick, name } });
  for (const name of [' ', '\u200b\u3164']) expect((await enter(name)).status).toBe(400);
  for (const name of ['Late Tackle', 'LATETACKLE', 'late\u200b tackle'])
    expect(await admin.refusal(fantasyRoutes.enter, { body: { ...game.pick, name } })).toMatchObject(TAKEN);

  const rival = game.managerOf(admin);
  const before = await rival.enter({ name: 'Early Bath' });
  expect(await rival.refusalOf({ name: 'late tackle', transfers: [game.swap('Ada')] })).toMatchObject(TAKEN);
  expect(await rival.team()).toEqual(before);

  expect(await game.change({ name: 'LATE TACKLE' })).toMatchObject({ name: 'LATE TACKLE' });
  await game.change({ name: 'Fresh Start' });
  await rival.change({ name: 'Late Tackle' });
  const { rows } = await member.call(fantasyRoutes.standings, { query: {} });
  expect(rows.map(({ name }) => name).sort()).toEqual(['Fresh Start', 'Late Tackle']);
});

test('of managers who ask for a name at once one gets it, and those who ask for none get one each', async ({
  game,
  server,
  league,
}) => {
  const callers = await Promise.all(league.home.squad.slice(0, 5).map((player) => server.as(player)));
  const answers = await Promise.all(
    callers.map((caller) => caller.send(fantasyRoutes.enter, { body: { ...game.pick, name: 'Ashby FC' } })),
  );
  expect(statusCounts(answers)).toEqual({ 200: 1, 409: 4 });
  const refused = callers.filter((_, index) => answers[index].status === 409);
  const teams = await Promise.all(refused.map((caller) => game.managerOf(caller).enter()));
  expect(teams.map(({ name }) => name).sort()).toEqual([2, 3, 4, 5].map((number) => `Ashby FC ${number}`));
});

test("an erased member's name goes from a team that the standings have already shown", async ({
  game,
  admin,
  member,
  league,
}) => {
  const names = async () => (await member.call(fantasyRoutes.standings)).rows.map(({ name }) => name);
  await game.enter({ name: `${league.captain.name} fans` });
  expect(await names()).toEqual([`${league.captain.name} fans`]);
  await admin.call(erasureRoutes.erase, { params: league.captain });
  expect(await names()).toEqual(['Former member fans']);
});
