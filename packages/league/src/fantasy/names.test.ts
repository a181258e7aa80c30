import { expect, test } from 'vitest';
import { freeTeamName, isSameTeamName, TeamNaming } from './names';

test.each([
  '',
  '  ',
  '\u200b',
  '\u200d \u2060',
  '\u3164',
  '\u2800\u2800',
  '\u00ad',
  '\u0301',
  '\ufe0f',
  '\u202e',
])('the name %j shows nothing, and is refused', (name) =>
  expect(TeamNaming.safeParse({ name }).success).toBe(false),
);

test.each([
  [' Late \n Tackle ', 'Late Tackle'],
  ['⚽️', '⚽️'],
  ['东京', '东京'],
  ['👨‍👩‍👧 XI', '👨‍👩‍👧 XI'],
])('the name %j is kept as %j', (name, kept) => expect(TeamNaming.parse({ name }).name).toBe(kept));

test('case, spacing and unseen characters make no new name, but an accent does', () => {
  for (const name of ['CAFÉ FC', 'caféfc', 'Cafe\u0301\u00a0F C', 'Ca\u200bfé FC\u3164', 'Café ＦＣ'])
    expect(isSameTeamName(name, 'Café FC'), name).toBe(true);
  expect(isSameTeamName('Cafe FC', 'Café FC')).toBe(false);
});

test.each(['Ashby FC', 'x'.repeat(30), `x${'🦁'.repeat(14)}`, `${'x'.repeat(27)} FC`])(
  'each of many teams that want the name %j gets a valid one of its own',
  (wanted) => {
    const names: string[] = [];
    while (names.length < 12) names.push(freeTeamName(wanted, names));
    expect(names[0]).toBe(wanted);
    expect(new Set(names).size).toBe(12);
    for (const name of names) expect(TeamNaming.parse({ name }).name).toBe(name);
  },
);
