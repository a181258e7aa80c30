import { onTestFinished, vi } from 'vitest';
import { FakeServer } from '../../__mocks__';
import { createApi, memoryTokens } from '../../http';
import { createLiveFeed } from '../feed';

export const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);

/** Starts a feed on fake timers, and records what it reports. */
export async function startFeed(prepare?: (server: FakeServer) => void) {
  vi.useFakeTimers();
  const server = new FakeServer();
  const api = createApi({
    baseUrl: 'https://league.test',
    fetch: server.fetch,
    tokens: memoryTokens(server.tokens),
  });
  const feed = createLiveFeed({ api, openSocket: server.openSocket });
  const heard: Record<'status' | 'stale' | 'event', unknown[]> = { status: [], stale: [], event: [] };
  for (const name of ['status', 'stale', 'event'] as const)
    feed.on(name, (value: unknown) => heard[name].push(value));
  onTestFinished(() => {
    feed.stop();
    vi.useRealTimers().restoreAllMocks();
  });
  prepare?.(server);
  feed.start();
  await pass(0);
  return { server, api, feed, heard };
}
