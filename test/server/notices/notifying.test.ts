import { erasureRoutes } from '@floodlit/league/erasure';
import { noticeRoutes } from '@floodlit/league/notices';
import { emailPrefs, notices } from '@floodlit/server/records/notices/tables';
import { expect } from 'vitest';
import { test, together } from '../support';
import { announce, listOf, moved, sendEmails, tell, withdraw } from './support';

test('a key is notified once, until it is withdrawn', async ({ member, league, db }) => {
  const ban = () => tell(db, [league.member, league.pending, league.rejected], { key: 'ban' });
  expect((await together(4, ban)).flat()).toEqual([league.member.id]);
  expect((await listOf(member)).unread).toBe(1);
  await withdraw(db, 'ban');
  expect((await listOf(member)).notices).toEqual([]);
  expect(await ban()).toEqual([league.member.id]);
});

test('a change replaces a notice that nobody has seen, and outdates one that they have', async ({
  admin,
  member,
  league,
  mail,
  db,
}) => {
  async function afterMoves(...days) {
    for (const [index, to] of days.slice(1).entries())
      await tell(db, [league.member], moved(days[index], to));
    await sendEmails(admin, db);
    return {
      listed: (await listOf(member)).notices.map(({ title, isOutdated }) =>
        isOutdated ? `(${title})` : title,
      ),
      emailed: mail.emails.splice(0).map(({ subject }) => subject),
    };
  }
  expect(await afterMoves('Thu', 'off', 'Fri', 'Thu')).toEqual({ listed: [], emailed: [] });
  expect(await afterMoves('Thu', 'off', 'Fri')).toEqual({ listed: ['Fri'], emailed: ['Fri'] });
  expect(await afterMoves('Fri', 'Sat', 'Fri')).toEqual({ listed: ['Fri'], emailed: [] });
  expect(await afterMoves('Fri', 'Thu')).toEqual({ listed: ['Thu', '(Fri)'], emailed: ['Thu'] });
  expect(await afterMoves('Thu', 'Fri')).toEqual({ listed: ['Fri', '(Thu)', '(Fri)'], emailed: ['Fri'] });
});

test('only those who asked get a fantasy deadline', async ({ member, league, db }) => {
  await member.call(noticeRoutes.setEmailPrefs, { body: { fantasyDeadline: true } });
  expect(await tell(db, league.home.squad, { kind: 'fantasyDeadline' })).toEqual([league.member.id]);
});

test("a member's notices are in their data, and go with them", async ({
  server,
  admin,
  member,
  league,
  mail,
  db,
}) => {
  const params = league.member;
  await member.call(noticeRoutes.setEmailPrefs, { body: { picked: false } });
  await tell(db, [league.member], { kind: 'banned', body: 'For dissent' });
  await announce(admin, {
    audience: 'captains',
    body: `Well done, ${league.member.name}`,
    pinnedUntil: '2999-01-01T00:00:00Z',
  });
  expect((await admin.call(erasureRoutes.memberData, { params })).records).toMatchObject({
    notices: [{ body: 'For dissent' }],
    emailPrefs: [{ kind: 'picked', isOn: false }],
  });

  await admin.call(erasureRoutes.erase, { params });
  await sendEmails(admin, db);
  const left = [await db.select().from(notices), await listOf(await server.as(league.rival)), mail.emails];
  expect(JSON.stringify(left)).toContain('Well done, Former member');
  expect(JSON.stringify(left)).not.toMatch(new RegExp(`dissent|${params.name}|${params.email}`));
  expect(await db.$count(emailPrefs)).toBe(0);
});
