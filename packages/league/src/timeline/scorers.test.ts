import { expect, test } from 'vitest';
import { anEvent } from '../matches/examples.test-kit';
import { scorerSummary } from './scorers';

const events = [
  anEvent(36, { playerName: 'Nadia Brooks' }),
  anEvent(4),
  anEvent(22, { type: 'own_goal', playerName: 'Jan Petrov' }),
  anEvent(11, { clubId: 'away', playerName: 'Imani Cole' }),
  anEvent(40, { clubId: 'away', type: 'red', playerName: 'Cara Voss' }),
];

test('names every goal that fits, own goals and unnamed scorers too', () => {
  const { named, more } = scorerSummary(events, 'home', 40);
  expect(named.map(({ label }) => label)).toEqual(["Goal 4'", "Petrov 22' (OG)", "Brooks 36'"]);
  expect(more).toBe(0);
});

test('names the latest and counts the rest when they do not fit', () => {
  expect(scorerSummary(events, 'home', 20)).toEqual({
    named: [{ id: 'at-36', label: "Brooks 36'", isLatest: true }],
    more: 2,
  });
});

test("leaves out cards, and marks only the match's latest goal", () => {
  expect(scorerSummary(events, 'away', 20).named).toEqual([
    { id: 'at-11', label: "Cole 11'", isLatest: false },
  ]);
});
