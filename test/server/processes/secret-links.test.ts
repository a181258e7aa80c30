import { calendarFeedRoutes } from '@floodlit/league/calendarFeed';
import { openPostgres } from '@floodlit/server/platform/database/postgres';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { fetchCalendar } from '../../support/calendar';
import { seededDatabase, startInstance, test } from './fixtures';

test("a calendar's address is in no log, whether it is served, refused, or fails in the database", async () => {
  const { url, league } = await seededDatabase();
  const server = await startInstance(url);
  const member = await server.as(league.member);
  const feed = await member.call(calendarFeedRoutes.turnOn);

  const store = await openPostgres(url);
  // PostgreSQL quotes the whole row when it reports a broken check.
  await store.db.execute(sql`alter table calendar_feeds add constraint fault check (sequence = 0)`);
  await expect(fetchCalendar(feed.url)).rejects.toThrow('500');
  await store.db.execute(sql`alter table calendar_feeds drop constraint fault`);
  await store.close();
  expect((await fetchCalendar(feed.url)).text).toContain(league.matchA.id);
  expect((await fetch(feed.url, { method: 'HEAD' })).status).toBe(200);
  expect((await fetch(feed.url, { method: 'PROPFIND' })).status).toBe(404);
  await expect(fetchCalendar(`${feed.url}%`)).rejects.toThrow('400');
  await member.call(calendarFeedRoutes.turnOff);
  await expect(fetchCalendar(feed.url)).rejects.toThrow('404');

  server.process.kill('SIGTERM');
  const { all: log } = await server.process;
  expect(log).toContain('violates check constraint');
  expect(log).not.toContain(feed.url.split('/').at(-2));
});
