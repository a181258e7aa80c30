import { deskRoutes } from '@floodlit/league/desk';
import { matchRoutes } from '@floodlit/league/matches';
import { inboxRoutes } from '@floodlit/league/team';
import { expect } from 'vitest';
import { idsOf } from '../../support/touchline';
import { test as base } from './fixtures';

const test = base.extend('correct', ({ admin, league }) => async (starters, fields?, club = league.home) => {
  const params = { id: league.matchA.id, clubId: club.id };
  const body = { starters: idsOf(starters), bench: [], version: 1, ...fields };
  return (await admin.send(inboxRoutes.enterLineup, { params, body })).body;
});

test("a corrected lineup moves the appearance and the swap, under the kick-off's rules", async ({
  office,
  member,
  captain,
  desk,
  side,
  kickOff,
  correct,
  recordOf,
}) => {
  await kickOff();
  await captain.swap(side.fin, side.ivo);
  await office.award(desk, 0, 0);
  await office.changeRules({ startersCount: 5 });
  await office.edit(side.hana, { clubId: null });
  expect((await recordOf(side.fin)).totals.cleanSheets).toBe(1);

  expect(await correct(side.seven.slice(0, 5))).toMatchObject({ code: 'starters_count' });
  expect(await correct(side.seven.with(5, side.hana))).toMatchObject({ version: 2 });
  expect(await correct(side.seven)).toMatchObject({ code: 'stale_lineup' });
  expect(await Promise.all([side.fin, side.hana, side.ivo].map((player) => recordOf(player)))).toMatchObject([
    { totals: { appearances: 0, cleanSheets: 0 } },
    { totals: { appearances: 1, cleanSheets: 1 } },
    { totals: { appearances: 1, cleanSheets: 0 } },
  ]);
  expect((await member.call(matchRoutes.lineups, { params: desk })).substitutions).toMatchObject([
    { offId: side.hana.id, onId: side.ivo.id },
  ]);
  expect(await desk.snapshot()).toMatchObject({ status: 'signed' });
});

test("a corrected position is that match's alone, and rechecks no quota", async ({
  office,
  admin,
  desk,
  side,
  kickOff,
  correct,
  recordOf,
}) => {
  await kickOff();
  await office.award(desk, 0, 0);
  await office.edit(side.dee, { gender: 'M' });
  await correct(side.seven, { positions: { [side.eli.id]: 'DEF' } });
  await correct(side.seven, { version: 2, bench: [side.ivo.id] });
  expect(await recordOf(side.eli)).toMatchObject({ position: 'MID', totals: { cleanSheets: 1 } });
  expect((await admin.call(deskRoutes.squads, { params: desk })).players).toContainEqual(
    expect.objectContaining({ id: side.eli.id, position: 'DEF' }),
  );
});

test('someone who has since joined the opponents stays on their own side of a played match', async ({
  office,
  desk,
  league,
  side,
  kickOff,
  correct,
}) => {
  await kickOff();
  await desk.whistle('fulltime');
  await office.edit(side.cal, { clubId: league.away.id });
  expect(await correct(league.away.squad.slice(0, 7).with(2, side.cal), {}, league.away)).toMatchObject({
    code: 'on_other_side',
  });
  await expect(desk.goal('away', { playerId: side.cal.id })).rejects.toThrow(
    "Cal Ashby doesn't play for Birch.",
  );
  await desk.goal('home', { playerId: side.cal.id });
  expect(await desk.snapshot()).toMatchObject({ homeGoals: 1, awayGoals: 0 });
});

test("a correction outdates every match's lineups, since it can move a ban", async ({
  member,
  side,
  kickOff,
  correct,
}) => {
  await kickOff();
  const socket = await member.watch();
  await correct(side.seven.with(5, side.hana));
  const told = (await socket.drain()).filter(({ stale }) => stale?.includes('lineups'));
  expect(told.map(({ news }) => news)).toEqual([undefined]);
});
