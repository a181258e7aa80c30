import { accountRoutes } from '@floodlit/league/accounts';
import { clubRoutes } from '@floodlit/league/clubs';
import { matchRoutes } from '@floodlit/league/matches';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import logins from './logins.json';
import { fromRoot } from './paths';
import { signInAs } from './sign-in';
import { startStandIn } from './stand-in';

test('the --still command has a match just kicked off in each arena, and prints reset codes', async () => {
  const command = execa({
    cwd: fromRoot(''),
    reject: false,
  })`node --import tsx dev/commands/stand-in.ts --port 0 --still`;
  onTestFinished(() => command.kill());
  let printed = '';
  command.stdout.on('data', (text) => (printed += text));
  const firstPrinted = async (pattern) => {
    await expect.poll(() => printed, { timeout: 50_000 }).toMatch(pattern);
    return pattern.exec(printed)[1];
  };

  const api = await signInAs('member', await firstPrinted(/ready at (http:\/\/127\.0\.0\.1:\d+)\n/));
  const { live } = await api.call(matchRoutes.matchday);
  expect(live).toMatchObject(['A', 'B'].map((arena) => ({ arena, homeGoals: 0, awayGoals: 0, events: [] })));
  for (const { id } of live) {
    expect((await api.call(matchRoutes.lineups, { params: { id } })).lineups).toHaveLength(2);
  }

  const { email } = logins.member;
  await api.call(accountRoutes.requestCode, { body: { email } });
  const code = await firstPrinted(/code (\d{8})/);
  expect(await api.setPassword({ email, code, password: 'a new password' })).toMatchObject({ email });
});

test("an empty stand-in has only the admin's account, whose session outlives a restart", async () => {
  const standIn = await startStandIn({ mode: 'empty' });
  onTestFinished(standIn.close);
  const admin = await signInAs('admin', standIn.url);
  await standIn.restart();
  expect(await admin.call(clubRoutes.list)).toEqual({ clubs: [] });
  await expect(signInAs('member', standIn.url)).rejects.toMatchObject({ code: 'wrong_credentials' });
});
