import { accountRoutes } from '@floodlit/league/accounts';
import { BEARER_PROTOCOL } from '@floodlit/league/live';
import { expect, inject } from 'vitest';
import { runSql } from '../../support/postgres';
import { openSocket, PASSWORD } from '../support';
import { ENVIRONMENT } from '../support/environment';
import { runServer, seededDatabase, startInstance, test } from './fixtures';

test('bad settings stop the start, each named without its value', async () => {
  const { exitCode, all } = await runServer({ ...ENVIRONMENT, TOKEN_SECRET: 'hunter2', SMTP_URL: undefined });
  expect(exitCode).toBe(1);
  expect(all).toMatch(/^TOKEN_SECRET is not valid\..*\nSMTP_URL is missing\..*$/);
  expect(all).not.toContain('hunter2');
});

test("so does a database that won't have the server, without its password", async () => {
  const DATABASE_URL = Object.assign(new URL(inject('clusterUrl')), { password: 'hunter2' }).href;
  const { exitCode, all } = await runServer({ ...ENVIRONMENT, DATABASE_URL });
  expect(exitCode).toBe(1);
  expect(all).toMatch(/DATABASE_URL: password authentication failed/);
  expect(all).not.toContain('hunter2');
});

test('the log tells of writes and failures, holds no secret, and ends with a clean stop', async ({
  mail,
}) => {
  const { url, league } = await seededDatabase();
  const server = await startInstance(url, { SMTP_URL: mail.url });
  const { email } = league.member;
  const { accessToken, refreshToken } = await server.as(league.member);
  await server.anyone.call(accountRoutes.refresh, { body: { refreshToken } });
  await server.anyone.refusal(accountRoutes.signIn, { body: `{"password": "${PASSWORD}"` });
  await openSocket(server.url, { protocols: [BEARER_PROTOCOL, accessToken] });
  await expect(openSocket(server.url, { search: `?token=${accessToken}` })).rejects.toThrow('401');
  await server.anyone.call(accountRoutes.requestCode, { body: { email } });
  const reset = { email, code: await mail.nextCode(email), password: 'a brand new password' };
  // Both Drizzle and PostgreSQL quote the values of a row that fails.
  await runSql(url, 'alter table passwords add constraint always_fails check (false) not valid');
  expect(await server.anyone.refusal(accountRoutes.setPassword, { body: reset })).toMatchObject({
    status: 500,
  });

  server.process.kill('SIGTERM');
  const { exitCode, all: log } = await server.process;
  expect(exitCode).toBe(0);
  expect(log).toContain('/auth/login');
  expect(log).toContain('always_fails');
  const secrets = [
    ...Object.values(reset),
    PASSWORD,
    accessToken,
    refreshToken,
    '$argon2',
    ENVIRONMENT.TOKEN_SECRET,
    new URL(url).password,
  ];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
