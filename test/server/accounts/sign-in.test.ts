import { accountRoutes } from '@floodlit/league/accounts';
import { UNNAMED_ARENAS } from '@floodlit/league/identity';
import { passwords } from '@floodlit/server/records/members/loginTables';
import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import {
  callerAt,
  PASSWORD,
  SEASON,
  skipAhead,
  statusCounts,
  together,
  withRealHashes as test,
} from '../support';

const signIn = (caller, email, password = PASSWORD) =>
  caller.send(accountRoutes.signIn, { body: { email, password } });
const guess = (caller, email, times) => together(times, (index) => signIn(caller, email, `guess ${index}`));

test('signing in gives tokens and the whole record', async ({ member, league }) => {
  expect(member.member).toEqual(league.member);
  expect(await member.call(accountRoutes.me)).toMatchObject({
    member: league.member,
    league: {
      season: SEASON,
      startersCount: 7,
      minWomenOnPitch: 2,
      fantasyBudget: 100,
      squadSize: 11,
      timeZone: 'Europe/London',
      ...{ name: null, logoUrl: null, arenas: UNNAMED_ARENAS },
    },
  });
});

test('an address matches whatever its case and surrounding spaces', async ({ server, league }) => {
  const { member } = await server.as({ email: `  ${league.member.email.toUpperCase()} ` });
  expect(member.id).toBe(league.member.id);
});

test('a wrong password, an unknown address and an account without a password get one answer', async ({
  server: { anyone },
  league,
  db,
}) => {
  await db.delete(passwords).where(eq(passwords.memberId, league.vice.id));
  const wrong = await signIn(anyone, league.member.email, 'not the password');
  expect(wrong).toMatchObject({ status: 401, body: { code: 'wrong_credentials' } });
  expect(await signIn(anyone, 'nobody@example.com')).toEqual(wrong);
  expect(await signIn(anyone, league.vice.email)).toEqual(wrong);
});

test('malformed credentials get a message to act on', async ({ server }) => {
  for (const [body, message] of [
    [{ password: PASSWORD }, 'Enter your e-mail address.'],
    [{ email: 'a\0@example.com', password: PASSWORD }, 'Enter an e-mail address such as name@example.com.'],
    [{ email: 'a@example.com', password: '' }, 'Enter your password.'],
    [{ email: 'a@example.com', password: 'x'.repeat(201) }, 'A password can have at most 200 characters.'],
  ]) {
    expect(await server.anyone.refusal(accountRoutes.signIn, { body })).toMatchObject({
      status: 400,
      message,
    });
  }
});

test.for(['https://league.example.com/join', null])(
  'anyone can learn that the website is %s',
  async (websiteUrl, { startServer }) => {
    const { anyone } = await startServer({ WEBSITE_URL: websiteUrl ?? '' });
    expect(await anyone.call(accountRoutes.about)).toEqual({ websiteUrl, name: null, logoUrl: null });
  },
);

describe('the limit on failed sign-ins', () => {
  test('gives a burst ten guesses, whether or not the address is known', async ({ server, league }) => {
    for (const email of [league.member.email, 'nobody@example.com']) {
      expect(statusCounts(await guess(server.anyone, email, 30))).toEqual({ 401: 10, 429: 20 });
    }
  });

  test('then refuses even the right password, for 15 minutes', async ({ server: { anyone }, league }) => {
    const { email } = league.member;
    await guess(anyone, email, 10);
    expect(await signIn(anyone, email.toUpperCase())).toEqual({
      status: 429,
      body: { code: 'too_many_tries', message: 'Too many tries. Wait 15 minutes, or set a new password.' },
    });
    skipAhead({ minutes: 15 });
    expect(await signIn(anyone, email)).toMatchObject({ status: 200 });
  });

  test('counts no sign-in that succeeds, even many at once', async ({ server: { anyone }, league }) => {
    await guess(anyone, league.member.email, 9);
    expect(statusCounts(await together(15, () => signIn(anyone, league.member.email)))).toEqual({ 200: 15 });
  });

  test("leaves the rest of an arena's network alone", async ({ server: { anyone }, league }) => {
    await guess(anyone, league.member.email, 60);
    await together(20, (index) => signIn(anyone, `typo${index}@example.com`));
    expect(await signIn(anyone, league.captain.email)).toMatchObject({ status: 200 });
  });

  const from = ({ url }, network) => callerAt(url, undefined, { 'x-forwarded-for': `192.0.2.${network}` });

  test('spares a member on another network behind a default proxy, until thirty guesses from all', async ({
    server,
    league,
  }) => {
    const { email } = league.member;
    await guess(from(server, 1), email, 60);
    expect(await signIn(from(server, 100), email)).toMatchObject({ status: 200 });
    await together(2, (index) => guess(from(server, 2 + index), email, 10));
    expect(await signIn(from(server, 100), email)).toMatchObject({ status: 429 });
  });

  test('believes a forwarded address only from a trusted proxy', async ({ startServer, league }) => {
    const server = await startServer({ TRUST_PROXY: '192.0.2.200' });
    await guess(from(server, 1), league.member.email, 10);
    expect(await signIn(from(server, 2), league.member.email)).toMatchObject({ status: 429 });
  });

  test('is shared by instances, and outlasts them', async ({ startServer, league: { member } }) => {
    const servers = [await startServer(), await startServer()];
    const answers = await together(2, (index) => guess(servers[index].anyone, member.email, 15));
    expect(statusCounts(answers.flat())).toEqual({ 401: 10, 429: 20 });
    for (const { app } of servers) await app.close();
    expect(await signIn((await startServer()).anyone, member.email)).toMatchObject({ status: 429 });
  });

  /** A caller that keeps the cookie from one call, as a browser or a phone does. */
  async function deviceAfter({ url }, { path }, body, headers = {}) {
    const answer = await fetch(url + path, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    return callerAt(url, undefined, { cookie: answer.headers.get('set-cookie').split(';')[0] });
  }
  const deviceOf = (server, { email }, headers) =>
    deviceAfter(server, accountRoutes.signIn, { email, password: PASSWORD }, headers);

  test('never shuts out a device that has signed in before, even at the arena', async ({
    server,
    admin,
    league,
  }) => {
    const { email } = league.admin;
    const own = await deviceOf(server, league.admin);
    const lent = await deviceOf(server, league.member, own.headers);
    const stillSignedIn = await deviceAfter(server, accountRoutes.refresh, {
      refreshToken: admin.refreshToken,
    });
    const anothers = await deviceOf(server, league.member);

    expect(statusCounts(await guess(anothers, email, 11))).toEqual({ 401: 10, 429: 1 });
    await together(2, (index) => guess(from(server, index), email, 10));
    expect(await signIn(from(server, 100), email)).toMatchObject({ status: 429 });
    for (const device of [own, lent, stillSignedIn])
      expect(await signIn(device, email)).toMatchObject({ status: 200 });
  });

  test('gives a known device ten guesses, and all of them twenty', async ({ server, league: { member } }) => {
    const devices = await together(3, () => deviceOf(server, member));
    expect(statusCounts(await guess(devices[0], member.email, 12))).toEqual({ 401: 10, 429: 2 });
    const answers = await together(2, (index) => guess(devices[1 + index], member.email, 10));
    expect(statusCounts(answers.flat())).toEqual({ 401: 10, 429: 10 });
  });
});
