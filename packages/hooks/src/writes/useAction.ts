import { logger } from '@floodlit/client/log';
import { failures } from '@floodlit/client/writes';
import { useEffect, useRef, useState } from 'react';

interface Progress {
  busy: boolean;
  done: boolean;
  /** Why the last run failed, in words fit to show. */
  failure?: string;
}

interface Action<Args extends unknown[]> extends Progress {
  run: (...args: Args) => Promise<void>;
  /** Forgets how the last run ended. */
  reset: () => void;
}

const IDLE: Progress = { busy: false, done: false };

/**
 * Follows an async action for a button. A second press while it runs does nothing. A write that fails
 * once its form has gone, or while it isn't `open`, is listed as refused, so that its author is still told.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
  { open = true }: { open?: boolean } = {},
): Action<Args> {
  const [progress, setProgress] = useState(IDLE);
  const isRunning = useRef(false);
  const isShown = useRef(open);
  useEffect(() => {
    isShown.current = open;
    return () => {
      isShown.current = false;
    };
  }, [open]);

  function fail(error: Error) {
    logger.warn("A button's action failed", error);
    const failed = { ...IDLE, failure: error.message };
    const write = failures.get(error);
    setProgress(failed);
    if (!isShown.current) write?.keep();
    void write?.madeGood.then(() => setProgress((shown) => (shown === failed ? IDLE : shown)));
  }

  async function run(...args: Args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setProgress({ busy: true, done: false });
    try {
      await action(...args);
      setProgress({ busy: false, done: true });
    } catch (error) {
      fail(error instanceof Error ? error : new Error(String(error)));
    } finally {
      isRunning.current = false;
    }
  }

  return { ...progress, run, reset: () => setProgress((shown) => (shown.busy ? shown : IDLE)) };
}
