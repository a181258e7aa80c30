import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  clockMinute,
  currentStoppage,
  halfOf,
  halfOfMinute,
  missingWhistle,
  msToNextMinute,
  scoreText,
} from '../matches';
import { after, aMatch, isoAfter, SEEDED } from '../matches/examples.test-kit';
import { fullTimelineOf, timelineOf } from '../timeline';
import { withEntry } from './applying';
import { undoAbandonment } from './stoppages';

const FIXTURE = aMatch({ status: 'scheduled', actualKickoff: null });

const whistle = (status) => ({ action: 'setStatus', status });
const goal = (eventId, fields = {}) => ({
  action: 'recordEvent',
  eventId,
  type: 'goal',
  clubId: 'home',
  ...fields,
});
const remove = (eventId) => ({ action: 'deleteEvent', eventId });
const stop = (stoppageId = 'rain') => ({ action: 'stopPlay', stoppageId, reason: 'Rain' });
const resume = (stoppageId = 'rain') => ({ action: 'resumePlay', stoppageId });
const ABANDON = { action: 'callOff', kind: 'abandoned', reason: 'Floodlights failed' };

/** Kicks off, then makes each entry at its number of minutes after that. */
const play = (...steps) =>
  [[0, whistle('live')], ...steps].reduce(
    (match, [minutes, entry]) => withEntry(match, entry, { now: after(minutes) }),
    FIXTURE,
  );

const halftimeScore = (match) => scoreText(timelineOf(match).find(({ id }) => id === 'halftime').score);

/** A night at the desk, with what a stopwatch and an onlooker would say after each entry. */
const anyNight = fc
  .array(
    fc.tuple(
      fc.oneof(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 1, max: 200 })),
      fc.constantFrom('goal', 'goal', 'stop', 'break'),
    ),
    { maxLength: 40, size: 'max' },
  )
  .map((wishes) => {
    let [second, played, half, stoppageId, isBreak] = [0, 0, 1, '', false];
    function entryFor(wish, id) {
      if (isBreak) {
        [isBreak, half] = [false, 2];
        return whistle('live');
      }
      if (wish === 'break' && half === 1) {
        [isBreak, stoppageId] = [true, ''];
        return whistle('halftime');
      }
      if (wish !== 'stop') return goal(id);
      const entry = stoppageId ? resume(stoppageId) : stop(id);
      stoppageId = stoppageId ? '' : id;
      return entry;
    }
    return wishes.map(([wait, wish], index) => {
      second += wait;
      if (!isBreak && !stoppageId) played += wait;
      const entry: never = entryFor(wish, `entry-${index}`) as never;
      return { id: `entry-${index}`, entry, second, played, half, isFrozen: isBreak || stoppageId !== '' };
    });
  });

test('the clock counts only the time in play, through any stoppages and half-time', () => {
  fc.assert(
    fc.property(anyNight, (night) => {
      let match = play();
      for (const { entry, second, played, isFrozen } of night) {
        match = withEntry(match, entry, { now: after(0, second) });
        const shown = played + (isFrozen ? 0 : 100);
        expect(clockMinute(match, after(0, second + 100))).toBe(Math.floor(shown / 60) + 1);
        expect(msToNextMinute(match, after(0, second + 100))).toBe(
          isFrozen ? null : (60 - (shown % 60)) * 1000,
        );
      }
    }),
    SEEDED,
  );
});

test('each goal has the minute and half in which it was tapped, however late it arrives', () => {
  fc.assert(
    fc.property(anyNight, (night) => {
      const online = night.reduce(
        (match, { entry, second }) => withEntry(match, entry, { now: after(0, second) }),
        play(),
      );
      const offline = night.reduce(
        (match, { entry, second }) =>
          withEntry(match, Object.assign({ tappedAt: isoAfter(0, second) }, entry), { now: after(600) }),
        play(),
      );
      expect(offline).toEqual(online);
      for (const event of online.events) {
        const { played, half } = night.find(({ id }) => id === event.id);
        expect([event.minute, halfOf(online, event)]).toEqual([Math.floor(played / 60) + 1, half]);
      }
      const listed = fullTimelineOf(online)
        .map(({ id }) => id)
        .filter((id) => id.startsWith('entry'));
      expect(listed).toEqual(night.map(({ id }) => id).filter((id) => listed.includes(id)));
      expect(listed).toHaveLength(online.events.length + online.stoppages.length);
    }),
    SEEDED,
  );
});

