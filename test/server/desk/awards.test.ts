import { deskRoutes } from '@floodlit/league/desk';
import { clockMinute } from '@floodlit/league/matches';
import { expect } from 'vitest';
import { ago, leavingUnchanged, openDesk, test } from '../support';

const WALKOVER = { homeGoals: 3, awayGoals: 0, reason: 'Birch had no team' };
const award = (admin, { id }, body = WALKOVER) => admin.call(deskRoutes.award, { params: { id }, body });
const withdraw = (admin, { id }) => admin.call(deskRoutes.withdrawAward, { params: { id } });

test('a walkover signs an unplayed match once, and can be taken back', async ({ admin, scheduled }) => {
  const before = await scheduled.snapshot();
  expect(await award(admin, scheduled)).toEqual({
    ...before,
    ...{ status: 'signed', homeGoals: 3, awardReason: WALKOVER.reason, rev: expect.any(Number) },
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
