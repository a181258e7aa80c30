import { accountRoutes } from '@floodlit/league/accounts';
import { invitationRoutes } from '@floodlit/league/invitations';
import { mailRoutes } from '@floodlit/league/mail';
import { openPostgres } from '@floodlit/server/platform/database/postgres';
import { jobs } from '@floodlit/server/platform/jobs/queue';
import { passwords } from '@floodlit/server/records/members/loginTables';
import { leagueSettings } from '@floodlit/server/records/settings/tables';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished } from 'vitest';
import { failuresSeenBy, mailServer } from '../mail/support';
import { announce, sendEmails, tell } from '../notices/support';
import { migratedDatabase } from '../support/engine';
import { jobsDone } from '../support/jobs';
import { seedSmallLeague } from '../support/league';
import { faultyLinkTo, startInstance, test } from './fixtures';

const ADDRESS = 'https://league.test';
const MAY_HAVE_ARRIVED = [{ state: 'failed', reason: expect.stringContaining('may have arrived') }];

async function openLeague() {
  const url = await migratedDatabase();
  const { db, close } = await openPostgres(url);
  onTestFinished(close);
  await db.insert(leagueSettings).values({ address: ADDRESS });
  return { url, db, league: await seedSmallLeague(db) };
}

test('announcements cross instances, each member gets one e-mail, and no log holds its token', async ({
  mail,
}) => {
  const { url, db, league } = await openLeague();
  // More ids than one NOTIFY holds.
  await league.addMembers(...Array(220).fill({ clubId: league.home.id }));
  const instances = await Promise.all([1, 2].map(() => startInstance(url, { SMTP_URL: mail.url })));
  const admin = await instances[0].as(league.admin);
  const [member, rival] = await Promise.all(
    [league.member, league.rival].map(async (who) => (await instances[1].as(who)).watch()),
  );
  await announce(admin, { audience: 'club', clubId: league.home.id });
  const { id } = await announce(admin);
  for (const socket of [member, rival]) expect(await socket.next('announcement')).toMatchObject({ id });
  expect([await member.drain(), await rival.drain()]).toMatchObject([[{ stale: ['notices'] }], []]);

  await sendEmails(admin, db);
  expect(mail.emails).toHaveLength(257);
  expect(new Set(mail.emails.map(({ to }) => to)).size).toBe(257);

  const link = new URL(mail.emails[0].headers['list-unsubscribe'].slice(1, -1));
  const [{ process, url: origin }] = instances;
  for (const method of ['GET', 'POST'])
    expect((await fetch(link.href.replace(ADDRESS, origin), { method })).ok).toBe(true);
  process.kill();
  expect((await process).all).not.toContain(link.searchParams.get('token'));
});

test.for(['notice', 'invitation'])('a crash just as one %s arrives does not repeat it', async (kind) => {
  const { url, db, league } = await openLeague();
  const { id, email } = league.member;
  const mail = await mailServer({}, () => first.process.kill('SIGKILL'));
  const first = await startInstance(url, { SMTP_URL: mail.url });
  const admin = await first.as(league.admin);
  if (kind === 'notice') await tell(db, [league.member], {});
  else await db.delete(passwords).where(eq(passwords.memberId, id));
  // The crash may come before the answer.
  await Promise.allSettled([
    kind === 'notice'
      ? admin.call(mailRoutes.sendNow)
      : admin.call(invitationRoutes.send, { body: { memberIds: [id] } }),
    first.process,
  ]);

  // As the queue does two minutes later.
  expect(
    await db.update(jobs).set({ state: 'retry' }).where(eq(jobs.state, 'active')).returning(),
  ).not.toEqual([]);
  const second = await startInstance(url, { SMTP_URL: mail.url });
  await jobsDone(db);
  await failuresSeenBy(await second.as(league.admin)).toMatchObject(MAY_HAVE_ARRIVED);
  expect(mail.emails).toMatchObject([{ to: email }]);
  if (kind === 'notice') return;
  const body = { email, code: /[\da-f]{32}/.exec(mail.emails[0].link)[0], password: 'a brand new password' };
  expect(await second.anyone.call(accountRoutes.setPassword, { body })).toMatchObject({ member: { id } });
});

test("an e-mail whose answer is lost isn't repeated, even on the admin's Retry", async () => {
  const { url, db, league } = await openLeague();
  const mail = await mailServer({}, () => mail.emails.length === 1 && link.cut());
  const link = await faultyLinkTo(mail.url);
  const admin = await (await startInstance(url, { SMTP_URL: link.url })).as(league.admin);
  await tell(db, [league.member], { title: 'First' });
  await sendEmails(admin, db);
  await failuresSeenBy(admin).toMatchObject(MAY_HAVE_ARRIVED);

  link.restore();
  await admin.call(mailRoutes.retry);
  await tell(db, [league.member], { title: 'Second' });
  await sendEmails(admin, db);
  expect(mail.emails.map(({ subject }) => subject)).toEqual(['First', 'Second']);
});
