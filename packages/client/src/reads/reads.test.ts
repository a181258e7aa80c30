import { clubRoutes } from '@floodlit/league/clubs';
import { dueRoutes } from '@floodlit/league/due';
import { eventRoutes } from '@floodlit/league/events';
import { Match, matchRoutes } from '@floodlit/league/matches';
import { inboxRoutes } from '@floodlit/league/team';
import { noop, QueryObserver } from '@tanstack/query-core';
import { describe, expect, test } from 'vitest';
import { MATCH, refusal } from '../__mocks__';
import { pass } from '../live/__mocks__/startFeed';
import { change, START, startReads, toMinute } from './__mocks__/startReads';

const MINUTE = 60_000;
const minute = (count) => toMinute(START) + count * MINUTE;

const fetchOnce = (reads, ...routes) =>
  Promise.all(routes.map((route) => reads.queryClient.query({ ...reads.options(route), staleTime: 0 })));

describe('last synced', () => {
  test.each([false, true])('stops at a change that was not fetched (message lost: %s)', async (isLost) => {
    const { server, feed, reads, disk } = await startReads();
    await fetchOnce(reads, eventRoutes.list, clubRoutes.list);
    await pass(3 * MINUTE);
    change(server, 'events', { isLost });
    await pass(10 * MINUTE);
    feed.stop();

    const restarted = await startReads(disk, minute(60));
    expect(restarted.lastSynced(clubRoutes.list)).toBe(minute(13));
    expect(restarted.lastSynced(eventRoutes.list)).toBe(minute(3));
    expect(restarted.reads.lastSynced([['/clubs'], ['/events'], ['/table']])).toBe(minute(3));
    await pass(5 * MINUTE);
    expect(restarted.lastSynced(clubRoutes.list), 'pongs say nothing of the gap').toBe(minute(13));
  });

  test('stays put for an answer that a change overtook', async () => {
    const { server, reads, lastSynced } = await startReads();
    await fetchOnce(reads, eventRoutes.list);
    const release = server.hold('/events');
    void fetchOnce(reads, eventRoutes.list).catch(noop);
    await pass(1_000);
    change(server, 'events');
    release();
    await pass(3 * MINUTE);
    expect(lastSynced(eventRoutes.list)).toBe(minute(0));
  });

  test('waits for a goal that was missed', async () => {
    const { server, reads, lastSynced } = await startReads();
    const times = () => [lastSynced(matchRoutes.matchday), lastSynced(matchRoutes.one, { params: MATCH })];
    await fetchOnce(reads, matchRoutes.matchday);
    await pass(MINUTE);
    server.scripted.set(`/matches/${MATCH.id}`, refusal(503, 'unavailable'));
    server.goal();
    await pass(2 * MINUTE);
    expect(times()).toEqual([minute(1), minute(1)]);
    server.scripted.clear();
    await pass(MINUTE);
    expect(times()).toEqual([minute(4), minute(4)]);
  });

  test('is not moved by an edit on the phone', async () => {
    const { reads, lastSynced } = await startReads(
      new Map([['/events', { savedAt: minute(-90), data: { events: [] } }]]),
    );
    new QueryObserver(reads.queryClient, reads.options(eventRoutes.list));
    reads.queryClient.setQueryData(['/events'], { events: [], edited: true });
    expect(lastSynced(eventRoutes.list)).toBe(minute(-90));
  });

  test("is a row's own for one from 0.1.0, or one that a full disk failed to replace", async () => {
    const old = { savedAt: minute(-90), data: { events: [] } };
    const sync = { savedAt: minute(-1), data: { key: 'sync', lastSyncedAt: '2026-10-22T17:59:00.000Z' } };
    const { feed, reads, disk, lastSynced } = await startReads(
      new Map(Object.entries({ '/events': old, sync })),
    );
    expect(reads.held(eventRoutes.list)).toEqual(old.data);
    expect(lastSynced(eventRoutes.list)).toBe(minute(-90));

    await fetchOnce(reads, eventRoutes.list);
    feed.stop();
    const restarted = await startReads(disk.set('/events', old));
    expect(restarted.lastSynced(eventRoutes.list)).toBe(minute(-90));
  });

  test("is the server's time, though the clock was measured after the answer", async () => {
    const { server, reads, lastSynced } = await startReads();
    server.clockAheadMs = -720 * MINUTE;
    await fetchOnce(reads, eventRoutes.list);
    change(server, 'events');
    await pass(3 * MINUTE);
    expect(lastSynced(eventRoutes.list)).toBe(minute(-720));
  });
});

test("only listed routes reach the disk, and a captain's go with the role", async () => {
  const { server, reads, disk } = await startReads();
  server.answer({ '/admin/notes': { notes: [] }, '/team/due': { due: null } });
  disk.set(`/matches/${MATCH.id}/dugout`, { savedAt: START, data: {} });
  await fetchOnce(reads, inboxRoutes.notes, dueRoutes.now, eventRoutes.list);
  const screen = new QueryObserver(reads.queryClient, reads.options(dueRoutes.now));
  screen.subscribe(noop);
  expect([disk.has('/team/due'), disk.has('/admin/notes')]).toEqual([true, false]);

  server.network = 'down';
  reads.forgetCaptains();
  await pass(3_000);
  expect([...disk.keys()].sort()).toEqual(['/events', 'syncTimes']);
  expect(screen.getCurrentResult().data).toBeUndefined();
});

test('a link that is down says whether the server or the signal is to blame', async () => {
  const { server, feed } = await startReads();
  server.scripted.set('/matchday', [502, undefined]);
  server.expireAccessToken();
  server.socket.emit('close');
  await pass(2_000);
  expect(feed.trouble()).toBe('server_trouble');
  server.network = 'down';
  await pass(5_000);
  expect(feed.trouble()).toBe('no_connection');
});

test('an unknown enum value spoils only its row, in an answer, a message or a saved read', async () => {
  const { server, feed, reads, disk } = await startReads();
  const row = Match.parse(MATCH);
  const matches = [row, { ...row, status: 'abandoned' }];
  disk.set('/matches', { savedAt: START, data: { matches } });
  expect(reads.held(matchRoutes.list)).toEqual({ matches: [row] });

  server.answer({ '/matches': { matches } });
  expect(await fetchOnce(reads, matchRoutes.list)).toEqual([{ matches: [row] }]);

  const { update, event } = server.goal();
  server.socket.deliver({ ...update, events: [{ ...event.event, type: 'blue' }, event.event] });
  expect(feed.matches.snapshot(MATCH.id)).toMatchObject({ homeGoals: 1, events: [event.event] });

  server.socket.deliver({ ...update, events: [{ ...event.event, type: 'red' }, event.event] });
  expect(feed.matches.snapshot(MATCH.id).events, 'as after an update').toHaveLength(2);
});
