import { useLayoutEffect, useSyncExternalStore } from 'react';
import { feed } from './client';

/** Keeps the socket open. A layout effect, because the feed must start before any page's first read. */
export function useLiveFeed(isWanted: boolean) {
  useLayoutEffect(() => {
    if (!isWanted) return;
    const listening = new AbortController();
    const wake = () => document.hidden || feed.wake();
    document.addEventListener('visibilitychange', wake, listening);
    addEventListener('online', wake, listening);
    feed.start();
    return () => {
      listening.abort();
      feed.stop();
    };
  }, [isWanted]);
}

const onStatus = (listener: () => void) => feed.on('status', listener);

export const useIsOffline = () => useSyncExternalStore(onStatus, () => feed.status() === 'offline');

function everySecond(listener: () => void) {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

/** A number or text that depends on the server's time. The caller redraws only when it changes. */
export const useAtServerTime = <Value extends string | number | null>(valueAt: (now: number) => Value) =>
  useSyncExternalStore(everySecond, () => valueAt(feed.clock.now()));
