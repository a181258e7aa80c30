import { deskRoutes } from '@floodlit/league/desk';
import { expect } from 'vitest';
import { idsOf } from '../../support/touchline';
import { race, ROUNDS } from '../support/race';
import { test } from './fixtures';

test('of two swaps that together break the quota, one is refused', async ({
  captain,
  vice,
  side,
  kickOff,
}) => {
  await kickOff();
  await captain.swap(side.cal, side.hana);
  for (let round = 0; round < ROUNDS; round++) {
    const codes = await race(
      round,
      () => captain.swap(side.ada, side.cal),
      () => vice.swap(side.dee, side.ivo),
    );
    expect(codes.filter(Boolean)).toEqual(['quota']);
    const { substitutions } = await captain.dugout();
    expect(substitutions).toHaveLength(2);
    await captain.undo(substitutions[1].id);
  }
});

test('both clubs confirming at once sign the match, and a dispute always wins', async ({
  captain,
  rival,
  desk,
  kickOff,
}) => {
  await kickOff();
  await desk.whistle('fulltime');
  for (let round = 0; round < ROUNDS; round++) {
    await desk.goal('home');
    expect(await race(round, captain.confirm, rival.confirm)).toEqual([undefined, undefined]);
    expect((await desk.snapshot()).status).toBe('signed');
    await desk.goal('home');
    await race(round, captain.confirm, () => rival.dispute('Offside'));
    expect((await desk.snapshot()).status).toBe('disputed');
  }
});

test('a lineup against the kick-off is either in or refused, and of two lineups one wins', async ({
  captain,
  vice,
  admin,
  side,
  desk,
}) => {
  await captain.mark(side.all, 'confirmed');
  let held = await captain.submit(side.seven);
  for (let round = 0; round < ROUNDS; round++) {
    const changed = side.seven.with(2, side.ivo);
    const [refusal] = await race(
      round,
      () => captain.submit(changed, [], held.version),
      () => desk.whistle('live'),
    );
    const { lineup } = await captain.dugout();
    expect([undefined, 'lineup_locked']).toContain(refusal);
    expect(lineup).toMatchObject({ locked: true, starters: idsOf(refusal ? side.seven : changed) });

    await admin.call(deskRoutes.undoWhistle, { params: { id: desk.id, whistle: 'kickoff' } });
    const both = [captain, vice].map((leader) => () => leader.submit(side.seven, [], lineup.version));
    expect((await race(round, ...both)).filter(Boolean)).toEqual(['stale_lineup']);
    held = (await captain.dugout()).lineup;
  }
});
