import type { Route } from '@floodlit/league/api';
import type { Query, QueryClient, QueryFilters } from '@tanstack/query-core';
import { isMadeStale, type LiveFeed } from '../live';
import { createAlarm } from '../live/alarm';
import { createNewsReader, isTeamless } from './news';
import { goalSpreadMs, promptSpreadMs, unhurriedSpreadMs } from './spreads';
import type { SyncTimes } from './syncTimes';

interface Cache {
  queryClient: QueryClient;
  syncTimes: SyncTimes;
  /** Fetches the reads that a screen shows, and marks the others to be fetched when one does. */
  refetch: (filters: QueryFilters) => Promise<void>;
}

const hasUnhurried = ({ unhurried }: Route) => unhurried !== undefined;

const promptTopicsOf = ({ follows, unhurried }: Route) =>
  follows?.filter((topic) => !unhurried?.includes(topic));

/** Outdated reads that share one random wait. One that is fetched meanwhile, as when its screen is shown, leaves. */
function createWait(feed: LiveFeed, { queryClient, refetch }: Cache) {
  const waiting = new Set<Query>();
  const refetchNow = (queries: Query[]) => void refetch({ predicate: (query) => queries.includes(query) });
  const alarm = createAlarm(() => {
    refetchNow([...waiting]);
    waiting.clear();
  });

  queryClient.getQueryCache().subscribe((change) => {
    if (change.type === 'updated' && change.action.type === 'fetch' && !change.action.meta?.fetchMore)
      waiting.delete(change.query as Query);
  });
  feed.on('status', (status) => status === 'stopped' && alarm.cancel());

  return function refetchWithin(spreadMs: number, queries: Query[]) {
    for (const query of queries) query.invalidate();
    const wanted = queries.filter((query) => query.isActive() || query.state.fetchStatus !== 'idle');
    if (wanted.length === 0) return;
    if (spreadMs === 0) return refetchNow(wanted);
    for (const query of wanted) waiting.add(query);
    alarm.set(Math.random() * spreadMs);
  };
}

/**
 * Brings up to date the reads that each change outdates: from its news where that is enough, else by fetching them
 * after a random wait. Returns the way to have the unhurried reads fetched.
 */
export function refetchWhenStale(feed: LiveFeed, cache: Cache) {
  const { queryClient, syncTimes } = cache;
  const applyNews = createNewsReader(feed, queryClient, syncTimes.isCurrent);
  const [promptly, unhurriedly] = [createWait(feed, cache), createWait(feed, cache)];
  /** By id, for the matches that have been in play. */
  const lastEvents = new Map<string, string>();
  let leagueCrowd = 0;

  const held = (isWanted: (route: Route) => boolean) =>
    queryClient
      .getQueryCache()
      .getAll()
      .filter(({ meta }) => meta && isWanted(meta.route));

  /** `leftToFetch` takes the held reads of the outdated routes, and may find that some are still right. */
  function outdate(isOutdated: (route: Route) => boolean, leftToFetch: (queries: Query[]) => Query[]) {
    const following = held(isOutdated);
    const outdated = leftToFetch(following);
    const spared = following.filter((query) => !outdated.includes(query)).map(({ queryKey }) => queryKey);
    syncTimes.doubt(isOutdated, spared);
    return outdated;
  }

  function refetchSpread(outdated: Query[], spreadMs: number, isUnhurried: (route: Route) => boolean) {
    const slow = outdated.filter(({ meta }) => meta && isUnhurried(meta.route));
    const quick = outdated.filter((query) => !slow.includes(query));
    unhurriedly(unhurriedSpreadMs(leagueCrowd), slow);
    promptly(spreadMs, quick);
  }

  feed.on('stale', (stale, { news, crowd = 0 } = {}) => {
    leagueCrowd = Math.max(leagueCrowd, crowd);
    const outdated = outdate(
      (route) => isMadeStale(route, stale),
      (queries) => (news ? applyNews(news, queries) : queries),
    );
    refetchSpread(
      outdated,
      promptSpreadMs(crowd),
      (route) => !isMadeStale({ follows: promptTopicsOf(route) }, stale),
    );
  });

  // A goal makes no topic stale, but every app follows the matches in play.
  feed.matches.subscribe((ids) => {
    const inPlay = feed.matches.inPlay().filter(({ id }) => ids.includes(id));
    if (inPlay.length === 0 || feed.status() === 'stopped') return;
    let haveEventsChanged = false;
    for (const { id } of inPlay) {
      const events = JSON.stringify(feed.matches.snapshot(id)?.events ?? []);
      haveEventsChanged ||= events !== (lastEvents.get(id) ?? '[]');
      lastEvents.set(id, events);
    }
    const outdated = outdate(
      ({ followsPlay }) => followsPlay === 'all' || (followsPlay === 'events' && haveEventsChanged),
      (queries) => queries.filter((query) => !isTeamless(query)),
    );
    // Phones that are catching up have been spread already, by their reconnects.
    if (feed.status() === 'offline') promptly(0, outdated);
    else refetchSpread(outdated, goalSpreadMs(leagueCrowd), hasUnhurried);
  });

  // No topic says whether these changed in the gap.
  feed.on('resumed', () =>
    promptly(
      0,
      held(({ follows }) => !follows),
    ),
  );

  return () => unhurriedly(unhurriedSpreadMs(leagueCrowd), held(hasUnhurried));
}
