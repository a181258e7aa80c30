import { expect, it } from 'vitest';
import { startingTenthsOf, valuationsOf } from './prices';

const day = (number) => `2026-09-0${number}T18:00:00.000Z`;
const registered = (clubId, from, to?, position = 'MID') => ({
  ...{ clubId, position, startingTenths: null },
  ...{ startedAt: day(from), endedAt: to ? day(to) : null },
});
const played = (date, homeId, points?) => ({
  match: { status: 'signed' },
  kickoff: Date.parse(day(date)),
  players: new Map(points ? [['ana', { clubId: homeId, points, appeared: true }]] : []),
  lineupClubIds: new Set([homeId]),
});

const valued = (registrations, matches, startingTenths = 80) =>
  valuationsOf([{ id: 'ana', registrations, startingTenths }], matches).get('ana');
const valuationOf = (startingTenths, scores) =>
  valued(
    [registered('old', 1)],
    scores.map((points) => played(2, 'old', points)),
    startingTenths,
  );

it('moves a price a tenth for six points or more, and for one or fewer', () => {
  expect([6, 5, 2, 1, -3].map((points) => valuationOf(80, [points]).tenths)).toEqual([81, 80, 80, 79, 79]);
});

it('stops a price at either bound, and lets it turn back at once', () => {
  expect(valuationOf(41, [0, 0, 0, 9]).tenths).toBe(41);
  expect(valuationOf(149, [9, 9, 9, 0]).tenths).toBe(149);
});

it('takes form over the last four matches, or as many as there are', () => {
  const forms = [[], [3, 4], [20, 2, 0, 6, 1]].map((played) => valuationOf(80, played).form);
  expect(forms).toEqual([0, 3.5, 2.3]);
});

it("counts a club's matches without the player, but only while they were at it", () => {
  const own = [registered('old', 2, 5), registered('new', 5, 8)];
  const before = [played(1, 'old'), played(2, 'old'), played(3, 'new'), played(4, 'old', 7)];
  const after = [played(5, 'new'), played(6, 'new', 2), played(7, 'old'), played(9, 'new')];
  expect(valued(own, [...before, ...after])).toEqual({
    tenths: 79,
    form: 2.3,
    points: 9,
    recent: { played: 2, of: 4 },
  });
});

it("counts no match that is unsigned, or in which the player's club had no lineup", () => {
  const scored = played(2, 'old', 7);
  const matches = [
    { ...scored, lineupClubIds: new Set(['other']) },
    { ...scored, match: { ...scored.match, status: 'fulltime' } },
  ];
  expect(valued([registered('old', 1)], matches)).toEqual({
    tenths: 80,
    form: 0,
    points: 7,
    recent: { played: 0, of: 0 },
  });
});

it("starts a player at the price of the position held at the season's first pick, or on joining", () => {
  const own = [registered('a', 2, 4, 'GK'), registered('a', 4, 6, 'DEF'), registered('a', 6, null, 'FWD')];
  expect([day(1), day(5), day(7), null].map((at) => startingTenthsOf(own, at))).toEqual([70, 80, 110, 110]);
  expect(startingTenthsOf([{ ...own[0], startingTenths: 120 }], day(1))).toBe(120);
});
