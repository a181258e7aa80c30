import { LONGEST_RESUMED_GAP_MS } from '@floodlit/league/live';
import { lapsesAt, type Match } from '@floodlit/league/matches';
import { clamp } from 'es-toolkit';
import type { Context } from '../../context';
import { selectMatches, THIS_SEASON } from '../../records/matches/reading';

/** `setTimeout` fires at once if it is asked to wait for longer. */
const LONGEST_WAIT_MS = 2 ** 31 - 1;

/**
 * No write makes a match "Not played" or "Awaiting result", so the time itself has to expire the cached reads.
 * The function that this gives sets the timer for the first of a season's matches to become so.
 */
export function announceWhenOverdue({ app, db, changes, inBackground }: Context) {
  let timer: NodeJS.Timeout | undefined;
  let firesAt = Infinity;
  app.addHook('onClose', async () => clearTimeout(timer));

  function fire() {
    firesAt = Infinity;
    inBackground(() => changes.write(async ({ announce }) => announce('stale', { topics: ['fixtures'] })));
  }

  function watch(season: readonly Match[], since: number) {
    const next = season
      .map(lapsesAt)
      .reduce((first, at) => (at > since && at < first ? at : first), Infinity);
    if (next >= firesAt) return;
    clearTimeout(timer);
    firesAt = next;
    timer = setTimeout(fire, clamp(next - Date.now(), 0, LONGEST_WAIT_MS)).unref();
  }

  // Apps keep their reads through a short stop, in which a match may have become overdue.
  app.addHook('onReady', async () =>
    watch(await selectMatches(db, THIS_SEASON), Date.now() - LONGEST_RESUMED_GAP_MS),
  );
  return watch;
}
