import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { openDesk, test } from '../support';

const updateOf = async (desk) => ({ type: 'match.update', ...(await desk.snapshot()) });

test('a subscribe is answered with one snapshot for each match that exists', async ({
  member,
  live,
  scheduled,
}) => {
  await live.goal('home');
  const socket = await member.watch();
  socket.send({ type: 'subscribe', matchIds: [live.id, randomUUID(), scheduled.id, live.id.toUpperCase()] });
  expect(await socket.drain()).toEqual([await updateOf(live), await updateOf(scheduled)]);
});

test('a goal sends its snapshot, then its event, to those watching that match', async ({
  member,
  live,
  scheduled,
}) => {
  const [watching, elsewhere] = await Promise.all([member.watch(live.id), member.watch(scheduled.id)]);
  await live.goal('home');
  const update = await updateOf(live);
  expect(await watching.drain()).toEqual([update, { type: 'match.event', event: update.events[0] }]);
  expect(await elsewhere.drain()).toEqual([]);
});

test('a correction, a deletion and half-time each send a snapshot and no event', async ({ member, live }) => {
  const id = await live.goal('home');
  const socket = await member.watch(live.id);
  for (const write of [
    () => live.correct(id, { minute: 2 }),
    () => live.remove(id),
    () => live.whistle('halftime'),
  ]) {
    await write();
    expect(await socket.drain()).toEqual([await updateOf(live)]);
  }
});

test('a subscribe replaces the last', async ({ member, live }) => {
  const socket = await member.watch(live.id);
  socket.send({ type: 'subscribe', matchIds: [] });
  await socket.drain();
  await live.goal('home');
  expect(await socket.drain()).toEqual([]);
});

test("a pong has the server's time and the rev of each subscribed or live match", async ({
  member,
  live,
  scheduled,
}) => {
  const [idle, watching] = await Promise.all([member.watch(), member.watch(scheduled.id, randomUUID())]);
  const { rev: scheduledRev } = await scheduled.snapshot();
  const { rev } = await live.whistle('halftime');
  const before = Date.now();
  const { serverTime, revs } = await watching.ping();
  expect(serverTime).toBeGreaterThanOrEqual(before);
  expect(serverTime).toBeLessThanOrEqual(Date.now());
  expect(revs).toEqual({ [live.id]: rev, [scheduled.id]: scheduledRev });
  expect((await idle.ping()).revs).toEqual({ [live.id]: rev });

  await live.whistle('live');
  await live.whistle('fulltime');
  expect((await idle.ping()).revs).toEqual({});
});

test("every socket hears of a kick-off, also of another week's match, and pongs repeat the news", async ({
  member,
  admin,
  league,
}) => {
  const desk = await openDesk(admin.call, (await league.addMatch({ week: 20 })).id);
  const socket = await member.watch();
  const { rev } = await desk.whistle('live');
  const { stale, at } = await socket.next('league.changed');
  expect(stale).toContain('fixtures');
  expect(await socket.ping()).toMatchObject({ revs: { [desk.id]: rev }, changedAt: { fixtures: at } });
});

test('malformed and unknown messages are ignored, and the subscription stands', async ({ member, live }) => {
  const socket = await member.watch(live.id);
  for (const text of ['', '{"type":', 'null', '['.repeat(8_000), Buffer.from([0xff, 0xfe])])
    socket.ws.send(text);
  socket.send({ type: 'chat' });
  socket.send({ type: 'subscribe' });
  socket.send({ type: 'subscribe', matchIds: [7] });
  socket.send({ ...(await updateOf(live)), homeGoals: 9 });
  expect(await socket.drain()).toEqual([]);
  await live.goal('home');
  expect(await socket.next('match.update')).toMatchObject({ homeGoals: 1 });
});
