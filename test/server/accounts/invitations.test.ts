import { accountRoutes, passwordLinkIn } from '@floodlit/league/accounts';
import { invitationRoutes } from '@floodlit/league/invitations';
import { officeRoutes } from '@floodlit/league/office';
import { settingsRoutes } from '@floodlit/league/settings';
import { invitations, linkCodes } from '@floodlit/server/features/accounts/tables';
import { passwords } from '@floodlit/server/records/members/loginTables';
import { inArray, sql } from 'drizzle-orm';
import { sum } from 'es-toolkit';
import { expect } from 'vitest';
import { ago, test as base, together } from '../support';
import { jobsDone } from '../support/jobs';

// The member, the vice-captain and the applicant have never signed in.
const test = base.extend('office', async ({ db, league, admin, server, mail }) => {
  const ids = [league.member.id, league.vice.id, league.pending.id];
  await db.delete(passwords).where(inArray(passwords.memberId, ids));
  await admin.call(settingsRoutes.save, { body: { address: 'https://league.test', name: 'Weir Sevens' } });
  return {
    async invite(body = {}) {
      const { invited } = await admin.call(invitationRoutes.send, { body });
      await jobsDone(db);
      return invited;
    },
    standingOf: async ({ id }) =>
      (await admin.call(invitationRoutes.list)).neverSignedIn.find(({ memberId }) => memberId === id),
    /** Follows the first link sent to the member, and gives the status. */
    async accept({ email }, changes = {}) {
      const link = passwordLinkIn(new URL(mail.emails.find(({ to }) => to === email).link));
      const body = { ...link, password: 'seven a side', ...changes };
      return (await server.anyone.send(accountRoutes.setPassword, { body })).status;
    },
  };
});

test('however many taps arrive, each approved newcomer gets one link, which signs them in once', async ({
  office,
  league: { member, vice, pending },
  mail,
}) => {
  expect(sum(await together(4, () => office.invite()))).toBe(2);
  expect(await office.invite()).toBe(0);
  expect(mail.emails.map(({ to }) => to).sort()).toEqual([member.email, vice.email].sort());
  expect(mail.emails[0].subject).toBe('Your invitation to Weir Sevens');
  expect(await office.standingOf(pending)).toMatchObject({ invitedAt: null, canBeInvited: false });
  expect(await office.standingOf(member)).toMatchObject({ invitedAt: expect.any(String) });

  expect([await office.accept(member), await office.accept(member)]).toEqual([200, 400]);
  expect(await office.standingOf(member)).toBeUndefined();
});

test('a link lasts a week, through a second invitation and a code', async ({
  office,
  league,
  db,
  server,
  mail,
}) => {
  const { member, vice, captain } = league;
  const age = (hours) =>
    db.update(linkCodes).set({ expiresAt: sql`expires_at - make_interval(hours => ${hours})` });
  await office.invite();
  await db.update(invitations).set({ invitedAt: ago({ minutes: 11 }) });
  expect(await office.invite({ memberIds: [] })).toBe(0);
  expect(await office.invite({ memberIds: [member.id, member.id, captain.id] })).toBe(1);
  await server.anyone.call(accountRoutes.requestCode, { body: member });
  await mail.nextCode(member.email);

  await age(7 * 24 - 1);
  expect(await office.accept(member)).toBe(200);
  await age(1);
  expect(await office.accept(vice)).toBe(400);
});

test('correcting an address voids its link, and the new one can be invited at once', async ({
  office,
  admin,
  league: { member },
}) => {
  await office.invite();
  const corrected = { ...member, email: 'right@example.com' };
  await admin.call(officeRoutes.saveMember, { params: member, body: corrected });
  expect(await office.accept(member, { email: corrected.email })).toBe(400);
  expect(await office.invite()).toBe(1);
  expect(await office.accept(corrected)).toBe(200);
});

test("nobody is invited without the league's address, or by a misspelt list", async ({ admin }) => {
  expect(await admin.refusal(invitationRoutes.send, { body: {} })).toMatchObject({ code: 'no_address' });
  expect(await admin.refusal(invitationRoutes.send, { body: { ids: [] } })).toMatchObject({ status: 400 });
});
