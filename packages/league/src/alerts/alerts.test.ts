import fc from 'fast-check';
import { expect, test } from 'vitest';
import { after, aMatch, anEvent, anyEvents, isoAfter, SEEDED } from '../matches/examples.test-kit';
import {
  keysFreed,
  keysLapsed,
  occasionsCaused,
  occasionsCorrected,
  occasionsWithdrawn,
  reminderDue,
} from './occasions';
import { wordAlert } from './wording';

const SCHEDULED = aMatch({ status: 'scheduled', scheduledKickoff: isoAfter(0), actualKickoff: null });
const ENDED = aMatch({ status: 'fulltime', fulltimeAt: isoAfter(50) });
const NAMES = { home: 'Larkhill Rovers', away: 'Ferry Road' };

function worded(match, occasion, now = 0) {
  const { title, body } = wordAlert(match, occasion, {
    nameOfClub: (id) => NAMES[id],
    arenaName: (arena) => `Arena ${arena}`,
    timeZone: 'Europe/London',
    now,
  });
  return `${title} · ${body}`;
}

test.each([
  ['kick-off', SCHEDULED, aMatch(), ['kickoff']],
  ['the second half', aMatch({ status: 'halftime' }), aMatch(), []],
  ['a back-dated kick-off', aMatch(), aMatch({ actualKickoff: isoAfter(-2) }), []],
  ['full time', aMatch(), ENDED, ['fullTime']],
  ['undoing full time', ENDED, aMatch(), []],
  ['signing', ENDED, { ...ENDED, status: 'signed' }, []],
  ['a walkover', SCHEDULED, { ...SCHEDULED, status: 'signed' }, []],
  [
    'a goal entered just after the whistle',
    ENDED,
    { ...ENDED, events: [anEvent(52)] },
    ['goalFor', 'goalAgainst'],
  ],
  ['a goal entered an hour later', ENDED, { ...ENDED, events: [anEvent(110)] }, []],
  [
    'a goal corrected to a card',
    aMatch({ events: [anEvent(5)] }),
    aMatch({ events: [anEvent(5, { type: 'red' })] }),
    [],
  ],
])('the alerts of %s', (_name, before, then, kinds) => {
  expect(occasionsCaused(before, then).map(({ kind }) => kind)).toEqual(kinds);
});

test.each([
  [{}, { clubId: 'away' }, ['goalFor', 'goalAgainst']],
  [{}, { type: 'own_goal', playerId: 'ben', minute: 6 }, []],
  [{}, { type: 'yellow' }, ['cards']],
  [{ type: 'yellow' }, { type: 'red' }, ['cards']],
  [{ type: 'red' }, { type: 'yellow' }, []],
])('the alerts of %o corrected to %o', (was, is, kinds) => {
  const [before, then] = [was, is].map((fields) => aMatch({ events: [anEvent(5, fields)] }));
  expect(occasionsCorrected(before, then).map(({ kind }) => kind)).toEqual(kinds);
});

test("a move lapses the reminder, and frees the once-a-match alerts only past the league's midnight", () => {
  const movedBy = (minutes) => ({ ...SCHEDULED, scheduledKickoff: isoAfter(minutes) });
  expect(keysLapsed(SCHEDULED, movedBy(15))).toEqual(['t10:match']);
  expect(keysFreed(SCHEDULED, movedBy(299), 'Europe/London')).toEqual([]);
  expect(keysFreed(SCHEDULED, movedBy(300), 'America/New_York')).toEqual([]);
  expect(keysFreed(SCHEDULED, movedBy(300), 'Europe/London')).toEqual([
    't10:match',
    'kickoff:match',
    'fullTime:match',
  ]);
});

test('each event alerts each club once, under keys of its own, which deleting it withdraws', () => {
  fc.assert(
    fc.property(anyEvents, (events) => {
      const keys = events.flatMap((_event, index) => {
        const [before, then] = [index, index + 1].map((count) => aMatch({ events: events.slice(0, count) }));
        const caused = occasionsCaused(before, then);
        expect(caused.flatMap(({ clubIds }) => clubIds).sort()).toEqual(['away', 'home']);
        expect(occasionsWithdrawn(then, before)).toEqual(caused);
        return caused.map(({ key }) => key);
      });
      expect(new Set(keys).size).toBe(keys.length);
    }),
    SEEDED,
  );
});

test.each([
  [-601, undefined],
  [-600, 'Kick-off in 10 minutes · Larkhill Rovers v Ferry Road · Arena A · 19:00'],
  [-30, 'Kick-off in 1 minute · Larkhill Rovers v Ferry Road · Arena A · 19:00'],
  [0, undefined],
])('the reminder %i s from kick-off', (seconds, text) => {
  const due = reminderDue(SCHEDULED, after(0, seconds));
  expect(due ? worded(SCHEDULED, due, after(0, seconds)) : undefined).toBe(text);
  expect(reminderDue({ ...SCHEDULED, status: 'live' }, after(0, seconds))).toBeNull();
});

const DALE = { playerId: 'dale', playerName: 'Rory Dale', clubId: 'away' };

test.each([
  [{}, "Goal conceded · Larkhill Rovers 1–2 Ferry Road · Dale 29'"],
  [{ playerId: null, playerName: null }, "Goal conceded · Larkhill Rovers 1–2 Ferry Road · 29'"],
  [{ type: 'own_goal' }, "Goal conceded · Larkhill Rovers 1–2 Ferry Road · Dale 29' (OG)"],
  [{ type: 'yellow' }, "Second yellow card for Ferry Road · Larkhill Rovers 1–2 Ferry Road · Dale 29'"],
  [{ type: 'red' }, "Red card for Ferry Road · Larkhill Rovers 1–2 Ferry Road · Dale 29'"],
])('the wording of %o', (fields, text) => {
  const before = aMatch({ homeGoals: 1, awayGoals: 2, events: [anEvent(3, { ...DALE, type: 'yellow' })] });
  const match = { ...before, events: [...before.events, anEvent(29, { ...DALE, ...fields })] };
  expect(worded(match, occasionsCaused(before, match).at(-1))).toBe(text);
});
