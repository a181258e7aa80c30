import { deskRoutes } from '@floodlit/league/desk';
import { clockMinute } from '@floodlit/league/matches';
import { matches } from '@floodlit/server/records/matches/tables';
import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { ago, leavingUnchanged, openDesk, statusCounts, test, together } from '../support';

const undo = (admin, { id }, whistle) => admin.send(deskRoutes.undoWhistle, { params: { id, whistle } });
const setStatus = (admin, { id }, body) => admin.send(deskRoutes.setStatus, { params: { id }, body });

test('back-dated whistles take a match to full time, and the break stops its clock', async ({
  scheduled: desk,
}) => {
  const [actualKickoff, halftimeAt, resumedAt] = [40.5, 15, 10].map((minutes) => ago({ minutes }));
  const after = async (status, at) => {
    const match = await desk.whistle(status, at);
    return [match.status, clockMinute(match, Date.now())];
  };
  expect(await after('live', actualKickoff)).toEqual(['live', 41]);
  expect(await after('halftime', halftimeAt)).toEqual(['halftime', 26]);
  expect(await after('live', resumedAt)).toEqual(['live', 36]);
  expect(await after('fulltime')).toEqual(['fulltime', 36]);
  expect(await desk.snapshot()).toMatchObject({ actualKickoff, halftimeAt, resumedAt });
});

test('half-time may be skipped, and an ended match stays ended', async ({ live, admin }) => {
  expect(await live.whistle('fulltime')).toMatchObject({ status: 'fulltime', halftimeAt: null });
  await leavingUnchanged(admin, live, () =>
    expect(live.whistle('live')).rejects.toThrow('409: This match has ended.'),
  );
});

test('there is no second half-time', async ({ live }) => {
  await live.whistle('halftime');
  await live.whistle('live');
  await expect(live.whistle('halftime')).rejects.toThrow('Its next whistle is full time.');
});

test('a corrected kick-off is kept in UTC', async ({ live }) => {
  const corrected = await live.kickedOff('2020-06-01T20:05:00+01:00');
  expect(corrected.actualKickoff).toBe('2020-06-01T19:05:00.000Z');
  expect(await live.snapshot()).toEqual(corrected);
});

describe('a late retry of a kick-off', () => {
  test("doesn't restart the clock or undo a correction", async ({ live, admin }) => {
    for (const retry of [{}, { from: 'scheduled', at: ago({ minutes: 1 }) }]) {
      const answer = await leavingUnchanged(admin, live, () =>
        setStatus(admin, live, { status: 'live', ...retry }),
      );
      expect(answer.status).toBe(200);
    }
  });

  test("doesn't start the second half", async ({ live, admin }) => {
    await live.whistle('halftime');
    await leavingUnchanged(admin, live, () => setStatus(admin, live, { status: 'live', from: 'scheduled' }));
  });
});

describe('an arena', () => {
  test('takes no second match until the first has ended', async ({ live, scheduled, admin, league }) => {
    await scheduled.whistle('live');
    const next = await openDesk(admin.call, (await league.addMatch({ week: 2 })).id);
    for (const status of ['halftime', 'live', 'fulltime']) {
      await leavingUnchanged(admin, next, () =>
        expect(next.whistle('live')).rejects.toThrow('409: Arena A already has a match in play.'),
      );
      await live.whistle(status);
    }
    expect(await next.whistle('live')).toMatchObject({ status: 'live' });
    expect(await undo(admin, live, 'fulltime')).toMatchObject({ status: 409, body: { code: 'arena_busy' } });
  });

  test('goes to one of several kick-offs sent at once', async ({ admin, league }) => {
    const rivals = await together(5, (week) => league.addMatch({ week: week + 2 }));
    const answers = await Promise.all(rivals.map((match) => setStatus(admin, match, { status: 'live' })));
    expect(statusCounts(answers)).toEqual({ 200: 1, 409: 4 });
  });
});

describe('undoing', () => {
  test('steps back through each whistle, and a retry goes no further', async ({ scheduled: desk, admin }) => {
    const states = [await desk.snapshot()];
    for (const status of ['live', 'halftime', 'live']) states.push(await desk.whistle(status));
    let { rev } = await desk.whistle('fulltime');
    for (const whistle of ['fulltime', 'resume', 'halftime', 'kickoff']) {
      const { body } = await undo(admin, desk, whistle);
      expect(body).toEqual({ ...states.pop(), rev: body.rev });
      expect(body.rev).toBeGreaterThan(rev);
      rev = body.rev;
      await leavingUnchanged(admin, desk, () => undo(admin, desk, whistle));
    }
  });

  test('is refused for a kick-off with events, an earlier whistle and a signed match', async ({
    live,
    admin,
    db,
  }) => {
    const refusal = async (whistle) =>
      (await leavingUnchanged(admin, live, () => undo(admin, live, whistle))).body.message;
    await live.goal('home');
    expect(await refusal('kickoff')).toMatch("Delete this match's goals and cards");
    await live.whistle('fulltime');
    expect(await refusal('kickoff')).toMatch('Only the last whistle can be undone');
    await db.update(matches).set({ status: 'signed' }).where(eq(matches.id, live.id));
    expect(await refusal('fulltime')).toMatch('signed');
  });
});
