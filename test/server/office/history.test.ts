import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@floodlit/league/accounts';
import { banRoutes } from '@floodlit/league/bans';
import { deskRoutes } from '@floodlit/league/desk';
import { eventRoutes } from '@floodlit/league/events';
import { announcementRoutes } from '@floodlit/league/notices';
import { HISTORY_PAGE, historyRoutes, officeRoutes } from '@floodlit/league/office';
import { settingsRoutes } from '@floodlit/league/settings';
import { expect } from 'vitest';
import { MEMBERS } from '../imports/support';
import { announce } from '../notices/support';
import { ago } from '../support';
import { nameOf, ROUTES } from '../support/routes';
import { refused, test } from './fixtures';

const historyOf = (admin, subject?) => admin.call(historyRoutes.list, { query: { subjectId: subject?.id } });

test("a member's history says who changed what, and holds no repeat or refusal", async ({
  office,
  admin,
  league,
}) => {
  const { captain, home, away } = league;
  await office.edit(captain, { clubId: away.id });
  await office.edit(captain, {});
  await expect(office.edit(captain, { name: 'Ada Newname', email: league.rival.email })).rejects.toThrow(
    '409',
  );
  const { entries, names } = await historyOf(admin, captain);
  expect(entries).toMatchObject([
    { authorId: league.admin.id, subject: 'member', seasonId: league.season.id },
  ]);
  expect([entries[0].before, entries[0].after]).toEqual([
    { clubId: home.id, role: 'captain' },
    { clubId: away.id, role: 'member' },
  ]);
  expect(names).toMatchObject({
    [league.admin.id]: league.admin.name,
    [home.id]: 'Ashby',
    [away.id]: 'Birch',
  });
  expect((await historyOf(admin)).entries).toEqual(entries);
});

test("a match's history has the captains' changes and the desk's, but no private note", async ({
  admin,
  captain,
  desk,
  league,
  side,
}) => {
  await captain.mark(side.all, 'confirmed', 'Sore knee');
  await captain.submit(side.seven, [side.ivo]);
  await desk.whistle('live');
  await captain.swap(side.cal, side.ivo);
  const goal = await desk.goal('home', { playerId: side.ada.id });
  await desk.correct(goal, { playerId: side.dee.id });
  await desk.remove(goal);
  await desk.whistle('fulltime');
  await captain.confirm();

  const [byCaptain, byAdmin] = [{ authorId: league.captain.id }, { authorId: league.admin.id }];
  expect((await historyOf(admin, desk)).entries.toReversed()).toMatchObject([
    { ...byCaptain, item: 'lineup', before: null, after: { bench: [side.ivo.id] } },
    { ...byAdmin, before: { status: 'scheduled' }, after: { status: 'live' } },
    { ...byCaptain, item: 'substitution', after: { onId: side.ivo.id } },
    { ...byAdmin, item: 'matchEvent', before: null },
    { ...byAdmin, before: { playerId: side.ada.id }, after: { playerId: side.dee.id } },
    { ...byAdmin, item: 'matchEvent', after: null },
    { ...byAdmin, after: { status: 'fulltime' } },
    { ...byCaptain, item: 'signoff', after: { decision: 'confirmed' } },
  ]);
  expect(JSON.stringify(await historyOf(admin))).not.toContain('Sore knee');
});

test("the league's history comes in pages", async ({ office, admin }) => {
  const rows = Array.from(
    { length: HISTORY_PAGE + 2 },
    (_, index) => `New ${index},new${index}@example.com,F,Ashby,MID`,
  );
  await office.import('members', [MEMBERS, ...rows]);
  const first = await historyOf(admin);
  const second = await admin.call(historyRoutes.list, { query: { before: first.next } });
  expect(second).toMatchObject({ entries: { length: 2 }, next: null });
  expect(new Set([...first.entries, ...second.entries].map(({ subjectId }) => subjectId)).size).toBe(
    rows.length,
  );
});

