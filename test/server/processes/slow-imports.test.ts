import { importRoutes } from '@floodlit/league/imports';
import { allowingIdle } from '@floodlit/server/platform/database/idling';
import { openPostgres } from '@floodlit/server/platform/database/postgres';
import { expect, onTestFinished } from 'vitest';
import { seededDatabase, startInstance, test } from './fixtures';

const previewing = (...lines) => ({ query: { preview: true }, body: Buffer.from(lines.join('\n')) });

test("goals go on while the package's worker reads a slow file", async () => {
  const { url, league } = await seededDatabase();
  const server = await startInstance(url);
  const desk = await server.kickOff(league.admin, league.matchA);
  const admin = await server.as(league.admin);
  const socket = await admin.watch(desk.id);

  const fixture = `9,22 Oct 2040,7:30 pm,A,${league.home.name},${league.away.name}`;
  expect(
    await admin.call(importRoutes.fixtures, previewing('week,date,time,arena,home,away', fixture)),
  ).toMatchObject({ counts: { added: 1 } });

  const misquoted = Array(100).fill('"a"b'.repeat(5_000));
  const preview = admin.call(
    importRoutes.members,
    previewing('name,email,gender,club,position', ...misquoted),
  );
  async function scoreTen() {
    for (let goals = 0; goals < 10; goals++) await desk.goal('home');
    await socket.ping();
    return socket.latest(desk.id);
  }
  expect(await Promise.race([preview, scoreTen()])).toMatchObject({ homeGoals: 10 });
  expect((await preview).problems).toMatchObject([
    { row: 2, cause: expect.stringContaining('quotation mark') },
  ]);
});

test('a transaction may idle for longer only while an import is planned', async () => {
  const store = await openPostgres((await seededDatabase()).url);
  onTestFinished(store.close);
  await store.db.transaction(async (db) => {
    const limit = async () =>
      Object.values((await db.execute('show idle_in_transaction_session_timeout')).rows[0]);
    expect(await allowingIdle(db, limit)).toEqual(['40s']);
    expect(await limit()).toEqual(['5s']);
  });
});
