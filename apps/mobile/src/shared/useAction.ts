import { logger } from '@floodlit/client/log';
import { useRef, useState } from 'react';

interface Progress {
  busy: boolean;
  done: boolean;
  /** Why the last run failed, in words fit to show. */
  failure?: string;
}

/** Follows an async action for a button. A second press while it runs does nothing. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const [progress, setProgress] = useState<Progress>({ busy: false, done: false });
  const running = useRef(false);

  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setProgress({ busy: true, done: false });
    try {
      await action(...args);
      setProgress({ busy: false, done: true });
    } catch (error) {
      logger.warn("A button's action failed", error);
      setProgress({
        busy: false,
        done: false,
        failure: error instanceof Error ? error.message : String(error),
      });
    } finally {
      running.current = false;
    }
  }

  return { ...progress, run };
}
