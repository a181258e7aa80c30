import { expect, it } from 'vitest';
import { outingsOf, valuationOf } from './prices';

const scoring = (...all) => all.map((points) => ({ points }));

it('moves a price a tenth for six points or more, and for one or fewer', () => {
  expect([6, 5, 2, 1, -3].map((points) => valuationOf(80, scoring(points)).tenths)).toEqual([
    81, 80, 80, 79, 79,
  ]);
});

it('stops a price at either bound, and lets it turn back at once', () => {
  expect(valuationOf(41, scoring(0, 0, 0, 9)).tenths).toBe(41);
  expect(valuationOf(149, scoring(9, 9, 9, 0)).tenths).toBe(149);
});

it('takes form over the last four matches, or as many as there are', () => {
  const forms = [scoring(), scoring(3, 4), scoring(20, 2, 0, 6, 1)].map(
    (played) => valuationOf(80, played).form,
  );
  expect(forms).toEqual([0, 3.5, 2.3]);
});

it("counts a club's matches without the player, but not those from before they joined it", () => {
  const played = (homeId, points?) => ({
    match: { homeId, awayId: 'other' },
    hauls: new Map(points ? [['ana', { clubId: homeId, lines: [], points }]] : []),
  });
  const season = [
    played('old'),
    played('new'),
    played('old', 7),
    played('new'),
    played('new', 2),
    played('old'),
  ];
  expect(
    outingsOf({ id: 'ana', clubId: 'new' }, season).map(({ clubId, points }) => `${clubId} ${points}`),
  ).toEqual(['old 0', 'old 7', 'new 0', 'new 2']);
});
