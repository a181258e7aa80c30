import { randomUUID } from 'node:crypto';
import { announcementRoutes, noticeRoutes } from '@floodlit/league/notices';
import { historyRoutes } from '@floodlit/league/office';
import { expect } from 'vitest';
import { test } from '../office/fixtures';
import { ago, together } from '../support';
import { announce, listOf, sendEmails } from './support';

const addresses = (people) => people.map(({ email, to }) => email ?? to).sort();

test.for(['everyone', 'captains', 'club'])(
  'an announcement to %s reaches them and nobody else, once',
  async (audience, { server, admin, league, mail, db }) => {
    const players = league.clubs.flatMap(({ squad }) => squad);
    const meant = {
      everyone: [...players, league.admin],
      captains: players.filter(({ role }) => role !== 'member'),
      club: league.away.squad,
    }[audience];
    const [rival, member] = await Promise.all([server.as(league.rival), server.as(league.member)]);
    const sockets = await Promise.all([rival.watch(), member.watch()]);
    const id = randomUUID();
    const details = {
      audience,
      clubId: audience === 'club' ? league.away.id : null,
      pinnedUntil: ago({ days: -1 }),
    };
    await together(3, () => announce(admin, details, id));
    await sendEmails(admin, db);

    expect(addresses(mail.emails)).toEqual(addresses(meant));
    expect(await admin.call(announcementRoutes.list)).toMatchObject({
      announcements: [{ id, reach: meant.length }],
      audiences: { everyone: 37, captains: 8, clubs: { [league.home.id]: 9 } },
    });
    expect(await listOf(rival)).toMatchObject({
      notices: [{ id, title: 'Bar open', body: 'Until late', link: `/notices/${id}` }],
      unread: 1,
      pinned: [{ id }],
    });
    const heard = await Promise.all(sockets.map((socket) => socket.drain()));
    const whole = [{ type: 'announcement', id, isNew: true, announcement: { title: 'Bar open' } }];
    expect(heard).toMatchObject(audience === 'everyone' ? [whole, whole] : [[{ stale: ['notices'] }], []]);
    const seen = { length: audience === 'everyone' ? 1 : 0 };
    expect(await listOf(member)).toMatchObject({ notices: seen, pinned: seen });
  },
);

test('an edit notifies nobody again, a withdrawal is final, and the history has each', async ({
  admin,
  member,
  league,
  mail,
  db,
}) => {
  const toClub = { audience: 'club', clubId: league.home.id };
  const { id } = await announce(admin, { ...toClub, title: 'Bra open' });
  await announce(admin, toClub, id);
  await sendEmails(admin, db);
  await member.call(noticeRoutes.markRead, { body: { ids: [id] } });
  await announce(admin, { ...toClub, body: 'Until ten' }, id);
  expect(await listOf(member)).toMatchObject({ notices: [{ body: 'Until ten' }], unread: 0 });
  await expect(announce(admin, {}, id)).rejects.toThrow("audience can't change");
  await expect(
    announce(admin, { ...toClub, body: 'Shut', seen: { body: 'Until late' } }, id),
  ).rejects.toThrow('was changed');

  const unsent = await announce(admin, { pinnedUntil: ago({ days: -1 }) });
  for (const params of [{ id }, { id }, unsent]) await admin.call(announcementRoutes.withdraw, { params });
  await expect(announce(admin, toClub, id)).rejects.toThrow('withdrawn');
  await sendEmails(admin, db);
  expect(await listOf(member)).toEqual({ notices: [], unread: 0, pinned: [] });
  expect(mail.emails.map(({ subject }) => subject)).toEqual(Array(9).fill('Bar open'));
  expect(await admin.call(historyRoutes.list, { query: { subjectId: id } })).toMatchObject({
    entries: [
      { after: null },
      { after: { body: 'Until ten' } },
      { before: { title: 'Bra open' } },
      { subject: 'announcement', authorId: league.admin.id, before: null },
    ],
    names: { [id]: 'Bar open' },
  });
});

test('an unclear audience or a past pin is refused', async ({ admin, member, league }) => {
  await expect(announce(admin, { audience: 'club' })).rejects.toThrow('Choose a club.');
  await expect(announce(admin, { clubId: league.home.id })).rejects.toThrow('must be club');
  await expect(announce(admin, { audience: 'club', clubId: randomUUID() })).rejects.toThrow('no such club');
  await expect(announce(admin, { pinnedUntil: ago({ days: 1 }) })).rejects.toThrow('still to come');
  expect((await listOf(member)).notices).toEqual([]);
});

test("a transfer swaps one club's pin for the other's", async ({ admin, member, league, office }) => {
  const pinFor = (club) =>
    announce(admin, { audience: 'club', clubId: club.id, pinnedUntil: ago({ days: -1 }) });
  await pinFor(league.home);
  const { id } = await pinFor(league.away);
  const socket = await member.watch();
  await office.edit(league.member, { clubId: league.away.id });
  expect((await socket.drain()).flatMap(({ stale }) => stale)).toContain('notices');
  expect((await listOf(member)).pinned).toMatchObject([{ id }]);
});

test("reading follows to the member's other phone, and to nobody else's", async ({
  server,
  admin,
  member,
  league,
}) => {
  const { id } = await announce(admin, { audience: 'club', clubId: league.home.id });
  const [otherPhone, captain] = await Promise.all([server.as(league.member), server.as(league.captain)]);
  const sockets = await Promise.all([otherPhone.watch(), captain.watch()]);
  await together(2, () => member.call(noticeRoutes.markRead, { body: { ids: [id, randomUUID()] } }));
  expect(await Promise.all(sockets.map((socket) => socket.drain()))).toMatchObject([
    [{ stale: ['notices'] }],
    [],
  ]);
  expect(await Promise.all([otherPhone, captain].map(listOf))).toMatchObject([{ unread: 0 }, { unread: 1 }]);
});
