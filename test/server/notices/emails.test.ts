import { mailRoutes } from '@floodlit/league/mail';
import { noticeRoutes } from '@floodlit/league/notices';
import { jobs } from '@floodlit/server/platform/jobs/queue';
import { leagueSettings } from '@floodlit/server/records/settings/tables';
import { eq, sql } from 'drizzle-orm';
import { pickBy } from 'es-toolkit';
import { expect } from 'vitest';
import { brokenMailServer, failuresSeenBy, mailServer } from '../mail/support';
import { test } from '../office/fixtures';
import { ago } from '../support';
import { jobsDone } from '../support/jobs';
import { announce, listOf, moved, sendEmails, tell } from './support';

test('90 changes make one e-mail for each member, from two instances', async ({
  startServer,
  admin,
  league,
  mail,
  db,
}) => {
  await startServer();
  await db.insert(leagueSettings).values({ name: 'Weir Sevens', address: 'https://league.test' });
  const two = [league.member, league.rival];
  await tell(db, two, ...Array.from({ length: 89 }, (_, week) => ({ body: `Week ${week}` })));
  await tell(db, two, { body: 'Week 89', link: '/events' });
  await jobsDone(db);
  expect(mail.emails).toEqual([]);

  await sendEmails(admin, db);
  await startServer();
  await sendEmails(admin, db);
  const email = { subject: 'Moved (and 89 more)', link: 'https://league.test/app/notices' };
  expect(mail.emails).toMatchObject([email, email]);
  for (const part of [mail.emails[0].text, mail.emails[0].html]) {
    expect(part.match(/Week \d+/g)).toHaveLength(90);
    expect(part).toContain('Weir Sevens');
  }
});

test('an e-mail about one thing links to it, and names its newest notice', async ({
  admin,
  member,
  league,
  mail,
  db,
}) => {
  await db.insert(leagueSettings).values({ address: 'https://league.test' });
  await tell(db, [league.member], { title: 'First', link: '/events' }, { title: 'Second', link: '/events' });
  await sendEmails(admin, db);
  const [newest] = (await member.call(noticeRoutes.list)).notices;
  expect(newest.title).toBe('Second');
  expect(mail.emails).toMatchObject([{ link: `https://league.test/app/events?notice=${newest.id}` }]);
});

test("a later notice restarts its members' wait, and nobody else's", async ({ admin, league, mail, db }) => {
  await tell(db, [league.member, league.rival], { title: 'First' });
  const [first] = await db.select().from(jobs);
  await tell(db, [league.member], { title: 'Second' });
  await db
    .update(jobs)
    .set({ startAfter: sql`now()` })
    .where(eq(jobs.id, first.id));
  await admin.call(mailRoutes.retry);
  await jobsDone(db);
  expect(mail.emails).toMatchObject([{ to: league.rival.email }]);
  await sendEmails(admin, db);
  expect(mail.emails.map(({ subject }) => subject)).toEqual(['First', 'First (and 1 more)']);
});

test('none goes to a leaver, for a kind turned off, or too late to matter', async ({
  admin,
  member,
  league,
  office,
  mail,
  db,
}) => {
  const [leaver, late, stayer] = league.clubs[2].squad.slice(2);
  await tell(db, [league.member, leaver, stayer], {});
  await tell(db, [late], { emailUntil: ago({ minutes: 1 }) });
  await member.call(noticeRoutes.setEmailPrefs, { body: { matchMoved: false } });
  await office.edit(leaver, { clubId: null });
  await sendEmails(admin, db);
  await tell(db, [league.member], {});
  await member.call(noticeRoutes.setEmailPrefs, { body: { matchMoved: true } });
  await sendEmails(admin, db);
  expect(mail.emails.filter(({ subject }) => subject.startsWith('Moved'))).toMatchObject([
    { to: stayer.email },
  ]);
  expect((await listOf(member)).unread).toBe(2);
});

test('a refused e-mail is tried again', async ({ startServer, league, db }) => {
  const mail = await brokenMailServer();
  const admin = await (await startServer({ SMTP_URL: mail.url })).as(league.admin);
  await tell(db, [league.member], {});
  await admin.call(mailRoutes.sendNow);
  await failuresSeenBy(admin).toMatchObject([{ label: 'Notice', state: 'retrying' }]);
  mail.mend();
  await admin.call(mailRoutes.retry);
  await jobsDone(db);
  expect(mail.emails).toHaveLength(1);
});

test('so is one that is refused after its last line', async ({ startServer, league, db }) => {
  const mail = await mailServer({}, () => {
    if (mail.emails.length === 1) throw new Error('Try later');
  });
  const admin = await (await startServer({ SMTP_URL: mail.url })).as(league.admin);
  await tell(db, [league.member], {});
  await admin.call(mailRoutes.sendNow);
  await failuresSeenBy(admin).toMatchObject([{ reason: expect.stringContaining('450 Try later') }]);
  await admin.call(mailRoutes.retry);
  await jobsDone(db);
  expect(mail.emails).toMatchObject([{ subject: 'Moved' }, { subject: 'Moved' }]);
});

test('a notice that becomes untrue while the mail server is being called is not sent', async ({
  startServer,
  league,
  db,
}) => {
  const mail = await mailServer({
    onRcptTo: (_to, _session, done) => void tell(db, [league.member], moved('off', 'Fri')).then(() => done()),
  });
  const admin = await (await startServer({ SMTP_URL: mail.url })).as(league.admin);
  await tell(db, [league.member], moved('Thu', 'off'));
  await sendEmails(admin, db);
  expect(mail.emails).toMatchObject([{ subject: 'Fri' }]);
});

test('one click unsubscribes from the kinds in that e-mail, and opening the link does not', async ({
  server,
  admin,
  member,
  league,
  mail,
  db,
}) => {
  await db.insert(leagueSettings).values({ name: '<Weir>', address: server.url });
  const kindsOff = async () =>
    Object.keys(pickBy(await member.call(noticeRoutes.emailPrefs), (isOn) => !isOn));
  await tell(db, [league.member], { kind: 'picked' }, { kind: 'replyWanted' });
  await sendEmails(admin, db);
  const [{ headers, text }] = mail.emails;
  const [, url] = /^<(.+)>$/.exec(headers['list-unsubscribe']);
  expect(headers['list-unsubscribe-post']).toBe('List-Unsubscribe=One-Click');
  expect(text).toContain(url);

  const page = await (await fetch(url)).text();
  expect(page).toContain('<form method="post">');
  expect(page).toContain('&lt;Weir&gt;');
  for (const wrong of [
    url.slice(0, -1),
    url.replace('picked', 'banned'),
    url.replace(league.member.id, league.rival.id),
  ])
    expect((await fetch(wrong, { method: 'POST' })).status).toBe(404);
  expect(await kindsOff()).toEqual(['fantasyDeadline']);

  const form = new FormData();
  form.set('List-Unsubscribe', 'One-Click');
  for (const body of [form, new URLSearchParams('List-Unsubscribe=One-Click'), new URLSearchParams()])
    expect((await fetch(url, { method: 'POST', body, redirect: 'error' })).status).toBe(200);
  expect(await kindsOff()).toEqual(['replyWanted', 'picked', 'fantasyDeadline']);

  await tell(db, [league.member], { kind: 'picked' });
  const { id } = await announce(admin, { audience: 'club', clubId: league.home.id });
  await sendEmails(admin, db);
  expect(mail.emails.findLast(({ to }) => to === league.member.email)).toMatchObject({
    subject: 'Bar open',
    link: `${server.url}/app/notices/${id}`,
  });
});
