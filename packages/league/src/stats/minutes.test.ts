import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aMatch, anEvent, isoAfter, SEEDED } from '../matches/examples.test-kit';
import { minutesPlayed } from './minutes';

const finished = (fields = {}) =>
  aMatch({
    status: 'signed',
    halftimeAt: isoAfter(25),
    resumedAt: isoAfter(30),
    fulltimeAt: isoAfter(57),
    ...fields,
  });
const swap = (minute, offId, onId) => ({ minute, offId, onId });
const minutesIn = (match, swaps = []) => Object.fromEntries(minutesPlayed(match, ['ana', 'ben'], swaps));

test('spells add up, a sending-off ends one, and a last-minute substitute has a minute', () => {
  const events = [anEvent(30, { type: 'red', playerId: 'ben' })];
  const swaps = [swap(10, 'ana', 'cleo'), swap(40, 'cleo', 'ana'), swap(53, 'ana', 'dev')];
  expect(minutesIn(finished({ events }), swaps)).toEqual({ ana: 22, ben: 30, cleo: 30, dev: 1 });
});

test.each([0, 600])('whistles %i minutes apart give both halves', (apart) => {
  const match = finished({ halftimeAt: null, resumedAt: null, fulltimeAt: isoAfter(apart) });
  expect(minutesIn(match)).toEqual({ ana: 50, ben: 50 });
});

test.each([
  { status: 'live', fulltimeAt: null },
  { actualKickoff: null, awardReason: 'No show' },
  { status: 'fulltime', calledOff: { kind: 'abandoned', reason: 'Fog' } },
])('nobody has minutes in %o', (fields) => {
  expect(minutesIn(finished(fields))).toEqual({});
});

test("whatever the swaps, a club's minutes fill its slots, and nobody outlasts the match", () => {
  const anySwaps = fc.array(fc.tuple(fc.integer({ min: 1, max: 60 }), fc.nat(1), fc.nat(2)), {
    maxLength: 30,
  });
  fc.assert(
    fc.property(anySwaps, (picks) => {
      const [pitch, bench] = [
        ['ana', 'ben'],
        ['cleo', 'dev', 'eli'],
      ];
      const swaps = picks.map(([minute, slot, seat]) => {
        [pitch[slot], bench[seat]] = [bench[seat], pitch[slot]];
        return swap(minute, bench[seat], pitch[slot]);
      });
      const played = minutesIn(finished(), swaps);
      const minutes = Object.values(played);
      expect(new Set(Object.keys(played))).toEqual(new Set(['ana', 'ben', ...swaps.map(({ onId }) => onId)]));
      expect(Math.max(...minutes)).toBeLessThanOrEqual(52);
      expect(sum(minutes)).toBeGreaterThanOrEqual(2 * 52);
      expect(sum(minutes.filter((each) => each > 1))).toBeLessThanOrEqual(2 * 52);
    }),
    SEEDED,
  );
});
