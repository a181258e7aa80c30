import { randomUUID } from 'node:crypto';
import { deskRoutes, withEntry } from '@floodlit/league/desk';
import { clockMinute, currentStoppage } from '@floodlit/league/matches';
import { expect } from 'vitest';
import { ago, leavingUnchanged, statusCounts, test, together } from '../support';

const send = (caller, { id }, { action, ...fields }) => {
  const route = deskRoutes[action];
  const input = route.body ? { body: fields } : route.query && { query: { tappedAt: fields.tappedAt } };
  return caller.send(route, { params: { id, ...fields }, ...input });
};

test('a stoppage freezes the clock that members see, with its reason', async ({ admin, member, live }) => {
  await live.kickedOff(ago({ minutes: 30, seconds: 10 }));
  const socket = await member.watch(live.id);
  const params = { id: live.id, stoppageId: randomUUID() };
  const stop = () =>
    admin.call(deskRoutes.stopPlay, { params, body: { reason: 'Lightning', at: ago({ minutes: 20 }) } });
  await stop();
  const stopped = await socket.next('match.update');
  expect([stopped.status, currentStoppage(stopped).reason, clockMinute(stopped, Date.now())]).toEqual([
    'live',
    'Lightning',
    11,
  ]);

  const resume = () => admin.call(deskRoutes.resumePlay, { params, body: {} });
  expect(clockMinute(await resume(), Date.now() + 60_000)).toBe(12);
  await leavingUnchanged(admin, live, () => Promise.all([stop(), resume()]));
  expect(clockMinute(await admin.call(deskRoutes.deleteStoppage, { params }), Date.now())).toBe(31);
});

test('entries that arrive an hour late make the match that the desk showed, and start no animation', async ({
  admin,
  member,
  scheduled,
}) => {
  const [ada, ben] = scheduled.home.squad;
  const nameOf = (playerId) => scheduled.home.squad.find(({ id }) => id === playerId).name;
  const [first, second, stoppageId] = [randomUUID(), randomUUID(), randomUUID()];
  const goal = { action: 'recordEvent', type: 'goal', clubId: scheduled.home.id, playerId: ada.id };
  const night = [
    { action: 'setStatus', status: 'live' },
    { ...goal, eventId: first },
    { action: 'stopPlay', stoppageId, reason: 'Injury' },
    { action: 'resumePlay', stoppageId },
    { action: 'deleteEvent', eventId: first },
    { action: 'setStatus', status: 'halftime' },
    { action: 'setStatus', status: 'live' },
    { ...goal, eventId: second },
    { action: 'correctEvent', eventId: second, playerId: ben.id, assistId: ada.id, half: 1 },
    { action: 'setStatus', status: 'fulltime' },
  ];
  const socket = await member.watch(scheduled.id);
  const kickoff = Date.now() - 2 * 3_600_000;
  let shown = await scheduled.snapshot();
  for (const [index, fields] of night.entries()) {
    const entry = { ...fields, tappedAt: new Date(kickoff + index * 5 * 60_000).toISOString() };
    shown = withEntry(shown, entry as never, { now: Date.now(), nameOf });
    await send(admin, scheduled, entry);
    expect(await scheduled.snapshot()).toMatchObject({ ...shown, rev: expect.any(Number) });
  }
  expect(shown).toMatchObject({
    homeGoals: 1,
    events: [{ minute: 26, playerName: ben.name }],
    ruledOut: [{ minute: 6, playerName: ada.name }],
  });
  expect((await socket.drain()).map(({ type }) => type)).not.toContain('match.event');
});

test('a ruled-out goal stays out after a retry, and goes with the kick-off', async ({ admin, live }) => {
  const goal = {
    action: 'recordEvent',
    eventId: randomUUID(),
    type: 'goal',
    clubId: live.home.id,
    tappedAt: ago({ minutes: 1 }),
  };
  await send(admin, live, goal);
  expect(await live.remove(goal.eventId)).toMatchObject({
    homeGoals: 0,
    events: [],
    ruledOut: [{ id: goal.eventId }],
  });
  await leavingUnchanged(admin, live, () =>
    Promise.all([send(admin, live, goal), live.remove(goal.eventId)]),
  );
  await send(admin, live, { action: 'undoWhistle', whistle: 'kickoff' });
  expect(await live.snapshot()).toMatchObject({ status: 'scheduled', ruledOut: [] });
});

test('of two people who record one goal, the second is asked', async ({ admin, live }) => {
  const record = (fields = {}) =>
    send(admin, live, {
      action: 'recordEvent',
      eventId: randomUUID(),
      type: 'goal',
      clubId: live.home.id,
      minute: 9,
      seenEventIds: [],
      ...fields,
    });
  const answers = await together(2, () => record());
  expect(statusCounts(answers)).toEqual({ 200: 1, 409: 1 });
  expect((await record({ minute: 10, playerId: live.home.squad[0].id })).body).toEqual({
    code: 'possible_duplicate',
    message: "Someone else recorded a goal for this club at 9'. Keep both?",
  });

  const seenEventIds = (await live.snapshot()).events.map(({ id }) => id);
  for (const fields of [{ seenEventIds }, { keepBoth: true }, { minute: 12 }, { clubId: live.away.id }])
    await record(fields);
  expect(await live.snapshot()).toMatchObject({ homeGoals: 4, awayGoals: 1 });
});
