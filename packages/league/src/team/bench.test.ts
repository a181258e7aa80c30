import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aMatch, isoAfter, SEEDED } from '../matches/examples.test-kit';
import { benchAfter, benchSeats, lateArrivalIds, longestWait } from './bench';
import { aDugout, BENCH, checkedIn, EVERYONE, marked, STARTERS } from './examples.test-kit';
import { swapProblem, touchlineOf } from './swaps';

const arriving = (id, minute) => ({ ...checkedIn(id)[0], at: isoAfter(minute) });
const confirmedAt = (id, minute) => ({ ...marked('confirmed', id)[0], updatedAt: isoAfter(minute) });
const withMarks = (...marks) =>
  aDugout({ availability: [...marks, ...marked('confirmed', ...STARTERS, ...BENCH)] });
const benchOf = (dugout) => touchlineOf(dugout, []).bench;

test('a submitted bench follows later marks and check-ins, but not one that it chose to leave out', () => {
  const before = withMarks(...marked('unsure', 'w4'));
  expect(benchAfter(before, before)).toEqual(BENCH);
  expect(benchAfter(before, { ...before, checkIns: checkedIn('m7') })).toEqual([...BENCH, 'm7']);
  expect(benchAfter(before, withMarks(confirmedAt('w4', -5), ...marked('injured', 'm1', 'm6')))).toEqual([
    'w3',
    'w4',
  ]);
});

test('a confirmation that arrives after kick-off puts its player on the bench', () => {
  const dugout = withMarks(confirmedAt('m7', -5), ...marked('confirmed', 'w4'));
  expect(benchOf(dugout).map(({ id }) => id)).toEqual([...BENCH, 'm7']);
});

test('a wait runs from kick-off, arriving or coming off, and the injured wait for nothing', () => {
  function waitAt(clock, fields = {}) {
    const dugout = aDugout(fields);
    const wait = longestWait(aMatch(), dugout, benchOf(dugout), clock);
    return wait && `${wait.players.map(({ id }) => id)} ${wait.minutes}`;
  }
  const substitutions = [
    { offId: 'm1', onId: 'm6', minute: 10 },
    { offId: 'w1', onId: 'w3', minute: 12 },
  ];
  expect(waitAt(9, { checkIns: [arriving('m7', -20)] })).toBe('m6,w3,m7 9');
  expect(waitAt(20, { substitutions, checkIns: [arriving('m7', 14.5)] })).toBe('m1 10');
  expect(waitAt(20, { substitutions, checkIns: [arriving('m7', 4.5)] })).toBe('m7 15');
  expect(waitAt(20, { substitutions, availability: marked('injured', 'm1') })).toBe('w1 8');
  expect(waitAt(12, { substitutions, availability: marked('injured', 'm1') })).toBeNull();
});

test('a late arrival keeps their seat when the one before is undone, injured or marked again', () => {
  const seatsAfter = (fields) => lateArrivalIds(aDugout(fields), ['m7', 'w4']);
  const [first, second] = [arriving('m7', 1), arriving('w4', 2)];
  const injured = { ...confirmedAt('m7', 3), state: 'injured' };
  expect(seatsAfter({ checkIns: [second] })).toEqual(['m7', 'w4']);
  expect(seatsAfter({ checkIns: [first, second], availability: [injured] })).toEqual(['m7', 'w4']);
  expect(seatsAfter({ checkIns: [second], availability: [confirmedAt('m7', 3)] })).toEqual(['m7', 'w4']);
  expect(seatsAfter({ checkIns: [first] })).toEqual(['m7']);
});

test('a swap moves only its two players, and a check-in moves nobody', () => {
  const anyone = fc.constantFrom(...EVERYONE);
  const tries = fc.array(fc.record({ offId: anyone, onId: anyone }), { minLength: 30 });
  fc.assert(
    fc.property(tries, (run) => {
      const dugout = aDugout();
      const places = [...STARTERS, ...BENCH];
      for (const [minute, { offId, onId }] of run.entries()) {
        if (!places.includes(onId)) {
          dugout.checkIns.push(arriving(onId, minute));
          places.push(onId);
        } else if (!swapProblem(dugout, [], { offId, onId })) {
          dugout.substitutions.push({ offId, onId, minute });
          const [slot, seat] = [places.indexOf(offId), places.indexOf(onId)];
          [places[slot], places[seat]] = [onId, offId];
        }
        expect([...touchlineOf(dugout, []).slots, ...benchSeats(dugout, lateArrivalIds(dugout))]).toEqual(
          places,
        );
      }
    }),
    { ...SEEDED, numRuns: 100 },
  );
});
