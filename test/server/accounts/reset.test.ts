import { once } from 'node:events';
import { createServer } from 'node:net';
import { accountRoutes } from '@floodlit/league/accounts';
import { CLOSE_CODES } from '@floodlit/league/live';
import { passwords, resetCodes, sessions } from '@floodlit/server/records/members/loginTables';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { ago, callerAt, PASSWORD, statusCounts, test, together } from '../support';

const NEW_PASSWORD = 'crème brûlée at half-time';
const WRONG_CODE = { status: 400, body: { code: 'wrong_code' } };

const ask = ({ anyone }, { email }) => anyone.send(accountRoutes.requestCode, { body: { email } });
const confirm = ({ anyone }, { email }, code, password = NEW_PASSWORD) =>
  anyone.send(accountRoutes.setPassword, { body: { email, code, password } });
const otherThan = (code) => (code === '00000000' ? '11111111' : '00000000');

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

test('a sign-in that races a reset leaves the old password no session', async ({
  server,
  mail,
  league: { member },
  db,
}) => {
  const code = await codeFor(server, mail, member);
  const body = { email: member.email, password: PASSWORD };
  await Promise.all([
    together(8, () => server.anyone.send(accountRoutes.signIn, { body })),
    confirm(server, member, code),
  ]);
  expect(await db.$count(sessions)).toBe(1);
});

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

test('an account gets three codes an hour, however many are asked for at once', async ({
  startServer,
  mail,
  league,
  db,
}) => {
  async function emailsAfterBurst() {
    const server = await startServer();
    expect(statusCounts(await together(12, () => ask(server, league.member)))).toEqual({ 200: 12 });
    // A closing server first sends its mail.
    await server.app.close();
    return mail.emails.length;
  }
  expect(await emailsAfterBurst()).toBe(3);
  await db.update(resetCodes).set({ createdAt: ago({ minutes: 58 }) });
  expect(await emailsAfterBurst()).toBe(3);
  await db.update(resetCodes).set({ createdAt: ago({ minutes: 61 }) });
  expect(await emailsAfterBurst()).toBe(6);
});

test('the database holds neither the code nor the password', async ({ server, mail, league, db }) => {
  const code = await codeFor(server, mail, league.member);
  await confirm(server, league.member, code);
  expect(JSON.stringify(await db.select().from(resetCodes))).not.toContain(code);
  const [{ hash }] = await db.select().from(passwords).where(eq(passwords.memberId, league.member.id));
  expect(hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
});
