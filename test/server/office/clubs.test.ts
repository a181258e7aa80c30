import { randomUUID } from 'node:crypto';
import { clubRoutes } from '@floodlit/league/clubs';
import { deskRoutes } from '@floodlit/league/desk';
import { fantasyRoutes } from '@floodlit/league/fantasy';
import { matchRoutes } from '@floodlit/league/matches';
import { officeRoutes } from '@floodlit/league/office';
import { tableRoutes } from '@floodlit/league/table';
import { expect } from 'vitest';
import { refused, test } from './fixtures';

/** Such as "Ashby 3, Birch 0". */
async function standings({ call }) {
  const [{ rows }, { clubs }] = await Promise.all([call(tableRoutes.table), call(clubRoutes.list)]);
  return rows
    .map(({ clubId, points }) => `${clubs.find(({ id }) => id === clubId).name} ${points}`)
    .join(', ');
}

test('an adjustment is shown with its reason, and can be repeated, edited and deleted', async ({
  office,
  admin,
  member,
  league,
}) => {
  await office.award(league.matchA, 1, 0);
  const before = await member.call(tableRoutes.table);
  const deduction = await office.adjust(league.home, -4);
  await office.adjust(league.home, -4, deduction.id);
  expect(await standings(member)).toBe('Cedar 0, Dover 0, Birch 0, Ashby -1');
  expect((await member.call(tableRoutes.table)).adjustments).toMatchObject([
    { points: -4, reason: 'Unpaid fees' },
  ]);
  await office.adjust(league.away, 5, deduction.id);
  expect(await standings(member)).toBe('Birch 5, Ashby 3, Cedar 0, Dover 0');

  await expect(office.adjust(league.home, 0)).rejects.toThrow("The points can't be 0.");
  await expect(office.adjust({ id: randomUUID() }, 1)).rejects.toThrow('There is no such club.');
  await admin.call(officeRoutes.deleteAdjustment, { params: deduction });
  expect(await member.call(tableRoutes.table)).toEqual(before);
});

test("void matches leave the table but not their players' stats, until the club is put back", async ({
  office,
  member,
  league,
  side,
  recordOf,
}) => {
  const next = await league.addMatch({ week: 2 });
  await office.play(league.matchA, side.cal);
  const before = await member.call(tableRoutes.table);

  await office.withdraw(league.away, 'void');
  expect(await standings(member)).toBe('Ashby 0, Cedar 0, Dover 0, Birch 0');
  expect((await recordOf(side.cal)).totals.goals).toBe(1);
  expect((await office.match(next)).calledOff).toEqual({ kind: 'cancelled', reason: 'Birch withdrew' });
  await expect(office.addMatch(league.home, league.away, 3)).rejects.toThrow('Birch has withdrawn');

  await office.putBack(league.away);
  expect(await member.call(tableRoutes.table)).toEqual(before);
  expect(await office.match(next)).toMatchObject({ status: 'scheduled', calledOff: null });
});

test('undoing walkovers puts back what each match was, unless the admin has settled it or filled its slot', async ({
  office,
  member,
  league,
}) => {
  const frost = { kind: 'postponed', reason: 'Frost' };
  const [postponed, settled, displaced] = await Promise.all(
    [{ week: 2, calledOff: frost }, { week: 3 }, { week: 4 }].map(league.addMatch),
  );
  await office.withdraw(league.home, 'award');
  expect(await standings(member)).toBe('Birch 12, Cedar 0, Dover 0, Ashby 0');
  expect(await office.match(postponed)).toMatchObject({
    homeGoals: 0,
    awayGoals: 3,
    awardReason: 'Ashby withdrew',
  });
  await office.award(settled, 1, 1);
  await office.addMatch(league.clubs[2], league.clubs[3], 4, {
    scheduledKickoff: displaced.scheduledKickoff,
  });

  await office.putBack(league.home);
  expect(await Promise.all([league.matchA, postponed, settled, displaced].map(office.match))).toMatchObject([
    { status: 'scheduled', awayGoals: 0, calledOff: null },
    { status: 'scheduled', calledOff: frost },
    { status: 'signed', awayGoals: 1 },
    { status: 'scheduled', calledOff: { kind: 'postponed' } },
  ]);
});

test('a match between two withdrawn clubs is awarded to neither', async ({
  office,
  league: { home, away, matchA },
}) => {
  await office.withdraw(home, 'award');
  await office.withdraw(away, 'award');
  expect(await office.match(matchA)).toMatchObject({
    awayGoals: 0,
    calledOff: { reason: 'Both clubs withdrew' },
  });
  await office.putBack(home);
  expect(await office.match(matchA)).toMatchObject({ status: 'signed', homeGoals: 3, calledOff: null });
  await office.putBack(away);
  expect(await office.match(matchA)).toMatchObject({ status: 'scheduled', homeGoals: 0, calledOff: null });
});

test("a match in play outlasts its club's withdrawal, and can't become unplayed", async ({
  office,
  admin,
  live,
  league,
}) => {
  await office.withdraw(league.home, 'award');
  expect(await live.snapshot()).toMatchObject({ status: 'live', awayGoals: 0 });
  expect(
    await admin.refusal(deskRoutes.undoWhistle, { params: { id: live.id, whistle: 'kickoff' } }),
  ).toMatchObject(refused('withdrawn'));
  await office.award(live, 0, 3);
  await office.startSeason();
  expect(await standings(admin), "it isn't brought back unasked").toBe('Birch 0, Cedar 0, Dover 0');
});

test('a club that never played is deleted with its fixtures, and keeps its squad in the draft', async ({
  office,
  admin,
  captain,
  league,
  side,
}) => {
  await captain.mark(side.all, 'confirmed', 'Fit');
  await captain.checkIn(side.ivo);
  await captain.submit(side.seven);
  await office.adjust(league.home, -1);
  await office.award(league.matchB, 3, 0);
  const draft = await office.startSeason({ draft: true, clubIds: [league.away.id] });

  for (const params of [league.home, league.away, league.away])
    await admin.call(officeRoutes.deleteClub, { params });
  expect(await standings(admin)).toBe('Cedar 3, Dover 0');
  expect((await admin.call(matchRoutes.list)).matches).toMatchObject([{ id: league.matchB.id }]);
  expect(await office.member(league.captain)).toMatchObject({ clubId: null, role: 'member' });
  expect(await office.squadOf(league.away, draft)).toHaveLength(9);
  expect(await admin.refusal(officeRoutes.deleteClub, { params: league.clubs[2] })).toMatchObject(
    refused('has_played'),
  );
});

test("a deleted club's players can still be sold, for what they cost", async ({
  admin,
  member,
  league,
  pickTeam,
}) => {
  const { week, version, bank } = await pickTeam();
  await admin.call(officeRoutes.deleteClub, { params: league.away });
  const transfers = [{ outId: league.away.squad[1].id, inId: league.clubs[2].squad[1].id }];
  expect(await member.call(fantasyRoutes.change, { body: { week, version, transfers } })).toMatchObject({
    bank,
  });
});
