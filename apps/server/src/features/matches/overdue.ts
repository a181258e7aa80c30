import { lapsesAt, type Match } from '@floodlit/league/matches';
import type { Context } from '../../context';

/** `setTimeout` fires at once if it is asked to wait for longer. */
const LONGEST_WAIT_MS = 2 ** 31 - 1;

/**
 * No write makes a match "Not played" or "Awaiting result", so the time itself has to expire the cached reads.
 * The function that this gives sets the timer for the first of a season's matches to become so.
 */
export function announceWhenOverdue({ app, changes, inBackground }: Context) {
  let timer: NodeJS.Timeout | undefined;
  let firesAt = Infinity;
  app.addHook('onClose', async () => clearTimeout(timer));

  function fire() {
    firesAt = Infinity;
    inBackground(() => changes.write(async ({ announce }) => announce('stale', { topics: ['fixtures'] })));
  }

  return (season: readonly Match[], now: number) => {
    const next = season.map(lapsesAt).reduce((first, at) => (at > now && at < first ? at : first), Infinity);
    if (next >= firesAt) return;
    clearTimeout(timer);
    firesAt = next;
    timer = setTimeout(fire, Math.min(next - now, LONGEST_WAIT_MS)).unref();
  };
}
