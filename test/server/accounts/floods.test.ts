import { setTimeout as sleep } from 'node:timers/promises';
import { accountRoutes } from '@floodlit/league/accounts';
import { MAX_SIGN_INS_FROM_A_NETWORK as LIMIT } from '@floodlit/server/features/accounts/signInTurns';
import { hash, verify } from '@node-rs/argon2';
import { afterEach, expect, vi } from 'vitest';
import { PASSWORD, statusCounts, test, together } from '../support';

// Hundreds of real hashes would take many seconds, and could not be held back.
vi.mock('@node-rs/argon2', async (importOriginal) => {
  const real = await importOriginal();
  return { hash: vi.fn(real.hash), verify: vi.fn(real.verify) };
});
afterEach(() => void vi.resetAllMocks());

const signIn = ({ anyone }, email) =>
  anyone.send(accountRoutes.signIn, { body: { email, password: PASSWORD } });

test("a flood's excess is refused unhashed, and the admin goes ahead of the rest", async ({
  server,
  league,
}) => {
  let release;
  vi.mocked(hash).mockReturnValue(new Promise((resolve) => (release = resolve)));
  const answers: { status: number }[] = [];
  const flood = together(900, async (n) => answers.push(await signIn(server, `nobody${n}@example.com`)));
  await expect.poll(() => statusCounts(answers)).toEqual({ 429: 900 - LIMIT });

  vi.mocked(hash).mockImplementation(() => sleep(50, 'a hash'));
  release('a hash');
  expect(await signIn(server, league.admin.email)).toMatchObject({ status: 200 });
  expect(statusCounts(answers)[401]).toBeLessThan(LIMIT / 4);

  vi.mocked(hash).mockResolvedValue('a hash');
  await flood;
  expect(Object.keys(statusCounts(answers))).toEqual(['401', '429']);
});

test('a whole arena signs in at once from one network', async ({ server, league }) => {
  const crowd = await league.addMembers(...Array(300).fill({ clubId: league.home.id }));
  vi.mocked(verify).mockImplementation(() => sleep(2, true));
  expect(statusCounts(await together(300, (n) => signIn(server, crowd[n].email)))).toEqual({ 200: 300 });
});
