import type { Route } from '@floodlit/league/api';
import { LONGEST_RESUMED_GAP_MS, type Pong } from '@floodlit/league/live';

/** The topics whose reads should be fetched again, or after a gap, all reads. */
export type Staleness = readonly string[] | 'all';

export const isMadeStale = ({ follows = [] }: Pick<Route, 'follows'>, stale: Staleness) =>
  stale === 'all' || follows.some((topic) => stale.includes(topic));

/** How far an instance may lag behind another: the 10 s in which it notices a dead database link, and their clocks. */
const INSTANCE_LAG_MS = 15_000;

/** What is known since every read was last fetched. Times are the server's unless they say otherwise. */
interface Knowledge {
  fetchedAtByDevice: number;
  fetchedAt?: number;
  /** The reads have every change from before this. */
  completeUntil: number;
  /** By topic, the last `at` heard on this socket. */
  heard: Map<string, number>;
  /** The same from earlier sockets, whose server may have had another clock. */
  heardEarlier: Map<string, number>;
  lastPong?: { atByDevice: number; vouchesUntil: number };
}

/** Finds the `league.changed` messages that never arrived, from the times of change in a pong. */
export function createChangeLog(deviceNow: () => number) {
  const afresh = (): Knowledge => ({
    fetchedAtByDevice: deviceNow(),
    completeUntil: 0,
    heard: new Map(),
    heardEarlier: new Map(),
  });
  let known = afresh();

  const hasHeard = (topic: string, at: number) =>
    at <= (known.heard.get(topic) ?? 0) || at === known.heardEarlier.get(topic);

  function hear(topics: readonly string[], at = 0) {
    for (const topic of topics) known.heard.set(topic, Math.max(at, known.heard.get(topic) ?? 0));
  }

  return {
    hear,
    hasHeard,
    /** Every read is being fetched anew, so no earlier change matters. */
    restart() {
      known = afresh();
    },
    /** Carries on with a new socket, whose first pong will show what was missed. False if the gap is too long. */
    resume() {
      const { lastPong, heard, heardEarlier, completeUntil } = known;
      if (!lastPong || Math.abs(deviceNow() - lastPong.atByDevice) > LONGEST_RESUMED_GAP_MS) return false;
      known.completeUntil = Math.max(completeUntil, lastPong.vouchesUntil);
      known.heardEarlier = new Map([...heardEarlier, ...heard]);
      heard.clear();
      return true;
    },
    /** Whether a change was heard of, or came before the reads that are held. */
    knowsOf: (topic: string, at: number) => hasHeard(topic, at) || at < known.completeUntil,
    takeMissed({ serverTime, changedAt = {} }: Pong, pingedAt = deviceNow()) {
      // When the reads began, by the server's clock, is known only to within a round trip. A launch is busy
      // and its round trip long, so the first pong takes the late bound and leaves doubtful cases to the next.
      const bound = (readAt: number) => serverTime - (readAt - known.fetchedAtByDevice);
      const isFirst = known.fetchedAt === undefined;
      if (isFirst) known.completeUntil = bound(deviceNow());
      known.fetchedAt = Math.min(known.fetchedAt ?? Infinity, bound(isFirst ? pingedAt : deviceNow()));
      known.lastPong = { atByDevice: deviceNow(), vouchesUntil: isFirst ? 0 : serverTime - INSTANCE_LAG_MS };

      const since = Math.max(known.fetchedAt, known.completeUntil);
      const missed = Object.entries(changedAt).filter(([topic, at]) => at >= since && !hasHeard(topic, at));
      for (const [topic, at] of missed) hear([topic], at);
      return missed.map(([topic]) => topic);
    },
  };
}
