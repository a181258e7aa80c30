import type { Route } from '@floodlit/league/api';

/** The topics whose reads should be fetched again, or after a gap, all reads. */
export type Staleness = readonly string[] | 'all';

export const isMadeStale = ({ follows = [] }: Pick<Route, 'follows'>, stale: Staleness) =>
  stale === 'all' || follows.some((topic) => stale.includes(topic));

/** Finds the `league.changed` messages that never arrived, from the times of change in a pong. */
export function createChangeLog(deviceNow: () => number) {
  const heardAt = new Map<string, number>();
  let allFetched: { deviceTime: number; serverTime?: number } = { deviceTime: deviceNow() };

  return {
    /** Every read is being fetched anew, so no earlier change matters. */
    restart() {
      heardAt.clear();
      allFetched = { deviceTime: deviceNow() };
    },
    hear(topics: readonly string[], at = 0) {
      for (const topic of topics) heardAt.set(topic, Math.max(at, heardAt.get(topic) ?? 0));
    },
    takeMissed(serverTime: number, changedAt: Record<string, number> = {}) {
      // Early by the pong's time in transit, which at worst costs one needless refetch.
      const since = (allFetched.serverTime ??= serverTime - (deviceNow() - allFetched.deviceTime));
      const missed = Object.entries(changedAt).filter(
        ([topic, at]) => at >= since && at > (heardAt.get(topic) ?? 0),
      );
      for (const [topic, at] of missed) heardAt.set(topic, at);
      return missed.map(([topic]) => topic);
    },
  };
}
