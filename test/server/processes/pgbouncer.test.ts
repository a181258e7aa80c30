import { openPostgres } from '@floodlit/server/platform/database/postgres';
import { expect, onTestFinished } from 'vitest';
import { findPgBouncer, startPgBouncer } from '../../support/pgbouncer';
import { together } from '../support';
import { seededDatabase, startInstance, test } from './fixtures';

test('two instances run through PgBouncer in session mode', async ({ skip }) => {
  if (!findPgBouncer() && !process.env.CI) {
    console.warn('PgBouncer is not installed, so its test is skipped.');
    skip();
  }
  const { url, league } = await seededDatabase();
  const pooler = await startPgBouncer(url);
  onTestFinished(pooler.stop);
  const [first, second] = await together(2, () => startInstance(pooler.url));
  await first.healthBecomes(200);
  const desk = await first.kickOff(league.admin, league.matchA);
  const socket = await (await second.as(league.member)).watch(desk.id);
  await together(5, () => desk.goal('home'));
  await expect.poll(() => socket.latest(desk.id)).toMatchObject({ homeGoals: 5 });

  const store = await openPostgres(pooler.url);
  expect(await store.db.execute('show idle_in_transaction_session_timeout')).toMatchObject({
    rows: [{ idle_in_transaction_session_timeout: '5s' }],
  });
  await store.close();
});
