import fc from 'fast-check';
import { expect, test } from 'vitest';
import { initialAndSurname, surnameOf, withDistinctNames } from './names';

test.each([
  ['Nadia Brooks', 'N. Brooks', 'Brooks'],
  ['Maria  van der Berg', 'M. van der Berg', 'van der Berg'],
  ['Marta', 'Marta', 'Marta'],
  ['𠮷田 花子', '𠮷. 花子', '花子'],
])('%s shortens to %s and %s', (name, short, surname) => {
  expect(initialAndSurname(name)).toBe(short);
  expect(surnameOf(name)).toBe(surname);
});

const player = (name, fields?) => ({ name, clubId: 'a', position: 'MID', shirtNumber: null, ...fields });
const shown = (...players) => withDistinctNames(players).map(({ distinctName }) => distinctName);

test('only clubmates who share a surname need more of their names', () => {
  expect(shown(player('Al Smith'), player('Al Jones'), player('Al Smith', { clubId: 'b' }))).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
  expect(shown(player('Alex Smith'), player('Anna Smith'), player('Ben Smith'))).toEqual([
    'Alex Smith',
    'Anna Smith',
    'B. Smith',
  ]);
  expect(shown(player('Zoë O’Neill'), player("Tom o'neill"))).toEqual(['Z. O’Neill', "T. o'neill"]);
});

test('two of one name are told apart by number, or else by position', () => {
  const alex = (fields?) => player('Alex Smith', fields);
  expect(shown(alex({ shirtNumber: 7 }), alex({ shirtNumber: 9 }))).toEqual(['#7 Smith', '#9 Smith']);
  expect(shown(alex({ position: 'GK' }), alex())).toEqual(['Smith (GK)', 'Smith (MID)']);
  expect(shown(alex(), alex())).toEqual(['Alex Smith', 'Alex Smith']);
});

test('no two players of a numbered squad read alike', () => {
  const names = fc.constantFrom(
    'Al Smith',
    'Ann Smith',
    'Ben Smith',
    'Smith',
    'A. Smith',
    'Al Jones',
    'Jones',
  );
  const readDifferently = (squad) => {
    const told = withDistinctNames(squad.map((name, index) => player(name, { shirtNumber: index + 1 })));
    return (
      new Set(told.map(({ name, distinctName }) => distinctName ?? surnameOf(name))).size === squad.length
    );
  };
  expect(fc.check(fc.property(fc.array(names), readDifferently), { seed: 1 }).counterexample).toBeNull();
});
