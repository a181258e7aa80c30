import { randomUUID } from 'node:crypto';
import { MAX_BODY_BYTES } from '@floodlit/league/api';
import { deskRoutes } from '@floodlit/league/desk';
import { expect } from 'vitest';
import { ago, leavingUnchanged, test } from '../support';

/** Each case is a body, the status that it must get, and words that the message must hold. */
async function expectRefused(admin, route, params, cases) {
  await leavingUnchanged(admin, params, async () => {
    for (const [body, status, words] of cases) {
      expect(await admin.refusal(route, { params, body })).toMatchObject({
        status,
        message: expect.stringContaining(words),
      });
    }
  });
}

const wrongDetails = ({ home, away, clubs, pending }) => [
  [{ playerId: away.squad[2].id }, 400, "Cal Birch doesn't play for Ashby."],
  [{ assistId: away.squad[2].id }, 400, "Cal Birch doesn't play for Ashby."],
  [{ type: 'own_goal' }, 400, "Ada Ashby doesn't play for Birch."],
  [{ playerId: pending.id }, 400, "doesn't play for Ashby."],
  [{ playerId: randomUUID() }, 400, 'no such player'],
  [{ assistId: home.squad[0].id }, 400, "can't assist their own goal"],
  [{ assistId: home.squad[0].id.toUpperCase() }, 400, "can't assist their own goal"],
  [{ type: 'yellow', assistId: home.squad[1].id }, 400, "can't have an assist"],
  [{ type: 'red', playerId: null }, 400, 'Name the player'],
  [{ clubId: clubs[2].id, playerId: null }, 400, "isn't playing in this match"],
  [{ clubId: 'Ashby' }, 400, 'clubId: Expected an id'],
  [{ type: 'try' }, 400, 'own_goal'],
  ...[0, 151, 1.5, '9', null].map((minute) => [{ minute }, 400, 'from 1 to 150']),
];

const homeGoal = ({ home }) => ({ type: 'goal', clubId: home.id, playerId: home.squad[0].id });

test('a wrong event is not recorded, and its id stays free', async ({ admin, live, league }) => {
  const params = { id: live.id, eventId: randomUUID() };
  const goal = homeGoal(league);
  const cases = wrongDetails(league).map(([details, ...refusal]) => [{ ...goal, ...details }, ...refusal]);
  await expectRefused(admin, deskRoutes.recordEvent, params, cases);
  expect(await admin.call(deskRoutes.recordEvent, { params, body: goal })).toMatchObject({ homeGoals: 1 });
});

test('a correction is held to the same rules', async ({ admin, live, league }) => {
  const params = { id: live.id, eventId: await live.record(homeGoal(league)) };
  await expectRefused(admin, deskRoutes.correctEvent, params, wrongDetails(league));
});

test('before kick-off there is no event, later whistle or correction', async ({ admin, league }) => {
  const params = { id: league.matchA.id, eventId: randomUUID(), whistle: 'kickoff' };
  await expectRefused(admin, deskRoutes.recordEvent, params, [[homeGoal(league), 409, 'Kick off the match']]);
  await expectRefused(admin, deskRoutes.correctWhistle, params, [
    [{ at: ago({}) }, 409, "hasn't been recorded"],
  ]);
  await expectRefused(admin, deskRoutes.setStatus, params, [
    [{ status: 'halftime' }, 409, "hasn't kicked off"],
    [{ status: 'fulltime' }, 409, "hasn't kicked off"],
  ]);
});

test("a whistle can't be in the future or out of order", async ({ admin, live }) => {
  await live.whistle('halftime', ago({ minutes: 5 }));
  const params = { id: live.id, whistle: 'kickoff' };
  await expectRefused(admin, deskRoutes.setStatus, params, [
    [{ status: 'live', at: ago({ minutes: -5 }) }, 400, 'in the future'],
    [{ status: 'live', at: ago({ minutes: 6 }) }, 400, "can't be before half-time"],
    [{ status: 'signed' }, 400, 'live, halftime or fulltime'],
  ]);
  await expectRefused(admin, deskRoutes.correctWhistle, params, [
    [{ at: ago({ minutes: -5 }) }, 400, 'in the future'],
    [{ at: ago({ minutes: 1 }) }, 400, "can't be before kick-off"],
    [{ at: '19:05' }, 400, 'Give a date and time'],
    [{ at: '2000-01-01T00:30:00+01:00' }, 400, 'Give a date'],
  ]);
});

test('a move needs a scheduled match and a real time, arena or week', async ({ admin, live, scheduled }) => {
  await expectRefused(admin, deskRoutes.move, { id: live.id }, [[{ week: 2 }, 409, "hasn't started"]]);
  await expectRefused(admin, deskRoutes.move, { id: scheduled.id }, [
    [{}, 400, 'Give a new kick-off time, arena or week.'],
    [{ arena: 'C' }, 400, 'A or B'],
    [{ week: 2 ** 31 }, 400, 'The week must be'],
    [{ scheduledKickoff: '2030-02-30T19:00:00Z' }, 400, 'Give a date and time'],
    [{ scheduledKickoff: '2030-02-03T19:00:00' }, 400, 'Give a date and time'],
    [{ scheduledKickoff: '2999-12-31T23:30:00-01:00' }, 400, 'Give a date'],
  ]);
});

test('a stream link must be http or https', async ({ admin, live }) => {
  const links = ['javascript:alert(1)', 'file:///stream', 'video.example.com', ''];
  await expectRefused(
    admin,
    deskRoutes.setStream,
    { id: live.id },
    links.map((streamUrl) => [{ streamUrl }, 400, 'http:// or https://']),
  );
});

test('every route refuses a body that is oversized or not a JSON object', async ({ admin, live }) => {
  const params = {
    id: live.id,
    eventId: await live.goal('home'),
    stoppageId: randomUUID(),
    whistle: 'kickoff',
  };
  for (const route of Object.values(deskRoutes).filter(({ body }) => body)) {
    await expectRefused(admin, route, params, [
      [{ padding: 'x'.repeat(MAX_BODY_BYTES) }, 413, 'The limit is 64 KB.'],
      ['{"minute": ', 400, 'JSON'],
      ['null', 400, 'object'],
      ['['.repeat(20_000) + ']'.repeat(20_000), 400, 'object'],
    ]);
  }
});

test('every route refuses a match id that is unknown or malformed', async ({ admin, league }) => {
  const award = { homeGoals: 3, awayGoals: 0, reason: 'Walkover', kind: 'cancelled' };
  const fitting = { ...homeGoal(league), ...award, status: 'live', at: ago({}), week: 2, streamUrl: null };
  // An unknown id is what adding takes, and what a repeated deletion finds.
  const { add, delete: remove, ...others } = deskRoutes;
  for (const route of Object.values(others).filter(({ params }) => params)) {
    const body = route.body && fitting;
    const refusal = (id) =>
      admin.refusal(route, {
        params: { id, eventId: randomUUID(), stoppageId: randomUUID(), whistle: 'kickoff' },
        body,
      });
    expect(await refusal(randomUUID())).toMatchObject({ status: 404, message: 'There is no such match.' });
    expect(await refusal('7')).toMatchObject({ status: 400, message: 'id: Expected an id (a UUID).' });
  }
});

test('a match takes at most 200 events', async ({ admin, live, league }) => {
  await league.addGoals(league.matchA, 200);
  await expectRefused(admin, deskRoutes.recordEvent, { id: live.id, eventId: randomUUID() }, [
    [homeGoal(league), 409, 'at most 200'],
  ]);
});
