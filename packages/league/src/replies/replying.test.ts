import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aMatch, SEEDED } from '../matches/examples.test-kit';
import { ReplyAnswer } from './contract';
import { planReply, replyEntryOf, standingReply } from './replying';

const KICKOFF = '2026-10-22T18:00:00.000Z';
const now = Date.parse('2026-10-19T12:00:00Z');
const earlier = (seconds) => new Date(now - seconds * 1000).toISOString();
const replied = (answer, answeredAt = earlier(60)) => ({ answer, answeredAt, kickoff: KICKOFF });
const replying = (stored?, fields?) => ({
  match: aMatch({ status: 'scheduled', actualKickoff: null, scheduledKickoff: KICKOFF, ...fields }),
  stored,
  isBanned: false,
  timeZone: 'Europe/London',
});

test.for([
  ['2026-10-21T23:00:00.000Z', 'in'],
  ['2026-10-22T22:59:00.000Z', 'in'],
  ['2026-10-22T23:00:00.000Z', undefined],
  ['2026-10-29T18:00:00.000Z', undefined],
])("by the league's own midnight, a match moved to %s has the reply %s", ([scheduledKickoff, answer]) => {
  expect(standingReply(replying(replied('in'), { scheduledKickoff }))?.answer).toBe(answer);
});

test.for([
  [{ calledOff: { kind: 'postponed' } }, 'This match is postponed.'],
  [{ status: 'live' }, 'Replies for this match have closed.'],
  [{ scheduledKickoff: earlier(4 * 3600) }, 'Replies for this match have closed.'],
  [
    { scheduledKickoff: '2026-10-24T18:00:00Z' },
    'This match has moved to Sat 24 Oct. Reply again for that day.',
  ],
])('a reply that arrives after %j is refused', ([fields, message]) => {
  expect(
    planReply(replying(undefined, fields), { answer: 'in', kickoff: KICKOFF }, now).problem.message,
  ).toBe(message);
});

test("a reply for the old day doesn't stand in the way of one for the new", () => {
  const moved = replying(replied('out'), { scheduledKickoff: '2026-10-24T18:00:00Z' });
  expect(planReply(moved, replyEntryOf(moved, undefined, 'in', now), now).problem).toBeNull();
});

test('a phone whose clock is slow can still change the reply that it shows', () => {
  const held = replying(replied('in'));
  expect(planReply(held, replyEntryOf(held, undefined, 'out', now - 3_600_000), now).problem).toBeNull();
});

test('in whichever order replies arrive, the last one tapped stays', () => {
  const tap = fc.record({ answer: fc.constantFrom(...ReplyAnswer.options), ago: fc.nat(10_000) });
  fc.assert(
    fc.property(fc.uniqueArray(tap, { minLength: 1, selector: ({ ago }) => ago }), (taps) => {
      let stored;
      for (const { answer, ago } of taps) {
        const { problem, answeredAt } = planReply(replying(stored), { answer, savedAt: earlier(ago) }, now);
        if (!problem) stored = replied(answer, answeredAt);
      }
      const [last] = taps.toSorted((a, b) => a.ago - b.ago);
      expect(stored).toEqual(replied(last.answer, earlier(last.ago)));
    }),
    SEEDED,
  );
});
