import { intersection, range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aMatch, isoAfter, SEEDED } from '../matches/examples.test-kit';
import { findClashes } from './clashes';

const due = (minute, fields?) =>
  aMatch({ status: 'scheduled', actualKickoff: null, scheduledKickoff: isoAfter(minute), ...fields });

test.each([
  ['in its arena, before the second half ends', 49, {}, true],
  ['in its arena, as the second half ends', 50, {}, false],
  ['in the other arena', 0, { arena: 'B' }, false],
  ['in the other arena, with one of its clubs', -49, { arena: 'B', homeId: 'away' }, true],
  ['that is postponed', 0, { calledOff: { kind: 'postponed', reason: 'Frost' } }, false],
  ['that is awarded', 0, { status: 'signed' }, false],
])('a match against another %s', (_, minute, fields, clashes) => {
  const [match, other] = [due(0), due(minute, { id: 'other', homeId: 'third', awayId: 'fourth', ...fields })];
  expect(findClashes([match, other], new Set([match.id]))).toEqual(clashes ? [{ match, other }] : []);
});

test('a match clashes exactly when it shares a minute of an arena or a club with another', () => {
  const anySlot = fc.record({
    start: fc.nat(60),
    periodMinutes: fc.integer({ min: 1, max: 8 }),
    arena: fc.constantFrom('A', 'B'),
    clubs: fc.shuffledSubarray([...'uvwxyz'], { minLength: 2, maxLength: 2 }),
  });
  fc.assert(
    fc.property(fc.array(anySlot, { maxLength: 8 }), (slots) => {
      const programme = slots.map(({ start, clubs: [homeId, awayId], ...fields }, id) =>
        due(start, { ...fields, id, homeId, awayId }),
      );
      const taken = slots.map(({ start, periodMinutes, arena, clubs }) =>
        range(start, start + 2 * periodMinutes).flatMap((minute) =>
          [arena, ...clubs].map((what) => what + minute),
        ),
      );
      const shares = (id) =>
        taken.some((other, otherId) => otherId !== id && intersection(taken[id], other).length > 0);
      const ids = range(slots.length);
      expect(findClashes(programme, new Set(ids)).map(({ match }) => match.id)).toEqual(ids.filter(shares));
    }),
    SEEDED,
  );
});
