import { deskRoutes } from '@floodlit/league/desk';
import { fantasyRoutes } from '@floodlit/league/fantasy';
import { clockMinute, matchRoutes } from '@floodlit/league/matches';
import { officeRoutes } from '@floodlit/league/office';
import { playerRoutes } from '@floodlit/league/players';
import { tableRoutes } from '@floodlit/league/table';
import { inboxRoutes, teamRoutes } from '@floodlit/league/team';
import { expect } from 'vitest';
import { test } from '../fantasy/game';
import { ago, leavingUnchanged, openDesk, together } from '../support';

const ABANDONED = { kind: 'abandoned', reason: 'A player collapsed' } as const;
const abandon = (admin, { id }) => admin.call(deskRoutes.callOff, { params: { id }, body: ABANDONED });
const replaysOf = async (caller, { id }) =>
  (await caller.call(matchRoutes.list)).matches.filter(({ replayOfId }) => replayOfId === id);

test('a match abandoned at 1–1 and replayed 4–3 counts once', async ({ game, league, admin, member }) => {
  const [cal, dee] = [game.ashby('Cal'), game.birch('Dee')];
  await league.addLineup(league.matchA, league.home);
  await game.enter();
  const first = await game.kickOff(1);
  await first.goal('away', { playerId: dee });
  await first.goal('home', { playerId: cal });
  const { replayId, ...abandoned } = await abandon(admin, first);
  expect(abandoned).toMatchObject({ calledOff: ABANDONED, events: [{ playerId: dee }, { playerId: cal }] });

  const standing = async () => ({
    table: (await member.call(tableRoutes.table)).rows.filter(({ played }) => played > 0),
    totals: (await member.call(playerRoutes.one, { params: { id: cal } })).totals,
    points: (await game.season()).total,
    openWeek: (await member.call(fantasyRoutes.mine)).deadline.week,
  });
  expect(await standing()).toMatchObject({
    table: [],
    totals: { appearances: 0, goals: 0 },
    points: 0,
    openWeek: 2,
  });

  await game.move({ id: replayId }, { scheduledKickoff: ago({}) });
  const replay = await game.kickOff(1, { ...league.matchA, id: replayId });
  for (const side of ['away', 'away', 'away', 'home', 'home', 'home', 'home'] as const)
    await replay.goal(side, { playerId: side === 'home' ? cal : dee });
  await replay.whistle('fulltime');
  await admin.call(deskRoutes.acceptScore, { params: { id: replayId }, body: {} });
  expect(await standing()).toMatchObject({
    table: [
      { clubId: league.home.id, played: 1, goalsFor: 4, goalsAgainst: 3, points: 3, form: ['W'] },
      { clubId: league.away.id, played: 1, points: 0, form: ['L'] },
    ],
    totals: { appearances: 1, goals: 4 },
    // The captain's appearance and four goals, doubled.
    points: 36,
  });
  expect(await admin.refusal(deskRoutes.reinstate, { params: first })).toMatchObject({ code: 'replayed' });
});

test('an abandoned match keeps its card, frees its arena, has one replay and is nobody’s business', async ({
  live,
  league,
  admin,
  member,
  server,
}) => {
  await live.kickedOff(ago({ minutes: 30 }));
  await live.goal('home', { type: 'yellow' });
  const socket = await member.watch(live.id);
  await together(2, () => abandon(admin, live));
  const pushed = await socket.next('match.update');
  expect(pushed).toMatchObject({ calledOff: ABANDONED, events: [{ type: 'yellow' }] });
  expect(clockMinute(pushed, Date.now() + 3_600_000)).toBe(31);
  expect(await replaysOf(member, live)).toMatchObject([
    { id: pushed.replayId, calledOff: { kind: 'postponed' } },
  ]);

  expect(await member.call(matchRoutes.matchday)).toMatchObject({
    live: [],
    upcoming: [{ id: league.matchB.id }],
    recent: [],
  });
  const captain = await server.as(league.captain);
  expect(await captain.call(teamRoutes.duties)).toMatchObject({ fixtures: [], results: [] });
  expect(await admin.call(inboxRoutes.openResults)).toMatchObject({ results: [], overdue: [] });
  await leavingUnchanged(admin, live, async () => {
    const body = { decision: 'confirmed', homeGoals: 0, awayGoals: 0 };
    expect(await captain.refusal(teamRoutes.signOff, { params: live, body })).toMatchObject({
      code: 'called_off',
    });
    await expect(live.whistle('fulltime')).rejects.toThrow('This match is abandoned.');
  });
  const next = await openDesk(admin.call, (await league.addMatch({ week: 2 })).id);
  expect(await next.whistle('live')).toMatchObject({ arena: 'A', status: 'live' });
});

test('undoing an abandonment, or letting its score stand, deletes the replay', async ({ live, admin }) => {
  const params = { id: live.id };
  await live.goal('home');
  const before = await live.snapshot();
  await abandon(admin, live);
  expect(await admin.call(deskRoutes.reinstate, { params })).toEqual({ ...before, rev: expect.any(Number) });
  expect(await replaysOf(admin, live)).toEqual([]);

  const { abandonedAt } = await abandon(admin, live);
  expect(await admin.call(deskRoutes.acceptScore, { params, body: {} })).toMatchObject({
    status: 'signed',
    homeGoals: 1,
    calledOff: null,
    fulltimeAt: abandonedAt,
    replayId: null,
  });
  expect(await replaysOf(admin, live)).toEqual([]);
});

test('the replay of a club that has withdrawn is awarded, until that is undone', async ({
  live,
  league,
  admin,
}) => {
  const params = { id: league.away.id };
  await admin.call(officeRoutes.withdrawClub, { params, body: { results: 'award' } });
  await abandon(admin, live);
  expect(await replaysOf(admin, live)).toMatchObject([{ status: 'signed', homeGoals: 3 }]);
  await admin.call(officeRoutes.undoWithdrawal, { params });
  expect(await replaysOf(admin, live)).toMatchObject([
    { status: 'scheduled', calledOff: { kind: 'postponed' } },
  ]);
});

test("a match that hasn't kicked off can't be abandoned", async ({ admin, scheduled }) => {
  await expect(abandon(admin, scheduled)).rejects.toThrow('Postpone or cancel it instead.');
});
