import { deskRoutes } from '@floodlit/league/desk';
import { fantasyRoutes } from '@floodlit/league/fantasy';
import { matches } from '@floodlit/server/records/matches/tables';
import { addMinutes } from 'date-fns/addMinutes';
import { addWeeks } from 'date-fns/addWeeks';
import { expect } from 'vitest';
import { openDesk, skipAhead } from '../support';
import { test } from './game';

const inWeeks = (weeks) => ({ scheduledKickoff: addWeeks(new Date(), weeks).toISOString() });

test('a scheduled kick-off locks the week with nobody watching, and no later move reopens it', async ({
  game,
  member,
  league,
  startServer,
}) => {
  await game.move(league.matchA, { scheduledKickoff: addMinutes(new Date(), 1).toISOString() });
  await game.enter();
  const late = await game.asSeen({ transfers: [game.swap('Ada')] });
  expect(await member.call(fantasyRoutes.standings, { query: {} })).toMatchObject({ week: null });

  skipAhead({ minutes: 2 });
  expect(await member.call(fantasyRoutes.standings, { query: {} })).toMatchObject({ week: 1 });
  await game.move(league.matchA, inWeeks(1));
  const elsewhere = await (await startServer()).as(league.member);
  expect(await elsewhere.refusal(fantasyRoutes.change, late)).toMatchObject({
    status: 409,
    code: 'week_locked',
  });
  expect(await game.team()).toMatchObject({ week: 2, players: game.pick.players });
});

test('undoing the kick-off reopens the week, except for a team already changed for the next', async ({
  game,
  admin,
  server,
  league,
}) => {
  const rival = game.managerOf(await server.as(league.rival));
  await Promise.all([game.enter(), rival.enter()]);
  const { id } = await game.kickOff(1);
  await game.move(league.matchB, inWeeks(1));
  await rival.change({ transfers: [game.swap('Ada')] });

  await admin.call(deskRoutes.undoWhistle, { params: { id, whistle: 'kickoff' } });
  expect([(await game.team()).week, (await rival.team()).week]).toEqual([1, 2]);
  await game.kickOff(1);
  expect((await rival.squadIn(1)).map(({ memberId }) => memberId)).toEqual(game.pick.players);
});

test('a transfer that races the kick-off is in the locked squad, or is refused', async ({
  game,
  server,
  admin,
  league,
}) => {
  const callers = await Promise.all(league.away.squad.slice(0, 6).map((player) => server.as(player)));
  const managers = callers.map(game.managerOf);
  const teams = await Promise.all(managers.map((manager) => manager.enter()));
  const change = await managers[0].asSeen({ transfers: [game.swap('Ada')] });
  const desk = await openDesk(admin.call, league.matchA.id);
  const lockedSquads = () =>
    Promise.all(teams.map(({ id }) => admin.call(fantasyRoutes.week, { params: { id, week: 1 } })));
  const send = (caller) => caller.send(fantasyRoutes.change, change);

  const early = callers.slice(0, 3).map(send);
  const atTheWhistle = desk.whistle('live').then(lockedSquads);
  const answers = await Promise.all([...early, ...callers.slice(3).map(send)]);
  const seen = await atTheWhistle;

  expect(await lockedSquads()).toEqual(seen);
  expect(answers.map(({ status, body }) => body.code ?? status)).toEqual(
    seen.map(({ squad }) =>
      squad.some(({ memberId }) => memberId === game.birch('Ada')) ? 200 : 'week_locked',
    ),
  );
});

test('a chip played for a week that is then postponed whole counts in the next', async ({ game }) => {
  await game.enter();
  await game.play(1);
  await game.change({ chip: 'triple_captain' });
  await game.move(game.fixtures[1], inWeeks(9));
  expect(await game.change({ transfers: [game.swap('Ada')] })).toMatchObject({
    week: 3,
    chipWeeks: { triple_captain: 3 },
  });
  await game.play(3);
  expect((await game.season()).weeks).toMatchObject([{ week: 1 }, { week: 3, chip: 'triple_captain' }]);
});

test("nobody sees another's squad before it locks, and nothing changes after the last lock", async ({
  game,
  admin,
}) => {
  const { id } = await game.enter();
  expect(await admin.refusal(fantasyRoutes.week, { params: { id, week: 1 } })).toMatchObject({ status: 404 });
  for (const week of [1, 2, 3, 4]) await game.play(week);

  const over = { status: 409, code: 'season_over' };
  expect(await game.team()).toMatchObject({ week: null, players: game.pick.players, freeTransfers: 0 });
  expect(await game.refusalOf({ week: 4, captainId: game.ashby('Ada') })).toMatchObject(over);
  expect(await admin.call(fantasyRoutes.mine)).toEqual({ team: null, deadline: null });
  expect(await admin.refusal(fantasyRoutes.enter, { body: game.pick })).toMatchObject(over);
});

test('a team can be picked before the league has fixtures', async ({ game, member, db }) => {
  await db.delete(matches);
  await game.enter({ name: 'Early Birds' });
  expect(await member.call(fantasyRoutes.mine)).toMatchObject({
    team: { week: 1 },
    deadline: { week: 1, at: null },
  });
  expect(await game.season()).toMatchObject({ name: 'Early Birds', rank: 1, total: 0, weeks: [] });
});
