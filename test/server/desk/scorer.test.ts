import { randomUUID } from 'node:crypto';
import { deskRoutes } from '@floodlit/league/desk';
import { historyRoutes, officeRoutes } from '@floodlit/league/office';
import { expect } from 'vitest';
import { inSeason, test as base } from '../office/fixtures';
import { ago, openDesk } from '../support';
import { nameOf, ROUTES } from '../support/routes';

const test = base.extend('scorer', async ({ server, league }) => {
  const [account] = await league.addMembers({ isScorer: true });
  return server.as(account);
});

test('a scorer records and corrects a match, under their own name', async ({ scorer, admin, league }) => {
  const { id } = await league.addMatch({ scheduledKickoff: ago({ hours: 23 }) });
  const desk = await openDesk(scorer.call, id);
  await desk.whistle('live');
  await desk.kickedOff(ago({ minutes: 20 }));
  const stoppage = { id, stoppageId: randomUUID() };
  await scorer.call(deskRoutes.stopPlay, { params: stoppage, body: { reason: 'Injury' } });
  await scorer.call(deskRoutes.resumePlay, { params: stoppage, body: {} });
  const [kept, wrong] = [await desk.goal('home'), await desk.goal('away')];
  await desk.whistle('fulltime');
  await desk.correct(kept, { minute: 4 });
  expect(await desk.remove(wrong)).toMatchObject({
    status: 'fulltime',
    homeGoals: 1,
    awayGoals: 0,
    events: [{ minute: 4 }],
  });
  const { entries } = await admin.call(historyRoutes.list, { query: { subjectId: id } });
  expect(new Set(entries.map(({ authorId }) => authorId))).toEqual(new Set([scorer.member.id]));
});

test.for([
  ['is over a day away', { scheduledKickoff: ago({ hours: -25 }) }, 'within a day'],
  ['kicked off over a day ago', { status: 'live', actualKickoff: ago({ hours: 25 }) }, 'within a day'],
  ['is signed', { status: 'signed', actualKickoff: ago({ hours: 1 }) }, 'signed'],
  ['is postponed', { calledOff: { kind: 'postponed', reason: 'Rain' } }, 'postponed'],
] as const)(
  'a scorer changes nothing in a match that %s',
  async ([, fields, why], { scorer, league, fingerprint }) => {
    const { id } = await league.addMatch({ scheduledKickoff: ago({ hours: 1 }), ...fields });
    const params = { id, eventId: randomUUID(), stoppageId: randomUUID(), whistle: 'kickoff' };
    // Fit for every route, with times that claim the match is under way now.
    const body = {
      status: 'live',
      type: 'goal',
      clubId: league.home.id,
      reason: 'Rain',
      at: ago({}),
      tappedAt: ago({}),
    };
    const before = await fingerprint();
    for (const route of ROUTES.filter(({ access, method }) => access === 'scorer' && method !== 'GET')) {
      expect(await scorer.refusal(route, { params, body: route.body && body }), nameOf(route)).toMatchObject({
        status: 403,
        message: expect.stringContaining(why),
      });
    }
    expect(await fingerprint()).toEqual(before);
  },
);

test("a scorer reads squads without addresses, not the draft's, and none once the grant ends", async ({
  scorer,
  admin,
  office,
  league,
}) => {
  const squads = await scorer.send(deskRoutes.squads, { params: league.matchA });
  expect(squads.body.players).toHaveLength(18);
  expect(JSON.stringify(squads)).not.toMatch(/@|NO-/);

  const draft = await office.startSeason({ draft: true });
  const drafted = await admin.call(deskRoutes.add, {
    params: { id: randomUUID() },
    ...inSeason(draft),
    body: league.matchA,
  });
  expect(await scorer.refusal(deskRoutes.squads, { params: drafted })).toMatchObject({ status: 404 });

  await admin.call(officeRoutes.setGrants, { params: scorer.member, body: { admin: false, scorer: false } });
  expect(await scorer.refusal(deskRoutes.squads, { params: league.matchA })).toMatchObject({ status: 403 });
});
