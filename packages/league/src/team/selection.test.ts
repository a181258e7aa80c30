import { expect, test } from 'vitest';
import { aDugout, BENCH, checkedIn, marked, STARTERS } from './examples.test-kit';
import { eligiblePlayers, lineupProblem, quotaLabel } from './selection';

const dugout = aDugout();
const problem = (starters, bench = [], rules = dugout.rules) =>
  lineupProblem({ starters, bench }, eligiblePlayers(dugout), rules);

test('only confirmed, unsure and checked-in players are eligible', () => {
  const availability = [
    ...marked('confirmed', 'm1'),
    ...marked('unsure', 'm2'),
    ...marked('injured', 'm3', 'm4'),
    ...marked('not_coming', 'm5'),
  ];
  const eligible = eligiblePlayers(aDugout({ availability, checkIns: checkedIn('m4', 'm7') }));
  expect(eligible.map(({ id }) => id)).toEqual(['m1', 'm2', 'm4', 'm7']);
});

test.each([
  [undefined, STARTERS, BENCH],
  ['starters_count', STARTERS.slice(1), []],
  ['starters_count', [...STARTERS, 'm6'], []],
  ['duplicate_player', STARTERS.with(4, 'w1'), []],
  ['duplicate_player', STARTERS, ['m1']],
  ['not_eligible', STARTERS.with(0, 'm7'), []],
  ['not_eligible', STARTERS, ['w4']],
  ['quota', STARTERS.with(4, 'm6'), ['w2', 'w3']],
])('%s: starters %j, bench %j', (code, starters, bench) => {
  expect(problem(starters, bench)?.code).toBe(code);
});

test("the counts are the league's", () => {
  const rules = { startersCount: 5, minWomenOnPitch: 3 };
  expect(problem(STARTERS.slice(0, 5), [], rules).message).toBe(
    'At least 3 women must be on the pitch. This lineup has 2.',
  );
  expect(problem(STARTERS.slice(0, 5).with(0, 'w3'), [], rules)).toBeNull();
  expect(quotaLabel(2, rules)).toBe('Women on pitch 2/3 required');
});
