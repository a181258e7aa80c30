import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withSequences } from './sequences';

const aFetch = fc.record({
  entries: fc.uniqueArray(fc.record({ id: fc.constantFrom('a', 'b', 'c'), title: fc.nat(2) }), {
    selector: ({ id }) => id,
  }),
  // The clock may stand still, or go back.
  now: fc.constantFrom(...[2027, 2028, 2087].map((year) => Date.UTC(year, 0))),
});

test('SEQUENCE rises when an entry changes or comes back, else stays, and fits 32 bits', () => {
  fc.assert(
    fc.property(fc.array(aFetch), (fetches) => {
      let last = { state: { sequence: 0, served: {} }, entries: [] };
      const highest = new Map();
      for (const { entries, now } of fetches) {
        const served = withSequences(entries, last.state, now);
        for (const { id, title, sequence } of served.entries) {
          const isSame = last.entries.some((old) => old.id === id && old.title === title);
          expect(Math.sign(sequence - (highest.get(id) ?? -1))).toBe(isSame ? 0 : 1);
          expect(sequence).toBeLessThan(2 ** 31);
          highest.set(id, sequence);
        }
        last = served;
      }
    }),
    { seed: 5545 },
  );
});
