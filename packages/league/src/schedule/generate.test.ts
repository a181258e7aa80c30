import { range, sumBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { NIL } from 'uuid';
import { expect, test } from 'vitest';
import { dayLabel, timeLabel } from '../calendar';
import { fairnessOf, generateSchedule, spreadOf, timesNeeded } from '.';

type Plan = Parameters<typeof generateSchedule>[0];

const hourly = (count: number) => range(24 - count, 24).map((hour) => `${String(hour).padStart(2, '0')}:00`);

const planFor = (clubs: number, changes?: Partial<Plan>): Plan => ({
  ...{ seasonId: NIL, periodMinutes: 25, timeZone: 'Europe/London' },
  ...{ firstDate: '2027-03-04', legs: 1, skipDates: [], avoid: [], seed: 0 },
  clubIds: range(clubs).map((club) => `club ${club}`),
  times: hourly(timesNeeded(clubs)),
  ...changes,
});

function seasonOf(clubs: number, changes?: Partial<Plan>) {
  const plan = planFor(clubs, changes);
  const result = generateSchedule(plan);
  if ('problem' in result) throw new Error(result.problem);
  const shares = fairnessOf(result.matches, plan);
  return { matches: result.matches, shares };
}

const worstSpread = (shares: ReturnType<typeof fairnessOf>) =>
  Math.max(...shares.flatMap(({ byTime, byArena }) => [byTime, byArena].map(spreadOf)));

function expectFair(clubs: number, legs: 1 | 2, spareTimes: number, seed: number) {
  const times = hourly(timesNeeded(clubs) + spareTimes);
  const { matches, shares } = seasonOf(clubs, { legs, times, seed });
  const distinct = (keys: (match: (typeof matches)[number]) => string | string[]) =>
    uniq(matches.flatMap(keys)).length;
  const pairs = (clubs * (clubs - 1)) / 2;

  expect(matches).toHaveLength(pairs * legs);
  expect(distinct(({ homeId, awayId }) => [homeId, awayId].sort().join())).toBe(pairs);
  expect(distinct(({ homeId, awayId }) => homeId + awayId)).toBe(matches.length);
  expect(distinct(({ scheduledKickoff, arena }) => scheduledKickoff + arena)).toBe(matches.length);
  expect(distinct(({ week, homeId, awayId }) => [week + homeId, week + awayId])).toBe(2 * matches.length);
  expect(distinct(({ week }) => String(week))).toBe((clubs % 2 ? clubs : clubs - 1) * legs);

  const repeats = sumBy(shares, (share) => share.repeats);
  if (legs === 1) expect(repeats).toBe(clubs % 2 ? 0 : clubs - 2);
  else expect(repeats).toBeLessThanOrEqual(clubs % 2 ? clubs : Math.min(2 * clubs, 3 * clubs - 6));

  // Four clubs' three matches can't be shared out over fewer than three times: one club always has 3 and 0.
  const isImpossible = clubs === 4 && legs === 1 && times.length < 3;
  expect(worstSpread(shares)).toBeLessThanOrEqual(isImpossible ? 3 : clubs === 16 && legs === 1 ? 1 : 2);
}

test.each(range(4, 33))('%i clubs get a whole, fair season', (clubs) => {
  expectFair(clubs, 1, 0, clubs);
  expectFair(clubs, 2, 0, clubs);
});

test('so do any clubs with times to spare', () => {
  const legs = fc.constantFrom(1, 2);
  fc.assert(fc.property(fc.integer({ min: 4, max: 20 }), legs, fc.nat(6), fc.nat(), expectFair), {
    seed: 1,
    numRuns: 10,
  });
});

test.each([1, 3, 4, 10, 11, 12])('16 clubs with %i spare times are still within one', (spare) => {
  expectFair(16, 1, spare, 0);
});

test('a seed fixes the season, in whatever order the clubs and times come', () => {
  const { clubIds, times } = planFor(10);
  const { matches } = seasonOf(10);
  expect(seasonOf(10, { clubIds: clubIds.reverse(), times: times.reverse() }).matches).toEqual(matches);
  expect(seasonOf(10, { seed: 1 }).matches).not.toEqual(matches);
});

test.each(['Europe/London', 'America/Santiago', 'Australia/Lord_Howe'])(
  'the weekday and times hold across the clock change in %s, around a date to skip',
  (timeZone) => {
    const { matches } = seasonOf(5, {
      timeZone,
      firstDate: '2027-03-11',
      skipDates: ['2027-03-25', '2027-04-02'],
    });
    const kickoffs = uniq(matches.map(({ scheduledKickoff }) => scheduledKickoff));
    expect(kickoffs.map((at) => `${dayLabel(at, timeZone)} ${timeLabel(at, timeZone)}`)).toEqual(
      ['11 Mar', '18 Mar', '1 Apr', '8 Apr', '15 Apr'].map((day) => `Thu ${day} 23:00`),
    );
  },
);

const avoiding = (clubs: number) => range(clubs).map((club) => ({ clubId: `club ${club}`, time: '23:00' }));

test('clubs are spared the time that they ask to avoid', () => {
  const { shares } = seasonOf(16, { avoid: avoiding(2) });
  for (const { byTime } of shares.slice(0, 2)) expect(byTime.pop()).toBe(0);
  expect(worstSpread(shares)).toBeLessThanOrEqual(2);
});

test('wishes give way before other clubs get an unfair share', () => {
  const { shares } = seasonOf(16, { avoid: avoiding(10) });
  expect(worstSpread(shares.slice(10))).toBeLessThanOrEqual(2);
});

test.each<[number, Partial<Plan>, string]>([
  [3, {}, '4 to 32 clubs. This season has 3.'],
  [33, {}, 'This season has 33.'],
  [16, { times: hourly(3) }, '8 slots a week, which takes 4 kick-off times'],
  [8, { times: ['18:00', '18:00'] }, '18:00 is listed twice.'],
  [8, { times: ['18:45', '18:00'] }, '18:00 and 18:45 are too close: a match lasts 50 minutes.'],
  [4, { avoid: avoiding(5) }, "isn't playing in this season"],
  [4, { firstDate: '2027-03-21', times: ['01:30'] }, 'The clocks go forward on 2027-03-28'],
  [4, { firstDate: '2027-03-21', times: ['00:30', '02:00'] }, 'The clocks go forward on 2027-03-28'],
])('%i clubs with %j are refused', (clubs, changes, message) => {
  expect(() => seasonOf(clubs, changes)).toThrow(message);
});
