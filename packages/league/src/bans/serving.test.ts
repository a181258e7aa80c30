import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { incurredBans, withMatchesServed } from './serving';

const day = (index) => new Date(Date.UTC(2026, 0, 1 + index)).toISOString();
const booking = (index, types, fields = {}) => ({
  ...{ matchId: `m${index}`, seasonId: 'first', kickoff: day(index), sendingOffBan: 2, yellowsPerBan: 2 },
  cards: types.map((type, order) => ({ id: `c${index}.${order}`, type, playerId: 'ada' })),
  ...fields,
});
const bansOf = (bookings, rulings = []) => incurredBans({ memberId: 'ada', bookings, rulings });
const played = (index) => ({ matchId: `m${index}`, kickoff: day(index), isOver: true });
const coming = (index) => ({ matchId: `m${index}`, kickoff: null, isOver: false });

test.for([
  [[['red']], ['sending_off 2']],
  [[['yellow', 'yellow'], ['yellow']], ['sending_off 2']],
  [
    [['yellow'], ['yellow', 'red']],
    ['yellows 1', 'sending_off 2'],
  ],
  [
    [['yellow'], ['yellow'], ['yellow'], ['yellow']],
    ['yellows 1', 'yellows 1'],
  ],
])('%j earns %j', ([matches, expected]) => {
  const bans = bansOf(matches.map((types, index) => booking(index, types)));
  expect(bans.map(({ cause, matchCount }) => `${cause} ${matchCount}`)).toEqual(expected);
});

test('yellows are counted afresh each season', () => {
  expect(bansOf([booking(0, ['yellow']), booking(1, ['yellow'], { seasonId: 'second' })])).toEqual([]);
});

test("the admin's change to a card's ban goes with the card", () => {
  const ruling = { id: 'c1.0', startsAt: null, matchCount: 3, reason: 'Violent', liftedAt: null };
  const absences = [played(0), played(2), coming(3), coming(4), coming(5)];
  const served = (change) =>
    withMatchesServed(bansOf([booking(1, ['red'])], [{ ...ruling, ...change }]), absences);
  expect(served({})).toMatchObject([{ matchesLeft: 2, matchIds: ['m2', 'm3', 'm4'] }]);
  expect(served({ liftedAt: day(3) })).toMatchObject([{ matchesLeft: 0, matchIds: ['m2'] }]);
  expect(bansOf([], [ruling])).toEqual([]);
});

const CARDS = [['yellow'], ['red'], ['yellow', 'yellow'], ['yellow', 'red']];
const anyCareer = fc
  .array(
    fc.record({
      types: fc.constantFrom(null, null, ...CARDS),
      sendingOffBan: fc.nat(3),
      yellowsPerBan: fc.nat(3),
    }),
    { maxLength: 30, size: 'max' },
  )
  .map((weeks) => ({
    bookings: weeks.flatMap(({ types, ...rules }, index) => (types ? booking(index, types, rules) : [])),
    absences: weeks.flatMap(({ types }, index) => (types ? [] : played(index))),
  }));
const check = (property) => fc.assert(property, { seed: 17 });

test('each match serves one earlier ban, and exactly what is left falls on the next matches', () => {
  const future = Array.from({ length: 130 }, (_, index) => coming(100 + index));
  check(
    fc.property(anyCareer, ({ bookings, absences }) => {
      const bans = withMatchesServed(bansOf(bookings), [...absences, ...future]);
      const covered = bans.flatMap(({ matchIds }) => matchIds);
      expect(new Set(covered).size).toBe(sumBy(bans, ({ matchCount }) => matchCount));
      expect(future.filter(({ matchId }) => covered.includes(matchId))).toEqual(
        future.slice(
          0,
          sumBy(bans, ({ matchesLeft }) => matchesLeft),
        ),
      );
      for (const { startsAt, matchIds } of bans)
        expect(
          absences.filter((each) => matchIds.includes(each.matchId) && each.kickoff <= startsAt),
        ).toEqual([]);
    }),
  );
});

test('later cards and later rules change no earlier ban, nor how it was served', () => {
  check(
    fc.property(anyCareer, fc.nat(30), ({ bookings, absences }, cut) => {
      const earlier = withMatchesServed(bansOf(bookings.slice(0, cut)), absences);
      expect(withMatchesServed(bansOf(bookings), absences).slice(0, earlier.length)).toEqual(earlier);
    }),
  );
});