const HALFTIME = [24.5, whistle('halftime')];
const RESTART = [30, whistle('live')];

test("a 29' goal recorded before the second half is blown leaves the half-time score alone", () => {
  const match = play(HALFTIME, [34, goal('early', { minute: 29 })]);
  expect(halftimeScore(match)).toBe('0–0');
  expect([25, 29].map((minute) => missingWhistle(match, minute))).toEqual([null, 'resume']);
});

test("a missed 25' goal is the first half's, unless the desk says otherwise", () => {
  const steps = [HALFTIME, RESTART, [30.2, goal('quick', { clubId: 'away' })]];
  expect([24, 25, 26].map((minute) => halfOfMinute(play(...steps), minute))).toEqual([1, null, 2]);
  expect(halftimeScore(play(...steps, [40, goal('missed', { minute: 25 })]))).toBe('1–0');
  expect(halftimeScore(play(...steps, [30.3, goal('missed', { minute: 25, half: 1 })]))).toBe('1–0');
  expect(halftimeScore(play(...steps, [40, goal('missed', { minute: 25, half: 2 })]))).toBe('0–0');
});

test('a corrected minute takes a goal into that half', () => {
  const correction = { action: 'correctEvent', eventId: 'goal', minute: 40 };
  expect(halftimeScore(play([4, goal('goal')], HALFTIME, RESTART, [50, correction]))).toBe('0–0');
});

test('only a goal that stood for 30 s in a match in play is ruled out', () => {
  const scored = [10, goal('goal')];
  expect(play(scored, [11, remove('goal')], [12, goal('goal')])).toMatchObject({
    homeGoals: 0,
    events: [],
    ruledOut: [{ id: 'goal', minute: 11, ruledOutAt: isoAfter(11) }],
  });
  expect(play(scored, [10.5, remove('goal')]).ruledOut).toEqual([]);
  expect(play(scored, [50, whistle('fulltime')], [51, remove('goal')]).ruledOut).toEqual([]);
  expect(play([10, goal('card', { type: 'red', playerId: 'ana' })], [15, remove('card')]).ruledOut).toEqual(
    [],
  );
});

test('half-time ends a stoppage, and undoing that whistle stops play again', () => {
  const steps = [[20, stop()], HALFTIME];
  expect(currentStoppage(play(...steps))).toBeUndefined();
  expect(play(...steps, [25, { action: 'undoWhistle', whistle: 'halftime' }])).toEqual(play([20, stop()]));
});

test('an abandoned match keeps its minute, and can go back to where it was', () => {
  for (const steps of [[], [HALFTIME], [[20, stop()]], [[28, whistle('fulltime')]]]) {
    const before = play(...steps);
    const abandoned = play(...steps, [30.5, ABANDON]);
    expect(clockMinute(abandoned, after(900))).toBe(clockMinute(before, after(30.5)));
    expect(fullTimelineOf(abandoned).map(({ id }) => id)).not.toContain('fulltime');
    expect(fullTimelineOf(abandoned).at(-1)).toMatchObject({ kind: 'abandoned', reason: ABANDON.reason });
    expect({ ...abandoned, ...undoAbandonment(abandoned) }).toEqual(before);
  }
});

test.for([
  ['This match is at half-time.', [HALFTIME, [26, stop()]]],
  [
    'Play is already stopped.',
    [
      [5, stop()],
      [6, stop('again')],
    ],
  ],
  [
    "Play can't resume before it stopped.",
    [
      [5, stop()],
      [6, { ...resume(), at: isoAfter(4) }],
    ],
  ],
  ["A stoppage can't be in the future.", [[5, { ...stop(), at: isoAfter(6) }]]],
  ["Play can't have stopped before", [HALFTIME, RESTART, [35, { ...stop(), at: isoAfter(28) }]]],
  [
    'This match is abandoned.',
    [
      [5, ABANDON],
      [6, whistle('live')],
    ],
  ],
] as const)('refuses: %s', ([message, steps]) => {
  expect(() => play(...steps)).toThrow(message);
});

test("a goal just after the restart stays in the second half when that whistle's time is corrected", () => {
  const earlier = { action: 'correctWhistle', whistle: 'resume', at: isoAfter(26) };
  expect(halftimeScore(play(HALFTIME, RESTART, [30.2, goal('quick')], [35, earlier]))).toBe('0–0');
});
