import { randomUUID } from 'node:crypto';
import { deskRoutes } from '@floodlit/league/desk';
import { CLOSE_CODES, FLOOD_LIMIT, MAX_MESSAGE_BYTES, MAX_SUBSCRIPTIONS } from '@floodlit/league/live';
import { expect } from 'vitest';
import { test } from '../support';

const TOO_BIG = 1009;
const DROPPED = 1006;

const subscribeTo = (count) => ({
  type: 'subscribe',
  matchIds: Array.from({ length: count }, () => randomUUID()),
});
const pingOfSize = (bytes) => JSON.stringify({ type: 'ping' }).padEnd(bytes);
const flood = (send) => Array.from({ length: 3 * FLOOD_LIMIT.messages }, send);

test('messages at the limits are served', async ({ member }) => {
  const socket = await member.watch();
  socket.send(subscribeTo(MAX_SUBSCRIPTIONS));
  socket.ws.send(pingOfSize(MAX_MESSAGE_BYTES));
  expect(await socket.next('pong')).toMatchObject({ revs: {} });
});

test.for([
  ['a message over 16 KB', TOO_BIG, ({ ws }) => ws.send(pingOfSize(MAX_MESSAGE_BYTES + 1))],
  ['more than 256 ids', CLOSE_CODES.overLimit, ({ send }) => send(subscribeTo(MAX_SUBSCRIPTIONS + 1))],
  ['a flood of pings', CLOSE_CODES.overLimit, ({ send }) => flood(() => send({ type: 'ping' }))],
  ['a flood of nonsense', CLOSE_CODES.overLimit, ({ ws }) => flood(() => ws.send('?'))],
  ['a flood of control frames', CLOSE_CODES.overLimit, ({ ws }) => flood(() => ws.pong())],
])('%s closes that socket alone, with %i', async ([, code, overstep], { member, live }) => {
  const [offender, bystander] = await Promise.all([member.watch(live.id), member.watch(live.id)]);
  overstep(offender);
  expect(await offender.closed).toBe(code);
  await live.goal('home');
  expect(await bystander.next('match.update')).toMatchObject({ homeGoals: 1 });
});

test('a reader that stalls is dropped, while others keep up', async ({
  server,
  admin,
  member,
  live,
  league,
}) => {
  // Long snapshots, because the system's own buffers fill first.
  await league.addGoals(live, 200);
  const [stalled, bystander] = await Promise.all([member.watch(live.id), member.watch(live.id)]);
  stalled.ws.pause();
  for (let take = 1; server.app.websocketServer.clients.size > 1; take++) {
    const streamUrl = `https://video.example.com/${take}`;
    await admin.call(deskRoutes.setStream, { params: { id: live.id }, body: { streamUrl } });
    expect(await bystander.next('match.update')).toMatchObject({ streamUrl });
  }
  stalled.ws.resume();
  expect(await stalled.closed).toBe(DROPPED);
  expect(await bystander.drain()).toEqual([]);
});

test('a closing server waits for no stalled socket', async ({ server, member }) => {
  const [stalled, healthy] = await Promise.all([member.watch(), member.watch()]);
  stalled.ws.pause();
  await server.app.close();
  expect(Object.values(CLOSE_CODES)).not.toContain(await healthy.closed);
});
