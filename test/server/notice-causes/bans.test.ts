import { randomUUID } from 'node:crypto';
import { banRoutes } from '@floodlit/league/bans';
import { expect } from 'vitest';
import { openDesk } from '../support';
import { names, test as base } from './support';

const test = base.extend('banCal', ({ admin, side }) => {
  const params = { id: randomUUID() };
  return (fields?) =>
    admin.call(banRoutes.save, {
      params,
      body: { memberId: side.cal.id, matchCount: 1, reason: 'Abuse', ...fields },
    });
});

test("a card's ban follows the card to another player, and goes with it", async ({
  office,
  league,
  side,
  desk,
  news,
  listOf,
  captains,
}) => {
  await league.addLineup(await league.addMatch({ week: 2 }), league.home);
  await office.changeRules({ sendingOffBan: 1 });
  await desk.whistle('live');
  const card = (type, { id }) => desk.record({ type, clubId: league.home.id, playerId: id });
  await card('yellow', side.fin);
  const red = await card('red', side.eli);
  await desk.correct(red, { playerId: side.cal.id });
  expect(await listOf(side.eli)).toEqual([]);
  expect(await news()).toEqual({
    "You're banned for 1 match": names(side.cal),
    'Cal Ashby is banned': captains,
  });
  await desk.correct(red, { minute: 1 });
  expect(await news()).toEqual({});

  await desk.remove(red);
  expect(await news()).toEqual({
    'Your ban is lifted': names(side.cal),
    'Cal Ashby is no longer banned': captains,
  });
  expect(await listOf(side.cal)).toMatchObject([{ body: 'You can play again.' }, { isOutdated: true }]);
});

test("the admin's ban is told once for each length, and never with its reason", async ({
  office,
  league,
  side,
  banCal,
  news,
  listOf,
}) => {
  await banCal({ matchCount: 11 });
  await banCal();
  expect(await news()).toEqual({ "You're banned for 1 match": names(side.cal) });
  await banCal({ reason: 'Abuse of the referee' });
  expect(await news()).toEqual({});
  await office.edit(side.cal, { clubId: league.away.id });
  await office.startSeason();
  await news();
  await banCal({ matchCount: 3 });
  expect(await news()).toEqual({ 'Your ban is now 3 matches': names(side.cal) });
  await banCal({ matchCount: 3, isLifted: true });
  expect(await news()).toEqual({ 'Your ban is lifted': names(side.cal) });
  expect(JSON.stringify(await listOf(side.cal))).not.toContain('Abuse');
});

test('a served ban is not brought up by a later card', async ({
  admin,
  office,
  league,
  side,
  banCal,
  news,
}) => {
  const next = await league.addMatch({ week: 2 });
  await office.changeRules({ sendingOffBan: 1 });
  await banCal();
  await news();
  await office.play(league.matchA);
  const desk = await openDesk(admin.call, next.id);
  await desk.whistle('live');
  await desk.record({ type: 'yellow', clubId: league.home.id, playerId: side.cal.id });
  expect(await news()).toEqual({});
});

test('captains hear when a postponement moves a ban onto another lineup', async ({
  league,
  desk,
  banCal,
  news,
  listOf,
  captains,
}) => {
  const next = await league.addMatch({ week: 2 });
  await league.addLineup(next, league.home);
  await banCal();
  expect(await listOf(league.captain)).toEqual([]);
  await desk.callOff('postponed', 'Frost');
  expect(await news()).toMatchObject({ 'Cal Ashby is banned': captains });
  await desk.move(league.matchA.scheduledKickoff);
  expect(await news()).toMatchObject({ 'Cal Ashby is no longer banned': captains });
});

test("lifting the ban of a starter who was replaced outdates the captains' notice", async ({
  league,
  side,
  captain,
  banCal,
  news,
  listOf,
}) => {
  await captain.mark(side.all, 'confirmed');
  const { version } = await captain.submit(side.seven);
  await banCal();
  await captain.submit(side.seven.with(2, side.ivo), [], version);
  await news();
  await banCal({ isLifted: true });
  expect(await listOf(league.captain)).toMatchObject([{ title: 'Cal Ashby is banned', isOutdated: true }]);
});
