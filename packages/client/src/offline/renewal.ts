import { isTransient, Refused } from '../http';
import { isMadeStale, type LiveFeed } from '../live';
import type { ReadOptions, Reads } from '../reads';
import { backgroundSpreadMs } from '../reads/spreads';

/** Launches don't coincide, so this only keeps the first reads out of each other's way. */
const FIRST_SPREAD_MS = 2_000;
const RETRY_SPREAD_MS = 60_000;

export interface Needs {
  reads: ReadOptions[];
  /** Matches to follow on the socket. */
  matchIds: string[];
}

/** Fetches each needed read that isn't known to be current, after a random wait. Returns the way to stop. */
export function keepRenewed(reads: Reads, feed: LiveFeed, needs: () => Needs) {
  /** Held until the fetch has ended. */
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const spreads = new Map<string, number>();
  /** Asking again is pointless until something changes. */
  const refused = new Map<string, ReadOptions>();
  let unwatches: (() => void)[] = [];
  let isStopped = false;
  let largestCrowd = 0;

  const pathOf = ({ queryKey }: ReadOptions) => String(queryKey);
  const isDue = (read: ReadOptions) => !reads.isCurrent(read.queryKey) && !refused.has(pathOf(read));
  // Captains are never a crowd, and may need their copy in a minute.
  const spreadOf = ({ meta }: ReadOptions) =>
    backgroundSpreadMs(meta.route.access === 'captain' ? 0 : largestCrowd);

  async function renew(path: string) {
    const read = needs().reads.find((needed) => pathOf(needed) === path);
    try {
      if (read && isDue(read)) await reads.queryClient.query({ ...read, staleTime: 0 });
    } catch (error) {
      if (isTransient(error)) spreads.set(path, RETRY_SPREAD_MS);
      else if (read && error instanceof Refused) refused.set(path, read);
    }
    timers.delete(path);
    // An answer can name more that is needed. Without a socket, only its return is a reason to retry.
    if (feed.status() === 'online' || (read && reads.isCurrent(read.queryKey))) plan();
  }

  function watch(matchIds: string[]) {
    const before = unwatches;
    unwatches = matchIds.map((id) => feed.watch(id));
    for (const unwatch of before) unwatch();
  }

  function plan({ isAfterChange = false } = {}) {
    if (isStopped) return;
    const needed = needs();
    watch(needed.matchIds);
    for (const read of needed.reads) {
      const path = pathOf(read);
      if (!isDue(read) || (isAfterChange && spreads.has(path))) spreads.set(path, spreadOf(read));
      if (isDue(read) && !timers.has(path)) {
        const waitMs = Math.random() * (spreads.get(path) ?? FIRST_SPREAD_MS);
        timers.set(
          path,
          setTimeout(() => void renew(path), waitMs),
        );
      }
    }
  }

  const stops = [
    feed.on('pong', plan),
    feed.on('stale', (stale, { crowd = 0 } = {}) => {
      largestCrowd = Math.max(largestCrowd, crowd);
      for (const [path, { meta }] of refused) if (isMadeStale(meta.route, stale)) refused.delete(path);
      plan({ isAfterChange: true });
    }),
  ];
  plan();

  return () => {
    isStopped = true;
    for (const stop of stops) stop();
    for (const timer of timers.values()) clearTimeout(timer);
    watch([]);
  };
}
