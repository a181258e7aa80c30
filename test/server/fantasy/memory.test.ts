import { queryObjects } from 'node:v8';
import { fantasyRoutes } from '@floodlit/league/fantasy';
import { playerRoutes } from '@floodlit/league/players';
import { expect, inject } from 'vitest';
import { test } from './game';

const GOALS = 10;

/** After a full collection. Every scoring makes eight. */
const mapsInMemory = () => queryObjects(Map, { format: 'count' });

test.skipIf(inject('engine') !== 'postgres')(
  'the points worked out before a goal are not kept after it',
  async ({ game, member }) => {
    await game.enter();
    await game.play(1);
    const desk = await game.kickOff(2);
    async function scoreAndRead() {
      await desk.remove(await desk.goal('home'));
      for (const route of [fantasyRoutes.summary, fantasyRoutes.standings, playerRoutes.leaderboards])
        await member.call(route);
    }

    await scoreAndRead();
    const before = mapsInMemory();
    for (let goal = 0; goal < GOALS; goal++) await scoreAndRead();
    expect(mapsInMemory() - before).toBeLessThan(4 * GOALS);
  },
);
