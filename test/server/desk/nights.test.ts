import { randomUUID } from 'node:crypto';
import { deskRoutes } from '@floodlit/league/desk';
import { matchRoutes } from '@floodlit/league/matches';
import { inboxRoutes, teamRoutes } from '@floodlit/league/team';
import { expect } from 'vitest';
import { idsOf } from '../../support/touchline';
import { ago, leavingUnchanged, test } from '../support';

test('a match rained off with no new date gives way to the next, though nothing is written', async ({
  league,
  admin,
  member,
  server,
}) => {
  const [next, later] = [await league.addMatch({ week: 2 }), await league.addMatch({ week: 3 })];
  const captain = await server.as(league.captain);
  const upcoming = async () => idsOf((await member.call(matchRoutes.matchday)).upcoming);
  const scheduledKickoff = ago({ hours: 2, minutes: 59, seconds: 59 });
  await admin.call(deskRoutes.move, { params: league.matchA, body: { scheduledKickoff } });
  await expect.poll(upcoming, { timeout: 20_000 }).toEqual([league.matchB.id, next.id]);

  expect(await captain.call(teamRoutes.duties)).toMatchObject({
    fixtures: [{ match: { id: next.id } }],
    later: [{ id: later.id }],
  });
  expect(idsOf((await admin.call(inboxRoutes.openResults)).overdue)).toEqual([league.matchA.id]);
});

test('a match that nobody ended is no longer live, and waits in the inbox for its whistle', async ({
  live,
  admin,
  member,
}) => {
  const socket = await member.watch();
  await live.kickedOff(ago({ hours: 11 }));
  expect(await socket.next('league.changed')).toMatchObject({ stale: ['fixtures'] });
  expect((await member.call(matchRoutes.matchday)).live).toEqual([]);
  expect(idsOf((await admin.call(inboxRoutes.openResults)).overdue)).toEqual([live.id]);
  await live.whistle('fulltime', ago({ hours: 10 }));
  expect(await admin.call(inboxRoutes.openResults)).toMatchObject({
    overdue: [],
    results: [{ match: { id: live.id } }],
  });
});

test("a night is postponed, then moved past the clocks' change, in one step each", async ({
  league,
  startServer,
}) => {
  const night = [
    await league.addMatch({ week: 9, scheduledKickoff: '2090-03-02T18:00:00Z' }),
    await league.addMatch({ week: 9, scheduledKickoff: '2090-03-02T19:15:00Z', arena: 'B' }),
  ];
  await league.addMatch({ week: 10, scheduledKickoff: '2090-03-09T19:30:00Z' });
  const admin = await (await startServer({ TIME_ZONE: 'Europe/London' })).as(league.admin);
  const matchIds = idsOf(night);
  const calledOff = { kind: 'postponed', reason: 'Snow' };
  const postponed = await admin.call(deskRoutes.postponeNight, { body: { matchIds, reason: 'Snow' } });
  expect(postponed.matches).toMatchObject([{ calledOff }, { calledOff }]);

  const mistakes = [
    { matchIds, date: '2090-03-09' },
    { matchIds: [...matchIds, randomUUID()], date: '2090-05-04' },
    { matchIds, date: '2090-02-30' },
  ];
  const refusals = await leavingUnchanged(admin, night[0], () =>
    Promise.all(mistakes.map((body) => admin.refusal(deskRoutes.moveNight, { body }))),
  );
  expect(refusals.map(({ code }) => code)).toEqual(['clash', 'not_found', 'invalid']);

  expect(
    (await admin.call(deskRoutes.moveNight, { body: { matchIds, date: '2090-05-04' } })).matches,
  ).toMatchObject([
    { week: 9, arena: 'A', scheduledKickoff: '2090-05-04T17:00:00.000Z', calledOff: null },
    { week: 9, arena: 'B', scheduledKickoff: '2090-05-04T18:15:00.000Z', calledOff: null },
  ]);
});

test('a night with a match under way is left whole', async ({ admin, live, scheduled }) => {
  const body = { matchIds: [scheduled.id, live.id], reason: 'Snow' };
  expect(
    await leavingUnchanged(admin, scheduled, () => admin.refusal(deskRoutes.postponeNight, { body })),
  ).toMatchObject({ code: 'wrong_status' });
});
