import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aMatch, isoAfter, SEEDED } from './examples.test-kit';
import { involves, isOver, Stage } from './match';
import { byKickoff, pickMatchday } from './matchday';

const CLUBS = ['a', 'b', 'c', 'd', 'e'];

test('Arena A comes first, whichever kicked off first and whatever its week', () => {
  const inB = aMatch({ arena: 'B', status: 'halftime' });
  const inA = aMatch({ week: 21, actualKickoff: isoAfter(15) });
  expect(pickMatchday([inB, inA]).live).toEqual([inA, inB]);
});

test('a result is dated by when it was played, not when it was due', () => {
  const delayed = aMatch({ status: 'signed', scheduledKickoff: isoAfter(-900), actualKickoff: isoAfter(90) });
  expect(pickMatchday([delayed, aMatch({ status: 'signed' })]).recent).toEqual([delayed]);
});

test("a club's first entry in each list is its next match and its last result", () => {
  const fixture = fc.record({
    clubs: fc.shuffledSubarray(CLUBS, { minLength: 2, maxLength: 2 }),
    status: fc.constantFrom(...Stage.options, 'scheduled'),
    due: fc.nat(10_000),
  });
  fc.assert(
    fc.property(fc.uniqueArray(fixture, { selector: ({ due }) => due, maxLength: 30 }), (fixtures) => {
      const season = fixtures.map(({ clubs: [homeId, awayId], status, due }) =>
        aMatch({ homeId, awayId, status, scheduledKickoff: isoAfter(due), actualKickoff: null }),
      );
      const { upcoming, recent } = pickMatchday(season);
      for (const club of CLUBS) {
        const own = season.filter((match) => involves(match, club)).sort(byKickoff);
        expect(upcoming.find((match) => involves(match, club))).toBe(
          own.find(({ status }) => status === 'scheduled'),
        );
        expect(recent.find((match) => involves(match, club))).toBe(own.findLast(isOver));
      }
    }),
    SEEDED,
  );
});
