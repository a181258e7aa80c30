import { erasureRoutes } from '@floodlit/league/erasure';
import { fantasyRoutes } from '@floodlit/league/fantasy';
import { expect } from 'vitest';
import { race, ROUNDS } from '../support/race';
import { test } from './game';

test("a team's name or a request that is sent during an erasure doesn't outlast it", async ({
  server,
  admin,
  league,
  game,
}) => {
  await game.enter({ name: 'First' });
  for (let round = 0; round < ROUNDS; round++) {
    const player = league.clubs[2].squad[round];
    const manager = await server.as(player);
    const body = { ...game.pick, name: `Private ${round}` };
    await race(
      round,
      () => Promise.all([manager.send(fantasyRoutes.enter, { body }), manager.send(erasureRoutes.request)]),
      () => admin.call(erasureRoutes.erase, { params: player }),
    );
  }
  const { rows } = await admin.call(fantasyRoutes.standings);
  expect(rows.filter(({ name }) => name.startsWith('Private'))).toEqual([]);
  expect(await admin.call(erasureRoutes.requests)).toEqual({ requests: [] });
});
