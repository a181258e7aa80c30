import Backoff from 'backo2';
import { createAlarm } from '../live/alarm';
import { TIMINGS } from '../live/timings';
import { logger } from '../log';

/**
 * Gives a function that runs `work`, one run at a time. Work that fails runs again after a growing wait, or
 * as soon as it is asked to. So `work` must do nothing when there is nothing left to do.
 */
export function retrying(work: () => Promise<void>) {
  const backoff = new Backoff({ min: TIMINGS.firstRetryMs, max: TIMINGS.longestRetryMs });
  const retry = createAlarm(() => void run());
  let isRunning = false;
  let isDue = false;

  async function run() {
    isDue = true;
    if (isRunning) return;
    isRunning = true;
    while (isDue) {
      isDue = false;
      retry.cancel();
      try {
        await work();
        backoff.reset();
      } catch (error) {
        if (backoff.attempts === 0) logger.info('Trying again later', error);
        // An answer that the failed work itself brought must not start it again at once.
        retry.set(isDue ? Math.min(backoff.duration(), TIMINGS.firstRetryMs) : backoff.duration());
        isDue = false;
      }
    }
    isRunning = false;
  }

  return run;
}
