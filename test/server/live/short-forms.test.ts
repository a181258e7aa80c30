import { on, once } from 'node:events';
import { checksumOf, LIVE_PATH, withPatch } from '@floodlit/league/live';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { test } from '../support';

/** A socket whose messages are read as they travel. */
async function openPlainSocket({ url }, { headers }) {
  const socket = new WebSocket(url + LIVE_PATH, { headers });
  onTestFinished(() => socket.terminate());
  const arrivals = on(socket, 'message');
  await once(socket, 'open');
  const next = async () => JSON.parse((await arrivals.next()).value[0]);
  function ask(message) {
    socket.send(JSON.stringify(message));
    return next();
  }
  return { next, ask };
}

test('a right checksum is answered with the time alone, and any other with a whole pong', async ({
  server,
  member,
  live,
}) => {
  const { ask } = await openPlainSocket(server, member);
  const first = await ask({ type: 'ping' });
  expect(await ask(checksumOf(first))).toBeGreaterThanOrEqual(first.serverTime);
  await live.goal('home');
  expect(await ask(checksumOf(first))).toMatchObject({
    type: 'pong',
    revs: { [live.id]: (await live.snapshot()).rev },
  });
});

test('with heldRevs, a subscribe skips what is held, and a goal brings only what it changed', async ({
  server,
  member,
  live,
  scheduled,
}) => {
  await live.goal('home');
  const base = await live.snapshot();
  const { ask, next } = await openPlainSocket(server, member);
  const subscribe = { type: 'subscribe', matchIds: [live.id, scheduled.id], heldRevs: [base.rev, 0] };
  expect(await ask(subscribe)).toEqual({ type: 'match.update', ...(await scheduled.snapshot()) });

  await live.goal('away');
  const [patch, after] = [await next(), await live.snapshot()];
  expect(patch).toEqual({
    ...{ type: 'match.update', id: live.id, rev: after.rev, baseRev: base.rev },
    ...{ status: 'live', homeGoals: 1, awayGoals: 1, actualKickoff: base.actualKickoff },
    ...{ keptEvents: 1, events: [after.events[1]] },
  });
  expect(withPatch(base, patch)).toEqual({ type: 'match.update', ...after });
});

test('a snapshot of over 64 KB arrives whole', async ({ member, live, league }) => {
  await league.addGoals(live, 250);
  await live.whistle('halftime');
  const socket = await member.watch();
  socket.send({ type: 'subscribe', matchIds: [live.id] });
  const update = await socket.next('match.update');
  expect(JSON.stringify(update).length).toBeGreaterThan(2 ** 16);
  expect(update.events).toHaveLength(250);
});
