import { fantasyRoutes } from '@floodlit/league/fantasy';
import { expect } from 'vitest';
import { statusCounts, together } from '../support';
import { test } from './game';

test('a first pick is held to the budget and size, and is made once', async ({ game, member, league }) => {
  const { players, captainId } = game.pick;
  const ten = players.slice(0, 10);
  for (const [fields, message] of [
    [{ players: ten }, 'A squad has 11 players. Pick 1 more player.'],
    [{ players: [...players, game.birch('Gus')] }, 'A squad has 11 players. Remove 1.'],
    [{ players: [...ten, game.birch('Cal')] }, '0.5 over budget. Pick a cheaper player.'],
    [{ players: [...ten, captainId] }, 'A player is in the squad twice. Pick each one once.'],
    [{ players: [...ten, league.pending.id] }, "One of these players isn't in the league. Pick another."],
    [{ captainId: game.birch('Cal') }, 'Choose a captain from your squad.'],
  ]) {
    expect(await member.refusal(fantasyRoutes.enter, { body: { ...game.pick, ...fields } })).toMatchObject({
      status: 409,
      message,
    });
  }
  expect(await game.team()).toBeNull();

  const [first, ...repeats] = await together(3, () => game.enter());
  expect(first).toMatchObject({
    ...game.pick,
    ownerId: league.member.id,
    bank: 2.5,
    value: 97.5,
    freeTransfers: 1,
    chipsUsed: [],
  });
  expect(repeats).toEqual([first, first]);
  expect(
    await member.refusal(fantasyRoutes.enter, { body: { players, captainId: players[0] } }),
  ).toMatchObject({ code: 'team_exists' });
  expect(await game.listing(captainId)).toMatchObject({ price: 11, form: 0, selectedPct: 100 });
});

test('transfers are free until the first lock, then one a week, and all or none', async ({ game }) => {
  await game.enter();
  await game.change({ transfers: [game.swap('Ada'), game.swap('Dee')] });
  await game.play(1);
  await game.play(2);
  const before = await game.team();
  expect(before).toMatchObject({ week: 3, freeTransfers: 1, unlimitedTransfers: false });

  for (const [second, code] of [
    [game.swap('Gus', 'Cal'), 'over_budget'],
    [game.swap('Ada', 'Gus'), 'not_owned'],
    [game.swap('Eli', 'Gus'), 'not_owned'],
    [game.swap('Ivo', 'Eli'), 'duplicate_player'],
    [game.swap('Ben'), 'duplicate_player'],
    [game.swap('Cal'), 'no_captain'],
  ]) {
    expect(await game.refusalOf({ transfers: [game.swap('Eli'), second] })).toMatchObject({
      status: 409,
      code,
    });
  }
  expect(await game.team()).toEqual(before);

  expect(await game.change({ transfers: [game.swap('Eli', 'Gus'), game.swap('Ivo')] })).toMatchObject({
    bank: 5,
    freeTransfers: 0,
  });
  expect(await game.costs()).toEqual(['3: 4', '3: 0', '1: 0', '1: 0']);
  expect(await game.season()).toMatchObject({ total: 0 });
  await game.play(3);
  expect(await game.season()).toMatchObject({ total: -4, weeks: [{ cost: 0 }, { cost: 0 }, { cost: 4 }] });
});

test('a confirmation sent twice is charged once, and one from an older team is refused', async ({
  game,
  member,
  admin,
}) => {
  await game.enter();
  await game.play(1);
  const [own, others] = await Promise.all([member.watch(), admin.watch()]);
  const confirmation = await game.asSeen({ transfers: [game.swap('Ada'), game.swap('Dee')] });
  const fromAnotherPhone = await game.asSeen({ transfers: [game.swap('Eli')] });

  expect(statusCounts(await together(4, () => member.send(fantasyRoutes.change, confirmation)))).toEqual({
    200: 4,
  });
  expect(await member.refusal(fantasyRoutes.change, fromAnotherPhone)).toMatchObject({
    status: 409,
    code: 'stale_team',
  });
  expect((await member.call(fantasyRoutes.transfers)).transfers).toHaveLength(2);
  expect(await own.drain()).toMatchObject([{ type: 'league.changed', stale: ['fantasy'] }]);
  expect(await others.drain()).toEqual([]);
});

test('chips come one a week and once a season, and a Free Hit gives back squad and bank', async ({
  game,
}) => {
  const { players, bank } = await game.enter();
  const unavailable = { status: 409, code: 'chip_unavailable' };
  expect(await game.refusalOf({ chip: 'wildcard' })).toMatchObject(unavailable);
  await game.play(1);

  await game.change({ transfers: [game.swap('Ada', 'Gus'), game.swap('Dee')] });
  await game.change({ chip: 'free_hit' });
  expect(await game.refusalOf({ chip: 'triple_captain' })).toMatchObject(unavailable);
  await game.play(2);
  expect(await game.team()).toMatchObject({ players, bank, activeChip: null, chipWeeks: { free_hit: 2 } });
  expect((await game.squadIn(2)).map(({ memberId }) => memberId)).toContain(game.birch('Gus'));
  expect(await game.refusalOf({ chip: 'free_hit' })).toMatchObject(unavailable);

  const rebuilt = await game.change({
    chip: 'wildcard',
    transfers: ['Ada', 'Dee', 'Eli'].map((name) => game.swap(name)),
  });
  await game.play(3);
  expect(await game.team()).toMatchObject({ players: rebuilt.players, chipsUsed: ['free_hit', 'wildcard'] });
  expect(await game.season()).toMatchObject({
    total: 0,
    weeks: [{ chip: null }, { chip: 'free_hit' }, { chip: 'wildcard' }],
  });
});
