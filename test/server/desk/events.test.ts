import { randomUUID } from 'node:crypto';
import { deskRoutes } from '@floodlit/league/desk';
import { officeRoutes } from '@floodlit/league/office';
import { matches } from '@floodlit/server/records/matches/tables';
import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { leavingUnchanged, test, together } from '../support';

test('a goal changes the score, and takes its minute from the clock', async ({ live }) => {
  const [scorer, assistant] = live.away.squad;
  const id = await live.goal('away', { playerId: scorer.id, assistId: assistant.id });
  expect(await live.snapshot()).toMatchObject({
    homeGoals: 0,
    awayGoals: 1,
    events: [{ id, type: 'goal', minute: 13, playerName: scorer.name, assistName: assistant.name }],
  });
});

test("a home player's own goal counts for the away club", async ({ live }) => {
  await live.record({ type: 'own_goal', clubId: live.away.id, playerId: live.home.squad[0].id });
  expect(await live.snapshot()).toMatchObject({ homeGoals: 0, awayGoals: 1 });
});

test('late entries sort by minute, then as recorded', async ({ live }) => {
  const ids = [];
  for (const minute of [9, 2, 9, 150, 1]) ids.push(await live.goal('home', { minute }));
  expect((await live.snapshot()).events.map(({ id }) => ids.indexOf(id))).toEqual([4, 1, 0, 2, 3]);
});

test('an unnamed scorer can be named later, and the rest stays', async ({ live }) => {
  const [scorer, assistant] = live.home.squad;
  const id = await live.goal('home', { playerId: null, assistId: assistant.id, minute: 4 });
  const {
    events: [unnamed],
  } = await live.snapshot();
  expect(unnamed).toMatchObject({ playerId: null, playerName: null });
  const corrected = await live.correct(id, { playerId: scorer.id });
  expect(corrected.events).toEqual([
    { ...unnamed, playerId: scorer.id, playerName: scorer.name, playerDistinctName: 'A. Ashby' },
  ]);
  expect(await live.snapshot()).toEqual(corrected);
});

test('the score follows each correction and deletion, under a higher rev', async ({ live }) => {
  const id = await live.goal('home', { assistId: live.home.squad[1].id });
  const steps = [
    await live.correct(id, { type: 'own_goal', clubId: live.away.id }),
    await live.correct(id, { type: 'yellow', clubId: live.home.id }),
    await live.correct(id, { type: 'goal' }),
    await live.remove(id),
  ];
  expect(steps.map(({ homeGoals, awayGoals }) => `${homeGoals}-${awayGoals}`)).toEqual([
    '0-1',
    '0-0',
    '1-0',
    '0-0',
  ]);
  steps.slice(1).forEach(({ rev }, index) => expect(rev).toBeGreaterThan(steps[index].rev));
  expect(await live.snapshot()).toEqual({ ...steps[3], events: [] });
});

test.for([[['red']], [['yellow', 'yellow']]])(
  'after %s a player takes no further part',
  async ([cards], { live, admin }) => {
    const booking = { clubId: live.home.id, playerId: live.home.squad[0].id, minute: 8 };
    for (const type of cards) await live.record({ ...booking, type });
    await leavingUnchanged(admin, live, async () => {
      await expect(live.goal('home', { minute: 9 })).rejects.toThrow("409: Ada Ashby is sent off at 8'");
      await expect(live.record({ ...booking, type: 'yellow' })).rejects.toThrow('409');
    });
    await live.goal('home', { minute: 3 });
    expect(await live.snapshot()).toMatchObject({ homeGoals: 1 });
  },
);

test('an event can still be corrected after its player has changed clubs', async ({
  live,
  admin,
  league,
}) => {
  const id = await live.goal('home');
  await admin.call(officeRoutes.saveMember, {
    params: league.captain,
    body: { ...league.captain, clubId: live.away.id },
  });
  expect(await live.correct(id, { minute: 2 })).toMatchObject({ homeGoals: 1, events: [{ minute: 2 }] });
});

test.for(['signed', 'disputed'])(
  'only a correction of its score returns a %s match to full time',
  async (status, { live, db }) => {
    const id = await live.goal('home');
    await live.whistle('fulltime');
    await db.update(matches).set({ status }).where(eq(matches.id, live.id));
    expect(await live.correct(id, { playerId: live.home.squad[1].id })).toMatchObject({ status });
    expect(await live.remove(id)).toMatchObject({ status: 'fulltime', homeGoals: 0 });
  },
);

describe('a PUT of a known id', () => {
  const put = (admin, desk, eventId) =>
    admin.send(deskRoutes.recordEvent, {
      params: { id: desk.id, eventId },
      body: { type: 'goal', clubId: desk.home.id },
    });

  test.for([
    ['recorded', () => {}],
    ['corrected', (live, id) => live.correct(id, { clubId: live.away.id, playerId: null })],
    ['deleted', (live, id) => live.remove(id)],
  ])('changes nothing once the event is %s', async ([, then], { live, admin }) => {
    const id = await live.goal('home');
    await then(live, id);
    const retry = await leavingUnchanged(admin, live, () => put(admin, live, id.toUpperCase()));
    expect(retry).toEqual({ status: 200, body: await live.snapshot() });
  });

  test('counts once when its retries arrive together', async ({ live, admin }) => {
    const id = randomUUID();
    const answers = await together(8, () => put(admin, live, id));
    expect(answers).toEqual(Array(8).fill({ status: 200, body: await live.snapshot() }));
    expect(answers[0].body.homeGoals).toBe(1);
  });

  test("is refused when the id is another match's", async ({ live, scheduled, admin }) => {
    const id = await live.goal('home');
    await scheduled.whistle('live');
    expect(await leavingUnchanged(admin, scheduled, () => put(admin, scheduled, id))).toMatchObject({
      status: 409,
    });
    await leavingUnchanged(admin, live, () => expect(scheduled.remove(id)).rejects.toThrow('409'));
  });
});

test("a deleted event can be deleted again, but can't be corrected", async ({ live, admin }) => {
  const id = await live.goal('home');
  await live.remove(id);
  await leavingUnchanged(admin, live, async () => {
    await live.remove(id);
    await expect(live.correct(id, { minute: 3 })).rejects.toThrow('404');
  });
});
