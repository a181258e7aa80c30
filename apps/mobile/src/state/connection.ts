import { serverIsNewer } from '@floodlit/client/http';
import { useStoreInView } from '@floodlit/hooks/reads';
import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { feed, reads } from './client';

/** The server's time in milliseconds, which a wrong clock on the phone doesn't affect. */
export const serverNow = feed.clock.now;

/** Changes when `serverNow` jumps, so that a timer set by it can be set again. */
export const useClockOffset = () => useStoreInView(feed.clock.subscribe, feed.clock.offset);

function onConnectionChange(listener: () => void) {
  const notify = notifyManager.batchCalls(listener);
  const stops = [
    feed.on('status', listener),
    feed.on('trouble', listener),
    reads.queryClient.getQueryCache().subscribe(({ type, query }) => {
      // Each row that is drawn adds events about its observers, which matter only to a read that has failed.
      if (type === 'updated' || query.state.error) notify();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

const trouble = () => feed.trouble() ?? reads.trouble();

/** Why what is on screen may be out of date, if it may. The phone's own network flag has no say. */
export const useTrouble = () => useStoreInView(onConnectionChange, trouble);

export const useIsOffline = () => useStoreInView(onConnectionChange, () => trouble() !== undefined);

export const useServerIsNewer = () => useSyncExternalStore(serverIsNewer.subscribe, serverIsNewer.get);
