import { centreRoutes } from '@floodlit/league/centre';
import { expect } from 'vitest';
import { test } from './office/fixtures';

test("a preview has every season's meetings but the void ones, and a goal stays with its club", async ({
  office,
  admin,
  league,
  side,
}) => {
  const { home, away, matchA } = league;
  const previewOf = ({ id }) => admin.call(centreRoutes.preview, { params: { id } });
  const rematch = await office.addMatch(away, home, 3);
  expect(await previewOf(rematch)).toEqual({ meetings: [], topScorers: [] });

  await office.play(matchA, side.cal, side.dee, side.cal);
  await office.edit(side.cal, { clubId: away.id });
  expect(await previewOf(rematch)).toMatchObject({
    meetings: [{ id: matchA.id, homeGoals: 3 }],
    topScorers: [
      { id: side.cal.id, clubId: home.id, goals: 2, hasLeft: true },
      { id: side.dee.id, goals: 1, hasLeft: false },
    ],
  });

  await office.startSeason();
  const [first, second] = [await office.addMatch(away, home, 1), await office.addMatch(home, away, 2)];
  await office.play(first);
  expect(await previewOf(second)).toMatchObject({
    meetings: [{ id: first.id }, { id: matchA.id }],
    topScorers: [],
  });
  await office.withdraw(away, 'void');
  expect((await previewOf(second)).meetings).toMatchObject([{ id: matchA.id }]);
});

test('a report follows signatures and corrections, and says nothing of a dispute', async ({
  captain,
  rival,
  member,
  desk,
  kickOff,
  side,
  league,
}) => {
  const report = () => member.call(centreRoutes.report, { params: { id: desk.id } });
  await kickOff();
  const goal = await desk.goal('home', { playerId: side.cal.id });
  await desk.goal('away', { playerId: null });
  expect(await report()).toEqual({ bestPlayers: [], signatures: [] });

  await desk.whistle('fulltime');
  expect(await report()).toMatchObject({ bestPlayers: [{ id: side.cal.id }], signatures: [] });
  await desk.correct(goal, { playerId: side.dee.id });
  expect((await report()).bestPlayers).toMatchObject([{ id: side.dee.id }]);

  await captain.confirm();
  const signatures = [{ clubId: desk.home.id, name: league.captain.name, at: expect.any(String) }];
  expect((await report()).signatures).toEqual(signatures);
  await rival.dispute('Our second goal is missing');
  expect((await report()).signatures).toEqual(signatures);
});
