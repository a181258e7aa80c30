import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inMatchOrder, isGoal, playerClubOf, scoreOf, sendingsOff, sentOffProblem } from './events';
import { aMatch, anEvent, anyEvents, SEEDED } from './examples.test-kit';

const ana = { playerId: 'ana', playerName: 'Ana Silva' };
const red = anEvent(20, { type: 'red', ...ana });

test("an own goal counts for the credited club, and its player is the other club's", () => {
  const ownGoal = anEvent(5, { type: 'own_goal', clubId: 'away' });
  expect(scoreOf(aMatch(), [ownGoal, red])).toEqual({ homeGoals: 0, awayGoals: 1 });
  expect(playerClubOf(aMatch(), ownGoal)).toBe('home');
});

test('a red card or a second yellow sends a player off, and one yellow and a goal do not', () => {
  const second = anEvent(30, { type: 'yellow', playerId: 'ben' });
  const events = [
    anEvent(2, { playerId: 'cleo' }),
    anEvent(3, { type: 'yellow', playerId: 'cleo' }),
    anEvent(4, { type: 'yellow', playerId: 'ben' }),
    red,
    second,
  ];
  expect(Object.fromEntries(sendingsOff(events))).toEqual({ ana: red, ben: second });
});

test.each([
  ['scores', anEvent(21, ana)],
  ['assists', anEvent(21, { playerId: 'ben', assistId: 'ana' })],
  ['is booked', anEvent(20, { type: 'yellow', ...ana })],
])('a player who %s after being sent off is named', (_, later) => {
  expect(sentOffProblem([red, later])).toContain("Ana Silva is sent off at 20'");
});

test('a goal in the minute of a sending-off stands', () => {
  expect(sentOffProblem([red, anEvent(20, ana)])).toBeNull();
});

test('match order does not depend on the order of arrival, and every goal counts once', () => {
  fc.assert(
    fc.property(anyEvents, (events) => {
      expect(inMatchOrder(events.toReversed())).toEqual(inMatchOrder(events));
      const { homeGoals, awayGoals } = scoreOf(aMatch(), events);
      expect(homeGoals + awayGoals).toBe(events.filter(isGoal).length);
    }),
    SEEDED,
  );
});
