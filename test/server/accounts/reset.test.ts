import { once } from 'node:events';
import { createServer } from 'node:net';
import { accountRoutes, passwordLinkIn } from '@floodlit/league/accounts';
import { CLOSE_CODES } from '@floodlit/league/live';
import { officeRoutes } from '@floodlit/league/office';
import { settingsRoutes } from '@floodlit/league/settings';
import { linkCodes } from '@floodlit/server/features/accounts/tables';
import { jobs } from '@floodlit/server/platform/jobs/queue';
import { passwords, resetCodes, sessions } from '@floodlit/server/records/members/loginTables';
import { eq, sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { ago, callerAt, PASSWORD, statusCounts, test, together, withRealHashes } from '../support';
import { jobsDone } from '../support/jobs';

const NEW_PASSWORD = 'crème brûlée at half-time';
const WRONG_CODE = { status: 400, body: { code: 'wrong_code' } };

const ask = ({ anyone }, { email }) => anyone.send(accountRoutes.requestCode, { body: { email } });
const confirm = ({ anyone }, { email }, code, password = NEW_PASSWORD) =>
  anyone.send(accountRoutes.setPassword, { body: { email, code, password } });
const otherThan = (code) => (code === '00000000' ? '11111111' : '00000000');
const longCodeIn = ({ text }) => /[\da-f]{32}/.exec(text)[0];

async function codeFor(server, mail, member) {
  await ask(server, member);
  return mail.nextCode(member.email);
}

test('an e-mailed code sets a new password and signs in', async ({ server, mail, league: { member } }) => {
  await ask(server, { email: ` ${member.email.toUpperCase()} ` });
  const code = await mail.nextCode(member.email);
  expect(mail.emails).toMatchObject([
    { subject: 'Your Floodlit code', text: expect.stringContaining('15 minutes') },
  ]);

  const { body } = await confirm(server, member, `${code.slice(0, 4)} ${code.slice(4)}`);
  expect(await callerAt(server.url, body.accessToken).call(accountRoutes.me)).toMatchObject({ member });
  await expect(server.as(member)).rejects.toThrow('401');
  // Another keyboard sends the same accents as separate marks.
  expect(await server.as(member, NEW_PASSWORD.normalize('NFD'))).toMatchObject({ member });
});

test('a new member sets a first password the same way', async ({ server, mail, league: { pending }, db }) => {
  await db.delete(passwords).where(eq(passwords.memberId, pending.id));
  await confirm(server, pending, await codeFor(server, mail, pending));
  expect(await server.as(pending, NEW_PASSWORD)).toMatchObject({ member: { status: 'pending' } });
});

test("a reset ends the member's other sessions and their sockets", async ({
  server,
  mail,
  member,
  admin,
  league,
}) => {
  const socket = await member.watch();
  await confirm(server, league.member, await codeFor(server, mail, league.member));
  expect(await socket.closed).toBe(CLOSE_CODES.sessionEnded);
  expect(await member.send(accountRoutes.me)).toMatchObject({ status: 401 });
  const body = { refreshToken: member.refreshToken };
  expect(await server.anyone.send(accountRoutes.refresh, { body })).toMatchObject({ status: 401 });
  expect(await admin.send(accountRoutes.me)).toMatchObject({ status: 200 });
});

withRealHashes(
  'a sign-in that races a reset leaves the old password no session',
  async ({ server, mail, league: { member }, db }) => {
    const code = await codeFor(server, mail, member);
    const body = { email: member.email, password: PASSWORD };
    await Promise.all([
      together(8, () => server.anyone.send(accountRoutes.signIn, { body })),
      confirm(server, member, code),
    ]);
    expect(await db.$count(sessions)).toBe(1);
  },
);

test('a reset lets in a member whom guesses had locked out', async ({ server, mail, league: { member } }) => {
  await together(10, () => expect(server.as(member, 'a guess')).rejects.toThrow('401'));
  await expect(server.as(member)).rejects.toThrow('429');
  await confirm(server, member, await codeFor(server, mail, member));
  expect(await server.as(member, NEW_PASSWORD)).toMatchObject({ member });
});

test('an unknown address gets the same answers, and no mail', async ({
  server,
  mail,
  league: { member },
}) => {
  const stranger = { email: 'nobody@example.com' };
  expect(await ask(server, stranger)).toEqual(await ask(server, member));
  const wrong = otherThan(await mail.nextCode(member.email));
  expect(await confirm(server, stranger, wrong)).toEqual(await confirm(server, member, wrong));
  await server.app.close();
  expect(mail.emails).toMatchObject([{ to: member.email }]);
});

test('the answer does not wait for the mail server', async ({ startServer, league }) => {
  const mute = createServer().listen(0, '127.0.0.1');
  await once(mute, 'listening');
  const connecting = once(mute, 'connection');
  const server = await startServer({
    SMTP_URL: `smtp://127.0.0.1:${mute.address().port}`,
    LOG_LEVEL: 'silent',
  });

  expect(await ask(server, league.member)).toEqual({ status: 200, body: { ok: true } });
  const [connection] = await connecting;
  expect(connection.readyState).toBe('open');
  connection.destroy();
  mute.close();
});

test('a code works once, even when sent twice at once', async ({ server, mail, league: { member } }) => {
  const code = await codeFor(server, mail, member);
  expect(statusCounts(await together(4, () => confirm(server, member, code)))).toEqual({ 200: 1, 400: 3 });
});

test("a code is no good for another's account", async ({ server, mail, league }) => {
  await codeFor(server, mail, league.admin);
  const code = await codeFor(server, mail, league.member);
  expect(await confirm(server, league.admin, code)).toMatchObject(WRONG_CODE);
});

test.for([
  { tries: 4, status: 200 },
  { tries: 5, status: 400 },
])(
  'after $tries wrong tries at once, the right code gets $status',
  async ({ tries, status }, { server, mail, league: { member } }) => {
    const code = await codeFor(server, mail, member);
    await together(tries, () => confirm(server, member, otherThan(code)));
    expect(await confirm(server, member, code)).toMatchObject({ status });
  },
);

test.for([
  { minutes: 13, status: 200 },
  { minutes: 15, status: 400 },
])('a code $minutes minutes old gets $status', async ({ minutes, status }, { server, mail, league, db }) => {
  const code = await codeFor(server, mail, league.member);
  await db.update(resetCodes).set({ createdAt: ago({ minutes }) });
  expect(await confirm(server, league.member, code)).toMatchObject({ status });
});

test('a password that is too short costs no try', async ({ server, mail, league: { member } }) => {
  const code = await codeFor(server, mail, member);
  const [refused] = await together(6, () => confirm(server, member, code, 'short'));
  expect(refused.body.message).toBe('Choose a password of at least 8 characters.');
  expect(await confirm(server, member, code)).toMatchObject({ status: 200 });
});

test('a new code voids the last', async ({ server, mail, league: { member } }) => {
  const first = await codeFor(server, mail, member);
  const second = await codeFor(server, mail, member);
  expect(await confirm(server, member, first)).toMatchObject(WRONG_CODE);
  expect(await confirm(server, member, second)).toMatchObject({ status: 200 });
});

test('an account gets three codes an hour, and then a link alone every ten minutes', async ({
  server,
  mail,
  league,
  db,
}) => {
  async function sentAfterAsking(times) {
    for (let asked = 0; asked < times; asked++) {
      await ask(server, league.member);
      await jobsDone(db);
    }
    return mail.emails.splice(0).map(({ code }) => (code ? 'code' : 'link'));
  }
  async function age(minutes) {
    for (const table of [resetCodes, linkCodes]) await db.update(table).set({ createdAt: ago({ minutes }) });
  }
  expect(await sentAfterAsking(4)).toEqual(['code', 'code', 'code']);
  await age(58);
  expect(await sentAfterAsking(2)).toEqual(['link']);
  await age(61);
  expect(await sentAfterAsking(1)).toEqual(['code']);

  expect(statusCounts(await together(30, () => ask(server, league.member)))).toEqual({ 200: 30 });
  expect(await sentAfterAsking(2)).toEqual(['code', 'code']);
});

test("a stranger who uses up an address's codes leaves its owner the link", async ({
  server,
  admin,
  mail,
  league,
}) => {
  await admin.call(settingsRoutes.save, { body: { address: 'https://league.test/console/league?x' } });
  const stranger = callerAt(server.url, undefined, { 'x-forwarded-host': 'elsewhere.test' });
  let code;
  for (const site of ['console', 'app', undefined]) {
    await stranger.call(accountRoutes.requestCode, { body: { email: league.admin.email, site } });
    code = await mail.nextCode(league.admin.email);
  }
  await together(5, () => confirm(server, league.admin, otherThan(code)));
  await together(6, () => confirm(server, league.admin, 'f'.repeat(32)));
  expect(await confirm(server, league.admin, code)).toMatchObject(WRONG_CODE);

  expect(mail.emails.map(({ link }) => link.split('#')[0])).toEqual(
    ['console', 'app', 'app'].map((site) => `https://league.test/${site}/set-password`),
  );
  const [first, second] = mail.emails.map(({ link }) => passwordLinkIn(new URL(link)));
  expect(await confirm(server, league.member, first.code)).toMatchObject(WRONG_CODE);
  expect(statusCounts(await together(4, () => confirm(server, first, first.code)))).toEqual({
    200: 1,
    400: 3,
  });
  expect(await confirm(server, second, second.code)).toMatchObject(WRONG_CODE);
});

test.for([
  { after: 'nothing', status: 200 },
  { after: 'an hour', status: 400 },
  { after: 'a reset', status: 400 },
  { after: 'a new address', status: 400 },
])(
  'without a league address the long code is spelt out, and after $after gets $status',
  async ({ after, status }, { server, admin, mail, league, db }) => {
    const member = { ...league.member };
    const code = await codeFor(server, mail, member);
    expect(mail.emails[0].link).toBeUndefined();
    if (after === 'an hour')
      await db.update(linkCodes).set({ expiresAt: sql`expires_at - interval '1 hour'` });
    if (after === 'a reset') await confirm(server, member, code);
    if (after === 'a new address') {
      member.email = 'moved@example.com';
      await admin.call(officeRoutes.saveMember, { params: member, body: member });
    }
    expect(await confirm(server, member, longCodeIn(mail.emails[0]))).toMatchObject({ status });
  },
);

test('the database holds no code, link or password', async ({ server, mail, league, db }) => {
  const code = await codeFor(server, mail, league.member);
  await jobsDone(db);
  const stored = JSON.stringify(
    await Promise.all([resetCodes, linkCodes, jobs].map((table) => db.select().from(table))),
  );
  for (const secret of [code, longCodeIn(mail.emails[0]), league.member.email])
    expect(stored).not.toContain(secret);

  await confirm(server, league.member, code);
  const [{ hash }] = await db.select().from(passwords).where(eq(passwords.memberId, league.member.id));
  expect(hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
});
