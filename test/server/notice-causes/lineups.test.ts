import { deskRoutes } from '@floodlit/league/desk';
import { erasureRoutes } from '@floodlit/league/erasure';
import { officeRoutes } from '@floodlit/league/office';
import { replyRoutes } from '@floodlit/league/replies';
import { inboxRoutes, teamRoutes } from '@floodlit/league/team';
import { expect } from 'vitest';
import { idsOf } from '../../support/touchline';
import { names, test as base } from './support';

const test = base
  .extend(
    'pick',
    ({ captain, side }) =>
      async (starters = side.seven, bench = [side.hana, side.ivo], by = captain) => {
        await captain.mark(side.all, 'confirmed', 'A private note');
        return by.submit(starters, bench, (await by.dugout()).lineup?.version);
      },
  )
  .extend(
    'reply',
    ({ server, league }) =>
      async (player, answer) =>
        (await server.as(player)).call(replyRoutes.save, { params: league.matchA, body: { answer } }),
  );

test('players hear of their place when it changes, unless they picked it themselves', async ({
  admin,
  league,
  side,
  vice,
  desk,
  pick,
  news,
  listOf,
}) => {
  await pick();
  expect(await news()).toEqual({
    "You're starting": names(side.seven.slice(1)),
    "You're on the bench": names(side.hana, side.ivo),
  });
  await pick(side.seven.toReversed());
  expect(await news()).toEqual({});

  const { version } = await pick(side.seven.with(1, side.hana), [side.ben], vice);
  expect(await news()).toEqual({
    "You're starting": names(side.hana),
    "You're no longer in the lineup": names(side.ivo),
  });
  expect(await listOf(side.ben)).toMatchObject([{ title: "You're starting", isOutdated: true }]);

  await desk.whistle('live');
  await admin.call(inboxRoutes.enterLineup, {
    params: { id: desk.id, clubId: league.home.id },
    body: { starters: idsOf(side.seven), bench: [], version },
  });
  expect(await news()).toEqual({});
});

test("a pick outlasts a postponement, but not a transfer or the match's deletion", async ({
  admin,
  office,
  league,
  side,
  desk,
  pick,
  news,
  listOf,
}) => {
  const isOutdated = async (player) =>
    (await listOf(player)).find(({ kind }) => kind === 'picked').isOutdated;
  await pick();
  await news();
  await desk.callOff('postponed', 'Frost');
  await office.edit(side.cal, { clubId: league.away.id });
  expect([await isOutdated(side.cal), await isOutdated(side.dee)]).toEqual([true, false]);
  await admin.call(deskRoutes.delete, { params: desk });
  expect(await isOutdated(side.dee)).toBe(true);
});

test("a pick and a drop-out give the match's new time, and aren't news again", async ({
  league,
  side,
  desk,
  pick,
  reply,
  news,
  listOf,
}) => {
  const bodyOf = async (player, wanted) => (await listOf(player)).find(({ kind }) => kind === wanted).body;
  await desk.move('2090-06-01T18:00:00Z');
  await pick();
  await reply(side.cal, 'out');
  await news();
  await desk.move('2090-06-01T19:00:00Z');
  expect(await bodyOf(league.captain, 'starterOut')).toBe(
    'Pick another starter for Ashby v Birch (Thu 1 Jun at 20:00, Arena A).',
  );
  await desk.callOff('postponed', 'Frost');
  expect(await bodyOf(side.dee, 'picked')).toBe('Ashby v Birch (postponed).');
  await desk.move('2090-06-08T18:00:00Z');
  expect(await bodyOf(side.dee, 'picked')).toBe('Ashby v Birch (Thu 8 Jun at 19:00, Arena A).');
  expect(Object.keys(await news())).toEqual(['Ashby v Birch has moved']);
});

test("captains hear once of a starter's Out, and of a change of mind", async ({
  league,
  side,
  pick,
  reply,
  news,
  listOf,
  captains,
}) => {
  await reply(side.eli, 'out');
  await pick();
  await news();
  await reply(side.eli, 'in');
  await reply(side.ivo, 'out');
  await reply(side.dee, 'maybe');
  await reply(side.fin, 'out');
  await reply(side.fin, 'in');
  expect(await news()).toEqual({});

  await reply(side.cal, 'out');
  await reply(side.ben, 'out');
  expect(await news()).toEqual({
    "Cal Ashby can't play": captains,
    "Ben Ashby can't play": names(league.captain),
  });
  await reply(side.ben, 'out');
  await reply(side.cal, 'in');
  expect(await news()).toEqual({ 'Cal Ashby can play after all': captains });

  await pick(side.seven.with(side.seven.indexOf(side.cal), side.ivo), [side.cal]);
  await news();
  await reply(side.cal, 'out');
  expect(await news()).toEqual({});
  expect((await listOf(league.captain))[0]).toMatchObject({
    title: 'Cal Ashby can play after all',
    isOutdated: true,
  });
});

test("an Out goes with the match's day, and is news again on the next", async ({
  league,
  side,
  desk,
  pick,
  reply,
  news,
  listOf,
  captains,
}) => {
  await pick();
  await reply(side.cal, 'out');
  await news();
  await desk.move('2090-06-01T18:00:00Z');
  expect(await listOf(league.captain)).toMatchObject([{ kind: 'matchMoved' }, { isOutdated: true }]);
  await reply(side.cal, 'out');
  expect(await news()).toMatchObject({ "Cal Ashby can't play": captains });
});

test('leavers make one notice, which names any gap and no reason', async ({
  admin,
  office,
  league,
  side,
  pick,
  news,
  listOf,
}) => {
  await pick();
  await news();
  const body = { action: 'move', memberIds: idsOf([side.cal, side.ben]), clubId: league.away.id };
  await admin.call(officeRoutes.changeMembers, { body });
  await admin.call(officeRoutes.changeMembers, { body });
  expect(await news()).toEqual({ '2 players have left Ashby': names(league.captain) });
  await office.edit(side.ivo, { status: 'rejected' });
  await office.edit(league.pending, { status: 'rejected' });
  expect(await listOf(league.captain)).toMatchObject([
    { kind: 'playerLeft', title: 'Ivo Ashby has left Ashby', body: 'They can no longer be picked.' },
    {
      kind: 'starterOut',
      body: expect.stringMatching(
        /Cal Ashby.*\nThat leaves a gap in your lineup for Ashby v Birch, week 1\.$/,
      ),
    },
  ]);
});

test("a transfer withdraws the old club's question", async ({ office, captain, league, side, listOf }) => {
  await captain.call(teamRoutes.remind, { params: league.matchA });
  await office.edit(side.ivo, { clubId: league.clubs[2].id });
  expect(await listOf(side.ivo)).toEqual([]);
  expect(await listOf(side.cal)).toMatchObject([{ kind: 'replyWanted' }]);
});

test("a transfer undone takes its notice back, and an erasure's names nobody", async ({
  admin,
  office,
  league,
  side,
  news,
  listOf,
  captains,
}) => {
  await office.edit(side.ivo, { clubId: league.away.id });
  await office.edit(side.ivo, { clubId: league.home.id });
  expect(await listOf(league.captain)).toEqual([]);
  await news();
  await admin.call(erasureRoutes.erase, { params: side.ivo });
  expect(await news()).toEqual({ 'A player has left Ashby': captains });
  expect(JSON.stringify(await listOf(league.rival))).not.toContain('Ivo');
});
