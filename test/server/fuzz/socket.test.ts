import { ClientMessage, CLOSE_CODES } from '@floodlit/league/live';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../support';
import { damaged, draw, mostly, SEEDS, valuesFor } from './values';

const [NOT_UTF_8, TOO_BIG] = [1007, 1009];

test.for(SEEDS)(
  'seed %i: a socket that sends junk is served or closed, and no other notices',
  async (seed, { member, live }) => {
    const messages = valuesFor(ClientMessage, (field) => (field === 'matchIds item' ? [live.id] : []));
    const frame = fc.record({
      data: mostly(damaged(messages.map((message) => JSON.stringify(message) ?? '')), fc.uint8Array()),
      binary: fc.boolean(),
    });
    const bystander = await member.watch(live.id);
    let socket = await member.watch();
    for (const { data, binary } of draw(fc.array(frame, { minLength: 150, maxLength: 150 }), seed)) {
      socket.ws.send(data, { binary });
      if (await socket.ping().catch(() => null)) continue;
      expect([CLOSE_CODES.overLimit, NOT_UTF_8, TOO_BIG]).toContain(await socket.closed);
      socket = await member.watch();
    }
    await live.goal('home');
    expect(await bystander.next('match.update')).toMatchObject({ homeGoals: 1 });
  },
);
