import { randomUUID } from 'node:crypto';
import { deskRoutes } from '@floodlit/league/desk';
import { matchRoutes } from '@floodlit/league/matches';
import { expect } from 'vitest';
import { leavingUnchanged, statusCounts, test, together } from '../support';

test("a moved match leaves one week's list and joins another's", async ({
  admin,
  member,
  league: { matchA, matchB },
}) => {
  const idsOf = async (week) =>
    (await member.call(matchRoutes.list, { query: { week } })).matches.map(({ id }) => id);
  expect([await idsOf(1), await idsOf(5)]).toEqual([[matchA.id, matchB.id], []]);
  const socket = await member.watch();

  const body = { week: 5, arena: 'B', scheduledKickoff: '2030-06-06T20:00:00+01:00' };
  expect(await admin.call(deskRoutes.move, { params: matchA, body })).toMatchObject({
    ...body,
    scheduledKickoff: '2030-06-06T19:00:00.000Z',
  });
  expect((await socket.next('league.changed')).stale).toContain('fixtures');
  expect([await idsOf(1), await idsOf(5)]).toEqual([[matchB.id], [matchA.id]]);
});

test('a move changes only a time, arena or week that it names', async ({ admin, scheduled }) => {
  const before = await scheduled.snapshot();
  await admin.call(deskRoutes.move, { params: before, body: { week: 3, homeGoals: 9, status: 'signed' } });
  expect(await scheduled.snapshot()).toEqual({ ...before, week: 3, rev: expect.any(Number) });
});

test('a stream link reaches those watching, and so does its removal', async ({ admin, member, live }) => {
  const socket = await member.watch(live.id);
  for (const streamUrl of ['https://video.example.com/arena-a?t=1', null]) {
    await admin.call(deskRoutes.setStream, { params: { id: live.id }, body: { streamUrl } });
    expect(await socket.next('match.update')).toMatchObject({ streamUrl });
  }
});

const adding = ([home, away], time, arena = 'A') => ({
  params: { id: randomUUID() },
  body: { week: 2, arena, homeId: home.id, awayId: away.id, scheduledKickoff: `2090-09-07T${time}:00Z` },
});

test('a match is added once, and can be deleted until it is played', async ({
  admin,
  member,
  league,
  live,
}) => {
  const inWeekTwo = async () => (await member.call(matchRoutes.list, { query: { week: 2 } })).matches;
  expect(await inWeekTwo()).toEqual([]);
  const entry = adding(league.clubs, '19:00');
  const { events, ruledOut, ...added } = await admin.call(deskRoutes.add, entry);
  await admin.call(deskRoutes.add, { ...entry, body: { ...entry.body, arena: 'B' } });
  expect(await inWeekTwo()).toEqual([added]);

  await together(2, () => admin.call(deskRoutes.delete, { params: added }));
  expect(await inWeekTwo()).toEqual([]);
  expect(await admin.refusal(deskRoutes.delete, { params: live })).toMatchObject({ code: 'wrong_status' });
  for (const [away, status] of [
    [league.home, 400],
    [{ id: randomUUID() }, 404],
  ]) {
    expect(await admin.refusal(deskRoutes.add, adding([league.home, away], '19:00'))).toMatchObject({
      status,
    });
  }
});

test('no two matches share an arena or a club at one time', async ({ admin, league: { clubs, matchB } }) => {
  const rivals = await together(4, () => admin.send(deskRoutes.add, adding(clubs, '19:00')));
  expect(statusCounts(rivals)).toEqual({ 200: 1, 409: 3 });
  const clash = { code: 'clash', message: 'This clashes with Ashby v Birch (week 2, Arena A).' };
  expect(await admin.refusal(deskRoutes.add, adding(clubs.slice(1), '19:49', 'B'))).toMatchObject(clash);
  const moving = (time) => ({ params: matchB, body: adding(clubs, time).body });
  expect(await admin.refusal(deskRoutes.move, moving('18:11'))).toMatchObject(clash);
  expect(await admin.call(deskRoutes.move, moving('18:10'))).toMatchObject({ arena: 'A' });
});

test("a called-off match is nobody's next, can't kick off, and gives up its slot", async ({
  admin,
  member,
  league,
  scheduled,
}) => {
  const params = league.matchB;
  const callOff = (kind) => admin.call(deskRoutes.callOff, { params, body: { kind, reason: 'Frost' } });
  const newDate = { params, body: { scheduledKickoff: '2090-09-07T19:00:00Z' } };
  await callOff('postponed');
  expect((await member.call(matchRoutes.matchday)).upcoming).toMatchObject([{ id: league.matchA.id }]);
  await leavingUnchanged(admin, params, () =>
    expect(scheduled.whistle('live')).rejects.toThrow('This match is postponed.'),
  );
  expect(await admin.call(deskRoutes.move, newDate)).toMatchObject({ calledOff: null });

  await callOff('cancelled');
  expect(await admin.refusal(deskRoutes.move, newDate)).toMatchObject({ code: 'called_off' });
  const other = await admin.call(deskRoutes.add, adding(league.clubs, '19:00', 'B'));
  expect(await admin.refusal(deskRoutes.reinstate, { params })).toMatchObject({ code: 'clash' });
  await admin.call(deskRoutes.delete, { params: other });
  expect(await admin.call(deskRoutes.reinstate, { params })).toMatchObject({ calledOff: null });
});
