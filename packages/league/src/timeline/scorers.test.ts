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

const labelsOf = (listed) => scorerSummary(listed, 'home').map(({ name, minutes }) => `${name} ${minutes}`);

test('names every scorer, own goals and unnamed scorers too', () => {
  expect(labelsOf(events)).toEqual(["Goal 4'", "Petrov 22' (OG)", "Brooks 36'"]);
});

test("gathers a player's goals on one line, and keeps namesakes apart", () => {
  const by = (playerId, minute) => anEvent(minute, { playerId, playerName: 'Nadia Brooks' });
  expect(labelsOf([by('one', 30), by('other', 12), by('one', 3)])).toEqual(["Brooks 3', 30'", "Brooks 12'"]);
});

test("leaves out cards, and marks only the scorer of the match's latest goal", () => {
  expect(scorerSummary(events, 'away')).toMatchObject([{ name: 'Cole', minutes: "11'", isLatest: false }]);
  expect(scorerSummary(events, 'home').map(({ isLatest }) => isLatest)).toEqual([false, false, true]);
});
