import { eventRoutes } from '@floodlit/league/events';
import { matchRoutes } from '@floodlit/league/matches';
import { playerRoutes } from '@floodlit/league/players';
import { teamRoutes } from '@floodlit/league/team';
import { expect, test } from 'vitest';
import { idOf, MEMBER, refusal } from '../__mocks__';
import { pass } from '../live/__mocks__/startFeed';
import { change, startReads, toMinute } from '../reads/__mocks__/startReads';
import { keepOfflineCopy } from './offlineCopy';
import { keepRenewed } from './renewal';

const count = (server, path) => server.requests.filter((asked) => asked === path).length;

test('a change is fetched once, and only for the reads that follow it', async () => {
  const { server, feed, reads, lastSynced } = await startReads();
  const stop = keepOfflineCopy(reads, feed, MEMBER);
  await pass(2_000);
  expect(server.requests).toEqual(
    expect.arrayContaining(['/table', '/matches', '/events', '/leaderboards', `/clubs/${MEMBER.clubId}`]),
  );
  expect(server.requests).not.toContain(teamRoutes.duties.path);

  server.requests.length = 0;
  await pass(600_000);
  for (let times = 0; times < 5; times++) change(server, 'events');
  await pass(120_000);
  expect(server.requests).toEqual(['/events']);
  expect(lastSynced(eventRoutes.list)).toBe(toMinute(Date.now()));

  stop();
  change(server, 'events');
  await pass(120_000);
  expect(server.requests).toHaveLength(1);
});

test('renewals are spread over 15 s', async () => {
  const { server, feed, reads } = await startReads();
  const weeks = Array.from({ length: 90 }, (_, week) => reads.options(matchRoutes.list, { query: { week } }));
  keepRenewed(reads, feed, () => ({ reads: weeks, matchIds: [] }));
  await pass(2_000);
  change(server, 'fixtures');
  server.requests.length = 0;
  const eachThird = [];
  for (let third = 0; third < 3; third++) {
    await pass(5_000);
    eachThird.push(server.requests.splice(0).length);
  }
  expect(eachThird.reduce((sum, asked) => sum + asked)).toBe(90);
  expect(Math.min(...eachThird)).toBeGreaterThan(5);
});

test('a server in trouble is asked again slowly, and shows no banner for a closed screen', async () => {
  const { server, feed, reads } = await startReads();
  server.scripted.set('/events', refusal(503, 'unavailable'));
  keepOfflineCopy(reads, feed, MEMBER);
  await pass(600_000);
  expect(count(server, '/events')).toBeLessThan(100);
  expect(count(server, playerRoutes.leaderboards.path), 'a 404 is final').toBe(1);
  expect(reads.trouble()).toBeUndefined();

  server.answer({ '/events': { events: [] } });
  await pass(62_000);
  expect(reads.held(eventRoutes.list)).toEqual({ events: [] });
});

test('a needed match is followed on the socket', async () => {
  const { server, feed, reads } = await startReads();
  const next = server.edit({ id: idOf(2), status: 'scheduled' });
  keepRenewed(reads, feed, () => ({ reads: [], matchIds: [next.id] }));
  await pass(1_000);
  expect(feed.matches.snapshot(next.id)).toEqual(next);
});
