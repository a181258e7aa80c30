import dns from 'node:dns';
import { accountRoutes } from '@floodlit/league/accounts';
import { mailRoutes } from '@floodlit/league/mail';
import { jobs } from '@floodlit/server/platform/jobs/queue';
import { resetCodes } from '@floodlit/server/records/members/loginTables';
import { expect, onTestFinished, vi } from 'vitest';
import { test, together } from '../support';
import { jobsDone, queueQuietly } from '../support/jobs';
import { IS_PGLITE } from '../support/engine';
import { brokenMailServer, failuresSeenBy, mailServer, refusal } from './support';

const ask = ({ anyone }, { email }) => anyone.call(accountRoutes.requestCode, { body: { email } });
const confirm = ({ anyone }, { email }, code) =>
  anyone.send(accountRoutes.setPassword, { body: { email, code, password: 'a brand new password' } });

/** The test e-mail, queued as an announcement would be: not urgent. */
const queueBulk = (db, members) =>
  queueQuietly(
    db,
    'test e-mail',
    members.map(({ id }) => ({ memberId: id })),
  );

// Two instances can race for a job only on PostgreSQL.
const CROWD = IS_PGLITE ? 30 : 300;

test(`${CROWD} members each get one code, from two instances and a mail server that takes 10 connections`, async ({
  startServer,
  league,
  db,
}) => {
  const members = await league.addMembers(...Array(CROWD).fill({}));
  const mail = await mailServer({ maxClients: 10 });
  const servers = [await startServer({ SMTP_URL: mail.url }), await startServer({ SMTP_URL: mail.url })];
  await together(CROWD, (index) => ask(servers[index % 2], members[index]));
  await Promise.all(members.map(({ email }) => mail.nextCode(email)));
  await jobsDone(db);
  expect(mail.emails.map(({ to }) => to).sort()).toEqual(members.map(({ email }) => email).sort());
});

test('after three requests in an outage, and a restart, one code arrives with its full time', async ({
  startServer,
  league,
  db,
}) => {
  const mail = await brokenMailServer();
  const server = await startServer({ SMTP_URL: mail.url });
  const admin = await server.as(league.admin);
  for (let asked = 0; asked < 3; asked++) {
    await ask(server, league.member);
    await expect.poll(() => admin.call(mailRoutes.status)).toMatchObject({ counts: { waiting: 0 } });
  }
  expect((await admin.call(mailRoutes.status)).failures[0]).toMatchObject({
    label: 'Password code',
    email: league.member.email,
    state: 'retrying',
    reason: expect.stringContaining('451 Out of order'),
  });
  await server.app.close();
  expect(await db.$count(resetCodes)).toBe(0);

  mail.mend();
  const restarted = await startServer({ SMTP_URL: mail.url });
  await jobsDone(db);
  expect(mail.emails).toHaveLength(1);
  expect(await confirm(restarted, league.member, mail.emails[0].code)).toMatchObject({ status: 200 });
});

test('an outage gives a guesser no extra codes to try', async ({ startServer, league, db }) => {
  const mail = await mailServer({
    onMailFrom: (_from, _session, done) =>
      void confirm(server, league.member, '00000000').finally(() => done(refusal(451, 'Out of order'))),
  });
  const server = await startServer({ SMTP_URL: mail.url });
  const admin = await server.as(league.admin);
  for (let asked = 0; asked < 5; asked++) {
    await ask(server, league.member);
    await expect.poll(() => admin.call(mailRoutes.status)).toMatchObject({ counts: { waiting: 0 } });
  }
  await db.delete(jobs);
  expect(await db.select().from(resetCodes)).toMatchObject(Array(3).fill({ triesLeft: 0 }));
});

test('a code goes past bulk mail, even when that is stuck at the mail server', async ({
  startServer,
  league,
  db,
}) => {
  const stuck = [];
  let isStuck = true;
  const mail = await mailServer({
    onRcptTo: ({ address }, _session, done) =>
      isStuck && address === league.rival.email ? stuck.push(done) : done(),
  });
  await queueBulk(db, Array(12).fill(league.rival));
  const server = await startServer({ SMTP_URL: mail.url });
  await expect.poll(() => stuck).toHaveLength(3);
  await ask(server, league.member);
  await mail.nextCode(league.member.email);
  expect(mail.emails).toHaveLength(1);

  isStuck = false;
  for (const done of stuck) done();
  await jobsDone(db);
  expect(mail.emails).toHaveLength(13);
});

test('an e-mail whose cause is rolled back is never sent', async ({ server, mail, league, db }) => {
  const undone = db.transaction((tx) => queueBulk(tx, [league.rival]).then(() => tx.rollback()));
  await expect(undone).rejects.toThrow('Rollback');
  await ask(server, league.member);
  await jobsDone(db);
  expect(mail.emails).toMatchObject([{ to: league.member.email }]);
});

test('a refused recipient is given up on, until the admin tries again', async ({
  startServer,
  league,
  db,
}) => {
  let problem = refusal(550, 'No such user');
  const mail = await mailServer({ onRcptTo: (_to, _session, done) => done(problem) });
  const admin = await (await startServer({ SMTP_URL: mail.url })).as(league.admin);
  await admin.call(mailRoutes.sendTest);
  await failuresSeenBy(admin).toMatchObject([
    { state: 'failed', reason: expect.stringContaining('550 No such user') },
  ]);

  problem = null;
  await admin.call(mailRoutes.retry);
  await jobsDone(db);
  expect(mail.emails).toMatchObject([{ to: league.admin.email, subject: 'A test from Floodlit' }]);
  expect(await admin.call(mailRoutes.status)).toMatchObject({
    counts: { waiting: 0, retrying: 0, failed: 0, sent: 1 },
    failures: [],
    others: [{ label: 'Test', state: 'sent', reason: null }],
  });
});

test.for(['', '?requireTLS=false&ignoreTLS=true'])(
  'another host that offers no STARTTLS gets neither password nor mail (%j)',
  async (query, { startServer, league }) => {
    // The other host is this test's own server, under a name that no query leaves the process for.
    const lookups = [
      vi
        .spyOn(dns.Resolver.prototype, 'resolve4')
        .mockImplementation((_name, done) => done(null, ['127.0.0.1'])),
      vi.spyOn(dns.Resolver.prototype, 'resolve6').mockImplementation((_name, done) => done(null, [])),
    ];
    onTestFinished(() => lookups.forEach((lookup) => lookup.mockRestore()));
    const onAuth = vi.fn((_auth, _session, done) => done(null, { user: 'league' }));
    const mail = await mailServer({ disabledCommands: ['STARTTLS'], allowInsecureAuth: true, onAuth });
    const server = await startServer({
      SMTP_URL: `smtp://league:secret@mail.test:${new URL(mail.url).port}${query}`,
    });
    lookups.push(
      vi
        .spyOn(dns, 'lookup')
        .mockImplementation((_name, _options, done) => done(null, [{ address: '127.0.0.1', family: 4 }])),
    );

    const admin = await server.as(league.admin);
    await admin.call(mailRoutes.sendTest);
    await failuresSeenBy(admin).toMatchObject([{ reason: expect.stringContaining("couldn't be encrypted") }]);
    expect(onAuth).not.toHaveBeenCalled();
    expect(mail.emails).toEqual([]);
  },
);
