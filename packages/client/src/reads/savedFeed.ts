import type { LiveFeed } from '../live';
import { MATCH_PREFIX, type DiskCache } from './diskCache';

const OFFSET_KEY = 'clockOffset';

/** Saves the feed's matches and its clock's offset as they change. The function returned reads them back. */
export function saveFeed(feed: LiveFeed, cache: Pick<DiskCache, 'get' | 'all' | 'save'>) {
  let isRecalling = false;

  /** A match that only lists have brought is on the disk already, in their answers. */
  function copiesOf(id: string) {
    const row = feed.matches.row(id);
    const snapshot = feed.matches.snapshot(id);
    return !snapshot || row?.rev === snapshot.rev ? snapshot : { row, snapshot };
  }

  feed.matches.subscribe((ids) => {
    if (isRecalling) return;
    const rows = ids.map((id) => [MATCH_PREFIX + id, copiesOf(id)] as const);
    cache.save(Object.fromEntries(rows.filter(([key, copies]) => copies ?? cache.get(key))));
  });

  // The saved programme isn't rewritten for one row.
  feed.on('stale', (_stale, { news } = {}) => {
    if (news?.about === 'match' && news.row && !copiesOf(news.id))
      cache.save({ [MATCH_PREFIX + news.id]: feed.matches.row(news.id) });
  });

  feed.on('pong', () => {
    const offset = feed.clock.offset();
    if (cache.get(OFFSET_KEY) !== offset) cache.save({ [OFFSET_KEY]: offset });
  });

  return function recall() {
    isRecalling = true;
    feed.matches.recall(cache.all());
    isRecalling = false;
    const offset = cache.get(OFFSET_KEY);
    if (typeof offset === 'number') feed.clock.setOffset(offset);
  };
}
