import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@floodlit/league/accounts';
import { clubRoutes } from '@floodlit/league/clubs';
import { deskRoutes } from '@floodlit/league/desk';
import { eventRoutes } from '@floodlit/league/events';
import { matchRoutes } from '@floodlit/league/matches';
import { officeRoutes } from '@floodlit/league/office';
import { playerRoutes } from '@floodlit/league/players';
import { inboxRoutes, teamRoutes } from '@floodlit/league/team';
import { expect } from 'vitest';
import { idsOf } from '../../support/touchline';
import { MEMBERS } from '../imports/support';
import { ago } from '../support';
import { refused, test } from './fixtures';

const LEAVING = [{ status: 'rejected' }, { clubId: null }];

test('a new position applies to the matches that have yet to kick off', async ({
  office,
  league,
  side,
  recordOf,
}) => {
  const next = await league.addMatch({ week: 2 });
  for (const match of [league.matchA, next]) await league.addLineup(match, league.home);
  await office.play(league.matchA);
  await office.edit(side.ben, { position: 'FWD' });
  await office.play(next);
  expect(await recordOf(side.ben)).toMatchObject({
    position: 'FWD',
    gameweeks: [
      { week: 2, cleanSheet: false },
      { week: 1, cleanSheet: true },
    ],
  });
});

test.for(LEAVING)(
  'a top scorer who leaves by %j keeps the record, and frees a place',
  async (leaving, { office, admin, member, captain, league, side, recordOf }) => {
    const { starters } = await league.addLineup(league.matchA, league.home);
    await office.play(league.matchA, side.cal);
    const quiz = { type: 'csr', title: 'Quiz', startsAt: ago({ days: -7 }), venue: 'The bar', capacity: 1 };
    const params = await admin.call(eventRoutes.save, { params: { id: randomUUID() }, body: quiz });
    await member.call(eventRoutes.rsvp, { params, body: { answer: 'going' } });
    const before = await recordOf(side.cal);

    await office.edit(side.cal, leaving);
    expect(await recordOf(side.cal)).toEqual({ ...before, hasLeft: true });
    expect((await captain.call(playerRoutes.leaderboards)).M.goals).toMatchObject([{ name: side.cal.name }]);
    const sheets = await captain.call(matchRoutes.lineups, { params: league.matchA });
    expect([sheets.lineups[0].starters, sheets.players.length]).toEqual([starters, 9]);
    expect(idsOf((await captain.call(playerRoutes.directory)).players)).not.toContain(side.cal.id);
    expect((await captain.call(clubRoutes.one, { params: league.home })).squad).toHaveLength(8);
    expect((await captain.call(teamRoutes.duties)).departures).toMatchObject([{ name: side.cal.name }]);
    expect(await captain.call(eventRoutes.rsvp, { params, body: { answer: 'going' } })).toMatchObject({
      going: 1,
    });
  },
);

test('a transfer leaves a gap in an unplayed lineup, and the player gets one result', async ({
  office,
  captain,
  league,
  side,
  recordOf,
}) => {
  await captain.mark(side.all, 'confirmed');
  await captain.submit(side.seven);
  await office.edit(side.cal, { clubId: league.clubs[2].id });
  const { lineup, availability } = await captain.dugout();
  expect(lineup).toMatchObject({ starters: idsOf(side.seven.toSpliced(2, 1)), gaps: [2] });
  expect(availability).toHaveLength(8);
  await office.edit(side.gus, { clubId: null });
  expect((await captain.dugout()).lineup.gaps, 'also in the last slot').toEqual([2, 6]);
  expect((await captain.call(teamRoutes.duties)).fixtures).toMatchObject([{ lineup: 'outdated' }]);

  await office.play(league.matchA);
  await office.play(league.matchB, side.cal);
  expect((await recordOf(side.cal)).gameweeks).toMatchObject([{ matchId: league.matchB.id, outcome: 'W' }]);
});

