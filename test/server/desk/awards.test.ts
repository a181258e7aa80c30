import { deskRoutes } from '@floodlit/league/desk';
import { clockMinute } from '@floodlit/league/matches';
import { playerRoutes } from '@floodlit/league/players';
import { tableRoutes } from '@floodlit/league/table';
import { expect } from 'vitest';
import { ago, leavingUnchanged, openDesk, test } from '../support';

const WALKOVER = { homeGoals: 3, awayGoals: 0, reason: 'Birch had no team' };
const award = (admin, { id }, body: object = WALKOVER) =>
  admin.call(deskRoutes.award, { params: { id }, body });
const withdraw = (admin, { id }) => admin.call(deskRoutes.withdrawAward, { params: { id } });

test('a walkover signs an unplayed match once, and can be taken back', async ({ admin, scheduled }) => {
  const before = await scheduled.snapshot();
  expect(await award(admin, scheduled)).toEqual({
    ...before,
    ...{ status: 'signed', homeGoals: 3, awardReason: WALKOVER.reason, rev: expect.any(Number) },
    awardedAt: expect.any(String),
  });
  await leavingUnchanged(admin, scheduled, () => award(admin, scheduled));
  await expect(scheduled.whistle('live')).rejects.toThrow('This match is signed.');

  expect(await withdraw(admin, scheduled)).toEqual({ ...before, rev: expect.any(Number) });
  await leavingUnchanged(admin, scheduled, () => withdraw(admin, scheduled));
});

test('an award ends a match in play, frees its arena and outranks its events', async ({
  admin,
  member,
  live,
  league,
}) => {
  await live.goal('away');
  const socket = await member.watch(live.id);
  await award(admin, live);
  expect(await socket.next('match.update')).toMatchObject({
    ...{ status: 'signed', homeGoals: 3, awayGoals: 0, fulltimeAt: expect.any(String) },
    events: [{ type: 'goal' }],
  });
  const next = await openDesk(admin.call, (await league.addMatch({ week: 2 })).id);
  expect(await next.whistle('live')).toMatchObject({ arena: 'A', status: 'live' });

  await live.goal('away');
  expect(await live.snapshot()).toMatchObject({ status: 'signed', homeGoals: 3, awayGoals: 0 });
  expect(await withdraw(admin, live)).toMatchObject({ status: 'fulltime', homeGoals: 0, awayGoals: 2 });
});

test('a match awarded at half-time keeps the minute on which it stopped', async ({ admin, live }) => {
  const paused = await live.whistle('halftime', ago({ minutes: 5 }));
  expect(clockMinute(await award(admin, live), Date.now())).toBe(clockMinute(paused, Date.now()));
});

test('an award needs a reason and a possible score', async ({ admin, scheduled }) => {
  const mistakes = [{ reason: '  ' }, { reason: 'x'.repeat(201) }, { homeGoals: -1 }, { awayGoals: 1.5 }];
  const refuse = (mistake) =>
    admin.refusal(deskRoutes.award, { params: { id: scheduled.id }, body: { ...WALKOVER, ...mistake } });
  expect(await leavingUnchanged(admin, scheduled, () => Promise.all(mistakes.map(refuse)))).toMatchObject([
    { status: 400, message: 'A reason is required.' },
    { status: 400, message: 'A reason can have at most 200 characters.' },
    { status: 400, message: 'The home score must be a whole number from 0 to 99.' },
    { status: 400, message: 'The away score must be a whole number from 0 to 99.' },
  ]);
});

test.for([
  [true, 1],
  [false, 0],
] as const)(
  '0–0 awarded over 1–0 with goalsStand %s leaves the scorer %i, and gives no clean sheet',
  async ([goalsStand, goals], { admin, league }) => {
    await league.addLineup(league.matchA, league.away);
    const desk = await openDesk(admin.call, league.matchA.id);
    await desk.whistle('live');
    await desk.goal('home', { playerId: league.member.id });
    await award(admin, desk, { homeGoals: 0, awayGoals: 0, reason: 'Goal disallowed', goalsStand });
    const rowsOf = async ({ id }) => (await admin.call(playerRoutes.one, { params: { id } })).gameweeks;
    expect(await rowsOf(league.member)).toMatchObject([{ outcome: 'D', scored: 0, awarded: true, goals }]);
    const keeper = league.away.squad.find(({ position }) => position === 'GK');
    expect(await rowsOf(keeper)).toMatchObject([{ conceded: 0, cleanSheet: false }]);
  },
);

test('the recorded score, accepted or awarded, is an ordinary result', async ({ admin, live }) => {
  const accept = (seen?) => admin.call(deskRoutes.acceptScore, { params: { id: live.id }, body: { seen } });
  const ordinary = { status: 'signed', awardReason: null, accepted: true };
  await live.goal('home');
  await expect(accept()).rejects.toThrow('only after full time');
  await live.whistle('fulltime');
  await expect(accept({ homeGoals: 0 })).rejects.toThrow('This was changed');
  expect(await accept({ homeGoals: 1 })).toMatchObject({ ...ordinary, homeGoals: 1 });
  await leavingUnchanged(admin, live, accept);

  await live.goal('home');
  expect(await live.snapshot()).toMatchObject({ status: 'fulltime', homeGoals: 2, accepted: false });
  const agreed = { homeGoals: 2, awayGoals: 0, reason: 'The referee confirms it' };
  expect(await award(admin, live, agreed)).toMatchObject({ ...ordinary, resultNote: agreed.reason });
  expect(await withdraw(admin, live)).toMatchObject({ status: 'fulltime', resultNote: null });
});

test("next month's walkover comes before tonight's result in the form guide", async ({ admin, league }) => {
  await award(admin, await league.addMatch({ week: 5 }));
  const tonight = await openDesk(admin.call, league.matchA.id);
  await tonight.whistle('live');
  await award(admin, tonight, { homeGoals: 0, awayGoals: 0, reason: 'Agreed' });
  expect((await admin.call(tableRoutes.table)).rows[0]).toMatchObject({
    clubId: league.home.id,
    form: ['W', 'D'],
  });
});
