import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@floodlit/league/accounts';
import { clubRoutes } from '@floodlit/league/clubs';
import { CLOSE_CODES } from '@floodlit/league/live';
import { officeRoutes } from '@floodlit/league/office';
import { expect } from 'vitest';
import { PASSWORD, SEASON, test, together } from '../support';

const { saveMember, saveClub } = officeRoutes;
const edit = (record, fields) => ({ params: { id: record.id }, body: { ...record, ...fields } });
const newcomer = (like, email) =>
  edit({ ...like, id: randomUUID() }, { name: ' Zoë  Berg ', email, memberNo: undefined });

test('members added together get numbers of their own, and a retry adds nothing', async ({
  admin,
  member,
  league,
}) => {
  const squad = async () => (await member.call(clubRoutes.one, { params: league.home })).squad;
  expect(await squad()).toHaveLength(9);
  const entries = ['a', 'b', 'c'].map((name) => newcomer(league.member, `${name}@example.com`));
  const saved = await together(6, (index) => admin.call(saveMember, entries[index % 3]));
  expect(new Set(saved.map(({ memberNo }) => memberNo))).toEqual(
    new Set(['FL-26-0001', 'FL-26-0002', 'FL-26-0003']),
  );
  expect(saved[0]).toMatchObject({ name: 'Zoë Berg', season: SEASON });
  expect(await squad()).toHaveLength(12);
  expect((await admin.call(officeRoutes.members)).members).toEqual(
    expect.arrayContaining([saved[0], league.pending]),
  );
});

test('a change that would spoil the records is refused', async ({
  admin,
  league: { member, rival, admin: self },
}) => {
  const before = await admin.call(officeRoutes.members);
  for (const [input, message] of [
    [edit(member, { email: rival.email.toUpperCase() }), 'Another member has this e-mail address.'],
    [newcomer(member, rival.email), 'Another member has this e-mail address.'],
    [edit(member, { memberNo: rival.memberNo }), 'Another member has this member number.'],
    [edit(member, { clubId: randomUUID() }), 'There is no such club.'],
    [newcomer({ ...member, clubId: null }, 'new@example.com'), 'Everyone but an admin needs a club.'],
    [edit(member, { position: null }), 'A player needs a position.'],
    [edit(self, { role: 'member' }), 'The league needs an admin. Approve another admin first.'],
  ]) {
    expect(await admin.refusal(saveMember, input)).toMatchObject({ message });
  }
  expect(await admin.call(officeRoutes.members)).toEqual(before);
});

test('a new name reaches open timelines, and lost approval closes the socket', async ({
  admin,
  member,
  league,
  live,
}) => {
  await live.goal('home', { playerId: league.captain.id });
  const socket = await member.watch(live.id);
  await admin.call(saveMember, edit(league.captain, { name: 'Ada Newname' }));
  await expect.poll(() => socket.latest(live.id)?.events[0].playerName).toBe('Ada Newname');
  await admin.call(saveMember, edit(league.member, { status: 'rejected' }));
  expect(await socket.closed).toBe(CLOSE_CODES.notApproved);
});

test('a code sent to the old address is void', async ({ server: { anyone }, admin, league, mail }) => {
  await anyone.call(accountRoutes.requestCode, { body: { email: league.member.email } });
  const code = await mail.nextCode(league.member.email);
  await admin.call(saveMember, edit(league.member, { email: 'new@example.com' }));
  for (const email of [league.member.email, 'new@example.com']) {
    expect(
      await anyone.refusal(accountRoutes.setPassword, { body: { email, code, password: PASSWORD } }),
    ).toMatchObject({ code: 'wrong_code' });
  }
});

test('a club is given a kit, and keeps it until one is chosen', async ({ admin, member }) => {
  const elm = await admin.call(saveClub, edit({ id: randomUUID(), name: 'Älmhult', shortName: 'älm' }));
  const fir = await admin.call(saveClub, edit({ id: randomUUID(), name: 'Fir', shortName: 'FIR' }));
  expect(elm.shortName).toBe('ÄLM');
  expect(fir.kit.primary).not.toBe(elm.kit.primary);
  expect(await admin.call(saveClub, edit(fir, { name: 'Firs', kit: undefined }))).toEqual({
    ...fir,
    name: 'Firs',
  });
  await admin.call(saveClub, edit(fir, { kit: elm.kit }));
  expect((await member.call(clubRoutes.list)).clubs).toContainEqual({ ...fir, kit: elm.kit });
  expect(await admin.refusal(saveClub, edit(fir, { name: 'älmhult' }))).toMatchObject({ status: 409 });
});
