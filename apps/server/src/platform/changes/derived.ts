import type { Topic } from '@floodlit/league/api';
import { LRUCache } from 'lru-cache';
import type { Changes } from './changes';

interface Entry<Value> {
  version: number;
  value: Promise<Value>;
  /** The last value to have loaded, which until this one has is an outdated one. */
  loaded: Value | undefined;
}

/**
 * Keeps what `load` gives for each key for as long as `ownVersion()` stays the same. Failures aren't kept.
 * `load` is handed the outdated value, to reuse what still holds, unless the database may have been restored.
 */
export function keptByVersion<Value>(changes: Changes, max: number, ownVersion: () => number) {
  const kept = new LRUCache<string, Entry<Value>>({ max });
  let sweepingChanges = 0;
  changes.on('everything', () => sweepingChanges++);
  changes.onResumed(() => kept.clear());
  const version = () => ownVersion() + sweepingChanges;
  return (key: string, load: (outdated?: Value) => Promise<Value>) => {
    if (!changes.isHearing()) return load();
    const held = kept.get(key);
    if (held?.version === version()) return held.value;
    const entry = { version: version(), value: load(held?.loaded), loaded: held?.loaded };
    kept.set(key, entry);
    entry.value.then(
      (value) => (entry.loaded = value),
      () => kept.peek(key) === entry && kept.delete(key),
    );
    return entry.value;
  };
}

/**
 * `derive(topics)` makes a cache of values worked out from the database. They are worked out again after
 * any instance announces one of the topics, or this one calls `expire`, which tells no app.
 */
export function trackTopics(changes: Changes) {
  const counts = new Map<Topic, number>();
  const countOf = (topic: Topic) => counts.get(topic) ?? 0;
  const expire = (topic: Topic) => counts.set(topic, countOf(topic) + 1);
  changes.on('stale', ({ topics }) => topics.forEach(expire));
  const derive = <Value>(topics: readonly Topic[], max = 500) =>
    keptByVersion<Value>(changes, max, () => topics.reduce((sum, topic) => sum + countOf(topic), 0));
  return { derive, expire };
}

export type Derive = ReturnType<typeof trackTopics>['derive'];
