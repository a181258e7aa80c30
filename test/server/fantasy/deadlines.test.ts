import { deskRoutes } from '@floodlit/league/desk';
import { fantasyRoutes } from '@floodlit/league/fantasy';
import { addMinutes } from 'date-fns/addMinutes';
import { expect } from 'vitest';
import { ago, openDesk, skipAhead } from '../support';
import { inWeeks, test } from './game';

test('a scheduled kick-off locks the week with nobody watching, and once a match has begun no move reopens it', async ({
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
  expect(await member.refusal(fantasyRoutes.change, late)).toMatchObject({ code: 'week_locked' });
  await game.kickOff(1, league.matchB);
  await game.move(league.matchA, inWeeks(1));
  const elsewhere = await (await startServer()).as(league.member);
  expect(await elsewhere.refusal(fantasyRoutes.change, late)).toMatchObject({
    status: 409,
    code: 'week_locked',
  });
  expect(await game.team()).toMatchObject({ week: 2, players: game.pick.players });
});

test("correcting last year's dates reopens the game", async ({ game, member, admin, league }) => {
  const year = new Date().getFullYear();
  const dated = (inYear) => [
    'week,date,time,arena,home,away',
    ...[1, 2].map((week) => `${week},${inYear}-0${week}-15,19:00,A,Ashby,Birch`),
  ];
  for (const params of [league.matchB, ...game.fixtures]) await admin.call(deskRoutes.delete, { params });
  await game.enter();
  await game.upload('fixtures', dated(year - 1));
  expect(await member.call(fantasyRoutes.mine)).toMatchObject({ team: { week: null }, deadline: null });
  await game.upload('fixtures', dated(year + 1));
  expect(await member.call(fantasyRoutes.mine)).toMatchObject({
    team: { week: 1, isFirstWeek: true },
    deadline: { week: 1, at: `${year + 1}-01-15T19:00:00.000Z` },
  });
});

test('a week that an overdue match locked reopens with its date, and changes made meanwhile stand', async ({
  game,
  league,
  member,
}) => {
  await game.enter();
  await game.move(league.matchB, { scheduledKickoff: ago({ minutes: 5 }) });
  await (await game.kickOff(1)).kickedOff(ago({ minutes: 10 }));
  await game.change({ transfers: [game.swap('Ada')] });
  await game.move(league.matchB, { week: 2 });
  const { week, players } = await game.change({ transfers: [game.swap('Dee'), game.swap('Eli')] });
  expect(week).toBe(3);

  const socket = await member.watch();
  await game.move(league.matchB, inWeeks(2));
  expect(await socket.drain()).toContainEqual(
    expect.objectContaining({ stale: expect.arrayContaining(['fantasy']) }),
  );
  expect(await game.team()).toMatchObject({ week: 2, players, freeTransfers: 0 });
  expect(await game.costs()).toEqual(['2: 4', '2: 0', '2: 0']);
  await game.kickOff(2, league.matchB);
  expect((await game.squadIn(2)).map(({ memberId }) => memberId)).toEqual(players);
  expect(await game.season()).toMatchObject({ total: -4 });
});

test('a week called off after its deadline joins the next, at the costs shown', async ({
  game,
  admin,
  member,
}) => {
  await game.enter();
  await game.play(1);
  await game.move(game.fixtures[1], { scheduledKickoff: addMinutes(new Date(), 1).toISOString() });
  await game.change({ transfers: [game.swap('Ada')], chip: 'triple_captain' });
  skipAhead({ minutes: 2 });
  await game.change({ transfers: [game.swap('Dee')] });
  const seenBefore = await game.asSeen({ transfers: [game.swap('Eli')] });

  await admin.call(deskRoutes.callOff, {
    params: game.fixtures[1],
    body: { kind: 'postponed', reason: 'Snow' },
  });
  expect(await member.refusal(fantasyRoutes.change, seenBefore)).toMatchObject({ code: 'stale_team' });
  await game.play(3);
  expect((await game.season()).weeks).toMatchObject([
    { week: 1 },
    { week: 3, chip: 'triple_captain', cost: 0 },
  ]);
  expect(await game.costs()).toEqual(['3: 0', '3: 0']);
  const { fixtures } = await member.call(fantasyRoutes.player, { params: { id: game.ashby('Cal') } });
  expect(fixtures).toMatchObject([{ week: 4 }]);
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

test('a change that leaves the squad as it was keeps no team out of a week that reopens', async ({
  game,
  admin,
}) => {
  const { captainId } = await game.enter();
  const { id } = await game.kickOff(1);
  const idle = [{ name: 'Night Owls' }, { transfers: [] }, { captainId: game.ashby('Dee') }, { captainId }];
  for (const change of idle) expect(await game.change(change)).toMatchObject({ week: 2 });

  await admin.call(deskRoutes.undoWhistle, { params: { id, whistle: 'kickoff' } });
  expect(await game.team()).toMatchObject({ name: 'Night Owls', week: 1, isFirstWeek: true, captainId });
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

test('a team can be picked before the league has fixtures', async ({ game, member, admin, league }) => {
  for (const params of [league.matchB, ...game.fixtures]) await admin.call(deskRoutes.delete, { params });
  await game.enter({ name: 'Early Birds' });
  expect(await member.call(fantasyRoutes.mine)).toMatchObject({
    team: { week: 1 },
    deadline: { week: 1, at: null },
  });
  expect(await game.season()).toMatchObject({ name: 'Early Birds', rank: 1, total: 0, weeks: [] });
});
