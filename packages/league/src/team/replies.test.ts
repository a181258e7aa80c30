import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aMatch, SEEDED } from '../matches/examples.test-kit';
import { ReplyAnswer } from '../replies';
import { preparationOf } from './duties';
import { aDugout, checkedIn, EVERYONE, marked } from './examples.test-kit';
import { saveOf } from './markEdits';
import { withMarks } from './marks';
import { AvailabilityState } from './records';
import { isReminderDue, lapsedMarkIds, marksFromReplies, silentPlayers } from './replies';
import { availabilityOf } from './selection';

const now = Date.parse('2026-10-22T17:30:00Z');
const match = aMatch({ status: 'scheduled', actualKickoff: null, scheduledKickoff: '2026-10-22T18:00:00Z' });
const repliesOf = (answers) => Object.entries(answers).map(([memberId, answer]) => ({ memberId, answer }));
const saving = (dugout, edits) =>
  withMarks(dugout, [saveOf(dugout, edits, now).save], { authorId: 'w1', now });
const filled = (dugout) =>
  saving(
    dugout,
    Object.fromEntries(
      marksFromReplies(dugout).map(({ player, state }) => [player.id, { state, isFromReply: true }]),
    ),
  );

test("after any replies, marks and fills, a fill gives each player their captain's mark, or else their reply", () => {
  const player = fc.constantFrom('m1', 'm2', 'w1');
  const step = fc.oneof(
    fc.record({ id: player, answer: fc.constantFrom(...ReplyAnswer.options) }),
    fc.record({ id: player, state: fc.constantFrom(...AvailabilityState.options) }),
    fc.constant({}),
  );
  fc.assert(
    fc.property(fc.array(step, { size: 'medium' }), (steps) => {
      const [answers, own] = [{}, {}];
      let dugout = aDugout({ availability: [] });
      for (const { id, answer, state } of [...steps, {}]) {
        if (answer) dugout = { ...dugout, replies: repliesOf(Object.assign(answers, { [id]: answer })) };
        else if (state) dugout = saving(dugout, { [id]: { state: (own[id] = state) } });
        else dugout = filled(dugout);
      }
      for (const id of EVERYONE)
        expect(availabilityOf(dugout, id)).toBe(
          own[id] ?? { in: 'confirmed', maybe: 'unsure', out: 'not_coming' }[answers[id]],
        );
      expect(marksFromReplies(dugout)).toEqual([]);
    }),
    SEEDED,
  );
});

test('nobody banned, injured or already here is reminded, and a fill ends no check-in', () => {
  const dugout = aDugout({
    availability: [...marked('injured', 'm1'), ...marked('confirmed', 'm2')],
    bannedIds: ['m3', 'm5'],
    checkIns: checkedIn('m4', 'm6'),
    replies: repliesOf({ m5: 'in', m6: 'out', m7: 'maybe' }),
  });
  expect(silentPlayers(dugout).map(({ id }) => id)).toEqual(['m2', 'w1', 'w2', 'w3', 'w4']);
  expect(marksFromReplies(dugout)).toMatchObject([{ player: { id: 'm7' }, state: 'unsure' }]);
});

test("a starter's Out calls for a new lineup unless they turn up, and a substitute's doesn't", () => {
  const standing = (answers, fields?) =>
    preparationOf(match, aDugout({ replies: repliesOf(answers), ...fields }));
  expect(standing({ m1: 'out' })).toMatchObject({ lineup: 'outdated', dropouts: 1 });
  expect(standing({ m1: 'out' }, { checkIns: checkedIn('m1') }).lineup).toBe('submitted');
  expect(standing({ m1: 'maybe', m6: 'out' }).lineup).toBe('submitted');
});

test('after a move, a filled mark is flagged until its player replies or a captain marks them', () => {
  const before = filled(aDugout({ availability: [], replies: repliesOf({ m1: 'in', m2: 'in', m3: 'in' }) }));
  const moved = saving({ ...before, replies: repliesOf({ m1: 'in' }) }, { m2: { state: 'confirmed' } });
  expect(lapsedMarkIds(moved)).toEqual(['m3']);
});

test('a banned woman counts for nothing toward the quota', () => {
  expect(preparationOf(match, aDugout({ bannedIds: ['w1', 'w2'] })).womenShort).toBe(1);
});

test.for([
  ['20T17:59', null, false],
  ['20T18:00', null, true],
  ['20T18:00', '19T20:00', true],
  ['20T18:00', '20T08:00', false],
  ['21T18:00', '20T18:05', false],
  ['22T17:00', null, true],
  ['22T18:00', null, false],
])(
  "on the %s, last reminded %s, the server's reminder for the 22nd at 18:00 is due: %s",
  ([at, last, isDue]) => {
    const side = { remindedAt: last && `2026-10-${last}:00Z` };
    expect(isReminderDue(match, side, 'Europe/London', Date.parse(`2026-10-${at}:00Z`))).toBe(isDue);
  },
);
