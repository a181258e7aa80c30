import { Instant } from '@floodlit/league/api';
import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { api, feed, reads } from './client';
import { diskCache } from './diskCache';

const MINUTE_MS = 60_000;
const SYNC_KEY = 'sync';
const OFFSET_KEY = 'clockOffset';

const SyncMeta = z.object({ key: z.string(), lastSyncedAt: Instant });

const useSync = create<{ at: number | null }>(() => ({ at: null }));

/** The server's time in milliseconds, which a wrong clock on the phone doesn't affect. */
export const serverNow = feed.clock.now;

/** Changes when `serverNow` jumps, so that a timer set by it can be set again. */
export const useClockOffset = () => useSyncExternalStore(feed.clock.subscribe, feed.clock.offset);

/** Server time, to the minute, so that a pong redraws nothing. */
export const useLastSynced = () => useSync(({ at }) => at);

function onConnectionChange(listener: () => void) {
  const stops = [
    feed.on('status', listener),
    reads.queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
  ];
  return () => stops.forEach((stop) => stop());
}

/** True while what is on screen may be out of date. The phone's own network flag has no say. */
export const useIsOffline = () =>
  useSyncExternalStore(onConnectionChange, () => feed.status() === 'offline' || reads.isShowingOldData());

function noteSynced() {
  const at = Math.floor(serverNow() / MINUTE_MS) * MINUTE_MS;
  if (at === useSync.getState().at && diskCache.get(OFFSET_KEY) === feed.clock.offset()) return;
  useSync.setState({ at });
  diskCache.save({
    [SYNC_KEY]: { key: SYNC_KEY, lastSyncedAt: new Date(at).toISOString() },
    [OFFSET_KEY]: feed.clock.offset(),
  });
}

/** Takes the sync time and the clock's offset from the disk cache, as that now stands. */
export function recallSync() {
  const { data: meta } = SyncMeta.safeParse(diskCache.get(SYNC_KEY));
  useSync.setState({ at: meta ? Date.parse(meta.lastSyncedAt) : null });
  const offset = diskCache.get(OFFSET_KEY);
  if (typeof offset === 'number') feed.clock.setOffset(offset);
}

api.on('answer', noteSynced);
feed.on('pong', () => {
  if (!reads.isShowingOldData()) noteSynced();
});
