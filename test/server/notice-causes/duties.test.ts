import { deskRoutes } from '@floodlit/league/desk';
import { expect } from 'vitest';
import { ago } from '../support';
import { jobsDone, queueQuietly } from '../support/jobs';
import { names, test as base } from './support';

// Another instance starts, and finds the hour's job waiting.
const test = base.extend('anHourPasses', ({ db, startServer }) => async () => {
  await queueQuietly(db, 'chase captains');
  await startServer();
  await jobsDone(db);
});

test('a lineup that is missing or broken a day ahead is chased once for each match day', async ({
  league,
  captain,
  side,
  desk,
  anHourPasses,
  news,
  captains,
}) => {
  const rivals = names(league.away.squad.slice(0, 2));
  await league.addMatch({ week: 2, arena: 'B', scheduledKickoff: ago({ hours: 1 }) });
  await captain.mark(side.all, 'confirmed');
  await captain.submit(side.seven);
  await desk.move(ago({ hours: -23 }));
  await news();
  await anHourPasses();
  expect(await news()).toEqual({ 'Your lineup is overdue': rivals });
  await captain.mark([side.cal], 'injured');
  await anHourPasses();
  expect(await news()).toEqual({ 'Your lineup needs a change': captains });

  await desk.callOff('postponed', 'Frost');
  await desk.move(ago({ hours: -20 }));
  await anHourPasses();
  expect(await news()).toMatchObject({ 'Your lineup is overdue': rivals });
});

test('the club that has not signed by next morning is chased once, and never for an old result', async ({
  league,
  rival,
  desk,
  anHourPasses,
  news,
  captains,
}) => {
  const old = ago({ weeks: 2 });
  await league.addMatch({
    week: 2,
    status: 'fulltime',
    scheduledKickoff: old,
    actualKickoff: old,
    fulltimeAt: old,
  });
  await desk.whistle('live', ago({ hours: 14 }));
  await desk.whistle('fulltime', ago({ hours: 13 }));
  await rival.confirm();
  await anHourPasses();
  expect(await news()).toEqual({ 'Your signature is overdue': captains });
  await anHourPasses();
  expect(await news()).toEqual({});
});

test("a late lineup withdraws its own club's notice only", async ({
  league,
  captain,
  side,
  desk,
  anHourPasses,
  news,
}) => {
  await desk.move(ago({ hours: -23 }));
  await anHourPasses();
  await captain.mark(side.all, 'confirmed');
  await captain.submit(side.seven);
  expect(await news()).toMatchObject({ 'Your lineup is overdue': names(league.away.squad.slice(0, 2)) });
});

test("a late signature withdraws its own club's notice only", async ({
  rival,
  desk,
  anHourPasses,
  news,
  captains,
}) => {
  await desk.whistle('live', ago({ hours: 14 }));
  await desk.whistle('fulltime', ago({ hours: 13 }));
  await anHourPasses();
  await rival.confirm();
  expect(await news()).toEqual({ 'Your signature is overdue': captains });
});

test('a corrected score tells only the club that had signed, and gives the latest score', async ({
  league,
  captain,
  side,
  live,
  news,
  listOf,
  captains,
}) => {
  const goal = await live.goal('home');
  await live.whistle('fulltime');
  await live.goal('home', { minute: 5 });
  await captain.confirm();
  await live.correct(goal, { playerId: side.cal.id });
  expect(await news()).toEqual({});

  await live.remove(goal);
  await live.goal('away', { minute: 6 });
  expect(await listOf(league.vice)).toMatchObject([
    { body: 'The score now stands at 1–1. Check it and sign again.', link: `/team/${live.id}/signoff` },
  ]);
  expect(await news()).toEqual({ 'Your signature for Ashby v Birch is cleared': captains });
});

test('a request to sign goes once the club has signed again, or the admin has accepted the score', async ({
  admin,
  league,
  captain,
  desk,
  anHourPasses,
  listOf,
}) => {
  await desk.whistle('live', ago({ hours: 14 }));
  await desk.whistle('fulltime', ago({ hours: 13 }));
  await captain.confirm();
  await desk.goal('home', { minute: 5 });
  await captain.confirm();
  expect(await listOf(league.vice)).toEqual([]);

  await anHourPasses();
  expect(await listOf(league.rival)).toMatchObject([{ kind: 'signatureOverdue' }]);
  await admin.call(deskRoutes.acceptScore, { params: desk, body: {} });
  expect(await listOf(league.rival)).toEqual([]);
});
