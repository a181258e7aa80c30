import { accountRoutes } from '@floodlit/league/accounts';
import { MAX_SIGN_INS_FROM_A_NETWORK as LIMIT } from '@floodlit/server/features/accounts/signInTurns';
import { expect } from 'vitest';
import { holdLock, seededDatabase, startInstance, test as onPostgres } from '../processes/fixtures';
import { PASSWORD, statusCounts, test, together } from '../support';

const signIn = ({ anyone }, email) =>
  anyone.send(accountRoutes.signIn, { body: { email, password: PASSWORD } });

onPostgres("a flood's excess is refused unchecked, and the admin goes ahead of the rest", async () => {
  const { url, league } = await seededDatabase();
  const server = await startInstance(url);
  // The lock keeps every sign-in that is let in from finishing.
  const release = await holdLock(url, 'lock table passwords');
  const answers: { status: number }[] = [];
  // The server is stopped before it has hashed them all.
  void together(900, async (n) => answers.push(await signIn(server, `nobody${n}@example.com`))).catch(
    () => {},
  );
  await expect.poll(() => statusCounts(answers)).toEqual({ 429: 900 - LIMIT });

  await release();
  expect(await signIn(server, league.admin.email)).toMatchObject({ status: 200 });
  expect(statusCounts(answers)[401]).toBeLessThan(LIMIT / 4);
});

test('a whole arena signs in at once from one network', async ({ server, league, db }) => {
  const crowd = await league.addMembers(...Array(300).fill({ clubId: league.home.id }));
  let answers;
  let arrived = 0;
  server.app.server.on('request', () => arrived++);
  // The lock keeps any from finishing until all have arrived.
  await db.transaction(async (holder) => {
    await holder.execute('set local idle_in_transaction_session_timeout = 0');
    await holder.execute('lock table passwords');
    answers = together(300, (n) => signIn(server, crowd[n].email));
    await expect.poll(() => arrived).toBe(300);
  });
  expect(statusCounts(await answers)).toEqual({ 200: 300 });
});
