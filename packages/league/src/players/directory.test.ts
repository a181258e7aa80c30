import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Position } from '../accounts';
import { SEEDED } from '../matches/examples.test-kit';
import { nameMatcher } from '../search';
import { directoryOf } from './directory';

const anyClub = fc.constantFrom('home', 'away');
const anyPosition = fc.constantFrom(...Position.options);
const anyPlayers = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    name: fc.oneof(fc.constantFrom('Zoë Lee', 'Zoe Lee', 'zoe lee', 'Zoe Lee Ames', "Al O'Dea"), fc.string()),
    clubId: anyClub,
    position: anyPosition,
  }),
  { selector: ({ id }) => id, maxLength: 30, size: 'max' },
);
const anyQuery = fc.record(
  {
    limit: fc.integer({ min: 1, max: 6 }),
    search: fc.constantFrom('zoe', 'e', "'"),
    clubId: anyClub,
    position: anyPosition,
  },
  { requiredKeys: ['limit'] },
);

/** The ids on every page, where `playersAt(n)` are the members when page n is asked for. */
function pageThrough(playersAt, query) {
  const ids = [];
  for (let page = 0, after = ''; after !== null; page++) {
    const { players, next } = directoryOf(playersAt(page))({ ...query, after });
    expect(players.length).toBeLessThanOrEqual(query.limit);
    ids.push(...players.map(({ id }) => id));
    after = next;
  }
  return ids;
}

it('gives each match once over its pages, and counts them all on each', () => {
  fc.assert(
    fc.property(anyPlayers, anyQuery, (players, query) => {
      const wanted = players.filter(
        ({ name, clubId, position }) =>
          nameMatcher(query.search ?? '')(name) &&
          (query.clubId ?? clubId) === clubId &&
          (query.position ?? position) === position,
      );
      expect(pageThrough(() => players, query).sort()).toEqual(wanted.map(({ id }) => id).sort());
      expect(directoryOf(players)(query).total).toBe(wanted.length);
    }),
    SEEDED,
  );
});

it('skips and repeats nobody while others join and leave between pages', () => {
  fc.assert(
    fc.property(anyPlayers, fc.func(fc.boolean()), (players, isMemberAt) => {
      const staying = players.filter((_, place) => place % 2 === 0);
      const ids = pageThrough(
        (page) => players.filter((player) => staying.includes(player) || isMemberAt(player.id, page)),
        { limit: 3 },
      );
      expect(ids).toEqual([...new Set(ids)]);
      expect(ids).toEqual(expect.arrayContaining(staying.map(({ id }) => id)));
    }),
    SEEDED,
  );
});

it('orders by name, whatever the case and accents', () => {
  const names = ['Ann Lee', 'Ann Lee Ames', 'Anna Ash', 'de Vries', 'Émile', 'Eva', 'Łukasz', 'Mo'];
  const players = names.map((name, place) => ({ id: `f${place}`, name })).reverse();
  expect(directoryOf(players)({}).players.map(({ name }) => name)).toEqual(names);
});
