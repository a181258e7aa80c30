import type { ChangeKinds } from '../../platform/changes/changes';

const GATHER_MS = 1_000;

type Stale = ChangeKinds['stale'];
type EntryIds = (string | undefined)[];
type Tell = (change: Stale, entryIds: EntryIds) => void;

/** Wraps `tell`, so that a rush of RSVPs costs each socket one message a second for each event. The first goes at once. */
export function gatherCounts(tell: Tell): Tell {
  const held = new Map<string, { version: number; change: Stale; entryIds: EntryIds }>();
  let isGathering = false;

  function release() {
    for (const { change, entryIds } of held.values()) tell(change, entryIds);
    held.clear();
  }

  function releaseEachSecond() {
    isGathering = held.size > 0;
    release();
    if (isGathering) setTimeout(releaseEachSecond, GATHER_MS).unref();
  }

  return (change, entryIds) => {
    const { news, topics } = change;
    if (news?.about !== 'event') {
      // A count that is held must not arrive after the refetch of a later change.
      if (topics.includes('events')) release();
      return tell(change, entryIds);
    }
    const other = held.get(news.id);
    const later = other && other.version > news.version ? other : { version: news.version, change };
    held.set(news.id, { ...later, entryIds: [...(other?.entryIds ?? []), ...entryIds] });
    if (!isGathering) releaseEachSecond();
  };
}
