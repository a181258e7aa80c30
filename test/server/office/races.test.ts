import { randomUUID } from 'node:crypto';
import { deskRoutes } from '@floodlit/league/desk';
import { eventRoutes } from '@floodlit/league/events';
import { officeRoutes } from '@floodlit/league/office';
import { expect } from 'vitest';
import { ago } from '../support';
import { race, ROUNDS } from '../support/race';
import { test } from './fixtures';

const saving = (admin, member, fields?) => () =>
  admin.call(officeRoutes.saveMember, { params: member, body: { ...member, ...fields } });

test('a lineup sent during a transfer never keeps the player', async ({ admin, captain, league, side }) => {
  await captain.mark(side.all, 'confirmed');
  let lineup = await captain.submit(side.seven);
  for (let round = 0; round < ROUNDS; round++) {
    const [refusal] = await race(
      round,
      () => captain.submit(side.seven, [], lineup.version),
      saving(admin, side.cal, { clubId: league.away.id }),
    );
    ({ lineup } = await captain.dugout());
    expect([undefined, 'not_eligible']).toContain(refusal);
    expect(lineup.starters).not.toContain(side.cal.id);
    await saving(admin, side.cal)();
  }
});

test('an RSVP sent during a rejection holds no place', async ({ admin, member, league }) => {
  const quiz = { type: 'csr', title: 'Quiz', startsAt: ago({ days: -7 }), venue: 'The bar' };
  const params = await admin.call(eventRoutes.save, { params: { id: randomUUID() }, body: quiz });
  const going = async () => (await member.send(eventRoutes.rsvp, { params, body: { answer: 'going' } })).body;
  for (let round = 0; round < ROUNDS; round++) {
    const [refusal] = await race(round, going, saving(admin, league.member, { status: 'rejected' }));
    expect([undefined, 'not_approved']).toContain(refusal);
    expect((await admin.call(eventRoutes.guests, { params })).rsvps).toEqual([]);
    await saving(admin, league.member)();
  }
});

test("a goal during its scorer's change of name and address ends with the new name", async ({
  admin,
  member,
  live,
  side,
}) => {
  const socket = await member.watch(live.id);
  for (let round = 0; round < ROUNDS; round++) {
    const name = `Dee ${round}`;
    await race(
      round,
      () => live.goal('home', { playerId: side.dee.id }),
      saving(admin, side.dee, { name, email: `dee${round}@example.com` }),
    );
    await expect
      .poll(() => socket.latest(live.id)?.events.map(({ playerName }) => playerName))
      .toEqual(Array(round + 1).fill(name));
  }
});

test('of a kick-off and the opening of a draft, one wins', async ({ office, admin, league }) => {
  for (let round = 0; round < Math.min(ROUNDS, 4); round++) {
    const match = await office.addMatch(league.home, league.away, 2);
    const draft = await office.startSeason({ season: `Season ${round}`, draft: true });
    const codes = await race(
      round,
      async () => (await admin.send(officeRoutes.openSeason, { params: draft })).body,
      async () => (await admin.send(deskRoutes.setStatus, { params: match, body: { status: 'live' } })).body,
    );
    expect([
      ['season_unfinished', undefined],
      [undefined, 'season_over'],
    ]).toContainEqual(codes);
    if (codes[0]) await office.award(match, 0, 0);
    await office.open(draft);
  }
});
