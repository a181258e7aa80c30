import { randomUUID } from 'node:crypto';
import { parseJson } from '@floodlit/client/http';
import { ErrorAnswer, MAX_BODY_BYTES } from '@floodlit/league/api';
import { deskRoutes } from '@floodlit/league/desk';
import { fantasyRoutes } from '@floodlit/league/fantasy';
import { guidedImportRoutes, MAX_GUIDED_IMPORT_BYTES, MAX_IMPORT_BYTES } from '@floodlit/league/imports';
import { matchRoutes, scoreOf } from '@floodlit/league/matches';
import { officeRoutes } from '@floodlit/league/office';
import { tableRoutes } from '@floodlit/league/table';
import { teamRoutes } from '@floodlit/league/team';
import { MAX_PICTURE_BYTES } from '@floodlit/league/uploads';
import { events } from '@floodlit/server/features/events/tables';
import { matches } from '@floodlit/server/records/matches/tables';
import { difference } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import { ago, test as base } from '../support';
import { fingerprinter } from '../support/fingerprint';
import { nameOf, ROUTES } from '../support/routes';
import { callsTo, DRAFT_SEASON, MADE_IDS } from './calls';
import { draw, SEEDS } from './values';

// A wrong code or password spends a try. Codes, reminders and e-mails are recorded when no request waits for them.
const IGNORING_BACKGROUND_WORK = {
  reset_codes: null,
  link_codes: null,
  failed_sign_ins: null,
  alerts: null,
  notice_recipients: null,
};

// The captain's club has a match to come, one in play and one to sign. There is also a closed season and a draft.
const test = base.extend('fuzzer', async ({ server, league, admin, member, live, db }) => {
  const ended = await league.addMatch({
    week: 2,
    status: 'fulltime',
    actualKickoff: ago({ hours: 2 }),
    fulltimeAt: ago({ hours: 1 }),
  });
  const coming = await league.addMatch({ week: 3, arena: 'B' });
  const later = { ...coming, week: 9, scheduledKickoff: ago({ weeks: -9 }) };
  const addFixtureTo = ({ id: season }) =>
    admin.call(deskRoutes.add, { params: { id: randomUUID() }, query: { season }, body: later });
  const spare = await addFixtureTo(league.season);
  const closed = await league.addClosedSeason();
  const old = await league.addMatch({
    seasonId: closed.id,
    status: 'signed',
    actualKickoff: ago({ months: 9 }),
  });
  for (const match of [live, ended, old]) await league.addLineup(match, league.home);
  await league.addGoals(old, 1);
  const draft = await admin.call(officeRoutes.startSeason, { body: { season: DRAFT_SEASON, draft: true } });
  const drafted = await addFixtureTo(draft);
  const closedTable = () => admin.call(tableRoutes.table, { query: { season: closed.id } });
  const finalTable = await closedTable();
  await db.insert(events).values({
    id: MADE_IDS[0],
    type: 'csr',
    title: 'Litter pick',
    venue: 'The park',
    startsAt: coming.scheduledKickoff,
  });
  const goal = { type: 'goal', clubId: league.home.id };
  await admin.call(deskRoutes.recordEvent, { params: { id: live.id, eventId: MADE_IDS[0] }, body: goal });

  const [captain, { refreshToken }] = await Promise.all([server.as(league.captain), server.as(league.vice)]);
  const players = league.home.squad.map(({ id }) => ({ memberId: id, state: 'confirmed' }));
  await captain.call(teamRoutes.saveAvailability, { params: coming, body: { players } });
  const callers = { public: server.anyone, account: member, member, captain, scorer: admin, admin };
  const picks = [...league.home.squad, ...league.away.squad.slice(0, 2)].map(({ id }) => id);
  const team = await member.call(fantasyRoutes.enter, { body: { players: picks, captainId: picks[0] } });
  const matchIds = {
    coming: coming.id,
    live: live.id,
    ended: ended.id,
    spare: spare.id,
    closed: old.id,
    draft: drafted.id,
  };
  const seasonIds = { closed: closed.id, current: league.season.id, draft: draft.id };
  const scene = { league, refreshToken, matchIds, seasonIds, fantasyTeamId: team.id };
  const inputs = new Map(ROUTES.map((route) => [route, callsTo(route, scene)]));

  return {
    /** So many calls to each of the routes, shuffled. */
    plan(seed, routes, times) {
      const order = Array(times).fill(routes).flat();
      return draw(fc.shuffledSubarray(order, { minLength: order.length }), seed).map((route, index) => ({
        route,
        caller: route.access === 'member' ? [member, member, captain, admin][index % 4] : undefined,
        input: draw(inputs.get(route), seed * 10_000 + index),
      }));
    },

    async send({ route, input, caller = callers[route.access] }) {
      const { status, body } = await caller.send(route, input);
      const story = `${nameOf(route)} ${JSON.stringify(input).slice(0, 600)} gave ${status}`;
      expect(status, story).toBeLessThan(500);
      if (status >= 400) expect(ErrorAnswer.safeParse(body).success, story).toBe(true);
      else if (route.body && !route.fileType)
        expect(parseJson(route.body, Buffer.from(input.body).toString()), story).toBeDefined();
      return { story, isRefused: status >= 400 };
    },

    async expectSoundLeague() {
      for (const route of ROUTES.filter(({ method, params }) => method === 'GET' && !params)) {
        const { status } = await callers[route.access].send(route);
        // A caller may have lost their captaincy or their registration, but never the admin.
        expect(route.access === 'admin' ? [200] : [200, 403], nameOf(route)).toContain(status);
      }
      expect(await closedTable()).toEqual(finalTable);
      for (const { id } of await db.select().from(matches)) {
        const match = await admin.call(matchRoutes.one, { params: { id } });
        if (!match.awardReason) expect(match).toMatchObject(scoreOf(match, match.events));
      }
    },
  };
});