test('every admin form is refused if its record has changed since it was opened, but not on a retry', async ({
  office,
  admin,
  live,
  league,
  side,
  fingerprint,
}) => {
  const { home, matchB, clubs } = league;
  const goal = { id: live.id, eventId: await live.goal('home', { minute: 3 }) };
  const { actualKickoff } = await live.snapshot();
  const rules = await admin.call(officeRoutes.rules);
  const adjustment = await office.adjust(home, -1);
  const quiz = { type: 'csr', title: 'Quiz', startsAt: ago({ days: -7 }), venue: 'The bar' };
  const event = await admin.call(eventRoutes.save, { params: { id: randomUUID() }, body: quiz });
  const announcement = await announce(admin);
  const grants = { admin: false, scorer: false };
  // The route and its record; what both forms showed; what the first sends; how the second differs.
  const forms = [
    [
      announcementRoutes.save,
      announcement,
      announcement,
      { ...announcement, body: 'Until ten' },
      { body: 'Shut' },
    ],
    [
      officeRoutes.saveMember,
      side.cal,
      side.cal,
      { ...side.cal, status: 'rejected' },
      { status: 'approved' },
    ],
    [
      accountRoutes.setStatus,
      league.pending,
      { status: 'pending' },
      { status: 'rejected' },
      { status: 'approved' },
    ],
    [
      officeRoutes.setGrants,
      side.ben,
      { grants },
      { ...grants, scorer: true },
      { admin: true, scorer: false },
    ],
    [
      officeRoutes.saveClub,
      home,
      { name: 'Ashby' },
      { name: 'Ashby Town', shortName: 'ASH' },
      { name: 'Ashby' },
    ],
    [officeRoutes.saveAdjustment, adjustment, adjustment, { ...adjustment, points: -2 }, { points: -3 }],
    [officeRoutes.saveRules, {}, rules, { ...rules, startersCount: 6 }, { startersCount: 7 }],
    [eventRoutes.save, event, quiz, { ...quiz, venue: 'The hall' }, { venue: 'The bar' }],
    [deskRoutes.move, matchB, { week: 1 }, { week: 2 }, { week: 3 }],
    [
      deskRoutes.callOff,
      matchB,
      { calledOff: null },
      { kind: 'cancelled', reason: 'Frost' },
      { kind: 'postponed' },
    ],
    [
      deskRoutes.setStream,
      live,
      { streamUrl: null },
      { streamUrl: 'https://example.com/a' },
      { streamUrl: null },
    ],
    [
      deskRoutes.correctWhistle,
      { id: live.id, whistle: 'kickoff' },
      { actualKickoff },
      { at: ago({ minutes: 20 }) },
      { at: ago({ minutes: 21 }) },
    ],
    [deskRoutes.correctEvent, goal, { minute: 3 }, { minute: 4 }, { minute: 5 }],
    [
      deskRoutes.award,
      live,
      { homeGoals: 1 },
      { homeGoals: 3, awayGoals: 0, reason: 'Walkover' },
      { homeGoals: 2 },
    ],
    [
      deskRoutes.acceptScore,
      await league.addMatch({ week: 9, status: 'fulltime', actualKickoff }),
      { resultNote: null },
      { reason: 'No reply' },
      { reason: 'Agreed' },
    ],
    [
      banRoutes.save,
      { id: randomUUID() },
      { matchCount: 1 },
      { memberId: league.rival.id, matchCount: 2, reason: 'Abuse' },
      { matchCount: 3 },
    ],
    [settingsRoutes.save, {}, { name: null }, { name: 'Riverside' }, { name: 'Hillside' }],
    [officeRoutes.withdrawClub, clubs[2], { withdrawal: null }, { results: 'void' }, { results: 'award' }],
  ];
  expect(forms.map(([route]) => nameOf(route)).sort()).toEqual(
    ROUTES.filter(({ access, body }) => access !== 'member' && body?.shape?.seen)
      .map(nameOf)
      .sort(),
  );

  for (const [route, params, seen, first, second] of forms) {
    const saved = { params, body: { ...first, seen } };
    await admin.call(route, saved);
    await admin.call(route, saved);
    const before = await fingerprint();
    expect(
      await admin.refusal(route, { params, body: { ...saved.body, ...second } }),
      nameOf(route),
    ).toMatchObject(refused('changed_meanwhile'));
    expect(await fingerprint()).toEqual(before);
  }
});
