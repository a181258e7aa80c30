import fc from 'fast-check';
import { expect, test } from 'vitest';
import { after, isoAfter, SEEDED } from '../matches/examples.test-kit';
import { RsvpAnswer } from './contract';
import { phaseOfEvent, rsvpProblem, withAnswer } from './places';

const FULL = { startsAt: isoAfter(60), capacity: 3, going: 3, myAnswer: null, isCancelled: false };

test.each([
  ['Going at a full event', {}, 'going', 'full'],
  ['Maybe at a full event', {}, 'maybe', undefined],
  ['Going again at a full event', { myAnswer: 'going' }, 'going', undefined],
  ['Going with no capacity', { capacity: null }, 'going', undefined],
  ['an answer as the event starts', { startsAt: isoAfter(0) }, 'maybe', 'closed'],
  ['an answer to a cancelled event', { isCancelled: true }, 'maybe', 'cancelled'],
])('%s', (_name, fields, answer, code) => {
  expect(rsvpProblem({ ...FULL, ...fields }, answer, after(0))?.code).toBe(code);
});

test('whatever members answer, the count is of those going and never passes the capacity', () => {
  const anyAnswers = fc.array(fc.tuple(fc.nat(5), fc.constantFrom(...RsvpAnswer.options)), {
    size: 'medium',
  });
  fc.assert(
    fc.property(anyAnswers, (answers) => {
      const held = new Map();
      let going = 0;
      for (const [member, answer] of answers) {
        const event = { ...FULL, going, myAnswer: held.get(member) ?? null };
        if (rsvpProblem(event, answer, after(0))) continue;
        held.set(member, answer);
        going = withAnswer(event, answer).going;
        expect(going).toBeLessThanOrEqual(FULL.capacity);
      }
      expect([...held.values()].filter((answer) => answer === 'going')).toHaveLength(going);
    }),
    SEEDED,
  );
});

test.each([
  [1, 'upcoming'],
  [0, 'started'],
  [-120, 'started'],
  [-180, 'past'],
])('an event that starts in %i minutes is %s', (minutes, phase) => {
  expect(phaseOfEvent({ startsAt: isoAfter(minutes) }, after(0))).toBe(phase);
});
