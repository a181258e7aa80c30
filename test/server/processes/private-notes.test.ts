import { openPostgres } from '@floodlit/server/platform/database/postgres';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { touchlineAt } from '../../support/touchline';
import { seededDatabase, startInstance, test } from './fixtures';

const NOTE = 'Torn ligament';

test("a note's text is in no log, whether it is saved, refused, or fails in the database", async () => {
  const { url, league } = await seededDatabase();
  const store = await openPostgres(url);
  // PostgreSQL quotes the whole row when it reports a broken check.
  await store.db.execute(sql`alter table availability add constraint fault check (state <> 'unsure')`);
  await store.close();

  const server = await startInstance(url);
  const { mark } = touchlineAt((await server.as(league.captain)).call, league.matchA.id);
  await mark([league.member], 'injured', NOTE);
  await expect(mark([league.member], 'injured', NOTE.repeat(50))).rejects.toThrow('400');
  await expect(mark([league.member], 'unsure', NOTE)).rejects.toThrow('500');

  server.process.kill('SIGTERM');
  const { all: log } = await server.process;
  expect(log).toContain('/matches/:id/availability');
  expect(log).toContain('violates check constraint');
  expect(log).not.toContain(NOTE);
});
