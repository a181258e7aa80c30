import { expect, test } from 'vitest';
import { describeEntry } from './history';

const NAMES = {
  ada: 'Ada',
  bo: 'Bo',
  cy: 'Cy',
  weir: 'Weir',
  moor: 'Moor',
  match: 'Weir v Moor',
  season: '2027',
  announcement: 'Parking',
};
const SUBJECT_IDS = { member: 'bo', club: 'weir' };
const AT = '2027-07-01T18:05:00.000Z';
const GOAL = { type: 'goal', clubId: 'weir', playerId: 'bo', minute: 7 };
const NIL = { homeGoals: 0, awayGoals: 0 };

function told(about, before, after, others = {}) {
  const [subject, item = null] = about.split('.');
  const entry = {
    authorId: 'ada',
    subject,
    subjectId: SUBJECT_IDS[subject] ?? subject,
    item,
    before,
    after,
    ...others,
  };
  const { author, action, details } = describeEntry(entry, NAMES, 'Europe/London');
  return [`${author} ${action}.`, ...details].join(' ');
}

test.each([
  ['announcement', null, { audience: 'captains', body: 'Shut' }, 'Ada announced “Parking” to the captains.'],
  [
    'announcement',
    { pinnedUntil: null },
    { pinnedUntil: AT },
    'Ada pinned the announcement “Parking”. End of the pin: 1 Jul 2027 at 19:05.',
  ],
  ['announcement', { pinnedUntil: AT }, { pinnedUntil: null }, 'Ada unpinned the announcement “Parking”.'],
  ['member', null, { name: 'Bo', clubId: 'weir', position: 'GK' }, 'Ada added Bo to Weir.'],
  [
    'member',
    { position: 'DEF', photoUrl: 'https://a.test/' },
    { position: 'FWD', photoUrl: null },
    'Ada changed Bo’s details. Position changed from DEF to FWD. Photo removed (was https://a.test/).',
  ],
  [
    'club.adjustment',
    null,
    { clubId: 'weir', points: -1, reason: 'Late' },
    'Ada deducted 1 point from Weir. Reason: “Late”.',
  ],
  ['club', { withdrawal: 'void' }, { withdrawal: null }, 'Ada undid the withdrawal of Weir.'],
  [
    'season',
    { scoring: { red: -3, assist: 3 } },
    { scoring: { red: 0, assist: 3 } },
    'Ada changed the rules of 2027. Red card in fantasy changed from -3 to 0.',
  ],
  [
    'match',
    { status: 'scheduled', actualKickoff: null },
    { status: 'live', actualKickoff: AT },
    'Ada recorded kick-off in Weir v Moor. Kick-off: 1 Jul 2027 at 19:05.',
  ],
  [
    'match',
    { ...NIL, awardReason: 'Void' },
    { ...NIL, homeGoals: 3, awardReason: 'Walkover' },
    'Ada awarded Weir v Moor. Score changed from 0–0 to 3–0. Reason for the award changed from “Void” to “Walkover”.',
  ],
  [
    'match.matchEvent',
    GOAL,
    { ...GOAL, playerId: 'cy' },
    "Ada corrected a goal (Cy, 7') in Weir v Moor. Player changed from Bo to Cy.",
  ],
  ['match.matchEvent', { ...GOAL, playerId: null }, null, "Ada deleted a goal (Weir, 7') in Weir v Moor."],
  [
    'match.signoff',
    null,
    { clubId: 'moor', decision: 'disputed' },
    'Ada disputed the result for Moor in Weir v Moor.',
  ],
])('%s: %j to %j', (about, before, after, text) => {
  expect(told(about, before, after)).toBe(text);
});

test('a deleted record is named from its entry, and the command is an author', () => {
  const fixture = { week: 2, homeId: 'weir', awayId: 'gone' };
  expect(told('match', fixture, null, { subjectId: 'gone', authorId: null })).toBe(
    'The floodlit command deleted Week 2: Weir v a deleted club.',
  );
});
