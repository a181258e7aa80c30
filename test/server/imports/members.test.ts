import { accountRoutes } from '@floodlit/league/accounts';
import { clubRoutes } from '@floodlit/league/clubs';
import { CLOSE_CODES } from '@floodlit/league/live';
import { officeRoutes } from '@floodlit/league/office';
import { registrations } from '@floodlit/server/records/members/tables';
import { isNotNull } from 'drizzle-orm';
import { expect } from 'vitest';
import { MEMBERS, test } from './support';

const named = async (admin, name) =>
  (await admin.call(officeRoutes.members)).members.find((member) => member.name === name);

test('new members get the defaults, and known ones change only in the cells given', async ({
  imports,
  admin,
  league,
  db,
}) => {
  await imports.apply('members', [
    MEMBERS,
    'Zoë Berg, Zoe@Example.com ,Female,ASHBY,Goalkeeper,Vice-Captain,pending,FL-25-0040,https://example.com/z.png,"£7,5m"',
    'Ian Roe,ian@example.com,m,bir,fwd,,,N/A,-,',
    'Kim Office,kim@example.com,,,,admin',
  ]);
  const zoe = await named(admin, 'Zoë Berg');
  expect(zoe).toMatchObject({
    email: 'zoe@example.com',
    gender: 'F',
    clubId: league.home.id,
    position: 'GK',
    role: 'vice',
  });
  expect(await named(admin, 'Ian Roe')).toMatchObject({
    role: 'member',
    status: 'approved',
    memberNo: 'FL-26-0041',
  });
  expect(await named(admin, 'Kim Office')).toMatchObject({ role: 'admin', clubId: null });

  const { rows } = await imports.apply('members', [MEMBERS, ',ZOE@example.com,,Birch,,,,,,']);
  expect(rows).toEqual([
    { row: 2, label: 'Zoë Berg', outcome: 'changed', note: 'club: Ashby → Birch; role: vice → member' },
  ]);
  expect(await named(admin, 'Zoë Berg')).toEqual({
    ...zoe,
    role: 'member',
    status: 'pending',
    clubId: league.away.id,
  });
  expect(await db.select().from(registrations).where(isNotNull(registrations.startingTenths))).toMatchObject([
    { memberId: zoe.id, startingTenths: 75 },
  ]);
});

test('a role cell means the same the second time, and a transfer without one ends a captaincy', async ({
  imports,
  admin,
  league,
}) => {
  const { captain, rival, clubs } = league;
  const [third, fourth] = [clubs[2].squad[0], clubs[3].squad[0]];
  await admin.call(officeRoutes.setGrants, { params: third, body: { admin: true, scorer: false } });
  const file = [
    MEMBERS,
    `,${captain.email},,Birch,,captain`,
    `,${third.email},,,,member`,
    `,${fourth.email},,Ashby`,
  ];
  expect(await imports.problems('members', [...file, `,${rival.email},,,,captain`])).toEqual([
    '5 role This file gives Birch two captains. Make one a vice.',
  ]);
  expect((await imports.apply('members', file)).rows.map(({ note }) => note)).toEqual([
    'club: Ashby → Birch; Ada Birch steps down',
    'role: captain and admin → member',
    'club: Dover → Ashby; role: captain → member',
  ]);
  expect((await imports.apply('members', file)).counts.unchanged).toBe(3);
});

test('every problem is named by row, column and cause', async ({ imports, league }) => {
  expect(
    await imports.problems('members', [
      MEMBERS,
      'Ann,ann@example.com,F,Ashby,MID,,,7',
      'Ann Again,ANN@example.com,F,Ashby,MID,,,7',
      'Bo,not an address,X,Ashbee,MID,,,,javascript:alert(1),15.5',
      ',cy@example.com,M,,MID',
      `Di,di@example.com,F,Ashby,MID,,,${league.member.memberNo}`,
      `,${league.admin.email},,,,,rejected`,
      'E\x1bd,ed@example.com,M,Ashby,MID,,,2.02601E+11',
    ]),
  ).toEqual([
    '3 email “ann@example.com” is also in row 2.',
    '3 member_no “7” is also in row 2.',
    "4 email “not an address” can't be used. Enter an e-mail address such as name@example.com.",
    "4 gender “X” can't be used. Write M or F.",
    "4 club “Ashbee” can't be used. No club has this name. Check its spelling, or add the club first.",
    "4 photo_url “javascript:alert(1)” can't be used. Give a link that starts with http:// or https://.",
    "4 price “15.5” can't be used. The price must be from 4.0 to 15.0, in steps of 0.1.",
    "5 name This cell can't be empty.",
    '5 club Everyone but an admin needs a club.',
    `6 member_no “${league.member.memberNo}” belongs to Cal Ashby (${league.member.email}).`,
    '7 status The league needs an admin. Approve another admin first.',
    "8 name “E\x1bd” can't be used. The name has a character that can't be shown.",
    "8 member_no “2.02601E+11” can't be used. The spreadsheet has rounded this number. Format its column as text.",
  ]);
});

test("another instance's apps hear of an import, and a rejected member's socket closes", async ({
  imports,
  startServer,
  league,
  live,
}) => {
  await live.goal('home', { playerId: league.captain.id });
  const other = await startServer();
  const [leaver, stayer] = await Promise.all([other.as(league.member), other.as(league.captain)]);
  const [leaving, staying] = await Promise.all([leaver.watch(), stayer.watch(live.id)]);

  await imports.apply('members', [MEMBERS, `,${league.member.email},,,,,rejected`]);
  expect(await leaving.closed).toBe(CLOSE_CODES.notApproved);
  expect(await leaver.refusal(clubRoutes.list)).toMatchObject({ code: 'not_approved' });
  expect((await staying.next('league.changed')).stale).toContain('members');

  await imports.apply('members', [MEMBERS, `Ada Newname,${league.captain.email}`]);
  await expect.poll(() => staying.latest(live.id)?.events[0].playerName).toBe('Ada Newname');
  expect((await stayer.call(accountRoutes.me)).member.name).toBe('Ada Newname');
});
