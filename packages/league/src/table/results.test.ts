import { expect, test } from 'vitest';
import { kickoffOf } from '../matches';
import { headingDateOf } from './results';
import { matchOn } from './seasons.test-kit';
import { weeksOf } from './weeks';

test.each([
  ['one match is brought forward', [-2, 0], 0],
  ['one is put back', [2, 0], 0],
  ['all have moved', [1, 1], 1],
])("a heading keeps to its week's day as far as it can when %s", (_name, days, expected) => {
  const listed = days.map((day) => matchOn(day, { week: 1 }));
  const others = [0, 0, 0].map((day) => matchOn(day, { week: 1, arena: 'B' }));
  const [week] = weeksOf([...listed, ...others]);
  expect(headingDateOf(listed, week.date)).toBe(kickoffOf(matchOn(expected)));
});
