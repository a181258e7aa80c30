import type { Route } from '@floodlit/league/api';
import type { ServerMessage } from '@floodlit/league/live';

export type Pong = Extract<ServerMessage, { type: 'pong' }>;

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
    hasHeard: (topic: string, at: number) => at <= (heardAt.get(topic) ?? 0),
    /** Whether a change came before the reads that are held. */
    wasFetched: (at: number) => at < (allFetched.serverTime ?? 0),
    takeMissed({ serverTime, changedAt = {} }: Pong, pingedAt = deviceNow()) {
      // When the reads began, by the server's clock, is known only to within a round trip. A launch is busy
      // and its round trip long, so the first pong takes the late bound and leaves doubtful cases to the next.
      const bound = (readAt: number) => serverTime - (readAt - allFetched.deviceTime);
      const since = allFetched.serverTime
        ? Math.min(allFetched.serverTime, bound(deviceNow()))
        : bound(pingedAt);
      allFetched.serverTime = since;
      const missed = Object.entries(changedAt).filter(
        ([topic, at]) => at >= since && at > (heardAt.get(topic) ?? 0),
      );
      for (const [topic, at] of missed) heardAt.set(topic, at);
      return missed.map(([topic]) => topic);
    },
  };
}
