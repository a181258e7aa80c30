import { randomUUID } from 'node:crypto';
import { deskRoutes } from '@floodlit/league/desk';
import { officeRoutes } from '@floodlit/league/office';
import { playerRoutes } from '@floodlit/league/players';
import { teamRoutes } from '@floodlit/league/team';
import { expect } from 'vitest';
import { ago } from '../../support/desk';
import { test as base } from '../support';

const test = base
  .extend(
    'recordOf',
    ({ member }) =>
      ({ id }) =>
        member.call(playerRoutes.one, { params: { id } }),
  )
  .extend('finishAndSign', ({ server, league, live }) => async () => {
    const { homeGoals, awayGoals } = await live.whistle('fulltime');
    for (const captain of [league.captain, league.rival]) {
      const body = { decision: 'confirmed', homeGoals, awayGoals };
      await (await server.as(captain)).call(teamRoutes.signOff, { params: { id: live.id }, body });
    }
  });

test('a match counts once it is signed, and a correction shows at once', async ({
  league,
  live,
  member,
  recordOf,
  finishAndSign,
}) => {
  const [ada, ben, cal] = league.home.squad;
  await league.addLineup(live, league.home);
  const goal = await live.goal('home', { playerId: ada.id, assistId: ben.id });
  expect((await recordOf(ada)).gameweeks).toEqual([]);
  expect((await member.call(playerRoutes.leaderboards)).F.goals).toEqual([]);

  await finishAndSign();
  expect(await recordOf(ben)).toMatchObject({
    totals: { appearances: 1, goals: 0, assists: 1, cleanSheets: 1 },
    gameweeks: [
      { matchId: live.id, week: 1, opponentId: league.away.id, outcome: 'W', scored: 1, conceded: 0 },
    ],
  });
  expect(await member.call(playerRoutes.leaderboards)).toMatchObject({
    F: { goals: [{ id: ada.id, rank: 1, total: 1 }], assists: [] },
    M: { goals: [], assists: [{ id: ben.id }], cleanSheets: Array(3).fill({ rank: 1 }) },
  });

  await live.correct(goal, { playerId: cal.id });
  expect((await recordOf(ada)).totals.goals).toBe(0);
  expect((await member.call(playerRoutes.leaderboards)).M.goals).toMatchObject([{ id: cal.id }]);

  await live.remove(goal);
  expect((await recordOf(cal)).gameweeks, 'the changed score is unsigned').toEqual([]);
});

test("a home player's own goal makes it 0–1, and adds nothing to that player's goals", async ({
  league,
  live,
  member,
  recordOf,
  finishAndSign,
}) => {
  await live.record({ type: 'own_goal', clubId: league.away.id, playerId: league.vice.id });
  await finishAndSign();
  expect(await recordOf(league.vice)).toMatchObject({
    totals: { appearances: 1, goals: 0 },
    gameweeks: [{ clubId: league.home.id, outcome: 'L', scored: 0, conceded: 1, ownGoals: 1 }],
  });
  expect((await member.call(playerRoutes.leaderboards)).M.goals).toEqual([]);
});

test('a substitute appears, unless the swap was undone', async ({
  server,
  league,
  live,
  recordOf,
  finishAndSign,
}) => {
  const { starters, bench } = await league.addLineup(live, league.home);
  const captain = await server.as(league.captain);
  const [kept, undone] = bench.map(() => ({ id: live.id, subId: randomUUID() }));
  await captain.call(teamRoutes.swap, { params: kept, body: { offId: starters[1], onId: bench[0] } });
  await captain.call(teamRoutes.swap, { params: undone, body: { offId: starters[2], onId: bench[1] } });
  await captain.call(teamRoutes.undoSwap, { params: undone });
  await finishAndSign();
  expect((await recordOf({ id: bench[0] })).totals).toMatchObject({ appearances: 1, cleanSheets: 0 });
  expect((await recordOf({ id: bench[1] })).totals.appearances).toBe(0);
});

test('a walkover gives its lineup no appearance', async ({ admin, league, recordOf }) => {
  await league.addLineup(league.matchA, league.home);
  const body = { homeGoals: 3, awayGoals: 0, reason: 'Walkover' };
  await admin.call(deskRoutes.award, { params: { id: league.matchA.id }, body });
  expect((await recordOf(league.vice)).totals).toMatchObject({ appearances: 0, cleanSheets: 0 });
});

test('a record survives a transfer, and starts afresh with a new season', async ({
  admin,
  league,
  live,
  recordOf,
  finishAndSign,
}) => {
  const dee = league.home.squad[3];
  await live.goal('home', { playerId: dee.id });
  await finishAndSign();
  await admin.call(officeRoutes.saveMember, {
    params: { id: dee.id },
    body: { ...dee, clubId: league.away.id },
  });
  expect(await recordOf(dee)).toMatchObject({
    clubId: league.away.id,
    gameweeks: [{ clubId: league.home.id, opponentId: league.away.id, outcome: 'W', goals: 1 }],
  });

  await admin.call(officeRoutes.startSeason, { body: { season: '2027/28' } });
  expect(await recordOf(dee)).toMatchObject({ season: '2027/28', totals: { goals: 0 }, gameweeks: [] });
});

test('minutes follow the swaps and a corrected red card, and are unknown without a lineup', async ({
  server,
  league,
  live,
  recordOf,
  finishAndSign,
}) => {
  await live.kickedOff(ago({ minutes: 40 }));
  const { starters, bench } = await league.addLineup(live, league.home);
  const captain = await server.as(league.captain);
  const swap = (offId, onId, minute) =>
    captain.call(teamRoutes.swap, {
      params: { id: live.id, subId: randomUUID() },
      body: { offId, onId, minute },
    });
  await swap(starters[1], bench[0], 5);
  await swap(bench[0], starters[1], 12);
  const red = await live.record({ type: 'red', clubId: league.home.id, playerId: starters[1], minute: 20 });
  await live.goal('away', { playerId: league.rival.id });
  await finishAndSign();
  const minutesOf = async (id) => (await recordOf({ id })).gameweeks.map(({ minutes }) => minutes);
  expect(await minutesOf(bench[0])).toEqual([7]);
  expect(await minutesOf(starters[1])).toEqual([13]);
  expect(await minutesOf(league.rival.id)).toEqual([null]);

  await live.correct(red, { minute: 15 });
  expect(await minutesOf(starters[1])).toEqual([8]);
});
