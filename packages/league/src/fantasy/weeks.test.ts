import { describe, expect, it } from 'vitest';
import { lastingLocks, roundsOf, scoringWeek } from './rounds';

const HOUR = 3_600_000;
const nightOf = (week, hours = 0) => Date.parse('2026-09-03T18:00:00Z') + (168 * (week - 1) + hours) * HOUR;
const iso = (time) => new Date(time).toISOString();

/** Five weeks of three matches, an hour apart. A match's id is its week and a letter. */
const programme = (changes = {}) =>
  [1, 2, 3, 4, 5].flatMap((week) =>
    ['a', 'b', 'c'].map((letter, hour) => ({
      ...{
        id: week + letter,
        week,
        scheduledKickoff: iso(nightOf(week, hour)),
        actualKickoff: null,
        movedByAdmin: false,
      },
      ...changes[week + letter],
    })),
  );
const movedTo = (time) => ({ scheduledKickoff: iso(time), movedByAdmin: true });
const wholeWeek = (week, time) =>
  Object.fromEntries(['a', 'b', 'c'].map((letter) => [week + letter, movedTo(time)]));

const deadlines = (matches, kept = []) =>
  Object.fromEntries(roundsOf(matches, kept).map(({ week, at }) => [week, at]));
const scoresIn = (id, matches, kept = []) =>
  scoringWeek(
    matches.find((match) => match.id === id),
    roundsOf(matches, kept),
  );
const keptAt = (now, matches, undoneId?) => lastingLocks(roundsOf(matches, []), now, undoneId);

describe('A week locks', () => {
  it('at the earlier of its first scheduled and first actual kick-off', () => {
    const late = {
      '1a': { actualKickoff: iso(nightOf(1, 0.2)) },
      '2c': { actualKickoff: iso(nightOf(2, -1)) },
    };
    expect(deadlines(programme(late))).toMatchObject({ 1: nightOf(1), 2: nightOf(2, -1), 3: nightOf(3) });
  });

  it('later if its first match is moved in time, but not if the deadline had passed', () => {
    const moved = programme({ '2a': movedTo(nightOf(4, 3)) });
    expect(deadlines(moved, keptAt(nightOf(2, -1), programme()))[2]).toBe(nightOf(2, 1));
    expect(deadlines(moved, keptAt(nightOf(2, 0.1), programme()))[2]).toBe(nightOf(2));
  });

  it('for good, even if all its matches are then given to another week', () => {
    const emptied = programme({ '2a': { week: 5 }, '2b': { week: 5 }, '2c': { week: 5 } });
    expect(deadlines(emptied, keptAt(nightOf(2), programme()))[2]).toBe(nightOf(2));
  });

  it('again at its scheduled time when the early kick-off that locked it is undone', () => {
    const early = programme({ '2a': { actualKickoff: iso(nightOf(2, -5)) } });
    const now = nightOf(2, -4);
    expect(deadlines(programme(), keptAt(now, early, '2a'))[2]).toBe(nightOf(2));
    expect(deadlines(early, keptAt(now, early, '2b'))[2]).toBe(nightOf(2, -5));
  });

  it('never, while the league has no fixtures', () => {
    expect(deadlines([])).toEqual({ 1: Infinity });
  });
});

describe('A moved match', () => {
  it('that is postponed scores in the week last locked, also if an import moved it', () => {
    expect(scoresIn('2b', programme({ '2b': movedTo(nightOf(4, 48)) }))).toBe(4);
    expect(scoresIn('2b', programme({ '2b': { scheduledKickoff: iso(nightOf(4, 48)) } }))).toBe(4);
  });

  it('that is brought forward locks nothing out of turn', () => {
    const matches = programme({ '4a': movedTo(nightOf(2, 24)), '5a': movedTo(nightOf(1, -24)) });
    expect(deadlines(matches)).toEqual({ ...deadlines(programme()), 4: nightOf(4, 1), 5: nightOf(5, 1) });
    expect([scoresIn('4a', matches), scoresIn('5a', matches)]).toEqual([2, null]);
  });

  it("doesn't hold up the season when its whole week is postponed", () => {
    const matches = programme(wholeWeek(2, nightOf(6)));
    expect(roundsOf(matches, []).map(({ firstWeek, week }) => [firstWeek, week])).toEqual([
      [1, 1],
      [2, 3],
      [4, 4],
      [5, 5],
    ]);
    expect([scoresIn('3a', matches), scoresIn('2a', matches)]).toEqual([3, 5]);
  });

  it("doesn't end the season when the whole last week is brought forward", () => {
    const matches = programme(wholeWeek(5, nightOf(1, 48)));
    expect(Object.keys(deadlines(matches))).toEqual(['1', '2', '3', '4']);
    expect(scoresIn('5a', matches)).toBe(1);
  });
});

describe('A match that stayed put scores in its own week', () => {
  it('when its whistle is back-dated to before a lock already written down', () => {
    const backDated = programme({ '2a': { actualKickoff: iso(nightOf(2, -0.1)) } });
    expect(scoresIn('2a', backDated, keptAt(nightOf(2, 0.1), programme()))).toBe(2);
  });

  it('when the next week kicks off before it', () => {
    expect(scoresIn('2c', programme({ '3a': movedTo(nightOf(2, 0.5)) }))).toBe(2);
  });
});