test('a player who moves in mid-match stays in its lineup, unless the kick-off is undone', async ({
  office,
  admin,
  captain,
  league,
  side,
  kickOff,
}) => {
  await kickOff();
  await office.edit(side.cal, { clubId: league.away.id });
  expect((await captain.dugout()).lineup.starters).toContain(side.cal.id);
  await admin.call(deskRoutes.undoWhistle, { params: { id: league.matchA.id, whistle: 'kickoff' } });
  expect((await captain.dugout()).lineup.gaps).toEqual([2]);
});

test('of three rows queued before a transfer, two are saved, the third is named, and every note arrives', async ({
  office,
  admin,
  captain,
  league,
  side,
}) => {
  await office.edit(side.cal, { clubId: league.away.id });
  const { players, skipped } = await captain.mark([side.ben, side.cal, side.dee], 'injured', 'Collided');
  expect(players.map(({ memberId }) => memberId)).toEqual(idsOf([side.ben, side.dee]).sort());
  expect(skipped).toEqual([{ memberId: side.cal.id, code: 'left', message: 'Cal Ashby has left the club.' }]);
  expect((await admin.call(inboxRoutes.notes)).notes).toHaveLength(3);
});

test("a transferred captain arrives as a member, and can't sign for both clubs", async ({
  office,
  captain,
  desk,
  league,
}) => {
  await desk.whistle('live');
  await desk.whistle('fulltime');
  await captain.confirm();
  expect(await office.edit(league.captain, { clubId: league.away.id })).toMatchObject({ role: 'member' });
  expect(await captain.confirm()).toMatchObject(refused('forbidden', 403));

  await office.edit(league.captain, { role: 'captain' });
  expect(await office.member(league.rival)).toMatchObject({ role: 'member' });
  expect(await captain.confirm()).toMatchObject(refused('signed_for_other_club'));
});

test('grants stand beside the club role', async ({ office, admin, captain, league }) => {
  const grant = (params, body) => captain.send(officeRoutes.setGrants, { params, body });
  expect(await office.edit(league.captain, { role: 'admin' })).toMatchObject({
    role: 'captain',
    grants: { admin: true },
  });
  expect(await captain.dugout()).toMatchObject({ clubId: league.home.id });

  await grant(league.admin, { admin: false, scorer: true });
  expect(await admin.refusal(officeRoutes.members)).toMatchObject({ code: 'forbidden' });
  expect(await admin.call(accountRoutes.me)).toMatchObject({
    member: { grants: { scorer: true } },
    league: { seasonId: league.season.id },
  });
  expect((await grant(league.captain, { admin: false, scorer: false })).body.code).toBe('last_admin');

  await captain.call(officeRoutes.saveMember, {
    params: league.vice,
    body: { ...league.vice, role: 'captain' },
  });
  expect((await captain.call(accountRoutes.me)).member).toMatchObject({
    role: 'admin',
    clubId: league.home.id,
  });
  expect(await captain.dugout()).toMatchObject(refused('forbidden', 403));
});

test.for([{}, ...LEAVING])(
  'a gender edit after %j moves the whole season to the other boards',
  async (change, { office, admin, league, side }) => {
    await office.play(league.matchA, side.dee);
    await office.edit(side.dee, change);
    await office.edit(side.dee, { gender: 'M' });
    expect(await admin.call(playerRoutes.leaderboards)).toMatchObject({
      F: { goals: [] },
      M: { goals: [{ id: side.dee.id }] },
    });
  },
);

test('once a team is picked, only someone who has never been on sale can be given another price', async ({
  office,
  league,
  side,
  pickTeam,
}) => {
  const price = ({ email }, value) => office.import('members', [MEMBERS, `,${email},,,,,,,,${value}`]);
  await pickTeam();
  await office.edit(side.dee, { position: 'GK', status: 'pending' });
  await expect(price(side.dee, 7)).rejects.toThrow('this starting price is fixed');
  expect(await price(side.dee, 11), "a forward's own price").toMatchObject({ applied: true });
  expect(await price(league.rejected, 12)).toMatchObject({ applied: true });
});