const WRITES = ROUTES.filter(({ method }) => method !== 'GET');
// These come late, because most calls are refused once the scene's season or draft has gone.
const SEASON_ENDERS = [officeRoutes.startSeason, officeRoutes.openSeason, officeRoutes.discardDraft];

test.for(SEEDS)(
  'seed %i: no call fails the server, and a refused one writes nothing',
  async (seed, { fuzzer, db }) => {
    const fingerprint = await fingerprinter(db);
    let before = await fingerprint();
    const calls = [
      ...fuzzer.plan(seed, difference([...ROUTES, ...WRITES], SEASON_ENDERS), 2),
      ...fuzzer.plan(seed, SEASON_ENDERS, 3),
      ...fuzzer.plan(-seed, ROUTES, 1),
    ];
    for (const call of calls) {
      const { story, isRefused } = await fuzzer.send(call);
      const after = await fingerprint();
      // A read may store a closed season's summary.
      if (isRefused && call.route.method !== 'GET')
        expect({ ...after, ...IGNORING_BACKGROUND_WORK }, story).toEqual({
          ...before,
          ...IGNORING_BACKGROUND_WORK,
        });
      before = after;
    }
    await fuzzer.expectSoundLeague();
  },
);

test.for(SEEDS)('seed %i: writes sent all at once do not fail it either', async (seed, { fuzzer }) => {
  await Promise.all(fuzzer.plan(-seed, WRITES, 3).map(fuzzer.send));
  await fuzzer.expectSoundLeague();
});

test('every route refuses a body past its size limit, or nested without end', async ({ fuzzer }) => {
  for (const route of ROUTES.filter(({ body }) => body)) {
    const listsMembers = [
      officeRoutes.startSeason,
      officeRoutes.setReturning,
      officeRoutes.changeMembers,
    ].includes(route);
    const fileLimit = route.fileType === 'image/*' ? MAX_PICTURE_BYTES : MAX_IMPORT_BYTES;
    const jsonLimit =
      route === guidedImportRoutes.run ? MAX_GUIDED_IMPORT_BYTES : MAX_BODY_BYTES * (listsMembers ? 8 : 1);
    const limit = route.fileType ? fileLimit : jsonLimit;
    const params = Object.fromEntries(
      Object.keys(route.params?.shape ?? {}).map((name) => [name, MADE_IDS[0]]),
    );
    const answerTo = async (body) => (await fuzzer.send({ route, input: { params, body } })).story;
    expect(await answerTo(' '.repeat(limit + 1))).toMatch(/413$/);
    expect(await answerTo('['.repeat(30_000) + ']'.repeat(30_000))).toMatch(/400$/);
  }
});
