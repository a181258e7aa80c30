import { mock } from 'node:test';

/** Runs `steps` with a way to skip to a later time in this process, and so on the stand-in's server. */
export async function withSkippedTime(
  onSkip: (now: number) => Promise<void>,
  steps: (skipTo: (time: number) => Promise<void>) => Promise<void>,
) {
  let origin = Date.now() - performance.now();
  const keepTime = () => mock.timers.setTime(Math.round(origin + performance.now()));
  mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const ticking = setInterval(keepTime, 5);
  try {
    await steps(async (time) => {
      origin += Math.max(0, time - Date.now());
      keepTime();
      await onSkip(Date.now());
    });
  } finally {
    clearInterval(ticking);
    mock.timers.reset();
  }
}
