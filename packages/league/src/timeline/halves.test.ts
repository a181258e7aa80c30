import { expect, test } from 'vitest';
import { aMatch, isoAfter } from '../matches/examples.test-kit';
import { halvesPlayed } from './halves';

test('the first half fills by the minute, and added time does not spill into the second', () => {
  expect(halvesPlayed(aMatch(), 10)).toEqual([0.4, 0]);
  expect(halvesPlayed(aMatch(), 28)).toEqual([1, 0]);
});

test('the second half starts empty, however long the first ran', () => {
  const atBreak = aMatch({ status: 'halftime', halftimeAt: isoAfter(19, 30) });
  expect(halvesPlayed(atBreak, 20)).toEqual([1, 0]);
  expect(halvesPlayed({ ...atBreak, status: 'live', resumedAt: isoAfter(25) }, 25)).toEqual([1, 0.2]);
});

test('a finished match is full', () => {
  expect(halvesPlayed(aMatch({ status: 'fulltime' }), 30)).toEqual([1, 1]);
});
