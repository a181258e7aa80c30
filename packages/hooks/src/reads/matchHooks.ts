import { withTimeline, type LiveFeed } from '@floodlit/client/live';
import { isWithdrawn } from '@floodlit/client/reads';
import { newest, type Match, type Snapshot } from '@floodlit/league/matches';
import { useEffect, useMemo } from 'react';
import { useStoreInView } from './inView';
import type { Read } from './readHooks';

/** `useNewest` hears of a change at once. The others hear of it through `subscribe`, which may tell them later. */
export function createMatchHooks(
  feed: LiveFeed,
  subscribe: (listener: () => void) => () => void = feed.matches.subscribe,
) {
  const book = feed.matches;

  /** `pick` must give the same value for as long as the book is the same. */
  const useBook = <Picked>(pick: (from: typeof book) => Picked) =>
    useStoreInView(subscribe, () => pick(book));

  /**
   * Follows the match that `read` asks for, unless its season is closed. `listed` is its newest copy of any
   * kind, often at hand before its events are.
   */
  function useFollowedMatch(id: string, read: Read<Snapshot>, isClosed = false) {
    const { error, refetch } = read;
    const row = useBook(() => book.row(id));
    const held = useBook(() => book.snapshot(id));
    // A name that is corrected in a closed season need not raise the match's rev.
    const snapshot = (isClosed ? read.data : undefined) ?? held;
    useEffect(() => (isClosed ? undefined : feed.watch(id)), [id, isClosed]);

    const listed: Match | undefined = isWithdrawn(error) ? undefined : row;
    const data = useMemo(() => listed && snapshot && withTimeline(listed, snapshot), [listed, snapshot]);
    return { data, listed, error, refetch };
  }

  /** A list's row, or a newer copy of that match if one has come by any other way. */
  const useNewest = (match: Match): Match =>
    useStoreInView(book.subscribe, () => newest(book.row(match.id), match));

  return { useBook, useFollowedMatch, useNewest };
}
