import { describe, expect, it } from 'vitest';
import { fantasyWeeksOf, openWeek, scoringWeekAmong } from './weeks';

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

const kickedOff = (time) => ({ actualKickoff: iso(time) });

const deadlines = (matches, stored = []) =>
  Object.fromEntries(fantasyWeeksOf(matches, stored).map(({ week, deadline }) => [week, deadline]));
const scoresIn = (id, matches, stored = []) =>
  scoringWeekAmong(fantasyWeeksOf(matches, stored))(matches.find((match) => match.id === id));
const storedAfter = (changes = {}) => fantasyWeeksOf(programme(changes), []);
const WEEK_2_STARTED = { '2b': kickedOff(nightOf(2, 1)) };

describe('A week locks', () => {
  it('at the earlier of its first scheduled and first actual kick-off', () => {
    const late = {
      '1a': { actualKickoff: iso(nightOf(1, 0.2)) },
      '2c': { actualKickoff: iso(nightOf(2, -1)) },
    };
    expect(deadlines(programme(late))).toMatchObject({ 1: nightOf(1), 2: nightOf(2, -1), 3: nightOf(3) });
  });

  it('at an early kick-off, also when the week before is final', () => {
    const early = programme({ ...WEEK_2_STARTED, '3a': kickedOff(nightOf(3, -1)) });
    expect(deadlines(early, storedAfter(WEEK_2_STARTED))[3]).toBe(nightOf(3, -1));
  });

  it('later if its first match is moved, but not once another has kicked off', () => {
    const moved = { '2a': movedTo(nightOf(4, 3)) };
    expect(deadlines(programme(moved), storedAfter())[2]).toBe(nightOf(2, 1));
    expect(deadlines(programme({ ...moved, ...WEEK_2_STARTED }), storedAfter(WEEK_2_STARTED))[2]).toBe(
      nightOf(2),
    );
  });

  it('for good once a later week has started, even if all its matches are then given to another', () => {
    const emptied = programme({ '1a': { week: 5 }, '1b': { week: 5 }, '1c': { week: 5 }, ...WEEK_2_STARTED });
    expect(deadlines(emptied, storedAfter(WEEK_2_STARTED))[1]).toBe(nightOf(1));
  });

  it('again at its scheduled time when the early kick-off that locked it is undone', () => {
    const early = { '2a': kickedOff(nightOf(2, -5)) };
    expect(deadlines(programme(), storedAfter(early))[2]).toBe(nightOf(2));
    expect(deadlines(programme(early), storedAfter({ ...early, ...WEEK_2_STARTED }))[2]).toBe(nightOf(2, -5));
  });

  it("for good only itself, if it kicks off while the programme has last year's dates", () => {
    const started = { '1a': kickedOff(nightOf(1)) };
    const misdated = programme(started).map((match) => ({
      ...match,
      scheduledKickoff: iso(nightOf(match.week - 52)),
    }));
    expect(fantasyWeeksOf(programme(started), fantasyWeeksOf(misdated, []))).toEqual(storedAfter(started));
  });

  it('never, while the league has no fixtures', () => {
    expect(openWeek(fantasyWeeksOf([], []), nightOf(9))).toMatchObject({ week: 1, deadline: Infinity });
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
    expect(Object.keys(deadlines(matches))).toEqual(['1', '3', '4', '5']);
    expect([scoresIn('3a', matches), scoresIn('2a', matches)]).toEqual([3, 5]);
  });

  it('stays in the week in which it kicked off, whatever is then moved to before it', () => {
    const played = { '2b': { ...movedTo(nightOf(3, 48)), ...kickedOff(nightOf(3, 48)) } };
    expect(scoresIn('2b', programme({ ...played, '4a': movedTo(nightOf(3, 24)) }), storedAfter(played))).toBe(
      3,
    );
  });

  it("doesn't end the season when the whole last week is brought forward", () => {
    const matches = programme(wholeWeek(5, nightOf(1, 48)));
    expect(Object.keys(deadlines(matches))).toEqual(['1', '2', '3', '4']);
    expect(scoresIn('5a', matches)).toBe(1);
  });
});

describe('A match that stayed put scores in its own week', () => {
  it('when its whistle is back-dated to before a final deadline', () => {
    const backDated = programme({ '2a': { actualKickoff: iso(nightOf(2, -0.1)) } });
    expect(scoresIn('2a', backDated, storedAfter(WEEK_2_STARTED))).toBe(2);
  });

  it('when the next week kicks off before it', () => {
    expect(scoresIn('2c', programme({ '3a': movedTo(nightOf(2, 0.5)) }))).toBe(2);
  });
});
