import { serverIsNewer } from '@floodlit/client/http';
import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { feed, reads } from './client';

/** The server's time in milliseconds, which a wrong clock on the phone doesn't affect. */
export const serverNow = feed.clock.now;

/** Changes when `serverNow` jumps, so that a timer set by it can be set again. */
export const useClockOffset = () => useSyncExternalStore(feed.clock.subscribe, feed.clock.offset);

function onConnectionChange(listener: () => void) {
  const stops = [
    feed.on('status', listener),
    feed.on('trouble', listener),
    reads.queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
  ];
  return () => stops.forEach((stop) => stop());
}

const trouble = () => feed.trouble() ?? reads.trouble();

/** Why what is on screen may be out of date, if it may. The phone's own network flag has no say. */
export const useTrouble = () => useSyncExternalStore(onConnectionChange, trouble);

export const useIsOffline = () => useSyncExternalStore(onConnectionChange, () => trouble() !== undefined);

export const useServerIsNewer = () => useSyncExternalStore(serverIsNewer.subscribe, serverIsNewer.get);
