import { logFailure } from '@floodlit/client/log';
import { useEffect } from 'react';

const logRefusal = logFailure('Keeping the screen awake', 'info');

/** Keeps the screen on. A browser allows it only over HTTPS, and may refuse on a low battery. */
export function useWakeLock(isWanted: boolean) {
  useEffect(() => {
    if (!isWanted || !('wakeLock' in navigator)) return;
    let lock: Promise<WakeLockSentinel | void> | undefined;
    // Hiding the page releases the lock.
    function request() {
      if (!document.hidden) lock = navigator.wakeLock.request().catch(logRefusal);
    }
    request();
    document.addEventListener('visibilitychange', request);
    return () => {
      document.removeEventListener('visibilitychange', request);
      lock?.then((held) => held?.release()).catch(logRefusal);
    };
  }, [isWanted]);
}
