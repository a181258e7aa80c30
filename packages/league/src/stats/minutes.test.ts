import { sum } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clockMinute } from '../matches';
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
const minutesIn = (match, swaps = [], clock = undefined) =>
  Object.fromEntries(minutesPlayed(match, ['ana', 'ben'], swaps, clock));

test('spells add up, a sending-off ends one, and a last-minute substitute has a minute', () => {
  const events = [anEvent(30, { type: 'red', playerId: 'ben' })];
  const swaps = [swap(10, 'ana', 'cleo'), swap(40, 'cleo', 'ana'), swap(53, 'ana', 'dev')];
  expect(minutesIn(finished({ events }), swaps)).toEqual({ ana: 21, ben: 30, cleo: 30, dev: 1 });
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

test('in play, minutes run to the clock, and a substitute starts from none', () => {
  const swaps = [swap(10, 'ana', 'cleo'), swap(13, 'ben', 'dev')];
  expect(minutesIn(aMatch({ status: 'live' }), swaps, 13)).toEqual({ ana: 10, ben: 13, cleo: 3, dev: 0 });
});

test("whatever the swaps and breaks, minutes add up to the players on the pitch times the match's length", () => {
  const between = (min, max) => fc.integer({ min, max });
  const anyMatch = fc.record({
    size: between(1, 11),
    picks: fc.array(fc.tuple(between(1, 70), fc.nat(), fc.nat(3)), { maxLength: 40, size: 'max' }),
    firstHalf: between(20, 30),
    secondHalf: between(20, 30),
    stoppage: between(0, 20),
    interval: between(0, 15),
  });
  fc.assert(
    fc.property(anyMatch, ({ size, picks, firstHalf, secondHalf, stoppage, interval }) => {
      const starters = Array.from({ length: size }, (_, slot) => `starter ${slot}`);
      const [pitch, bench] = [[...starters], ['cleo', 'dev', 'eli', 'fay']];
      const swaps = picks.map(([minute, slot, seat]) => {
        [pitch[slot % size], bench[seat]] = [bench[seat], pitch[slot % size]];
        return swap(minute, bench[seat], pitch[slot % size]);
      });
      const length = firstHalf + secondHalf;
      const end = isoAfter(length + stoppage + interval);
      const live = aMatch({
        status: 'live',
        stoppages: [{ stoppedAt: isoAfter(5), resumedAt: isoAfter(5 + stoppage), reason: 'Injury' }],
        halftimeAt: isoAfter(firstHalf + stoppage),
        resumedAt: isoAfter(firstHalf + stoppage + interval),
      });
      for (const played of [
        minutesPlayed(live, starters, swaps, clockMinute(live, Date.parse(end) - 1)),
        minutesPlayed({ ...live, status: 'fulltime', fulltimeAt: end }, starters, swaps),
      ]) {
        expect(new Set(played.keys())).toEqual(new Set([...starters, ...swaps.map(({ onId }) => onId)]));
        expect(Math.max(...played.values())).toBeLessThanOrEqual(length);
        expect(sum([...played.values()])).toBe(size * length);
      }
    }),
    SEEDED,
  );
});
