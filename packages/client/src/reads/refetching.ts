import type { Route } from '@floodlit/league/api';
import { isMadeStale, type LiveFeed } from '../live';
import { createAlarm } from '../live/alarm';
import { CHANGE_SPREAD_MS } from '../live/timings';

type Picker = (route: Route) => boolean;

interface HeldReads {
  holds: (isWanted: Picker) => boolean;
  refetch: (isWanted: Picker) => void;
}

/**
 * Refetches the reads that each change makes stale: at once, or for a route's `unhurried` topics after a random wait,
 * which further changes share. Returns the way to start that wait.
 */
export function refetchWhenStale(feed: LiveFeed, { holds, refetch }: HeldReads) {
  const alarm = createAlarm(() => refetch(({ unhurried }) => unhurried !== undefined));
  const refetchUnhurried = () => alarm.set(Math.random() * CHANGE_SPREAD_MS);

  function waitIfHeld(stale: readonly string[]) {
    if (holds(({ unhurried }) => isMadeStale({ follows: unhurried }, stale))) refetchUnhurried();
  }

  feed.on('stale', (stale) => {
    refetch(({ follows, unhurried }) =>
      isMadeStale({ follows: follows?.filter((topic) => !unhurried?.includes(topic)) }, stale),
    );
    if (stale !== 'all') waitIfHeld(stale);
  });
  // A goal makes no topic stale, but every app follows the matches in play.
  feed.matches.subscribe((ids) => {
    if (feed.matches.inPlay().some(({ id }) => ids.includes(id))) waitIfHeld(['fixtures']);
  });
  // No topic says whether these changed in the gap.
  feed.on('resumed', () => refetch(({ follows }) => !follows));
  feed.on('status', (status) => status === 'stopped' && alarm.cancel());
  return refetchUnhurried;
}
