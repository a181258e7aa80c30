import { expect, it } from 'vitest';
import { nameMatcher } from './names';

it.each([
  ['zoe', 'Zoë'],
  ['ZOË', 'Zoe'],
  ['zoe\u0308', 'Zoë'],
  ['soren', 'Sørensen'],
  ['lukasz', 'Łukasz'],
  ['weiss', 'Weiß'],
  ['weiß', 'WEISS'],
  ['yilmaz ilk', 'İlkay Yılmaz'],
  ['nguyen duc', 'Nguyễn Đức'],
  ['o’n', "O'Neill"],
  ["o'n", 'O’Neill'],
  ['oneill', "O'Neill"],
  ['jean luc', 'Jean-Luc'],
  ['  brooks  nad ', 'Nadia Brooks'],
  ['李', '李娜'],
  ['', 'Anyone'],
])('"%s" finds %s', (search, name) => {
  expect(nameMatcher(search)(name)).toBe(true);
});

it.each(['%', '_', "'", '.*', '\\', '[a-z]', 'n%a', 'nadia x'])(
  '"%s" is plain text, and not in Nadia Brooks',
  (search) => {
    expect(nameMatcher(search)('Nadia Brooks')).toBe(false);
  },
);
