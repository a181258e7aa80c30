import { accountRoutes } from '@floodlit/league/accounts';
import { expect, inject } from 'vitest';
import { createDatabase, runSql } from '../../support/postgres';
import { ENVIRONMENT } from '../support/environment';
import { runServer, seededDatabase, startInstance, test } from './fixtures';

const appoint = (DATABASE_URL: string, ...args: string[]) =>
  runServer({ ...ENVIRONMENT, DATABASE_URL }, ['admin', ...args]);

test('`floodlit admin` gives an empty database one admin with no password, and refuses a bad address', async () => {
  const url = await createDatabase(inject('clusterUrl'));
  const [created, refused] = await Promise.all([
    appoint(url, ' Sam@League.test', '--name', 'Sam Reed'),
    appoint(url, 'sam'),
  ]);
  expect(created).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('sam@league.test') });
  expect(refused).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/^[^\n]*e-mail[^\n]*$/i) });
  const { rows } = await runSql(
    url,
    'select email, name, is_admin, status, hash from members left join passwords on member_id = id',
  );
  expect(rows).toEqual([
    { email: 'sam@league.test', name: 'Sam Reed', is_admin: true, status: 'approved', hash: null },
  ]);
});

test('it promotes a member who has the address, and a running server hears of it', async () => {
  const { url, league } = await seededDatabase();
  const caller = await (await startInstance(url)).as(league.pending);
  const { member } = await caller.call(accountRoutes.me);
  await appoint(url, member.email);
  await expect
    .poll(() => caller.call(accountRoutes.me))
    .toMatchObject({
      member: { ...member, role: 'admin', grants: { admin: true, scorer: false }, status: 'approved' },
    });
});
