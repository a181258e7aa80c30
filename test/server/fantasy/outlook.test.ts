import { randomUUID } from 'node:crypto';
import { banRoutes } from '@floodlit/league/bans';
import { fantasyRoutes } from '@floodlit/league/fantasy';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { expect } from 'vitest';
import { skipAhead } from '../support';
import { test } from './game';

test("a week's outlook gives each club its opponents, two or none, rated by the table", async ({
  game,
  league,
  member,
}) => {
  const { home, away } = league;
  await game.move(game.fixtures[3], {
    week: 2,
    scheduledKickoff: addHours(game.fixtures[1].scheduledKickoff, 2).toISOString(),
  });
  expect(Object.keys((await member.call(fantasyRoutes.outlook)).opponents)).toHaveLength(4);

  const desk = await game.kickOff(1);
  await desk.goal('home');
  await game.sign(await desk.whistle('fulltime'));
  const twice = (opponentId, difficulty) =>
    [1, 3].map((index) => ({ matchId: game.fixtures[index].id, opponentId, difficulty }));
  expect(await member.call(fantasyRoutes.outlook)).toEqual({
    week: 2,
    opponents: { [home.id]: twice(away.id, 4), [away.id]: twice(home.id, 5) },
    bannedIds: [],
  });
  const { opponents } = await member.call(fantasyRoutes.outlook, { query: { week: 3 } });
  expect(opponents[home.id]).toMatchObject([{ matchId: game.fixtures[2].id }]);
});

test("a player's next fixtures start with a week that a buyer can still score in", async ({
  game,
  league,
  member,
}) => {
  const weeks = async () =>
    (await member.call(fantasyRoutes.player, { params: { id: game.ashby('Cal') } })).fixtures.map(
      ({ week }) => week,
    );
  await game.move(league.matchB, { scheduledKickoff: addMinutes(new Date(), 1).toISOString() });
  expect(await weeks()).toEqual([1, 2, 3, 4]);
  skipAhead({ minutes: 2 });
  expect(await weeks()).toEqual([2, 3, 4]);
});

test('the summary names the players in doubt, the captain first, and the cost that is waiting', async ({
  game,
  league,
  member,
  admin,
}) => {
  const summary = () => member.call(fantasyRoutes.summary);
  const doubts = async () => (await summary()).team.doubts.map(({ name, doubt }) => `${name}: ${doubt}`);
  for (const match of game.fixtures) await league.addLineup(match, league.home);
  await game.addFixture(5);
  expect(await summary()).toMatchObject({ team: null, deadline: { week: 1 }, weeksLeft: 5 });
  await game.enter({ captainId: game.birch('Fin') });
  for (const week of [1, 2, 3, 4]) {
    expect(await doubts()).toEqual([]);
    await game.sign(await game.play(week));
  }
  expect(await doubts()).toEqual(['Hana Ashby: not_playing', 'Ivo Ashby: not_playing']);

  const idle = league.clubs[2].squad.at(-1);
  await game.change({ transfers: [game.swap('Hana'), { outId: game.ashby('Ivo'), inId: idle.id }] });
  const ban = {
    params: { id: randomUUID() },
    body: { memberId: game.birch('Fin'), matchCount: 1, reason: 'Dissent' },
  };
  await admin.call(banRoutes.save, ban);
  expect(await doubts()).toEqual(['Fin Birch: banned', 'Ivo Cedar: no_match']);
  expect(await summary()).toMatchObject({
    team: { week: 5, waitingCost: 4, latest: { week: 4 } },
    weeksLeft: 1,
  });

  await admin.call(banRoutes.save, { ...ban, body: { ...ban.body, isLifted: true } });
  await game.edit(idle, { status: 'rejected' });
  expect(await doubts()).toEqual(['Ivo Cedar: left']);
});

test('a week has no standings or review until it locks, and no winner until someone has played', async ({
  game,
  member,
}) => {
  const review = () => member.call(fantasyRoutes.review, { params: { week: 1 } });
  const { id } = await game.enter({ viceCaptainId: game.ashby('Gus') });
  expect(await member.refusal(fantasyRoutes.review, { params: { week: 1 } })).toMatchObject({ status: 404 });
  expect(await member.refusal(fantasyRoutes.standings, { query: { week: 1 } })).toMatchObject({
    status: 404,
  });
  const desk = await game.kickOff(1);
  expect(await review()).toMatchObject({ state: 'live', managers: 1, winners: [], bestPlayers: [] });

  await desk.goal('home', { playerId: game.ashby('Cal') });
  expect(await review()).toMatchObject({
    highest: 12,
    winners: [{ teamId: id }],
    bestPlayers: [{ name: 'Cal Ashby', points: 6 }],
  });
  expect((await game.squadIn(1)).flatMap(({ armband }) => armband ?? [])).toEqual(['captain', 'vice']);
});
