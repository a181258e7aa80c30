import { fantasyRoutes } from '@floodlit/league/fantasy';
import { officeRoutes } from '@floodlit/league/office';
import { DEFAULT_SCORING } from '@floodlit/league/seasons';
import { expect } from 'vitest';
import { skipAhead } from '../support';
import { test } from './game';

const priced = ({ name, email }, price) => [
  'name,email,gender,club,position,price',
  `${name},${email},M,Ashby,FWD,${price}`,
];

test('no price moves for a walkover, a match without a lineup, or one from before the player joined', async ({
  game,
  league,
  member,
}) => {
  const market = async () => (await member.call(fantasyRoutes.market)).players;
  for (const match of game.fixtures.slice(0, 2)) await league.addLineup(match, league.home);
  await game.enter();
  await game.sign(await game.play(1));
  const before = await market();
  expect(await game.listing(game.ashby('Hana'))).toMatchObject({ price: 7.9 });
  expect(await game.listing(game.birch('Hana'))).toMatchObject({ price: 8 });

  await game.sign({ ...game.fixtures[1], homeGoals: 3 });
  await game.sign(await game.play(3));
  expect(await market()).toEqual(before);
  await game.upload('members', priced({ name: 'Nat New', email: 'nat@example.com' }, 12));
  expect((await market()).find(({ name }) => name === 'Nat New')).toMatchObject({ price: 12, form: 0 });
});

test("a starting price follows the position until the season's first team is picked", async ({
  game,
  league,
  member,
}) => {
  const [, , cal, , , , gus] = league.home.squad;
  await member.refusal(fantasyRoutes.enter, { body: { ...game.pick, players: [] } });
  await game.edit(gus, { position: 'DEF' });
  expect(await game.listing(gus.id)).toMatchObject({ price: 8 });
  await game.enter();
  await game.edit(gus, { position: 'FWD' });
  await game.upload('members', priced(cal, 5));
  expect([await game.listing(gus.id), await game.listing(cal.id)]).toMatchObject([
    { position: 'FWD', price: 8 },
    { price: 11 },
  ]);
});

test('a first pick that races new rules and prices pays what then stays fixed', async ({
  game,
  league,
  admin,
}) => {
  const rules = await admin.call(officeRoutes.rules);
  const [team, saved] = await Promise.all([
    game.enter(),
    admin.send(officeRoutes.saveRules, { body: { ...rules, fantasyBudget: 120 } }),
    game.upload('members', priced(league.member, 5)),
  ]);
  const { price } = await game.listing(league.member.id);
  expect([200, 409]).toContain(saved.status);
  expect(team.bank).toBe((await admin.call(officeRoutes.rules)).fantasyBudget - 86.5 - price);
});

test('a picked player whose club is deleted keeps a name, and sells for what was paid', async ({
  game,
  league,
  admin,
  member,
}) => {
  await game.enter();
  await admin.call(officeRoutes.deleteClub, { params: league.away });
  const { clubless } = await member.call(fantasyRoutes.market);
  expect(clubless.map(({ name }) => name).sort()).toEqual(['Ben Birch', 'Fin Birch']);
  const transfers = [{ outId: game.birch('Ben'), inId: league.clubs[2].squad[1].id }];
  expect(await game.change({ transfers })).toMatchObject({ bank: 2.5 });
});

test('a closed season reads the same whatever follows, and the next has its own deadlines and scoring', async ({
  game,
  league,
  admin,
  member,
  startServer,
}) => {
  await league.addLineup(league.matchA, league.home);
  const { id } = await game.enter();
  await game.sign(await game.play(1));
  await game.change({ transfers: [game.swap('Ada'), game.swap('Dee')] });
  await game.sign({ ...game.fixtures[3], homeGoals: 3 });

  const draft = await admin.call(officeRoutes.startSeason, { body: { season: 'Next', draft: true } });
  const inDraft = { season: draft.id };
  const date = `${new Date().getFullYear() + 2}-01-15`;
  await admin.call(officeRoutes.saveRules, {
    query: inDraft,
    body: { ...draft, scoring: { ...DEFAULT_SCORING, appearance: 1, goalFWD: 9 } },
  });
  await game.upload('fixtures', ['week,date,time,arena,home,away', `1,${date},19:00,A,Ashby,Birch`], inDraft);
  const deadline = { week: 1, at: `${date}T19:00:00.000Z` };
  expect(await admin.call(fantasyRoutes.mine, { query: inDraft })).toEqual({ team: null, deadline });
  expect(await member.refusal(fantasyRoutes.market, { query: inDraft })).toMatchObject({ status: 404 });
  await admin.call(officeRoutes.openSeason, { params: draft });

  const query = { season: league.season.id };
  const archive = ({ call }) =>
    Promise.all([
      call(fantasyRoutes.season, { params: { id } }),
      call(fantasyRoutes.week, { params: { id, week: 1 } }),
      call(fantasyRoutes.player, { params: league.member, query }),
      ...['standings', 'market', 'mine', 'transfers'].map((read) => call(fantasyRoutes[read], { query })),
    ]);
  const closed = await archive(member);
  expect(closed[0]).toMatchObject({
    seasonId: query.season,
    total: 28,
    weeks: [{ week: 1, state: 'final' }],
  });

  expect(await member.call(fantasyRoutes.mine)).toEqual({ team: null, deadline });
  await game.enter();
  const { fixtures } = await member.call(fantasyRoutes.player, { params: league.member });
  await (await game.kickOff(1, { id: fixtures[0].matchId })).goal('home', { playerId: league.member.id });
  expect(await game.season()).toMatchObject({ total: 20, managers: 1 });
  await game.edit(league.vice, { position: 'FWD' });
  await game.edit(league.captain, { status: 'rejected' });
  skipAhead({ days: 22 });
  expect(await archive(await (await startServer()).as(league.member))).toEqual(closed);
});

test('a change that races the end of the season is made whole or refused', async ({
  game,
  admin,
  member,
  league,
}) => {
  await game.enter();
  const change = await game.asSeen({ transfers: [game.swap('Ada')] });
  const [, { status }] = await Promise.all([
    admin.call(officeRoutes.startSeason, { body: { season: 'Next' } }),
    member.send(fantasyRoutes.change, change),
  ]);
  const { transfers } = await member.call(fantasyRoutes.transfers, { query: { season: league.season.id } });
  expect(status).toBe(transfers.length === 1 ? 200 : 409);
  expect(await game.team()).toBeNull();
});
