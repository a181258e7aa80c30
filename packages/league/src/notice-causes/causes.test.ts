import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isComing } from '../matches';
import { after, aMatch, isoAfter, SEEDED } from '../matches/examples.test-kit';
import { banNotices } from './bans';
import { eventNotice } from './events';
import { fixtureNews, fixturesNotice, pairReplacements, planOf } from './fixtures';
import { isLineupChased, isSignatureChased } from './overdue';
import { changedPicks } from './picks';

const DAY = 24 * 60;
const NOW = after(0);
const naming = { clubName: (id) => id, arenaName: (arena) => `Arena ${arena}`, timeZone: 'Europe/London' };

const due = (minutes, fields?) =>
  aMatch({ status: 'scheduled', actualKickoff: null, scheduledKickoff: isoAfter(minutes), ...fields });
const off = (kind) => ({ calledOff: { kind, reason: 'Frost' } });
const walkover = { status: 'signed', homeGoals: 3, awardReason: 'No team' };

const COPIES = {
  none: undefined,
  tomorrow: due(DAY),
  nextWeek: due(7 * DAY),
  late: due(-20),
  notPlayed: due(-DAY),
  postponed: due(DAY, off('postponed')),
  longPostponed: due(-DAY, off('postponed')),
  cancelled: due(DAY, off('cancelled')),
  awarded: due(DAY, walkover),
  live: aMatch(),
};

test.for([
  ['none', 'tomorrow', 'added'],
  ['none', 'notPlayed', undefined],
  ['tomorrow', 'nextWeek', 'moved'],
  ['tomorrow', 'notPlayed', undefined],
  ['tomorrow', 'awarded', 'awarded'],
  ['tomorrow', 'live', undefined],
  ['live', 'tomorrow', undefined],
  ['late', 'postponed', 'postponed'],
  ['late', 'awarded', undefined],
  ['notPlayed', 'longPostponed', undefined],
  ['notPlayed', 'none', undefined],
  ['notPlayed', 'nextWeek', 'redated'],
  ['longPostponed', 'cancelled', 'cancelled'],
  ['longPostponed', 'none', 'deleted'],
  ['postponed', 'tomorrow', 'reinstated'],
  ['cancelled', 'postponed', 'postponed'],
  ['cancelled', 'none', undefined],
  ['awarded', 'tomorrow', 'reinstated'],
])('a match that goes from %s to %s is told as %s', ([from, to, outcome]) => {
  expect(fixtureNews([{ before: COPIES[from], after: COPIES[to] }], NOW)[0]?.outcome).toBe(outcome);
});

test('nobody is left unaware of a coming match, or told of one that is as it was', () => {
  for (const before of Object.values(COPIES)) {
    expect(fixtureNews([{ before, after: before && { ...before, week: 9 } }], NOW)).toEqual([]);
    for (const copy of Object.values(COPIES).filter((each) => each && isComing(each, NOW))) {
      const isNews = before !== COPIES.live && planOf(before) !== planOf(copy);
      expect(fixtureNews([{ before, after: copy }], NOW)).toHaveLength(Number(isNews));
    }
  }
});

test('a match that is replaced by its like is no news', () => {
  const reversed = due(DAY, { id: 'other', homeId: 'away', awayId: 'home' });
  expect(fixtureNews(pairReplacements([COPIES.tomorrow], [reversed]), NOW)).toEqual([]);
});

test('many changes are one notice, which spells out the earliest', () => {
  const changes = [5, 4, 3, 2, 1].map((days) => ({
    before: due(days * DAY),
    after: due(days * DAY, off('postponed')),
  }));
  const { title, body } = fixturesNotice('home', fixtureNews(changes, NOW), naming);
  expect([title, ...body.split('\n')]).toEqual([
    '5 matches have changed for home',
    'home v away is postponed. Frost. It was due on Fri 23 Oct at 19:00, Arena A.',
    'home v away is postponed. Frost. It was due on Sat 24 Oct at 19:00, Arena A.',
    'home v away is postponed. Frost. It was due on Sun 25 Oct at 18:00, Arena A.',
    'And 2 more.',
  ]);
});

test('an event is news while it is to come', () => {
  const at = (minutes, fields?) => ({
    title: 'Mixer',
    venue: 'Hall',
    isCancelled: false,
    startsAt: isoAfter(minutes),
    ...fields,
  });
  const titleOf = (before, changed) => eventNotice(before, changed, naming.timeZone, NOW)?.title;
  expect(titleOf(at(-DAY), at(-DAY, { isCancelled: true }))).toBeUndefined();
  expect(titleOf(at(-DAY), at(DAY))).toBe('Mixer has moved');
  expect(titleOf(at(DAY), at(DAY, { title: 'Quiz' }))).toBe('Mixer has a new name');
});

test('after any run of lineups, the last that each player heard is their place', () => {
  const anyLineup = fc
    .shuffledSubarray([...'abcdefgh'])
    .map((ids) => ({ starters: ids.slice(0, 3), bench: ids.slice(3) }));
  fc.assert(
    fc.property(fc.array(anyLineup), (lineups) => {
      const heard = {};
      let last = { starters: [], bench: [] };
      for (const lineup of lineups) {
        for (const { memberId, to } of changedPicks(last, lineup)) {
          expect(to).not.toBe(heard[memberId] ?? 'none');
          heard[memberId] = to;
        }
        last = lineup;
      }
      const toldOf = (place) =>
        Object.keys(heard)
          .filter((id) => heard[id] === place)
          .sort();
      expect([toldOf('starter'), toldOf('bench')]).toEqual([last.starters.toSorted(), last.bench.toSorted()]);
    }),
    SEEDED,
  );
});

test('a lifted ban does not say that a player can play while another stands', () => {
  const other = { id: 'other', cause: 'admin', matchCount: 3, matchesLeft: 2, isLifted: false };
  const told = new Map([
    ['gone', 1],
    ['other', 3],
  ]);
  expect(banNotices('ana', [other], told, [])).toMatchObject([
    {
      banId: 'gone',
      words: { title: 'Your ban is lifted', body: 'Another ban stands. You have 2 matches to serve.' },
    },
  ]);
});

test('a lineup is chased on the last day, and a signature from 12 to 24 hours after full time', () => {
  const hours = [-1, 11, 12, 23, 24, 25];
  const ended = (ago) => aMatch({ status: 'fulltime', fulltimeAt: isoAfter(-60 * ago) });
  expect(hours.filter((ahead) => isLineupChased(due(60 * ahead), NOW))).toEqual([11, 12, 23, 24]);
  expect(hours.filter((ago) => isSignatureChased(ended(ago), NOW))).toEqual([12, 23]);
});
