import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aMatch, anEvent, anyEvents, isoAfter, SEEDED } from '../matches/examples.test-kit';
import { fullTimelineOf } from '../timeline';
import { countdownOf, scorerLines, swapsAfterRow } from '.';

test.each([
  [0, null],
  [0.1, '1 min'],
  [59.5, '1 h'],
  [65, '1 h 5 min'],
  [24 * 60 + 5, '1 day'],
  [52 * 60 + 5, '2 days 4 h'],
])('%d minutes before kick-off reads %s', (minutes, label) => {
  expect(countdownOf(minutes * 60_000)).toBe(label);
});

test("a scorer's goals share a line, and an awarded score has none", () => {
  const ana = { playerId: 'ana', playerName: 'Ana Brooks' };
  const ownGoal = { type: 'own_goal', playerId: 'ben', playerName: 'Ben Okoro' };
  const events = [
    anEvent(40, ana),
    anEvent(12, ana),
    anEvent(20, ownGoal),
    anEvent(30),
    anEvent(9, { clubId: 'away' }),
  ];
  expect(scorerLines(aMatch({ events }), 'home')).toEqual(["Brooks 12', 40'", "Okoro 20' (OG)", "Goal 30'"]);
  expect(scorerLines(aMatch({ events, awardReason: 'Banned player' }), 'home')).toEqual([]);
});

const WHISTLES = {
  status: 'fulltime',
  halftimeAt: isoAfter(25),
  resumedAt: isoAfter(30),
  fulltimeAt: isoAfter(55),
};

function foldsOf(events, minutes) {
  const match = aMatch({ ...WHISTLES, events });
  const rows = fullTimelineOf(match);
  const swaps = minutes.map((minute) => ({ minute }));
  return rows.map((row) => swapsAfterRow(match, rows, row, swaps).map(({ minute }) => minute));
}

test('swaps fold between the goals and whistles', () => {
  expect(foldsOf([anEvent(10)], [1, 9, 10, 25, 26, 60])).toEqual([[1, 9], [10, 25], [26, 60], []]);
});

test('every swap is in exactly one fold', () => {
  fc.assert(
    fc.property(anyEvents, fc.array(fc.integer({ min: 1, max: 150 })), (events, minutes) => {
      expect(foldsOf(events, minutes).flat().sort()).toEqual([...minutes].sort());
    }),
    SEEDED,
  );
});
