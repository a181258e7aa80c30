import { sumBy } from 'es-toolkit/math';
import { expect, test } from 'vitest';
import { involves } from '../matches';
import { CLUBS, forAnySeason, matchOn } from './seasons.test-kit';
import { goalDifference, tableOf } from './standings';

const signed = (homeId, homeGoals, awayGoals, awayId, day = 0, week = 1) =>
  matchOn(day, { status: 'signed', homeId, homeGoals, awayGoals, awayId, week });
const rowOf = (matches, id) => tableOf(CLUBS, matches).find(({ clubId }) => clubId === id);

test('a win is worth 3 points, a draw 1 and a loss none', () => {
  const matches = [signed('A', 2, 1, 'B'), signed('C', 3, 3, 'A', 7), signed('D', 4, 0, 'A', 14)];
  expect(rowOf(matches, 'A')).toEqual({
    position: 1,
    clubId: 'A',
    ...{ played: 3, won: 1, drawn: 1, lost: 1, goalsFor: 5, goalsAgainst: 8, points: 4 },
    adjustment: 0,
    withdrawn: false,
    form: ['W', 'D', 'L'],
  });
});

test('ties go to goal difference, then goals for, then the name', () => {
  const matches = [
    signed('B', 1, 0, 'M'),
    signed('A', 1, 0, 'N'),
    signed('C', 5, 4, 'O'),
    signed('D', 2, 0, 'P'),
  ];
  expect(
    tableOf(CLUBS, matches)
      .map(({ clubId }) => clubId)
      .join(''),
  ).toBe('DCABEFGHIJKLOMNP');
});

test('names sort whatever their case or accents', () => {
  const clubs = ['Zenith', 'Östra', 'aston', 'Birch'].map((name) => ({ id: name, name }));
  expect(tableOf(clubs, []).map(({ clubId }) => clubId)).toEqual(['aston', 'Birch', 'Östra', 'Zenith']);
});

test('form is the last five by the date played, whatever their week or scheduled date', () => {
  const wins = [2, 3, 4, 5, 6].map((week) => signed('A', 1, 0, 'B', week * 7, week));
  const playedLate = { ...signed('A', 0, 1, 'C', 50, 1), scheduledKickoff: matchOn(7).scheduledKickoff };
  expect(rowOf([playedLate, ...wins], 'A').form).toEqual(['W', 'W', 'W', 'W', 'L']);
});

test('any table balances', () =>
  forAnySeason((matches) => {
    const rows = tableOf(CLUBS, matches);
    const total = (field) => sumBy(rows, (row) => row[field]);
    const counted = matches.filter(({ status }) => status === 'signed');
    expect(total('played')).toBe(2 * counted.length);
    expect(total('won')).toBe(total('lost'));
    expect(total('goalsFor')).toBe(sumBy(counted, ({ homeGoals, awayGoals }) => homeGoals + awayGoals));
    expect(total('goalsAgainst')).toBe(total('goalsFor'));
    for (const { played, won, drawn, lost, points, form } of rows) {
      expect([played, points, form.length]).toEqual([
        won + drawn + lost,
        3 * won + drawn,
        Math.min(played, 5),
      ]);
    }
  }));

test('no club stands above a better one', () =>
  forAnySeason((matches) => {
    const rows = tableOf(CLUBS, matches);
    const merits = rows.map((row) => row.points * 1e6 + goalDifference(row) * 1e3 + row.goalsFor);
    expect(merits).toEqual(merits.toSorted((a, b) => b - a));
    expect(rows.map(({ position }) => position)).toEqual(CLUBS.map((_, index) => index + 1));
  }));

test('neither unsigned matches nor the order of the input change a table', () =>
  forAnySeason((matches) => {
    const onlySigned = matches.filter(({ status }) => status === 'signed');
    expect(tableOf(CLUBS.toReversed(), onlySigned.toReversed())).toEqual(tableOf(CLUBS, matches));
  }));

test('one more win never costs a club a place', () =>
  forAnySeason((matches) => {
    const after = rowOf([...matches, signed('A', 1, 0, 'B', 200)], 'A');
    expect(after.position).toBeLessThanOrEqual(rowOf(matches, 'A').position);
    expect(after.form.at(-1)).toBe('W');
  }));

test("adjustments add up, change only their club's points, and decide its place", () =>
  forAnySeason((matches) => {
    const adjustments = matches
      .slice(0, 8)
      .map(({ homeId, homeGoals }) => ({ clubId: homeId, points: 4 * homeGoals - 9 }));
    const [rows, plain] = [tableOf(CLUBS, matches, adjustments), tableOf(CLUBS, matches)];
    for (const row of rows) {
      const adjustment = sumBy(adjustments, ({ clubId, points }) => (clubId === row.clubId ? points : 0));
      const earned = plain.find(({ clubId }) => clubId === row.clubId);
      expect(row).toEqual({
        ...earned,
        position: row.position,
        adjustment,
        points: earned.points + adjustment,
      });
    }
    expect(rows).toEqual(rows.toSorted((a, b) => b.points - a.points));
  }));

const withdrawing = (withdrawal) => CLUBS.with(0, { ...CLUBS[0], withdrawal });

test('a club whose matches are void is last, under the table of a league that it never joined', () =>
  forAnySeason((matches) => {
    const others = tableOf(
      CLUBS.slice(1),
      matches.filter((match) => !involves(match, 'A')),
    );
    expect(tableOf(withdrawing('void'), matches)).toMatchObject([
      ...others,
      { clubId: 'A', position: 16, withdrawn: true, played: 0, form: [] },
    ]);
  }));

test('a withdrawn club whose results stand keeps them, and is last all the same', () =>
  forAnySeason((matches) => {
    expect(tableOf(withdrawing('award'), matches).at(-1)).toEqual({
      ...rowOf(matches, 'A'),
      position: 16,
      withdrawn: true,
    });
  }));
