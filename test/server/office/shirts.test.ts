import { randomUUID } from 'node:crypto';
import { deskRoutes } from '@floodlit/league/desk';
import { fantasyRoutes } from '@floodlit/league/fantasy';
import { matchRoutes } from '@floodlit/league/matches';
import { teamRoutes } from '@floodlit/league/team';
import { scorerSummary } from '@floodlit/league/timeline';
import { expect } from 'vitest';
import { test } from './fixtures';

const SHIRTS = 'name,email,gender,club,position,Squad number';
const numbering = (...rows) => [SHIRTS, ...rows.map(([{ email }, number]) => `,${email},,,,${number}`)];

test('a number is worn once in a squad, and is free again when its wearer leaves', async ({
  office,
  league,
  side,
}) => {
  await office.edit(side.ben, { shirtNumber: 7 });
  await office.edit(league.rival, { shirtNumber: 7 });
  await expect(office.edit(side.cal, { shirtNumber: 7 })).rejects.toThrow(
    `409: ${side.ben.name} has number 7`,
  );
  for (const shirtNumber of [0, 100, 1.5]) {
    await expect(office.edit(side.cal, { shirtNumber })).rejects.toThrow('400');
  }
  await office.edit(side.ben, { clubId: null });
  expect(await office.edit(side.cal, { shirtNumber: 7 })).toMatchObject({ shirtNumber: 7 });
  expect(await office.edit(side.cal, { shirtNumber: undefined, position: 'GK' })).toMatchObject({
    shirtNumber: 7,
  });
  expect(await office.edit(side.cal, { shirtNumber: null })).toMatchObject({ shirtNumber: null });
});

test('a transfer brings a number along only if it is free', async ({ office, league, side }) => {
  await office.import('members', numbering([side.ben, 7], [side.cal, 9], [league.rival, 7]));
  const transfer = { clubId: league.away.id, shirtNumber: undefined };
  await expect(office.edit(side.cal, { ...transfer, shirtNumber: 7 })).rejects.toThrow('409');
  expect(await office.edit(side.ben, { ...transfer, shirtNumber: 7 })).toMatchObject({ shirtNumber: null });
  expect(await office.edit(side.cal, transfer)).toMatchObject({ shirtNumber: 9 });
  expect(await office.member(league.rival)).toMatchObject({ shirtNumber: 7 });
});

test('an import can exchange two numbers, and names the row that repeats one', async ({
  office,
  side,
  captain,
  fingerprint,
}) => {
  await office.import('members', numbering([side.ben, 7], [side.cal, 9]));
  const exchange = numbering([side.ben, '#9'], [side.cal, '07']);
  await office.import('members', exchange);
  expect(await office.member(side.ben)).toMatchObject({ shirtNumber: 9, role: 'vice' });
  expect((await captain.call(teamRoutes.duties)).departures).toEqual([]);

  const before = await fingerprint();
  await office.import('members', exchange);
  await office.import('members', numbering([side.ben, '']));
  await expect(office.import('members', numbering([side.ben, 7], [side.cal, 7]))).rejects.toThrow(
    `Row 2, column shirt_no: ${side.cal.name} has number 7`,
  );
  expect(await fingerprint()).toEqual(before);
});

test('a played match keeps the number worn, even one given during play', async ({
  office,
  admin,
  league,
  side,
  live,
}) => {
  const next = await league.addMatch({ week: 2 });
  for (const match of [league.matchA, next]) await league.addLineup(match, league.home);
  await office.edit(side.ben, { shirtNumber: 7 });
  await live.whistle('fulltime');
  await office.edit(side.ben, { shirtNumber: 4 });
  for (const route of [matchRoutes.lineups, deskRoutes.squads]) {
    const wornIn = async (params) =>
      (await admin.call(route, { params })).players.find(({ id }) => id === side.ben.id).shirtNumber;
    expect([await wornIn(league.matchA), await wornIn(next)]).toEqual([7, 4]);
  }
});

test('a new season keeps numbers, and a draft keeps those that the admin chose for it', async ({
  office,
  league,
  side,
}) => {
  await office.edit(side.ben, { shirtNumber: 7 });
  const draft = await office.startSeason({ draft: true });
  expect(await office.member(side.ben, draft)).toMatchObject({ shirtNumber: 7 });
  await office.edit(side.cal, { shirtNumber: 9 }, draft);
  await office.edit(league.captain, { shirtNumber: 9 });
  await office.edit(side.ben, { shirtNumber: 4 });
  await office.open(draft);
  const numberOf = async (member) => (await office.member(member)).shirtNumber;
  expect(await Promise.all([side.ben, side.cal, league.captain].map(numberOf))).toEqual([4, 9, null]);
});

test('a timeline tells a scorer apart once a namesake joins, also through a correction', async ({
  office,
  member,
  league,
  side,
  live,
}) => {
  const smith = await office.edit(side.ben, { name: 'Ben Smith' });
  await office.edit(side.cal, { name: 'Cal Jones' });
  const eventId = await live.goal('home', { playerId: smith.id, minute: 5 });
  const scorersIn = ({ events }) =>
    scorerSummary(events, league.home.id).map(({ name, minutes }) => `${name} ${minutes}`);
  const alone = await live.snapshot();
  expect(scorersIn(alone)).toEqual(["Smith 5'"]);

  await office.edit(
    { id: randomUUID() },
    { ...smith, name: 'Al Smith', email: 'al@example.com', memberNo: undefined },
  );
  const joined = await live.snapshot();
  expect(scorersIn(joined)).toEqual(["B. Smith 5'"]);
  expect(joined.rev).toBeGreaterThan(alone.rev);
  expect((await member.call(matchRoutes.matchday)).live).toEqual([joined]);

  const corrected = await live.correct(eventId, { playerId: side.cal.id, assistId: smith.id });
  expect(scorersIn(corrected)).toEqual(["Jones 5'"]);
  expect(corrected.events).toMatchObject([{ assistDistinctName: 'B. Smith' }]);
  expect(await live.snapshot()).toEqual(corrected);
});

test('a new surname changes the matches that name the player or a namesake, and no other', async ({
  office,
  member,
  side,
  live,
}) => {
  await office.edit(side.ben, { name: 'Ben Smith' });
  await live.goal('home', { playerId: side.ben.id });
  async function changedBy(name) {
    const { matches: before } = await member.call(matchRoutes.list);
    await office.edit(side.cal, { name });
    const { matches } = await member.call(matchRoutes.list);
    return matches.filter(({ rev }, index) => rev !== before[index].rev).map(({ id }) => id);
  }
  expect(await changedBy('Cal Jones')).toEqual([]);
  expect(await changedBy('Cal Smíth')).toEqual([live.id]);
  expect(await changedBy('Cal Jones')).toEqual([live.id]);
});

test('namesakes are told apart in lineups and in fantasy', async ({ office, member, league, side }) => {
  await league.addLineup(league.matchA, league.home);
  await office.edit(side.ben, { name: side.cal.name, shirtNumber: 7 });
  await office.edit(side.cal, { shirtNumber: 9 });
  await office.edit(league.captain, { name: 'Ada Lovelace' });
  for (const { players } of [
    await member.call(matchRoutes.lineups, { params: league.matchA }),
    await member.call(fantasyRoutes.market),
  ]) {
    expect(players.map(({ distinctName }) => distinctName)).toEqual(
      expect.arrayContaining([undefined, '#7 Ashby', '#9 Ashby', 'E. Ashby']),
    );
  }
});
