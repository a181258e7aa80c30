import fc from 'fast-check';
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';
import { expect, it } from 'vitest';
import { Position } from '../accounts';
import { SEEDED } from '../matches/examples.test-kit';
import { autoPick, shortfallIn } from './autoPick';

function taste(seed) {
  const generator = mersenne(seed);
  return { isAvoided: ({ isDoubtful }) => isDoubtful, random: () => uniformFloat32(generator) };
}

const squadOf = (market, fields) => ({ players: [], priceOf: (id) => market[id].tenths / 10, ...fields });
const costOf = (players) => players.reduce((sum, { tenths }) => sum + tenths, 0);
const doubtsAmong = (players) => players.filter(({ isDoubtful }) => isDoubtful).length;
const setsOf = (size, pool) =>
  size === 0
    ? [[]]
    : pool.flatMap((first, index) => setsOf(size - 1, pool.slice(index + 1)).map((rest) => [first, ...rest]));

const anyPlayer = fc.record({
  tenths: fc.integer({ min: 40, max: 150 }),
  form: fc.integer({ min: -3, max: 12 }),
  position: fc.constantFrom(...Position.options),
  isDoubtful: fc.boolean(),
});
const anyPick = fc
  .record({
    listed: fc.array(anyPlayer, { minLength: 3, maxLength: 10 }),
    owned: fc.nat(2),
    places: fc.integer({ min: 1, max: 5 }),
    perPlace: fc.integer({ min: 50, max: 130 }),
  })
  .map(({ listed, owned, places, perPlace }) => {
    const market = listed.map((player, index) => ({ ...player, memberId: String(index) }));
    const players = market.slice(0, owned).map(({ memberId }) => memberId);
    const squad = squadOf(market, { players, squadSize: owned + places, bankTenths: places * perPlace });
    return { market, squad, fills: setsOf(places, market.slice(owned)) };
  });

it('finds a legal fill whenever there is one, with the fewest doubtful players', () => {
  fc.assert(
    fc.property(anyPick, fc.nat(), ({ market, squad, fills }, seed) => {
      const legal = fills.filter((fill) => costOf(fill) <= squad.bankTenths);
      const fewest = Math.min(...legal.map(doubtsAmong));
      const best = legal.filter((fill) => doubtsAmong(fill) === fewest);
      const picks = autoPick(squad, market, taste(seed));
      expect(legal.length > 0 ? best : [undefined]).toContainEqual(picks?.toSorted().map((id) => market[id]));
    }),
    { ...SEEDED, numRuns: 500 },
  );
});

it('says how far the bank is from the cheapest fill that has a player', () => {
  fc.assert(
    fc.property(anyPick, ({ market, squad, fills }) => {
      for (const player of new Set<(typeof market)[number]>(fills.flat())) {
        const cheapest = Math.min(...fills.filter((fill) => fill.includes(player)).map(costOf));
        expect(shortfallIn(squad, market)(player.memberId)).toBe(Math.max(0, cheapest - squad.bankTenths));
      }
    }),
    SEEDED,
  );
});

it('gives each seed its own team, in better form than most and with every position', () => {
  const market = Array.from({ length: 160 }, (_, index) => ({
    ...{ memberId: String(index), position: Position.options[index % 4], isDoubtful: false },
    ...{ tenths: [70, 80, 95, 110][index % 4], form: index % 7 },
  }));
  const teamFor = (seed) =>
    autoPick(squadOf(market, { squadSize: 11, bankTenths: 1000 }), market, taste(seed));
  const teams = Array.from({ length: 50 }, (_, seed) => teamFor(seed));
  expect(teamFor(7)).toEqual(teams[7]);
  expect(new Set(teams.map((team) => team.toSorted().join())).size).toBe(50);
  for (const team of teams) {
    expect(new Set(team.map((id) => market[id].position)).size).toBe(4);
    expect(team.reduce((sum, id) => sum + market[id].form, 0) / 11).toBeGreaterThan(4);
  }
});
