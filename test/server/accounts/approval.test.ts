import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@floodlit/league/accounts';
import { clubRoutes } from '@floodlit/league/clubs';
import { CLOSE_CODES } from '@floodlit/league/live';
import { members } from '@floodlit/server/records/members/tables';
import { and, eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { test } from '../support';

const setStatus = (admin, { id }, status) =>
  admin.send(accountRoutes.setStatus, { params: { id }, body: { status } });

test('approval opens the league to a session that was waiting, and adds the player to the squad', async ({
  server,
  admin,
  member,
  league,
}) => {
  const newcomer = await server.as(league.pending);
  const socket = await member.watch();
  const squad = async () =>
    (await member.call(clubRoutes.one, { params: league.home })).squad.map(({ id }) => id);
  expect(await newcomer.send(clubRoutes.list)).toMatchObject({ status: 403 });
  expect(await squad()).not.toContain(league.pending.id);

  expect(await setStatus(admin, league.pending, 'approved')).toEqual({
    status: 200,
    body: { ...league.pending, status: 'approved' },
  });
  expect(await newcomer.send(clubRoutes.list)).toMatchObject({ status: 200 });
  expect(await squad()).toContain(league.pending.id);
  expect((await socket.next('league.changed')).stale).toContain('members');
});

test.for(['pending', 'rejected'])(
  'a member made %s loses the league and the socket, and stays signed in',
  async (status, { admin, member, league }) => {
    const socket = await member.watch();
    await member.call(clubRoutes.list);
    await setStatus(admin, league.member, status);
    expect(await member.refusal(clubRoutes.list)).toMatchObject({ status: 403, code: 'not_approved' });
    expect(await socket.closed).toBe(CLOSE_CODES.notApproved);
    expect(await member.call(accountRoutes.me)).toEqual({
      member: { ...league.member, status },
      league: null,
    });
  },
);

test('an unknown member or status is refused', async ({ admin, league }) => {
  expect(await setStatus(admin, { id: randomUUID() }, 'approved')).toMatchObject({ status: 404 });
  expect(await setStatus(admin, league.member, 'banned')).toMatchObject({ status: 400 });
});

test("the last admin can't be locked out", async ({ admin, league }) => {
  const [deputy] = await league.addMembers({ role: 'admin', status: 'pending' });
  expect(await setStatus(admin, league.admin, 'rejected')).toMatchObject({
    status: 409,
    body: { code: 'last_admin' },
  });
  expect(await setStatus(admin, deputy, 'approved')).toMatchObject({ status: 200 });
  expect(await setStatus(admin, league.admin, 'rejected')).toMatchObject({ status: 200 });
});

test('admins who all step down at once leave one', async ({ server, league, db }) => {
  const admins = [league.admin, ...(await league.addMembers(...Array(5).fill({ role: 'admin' })))];
  const callers = await Promise.all(admins.map((admin) => server.as(admin)));
  await Promise.all(callers.map((caller) => setStatus(caller, caller.member, 'pending')));
  expect(await db.$count(members, and(eq(members.isAdmin, true), eq(members.status, 'approved')))).toBe(1);
});
