import { MAX_SOCKETS_EACH } from '@floodlit/league/live';
import { countBy } from 'es-toolkit';
import { expect } from 'vitest';
import { test, together } from '../support';

const DROPPED = 1006;

test("a member's sockets past the limit get a 429, and nobody else's do", async ({ admin, member, live }) => {
  const first = await member.watch(live.id);
  const outcomes = await together(3 * MAX_SOCKETS_EACH, () =>
    member.watch(live.id).then(
      () => 'open',
      ({ message }) => message,
    ),
  );
  expect(countBy(outcomes, String)).toEqual({
    open: MAX_SOCKETS_EACH - 1,
    'Unexpected server response: 429': 2 * MAX_SOCKETS_EACH + 1,
  });

  const bystander = await admin.watch(live.id);
  await live.goal('home');
  for (const socket of [first, bystander]) {
    expect(await socket.next('match.update')).toMatchObject({ homeGoals: 1 });
  }
});

test('dead sockets make way for a phone that reconnects, and a living one stays', async ({
  member,
  live,
}) => {
  const tablet = await member.watch(live.id);
  const dead = await together(MAX_SOCKETS_EACH - 1, () => member.watch(live.id));
  for (const { ws } of dead) ws.pause();

  const phone = await member.watch(live.id);
  await live.goal('home');
  for (const socket of [phone, tablet]) {
    expect(await socket.next('match.update')).toMatchObject({ homeGoals: 1 });
  }
  dead[0].ws.resume();
  expect(await dead[0].closed).toBe(DROPPED);
});
