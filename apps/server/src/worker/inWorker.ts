import { once } from 'es-toolkit';
import { Refusal } from '../platform/http/refusal';
import type { InputOf, ResultOf, TaskName } from './tasks';

const GIVE_UP_MS = 30_000;

// The thread starts on first use and ends when idle, which gives back the memory of the libraries that it loaded.
const openPool = once(async () => {
  const { Piscina } = await import('piscina');
  return new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 60_000,
    resourceLimits: { maxOldGenerationSizeMb: 512 },
  });
});

/** Runs one of `tasks.ts` on another thread, so that it can't hold up live scores however long it takes. */
export async function inWorker<Name extends TaskName>(name: Name, input: InputOf<Name>) {
  const pool = await openPool();
  const signal = AbortSignal.timeout(GIVE_UP_MS);
  try {
    return (await pool.run({ name, input }, { signal })) as ResultOf<Name>;
  } catch (error) {
    if (!signal.aborted) throw error;
    throw new Refusal(503, 'busy', 'This took too long. Try again in a moment, or with less at once.');
  }
}
