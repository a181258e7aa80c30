import { expect, it } from 'vitest';
import { DEFAULT_SCORING } from '../seasons';
import { pointsLines, totalPoints } from './points';

const PLAYED = {
  appeared: true,
  goals: 0,
  assists: 0,
  ownGoals: 0,
  yellows: 0,
  red: false,
  cleanSheet: false,
};

it.each([
  ['an unused substitute', 'MID', { appeared: false }, 0],
  ['an appearance', 'MID', {}, 2],
  ["a keeper's goal and clean sheet", 'GK', { goals: 1, cleanSheet: true }, 12],
  ["a defender's goal", 'DEF', { goals: 1 }, 8],
  ["a midfielder's goal and two assists", 'MID', { goals: 1, assists: 2 }, 13],
  ["a forward's hat-trick", 'FWD', { goals: 3 }, 14],
  ['a yellow', 'FWD', { yellows: 1 }, 1],
  ['a red, which replaces the yellow', 'FWD', { yellows: 1, red: true }, -1],
  ['two own goals', 'DEF', { ownGoals: 2 }, -2],
])('scores %s', (_, position, stats, points) => {
  expect(totalPoints(pointsLines({ ...PLAYED, ...stats, position }, DEFAULT_SCORING))).toBe(points);
});

it("uses the season's own values", () => {
  const scoring = { ...DEFAULT_SCORING, appearance: 1, goalDEF: 10, yellow: -2 };
  expect(totalPoints(pointsLines({ ...PLAYED, position: 'DEF', goals: 2, yellows: 1 }, scoring))).toBe(19);
});
