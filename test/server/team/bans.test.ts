import { randomUUID } from 'node:crypto';
import { banRoutes } from '@floodlit/league/bans';
import { matchRoutes } from '@floodlit/league/matches';
import { historyRoutes, officeRoutes } from '@floodlit/league/office';
import { inboxRoutes, teamRoutes } from '@floodlit/league/team';
import { openFirstSeason } from '@floodlit/server/records/seasons/editing';
import { readSeason } from '@floodlit/server/records/seasons/reading';
import { expect } from 'vitest';
import { idsOf } from '../../support/touchline';
import { refused, test as base } from '../office/fixtures';
import { openDesk } from '../support';

const test = base
  .extend(
    'banned',
    ({ admin }) =>
      async () =>
        (await admin.call(banRoutes.standing)).banned,
  )
  .extend(
    'ban',
    ({ admin }) =>
      (player, fields?, id: string = randomUUID()) =>
        admin.call(banRoutes.save, {
          params: { id },
          body: { memberId: player.id, matchCount: 1, reason: 'Abuse', ...fields },
        }),
  )
  .extend('start', ({ admin }) => async ({ id }) => {
    const desk = await openDesk(admin.call, id);
    await desk.whistle('live');
    return {
      ...desk,
      card: (type, player) => desk.record({ type, clubId: player.clubId, playerId: player.id }),
    };
  });

test('a new league bans a sending-off for one match', async ({ db }) => {
  await openFirstSeason(db);
  expect(await readSeason(db)).toMatchObject({ sendingOffBan: 1, yellowsPerBan: 0 });
});

test('a red card leaves a gap in the next lineup alone, until it is deleted', async ({
  office,
  admin,
  league,
  side,
  captain,
  start,
  banned,
}) => {
  const [second, third] = [await league.addMatch({ week: 2 }), await league.addMatch({ week: 3 })];
  for (const match of [second, third]) await league.addLineup(match, league.home);
  const gaps = () =>
    Promise.all(
      [second, third].map(
        async (params) => (await captain.call(matchRoutes.lineups, { params })).lineups[0].gaps,
      ),
    );
  await office.changeRules({ sendingOffBan: 1 });
  const desk = await start(league.matchA);
  expect(await gaps()).toEqual([[], []]);

  const card = await desk.card('red', side.cal);
  expect(await banned()).toEqual([{ memberId: side.cal.id, matchesLeft: 1 }]);
  expect(await gaps()).toEqual([[2], []]);
  expect((await captain.call(teamRoutes.duties)).fixtures[1]).toMatchObject({ lineup: 'outdated', gaps: 1 });
  await (await openDesk(admin.call, second.id)).callOff('cancelled', 'Frost');
  expect(await gaps()).toEqual([[], [2]]);
  await desk.remove(card);
  expect([await banned(), await gaps()]).toEqual([[], [[], []]]);
});

test("a banned player can't start, be benched, be checked in or come on, until the ban is lifted", async ({
  admin,
  league,
  side,
  captain,
  start,
  ban,
}) => {
  await captain.mark(side.all, 'confirmed');
  const { version } = await captain.submit(side.seven, [side.ivo]);
  const { id } = await ban(side.ivo);
  const refusal = { ...refused('banned'), message: 'Ivo Ashby is banned for this match.' };
  expect(await captain.dugout()).toMatchObject({ bannedIds: [side.ivo.id], lineup: { bench: [] } });
  expect(await captain.submit(side.seven.with(2, side.ivo), [], version)).toEqual(refusal);
  expect(await captain.submit(side.seven, [side.ivo], version)).toEqual(refusal);
  await start(league.matchA);
  expect(await captain.dugout()).toMatchObject({ bannedIds: [side.ivo.id], lineup: { bench: [] } });
  expect(await captain.checkIn(side.ivo)).toEqual(refusal);
  expect(await captain.swap(side.cal, side.ivo)).toEqual(refusal);
  expect(
    await admin.refusal(inboxRoutes.enterLineup, {
      params: { id: league.matchA.id, clubId: league.home.id },
      body: { starters: idsOf(side.seven), bench: [side.ivo.id], version },
    }),
  ).toMatchObject(refusal);

  await ban(side.ivo, { isLifted: true }, id);
  await captain.checkIn(side.ivo);
  expect((await captain.swap(side.cal, side.ivo)).substitutions).toHaveLength(1);
  expect((await admin.call(historyRoutes.list, { query: { subjectId: side.ivo.id } })).entries).toMatchObject(
    [
      { item: 'ban', after: { isLifted: true } },
      { item: 'ban', before: null, after: { matchCount: 1, reason: 'Abuse' } },
    ],
  );
});

test('only matches that reach full time serve a ban, at any club and in any season', async ({
  office,
  admin,
  league,
  side,
  start,
  ban,
  banned,
}) => {
  const { home, away, clubs } = league;
  const left = async () => (await banned())[0]?.matchesLeft;
  await office.changeRules({ sendingOffBan: 2 });
  const desk = await start(league.matchA);
  const card = await desk.card('red', side.eli);
  await desk.callOff('abandoned', 'A brawl');
  expect(await ban(side.eli, { matchCount: 3 }, card)).toMatchObject({
    cause: 'sending_off',
    matchesLeft: 3,
  });

  await office.award(await office.addMatch(home, away, 2), 3, 0);
  await (await start(await office.addMatch(home, away, 3))).callOff('abandoned', 'Fog');
  await office.play(league.matchB);
  expect(await left()).toBe(3);
  await office.play(await office.addMatch(home, away, 4));
  await office.edit(side.eli, { clubId: clubs[2].id });
  await office.play(await office.addMatch(home, away, 5));
  expect(await left()).toBe(2);
  await office.play(await office.addMatch(clubs[2], away, 6));
  await office.startSeason();
  expect(await admin.call(officeRoutes.rules)).toMatchObject({ sendingOffBan: 2 });
  expect(await left()).toBe(1);
  await office.play(await office.addMatch(clubs[2], away, 1));
  expect(await banned()).toEqual([]);
});

test('a new rule rewrites no past ban', async ({ office, admin, league, side, start }) => {
  async function play(week, ...cards) {
    const desk = await start(await office.addMatch(league.home, league.away, week));
    for (const [type, player] of cards) await desk.card(type, player);
    await desk.whistle('fulltime');
  }
  await play(2, ['red', side.cal], ['yellow', side.dee]);
  await office.changeRules({ sendingOffBan: 2, yellowsPerBan: 2 });
  await play(3, ['yellow', side.dee]);
  await play(4, ['yellow', side.eli], ['yellow', side.eli]);
  await office.changeRules({ sendingOffBan: 5, yellowsPerBan: 0 });
  expect((await admin.call(banRoutes.all)).bans).toMatchObject([
    { memberId: side.eli.id, cause: 'sending_off', matchCount: 2, matchesLeft: 2 },
    { memberId: side.dee.id, cause: 'yellows', matchCount: 1, matchesLeft: 0 },
  ]);
});

test("a form for a deleted card's ban can't bring it back", async ({
  office,
  admin,
  league,
  side,
  start,
  banned,
}) => {
  await office.changeRules({ sendingOffBan: 1 });
  const desk = await start(league.matchA);
  const id = await desk.card('red', side.cal);
  await desk.remove(id);
  const body = { memberId: side.cal.id, matchCount: 3, reason: 'Violent' };
  expect(await admin.refusal(banRoutes.save, { params: { id }, body })).toMatchObject(refused('ban_gone'));
  expect(await banned()).toEqual([]);
});
