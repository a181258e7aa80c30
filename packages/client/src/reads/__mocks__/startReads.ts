import type { Route } from '@floodlit/league/api';
import { vi } from 'vitest';
import type { FakeServer } from '../../__mocks__';
import { pathOf, type RequestParts } from '../../http';
import { startFeed } from '../../live/__mocks__/startFeed';
import { createReads } from '..';

export const START = Date.parse('2026-10-22T18:00:10Z');

export const toMinute = (time: number) => time - (time % 60_000);

/** Changes a topic, and tells the phone unless the message `isLost`. */
export function change(server: FakeServer, topic: string, { isLost = false } = {}) {
  const at = (server.changedAt[topic] = Date.now() + server.clockAheadMs);
  if (!isLost) server.socket?.deliver({ type: 'league.changed', stale: [topic], at });
}

/** Launches a feed and its reads on fake timers, with a disk that a later launch can be given. */
export async function startReads(disk = new Map<string, { savedAt: number; data: unknown }>(), now = START) {
  vi.useFakeTimers().setSystemTime(now);
  const { server, api, feed } = await startFeed((fake) => fake.answer({ '/events': { events: [] } }));
  const saved = {
    all: () => [...disk.values()].map(({ data }) => data),
    get: (key: string) => disk.get(key)?.data,
    keys: () => [...disk.keys()],
    savedAt: (key: string) => disk.get(key)?.savedAt,
    save(rows: Record<string, unknown>) {
      for (const [key, data] of Object.entries(rows)) {
        if (data === undefined) disk.delete(key);
        else disk.set(key, { savedAt: Date.now(), data });
      }
    },
  };
  const reads = createReads(api, feed, saved);
  const lastSynced = (route: Route, input?: RequestParts) => reads.lastSynced([[pathOf(route, input)]]);
  return { server, feed, reads, disk, saved, lastSynced };
}
