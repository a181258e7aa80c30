import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inMatchOrder, isGoal, scoreOf, scoreText, type Snapshot } from '../matches';
import { aMatch, anEvent, anyEvents, isoAfter, SEEDED } from '../matches/examples.test-kit';
import { eventRowsOf, timelineOf } from './rows';

// The clock freezes on 26'.
const BREAK = { halftimeAt: isoAfter(25, 20), resumedAt: isoAfter(32) };

const story = (fields: Partial<Snapshot>) =>
  timelineOf(aMatch(fields)).map(({ id, score }) => `${id} ${scoreText(score)}`);

test('a match that has not kicked off has no rows', () => {
  expect(story({ actualKickoff: null })).toEqual([]);
});

test('a late entry sorts by its minute, and the running scores follow', () => {
  const late = anEvent(4, { clubId: 'away', recordedAt: isoAfter(50) });
  expect(story({ ...BREAK, events: [anEvent(10), anEvent(40), late] })).toEqual([
    'kickoff 0–0',
    'at-4 0–1',
    'at-10 1–1',
    'halftime 1–1',
    'at-40 2–1',
  ]);
});

test('an event in the frozen minute falls in the half in which it was recorded', () => {
  const events = [
    anEvent(26, { id: 'after-restart', recordedAt: isoAfter(32, 10) }),
    anEvent(26, { id: 'in-break', recordedAt: isoAfter(28) }),
    anEvent(26, { id: 'before-whistle', recordedAt: isoAfter(25, 10) }),
  ];
  expect(story({ ...BREAK, events })).toEqual([
    'kickoff 0–0',
    'before-whistle 1–0',
    'in-break 2–0',
    'halftime 2–0',
    'after-restart 3–0',
  ]);
});

test('the half-time score does not change at the restart, whatever minute a goal was given', () => {
  const events = [anEvent(27, { recordedAt: isoAfter(26) })];
  const expected = ['kickoff 0–0', 'halftime 0–0', 'at-27 1–0'];
  expect(story({ ...BREAK, resumedAt: null, events })).toEqual(expected);
  expect(story({ ...BREAK, events })).toEqual(expected);
});

test('an awarded score leaves the score at the final whistle as it was played', () => {
  const awarded = { fulltimeAt: isoAfter(50), awardReason: 'Ineligible player', awayGoals: 3 };
  expect(story({ ...awarded, events: [anEvent(9)] })).toEqual(['kickoff 0–0', 'at-9 1–0', 'fulltime 1–0']);
});

test('an own goal stands on the side that it counts for', () => {
  const [row] = eventRowsOf(aMatch({ events: [anEvent(9, { type: 'own_goal', clubId: 'away' })] }));
  expect(row).toMatchObject({ incident: 'own_goal', side: 'away', score: { homeGoals: 0, awayGoals: 1 } });
});

test("a player's later yellow is the second, whichever was entered first", () => {
  const events = [
    anEvent(30, { type: 'yellow', playerId: 'ana' }),
    anEvent(20, { type: 'yellow', playerId: 'ben' }),
    anEvent(10, { type: 'yellow', playerId: 'ana', recordedAt: isoAfter(45) }),
  ];
  const incidents = eventRowsOf(aMatch({ events })).map(({ incident }) => incident);
  expect(incidents).toEqual(['yellow', 'yellow', 'second_yellow']);
});

test('every event shows once between the whistles, and only a goal moves the score', () => {
  fc.assert(
    fc.property(anyEvents, (events) => {
      const match = aMatch({ ...BREAK, fulltimeAt: isoAfter(57), events });
      const rows = timelineOf(match);
      const listed = rows.flatMap((row) => (row.kind === 'event' ? row.event : []));
      expect(rows.filter(({ kind }) => kind === 'whistle')).toMatchObject([
        rows[0],
        { id: 'halftime' },
        rows.at(-1),
      ]);
      expect(inMatchOrder(listed)).toEqual(inMatchOrder(events));
      expect(listed.map(({ minute }) => minute)).toEqual(inMatchOrder(events).map(({ minute }) => minute));

      const tally = { home: 0, away: 0 };
      for (const row of rows) {
        if (row.kind === 'event' && isGoal(row.event)) tally[row.side] += 1;
        expect(row.score).toEqual({ homeGoals: tally.home, awayGoals: tally.away });
      }
      expect(rows.at(-1)?.score).toEqual(scoreOf(match, events));
      expect(rows.slice(0, -1), 'the final whistle moves no other row').toEqual(
        timelineOf({ ...match, fulltimeAt: null }),
      );
    }),
    SEEDED,
  );
});
