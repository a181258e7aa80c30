import { expect, test } from 'vitest';
import { aMatch, isoAfter } from './examples.test-kit';
import { blownWhistles, nextWhistles, whistleOrderProblem } from './whistles';

test.each([
  [aMatch({ status: 'scheduled' }), ['kickoff']],
  [aMatch(), ['halftime', 'fulltime']],
  [aMatch({ status: 'halftime', halftimeAt: isoAfter(25) }), ['resume']],
  [aMatch({ halftimeAt: isoAfter(25) }), ['fulltime']],
  [aMatch({ status: 'fulltime' }), []],
  [aMatch({ status: 'signed' }), []],
  [aMatch({ status: 'disputed' }), []],
])('only the right whistles may come next (%#)', (match, whistles) => {
  expect(nextWhistles(match)).toEqual(whistles);
});

test('half-time may be skipped', () => {
  const match = aMatch({ fulltimeAt: isoAfter(50) });
  expect(blownWhistles(match).map(({ whistle }) => whistle)).toEqual(['kickoff', 'fulltime']);
  expect(whistleOrderProblem(match)).toBeNull();
});

test('whistles out of order are named', () => {
  expect(whistleOrderProblem(aMatch({ fulltimeAt: isoAfter(-1) }))).toBe(
    "Full time can't be before kick-off.",
  );
  expect(whistleOrderProblem(aMatch({ halftimeAt: isoAfter(25), resumedAt: isoAfter(24) }))).toBe(
    "Second half can't be before half-time.",
  );
});
