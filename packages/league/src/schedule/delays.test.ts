import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findClashes } from '../desk';
import type { Match } from '../matches';
import { delaysFor } from './delays';

const aProgramme = fc
  .array(fc.tuple(fc.nat(300), fc.constantFrom('A', 'B'), fc.nat(4), fc.integer({ min: 5, max: 9 })))
  .map((rows) =>
    rows.map(([minute, arena, home, away], index) => ({
      ...{ id: `match ${index}`, status: 'scheduled', arena, homeId: `club ${home}`, awayId: `club ${away}` },
      scheduledKickoff: new Date(Date.UTC(2027, 2, 4, 17, minute)).toISOString(),
    })),
  );

const clashesIn = (programme: Match[]) => findClashes(programme, new Set(programme.map(({ id }) => id)));

test('kick-offs go only later, only if there was a clash, and leave none', () => {
  fc.assert(
    fc.property(aProgramme, fc.integer({ min: 5, max: 45 }), (fixtures, periodMinutes) => {
      const before = fixtures.map((match) => ({ ...match, periodMinutes }) as Match);
      const delays = delaysFor(before, periodMinutes);
      const after = before.map((match) => ({ ...match, ...delays.find((delay) => delay.match === match) }));
      expect(clashesIn(after)).toEqual([]);
      expect(delays.length > 0).toBe(clashesIn(before).length > 0);
      expect(delays.filter((delay) => delay.scheduledKickoff <= delay.match.scheduledKickoff)).toEqual([]);
    }),
    { seed: 1 },
  );
});
