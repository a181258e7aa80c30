import type { Route } from '@floodlit/league/api';
import { matchRoutes, MINUTE_MS } from '@floodlit/league/matches';
import { hashKey, type QueryKey } from '@tanstack/query-core';
import { pickBy } from 'es-toolkit/object/pickBy';
import { createNanoEvents } from 'nanoevents';
import { z } from 'zod';
import { pathOf } from '../http';
import type { LiveFeed, Pong } from '../live';
import type { SavedAnswers } from './savedAnswers';

const SYNC_KEY = 'syncTimes';

/** By key. `savedAt` names the copy that the time is true of, since a full disk may hold an earlier one. */
const SyncMeta = z.record(z.string(), z.object({ lastSyncedAt: z.number(), savedAt: z.number() }));

const toMinute = (time: number) => Math.floor(time / MINUTE_MS) * MINUTE_MS;

const keyOf = (queryKey: QueryKey) => (queryKey.length === 1 ? String(queryKey[0]) : hashKey(queryKey));

/**
 * For each read, the last time by the server's clock at which it is known to have been right: when it was
 * asked for, and then each pong, until a change to its topics or a gap in the feed.
 */
export function createSyncTimes(feed: LiveFeed, saved?: SavedAnswers) {
  const { clock } = feed;
  const events = createNanoEvents<{ change(): void }>();
  const times = new Map<string, { at: number; isByDevice?: boolean }>();
  const asked = new Map<string, { route: Route; deviceTime: number; isCurrent: boolean }>();
  /** The reads of which every change since they were asked for would have been heard, and none was. */
  const current = new Map<string, Route>();
  let pongsInARow = 0;
  let recalled: { row?: unknown; meta?: z.infer<typeof SyncMeta> } = {};

  function savedMeta() {
    const row = saved?.get(SYNC_KEY);
    if (row !== recalled.row) recalled = { row, meta: SyncMeta.safeParse(row).data };
    return recalled.meta ?? {};
  }

  function savedTime(key: string) {
    const savedAt = saved?.savedAt(key);
    if (savedAt === undefined) return undefined;
    const meta = savedMeta()[key];
    return meta?.savedAt === savedAt ? meta.lastSyncedAt : savedAt + clock.offset();
  }

  function timeOf(key: string, savedKey = key) {
    const time = times.get(key);
    return time ? time.at + (time.isByDevice ? clock.offset() : 0) : savedTime(savedKey);
  }

  /** Saves these reads' times, if one has reached another minute or belongs to another copy. */
  function publish(keys: Iterable<string>) {
    const held = savedMeta();
    let meta = held;
    for (const key of keys) {
      const [at, savedAt] = [timeOf(key), saved?.savedAt(key)];
      if (at === undefined || savedAt === undefined) continue;
      if (held[key]?.savedAt === savedAt && held[key].lastSyncedAt === toMinute(at)) continue;
      if (meta === held)
        meta = pickBy(held, (_, other) => saved?.savedAt(other) !== undefined) as typeof held;
      meta[key] = { lastSyncedAt: toMinute(at), savedAt };
    }
    if (meta !== held) {
      saved?.save({ [SYNC_KEY]: meta });
      recalled = { row: meta, meta };
    }
    events.emit('change');
  }

  function doubt(isOutdated: (route: Route) => boolean, spared: QueryKey[] = []) {
    const kept = spared.map(keyOf);
    for (const [key, route] of current) if (isOutdated(route) && !kept.includes(key)) current.delete(key);
    for (const ask of asked.values()) ask.isCurrent &&= !isOutdated(ask.route);
  }

  function confirmBy({ serverTime: at, revs }: Pong) {
    // The clock has just been measured, and the device's may be changed later.
    for (const [key, time] of times) {
      if (time.isByDevice) times.set(key, { at: Math.min(time.at + clock.offset(), at) });
    }
    let hasEveryScore = true;
    for (const [id, rev] of Object.entries(revs)) {
      if ((feed.matches.snapshot(id)?.rev ?? -1) < rev) hasEveryScore = false;
      else times.set(pathOf(matchRoutes.one, { params: { id } }), { at });
    }
    // The first pong after a gap can overlook a change, which the second then finds.
    if (++pongsInARow > 1) {
      for (const [key, { follows = [] }] of current) {
        if (follows.length > 0 && (hasEveryScore || !follows.includes('fixtures'))) times.set(key, { at });
      }
    }
    publish(times.keys());
  }

  feed.on('stale', (stale) => {
    if (stale === 'all') pongsInARow = 0;
  });
  feed.on('status', (status) => {
    if (status !== 'stopped') return;
    pongsInARow = 0;
    doubt(() => true);
  });
  feed.on('message', (message) => message.type === 'pong' && confirmBy(message));

  return {
    /** A change has outdated these routes' reads, but for those `spared`. Their times stop moving. */
    doubt,
    asking(queryKey: QueryKey, route: Route) {
      const deviceTime = clock.now() - clock.offset();
      asked.set(keyOf(queryKey), { route, deviceTime, isCurrent: feed.status() !== 'stopped' });
    },
    /** Call once the answer is saved. */
    answered(queryKey: QueryKey) {
      const key = keyOf(queryKey);
      const ask = asked.get(key);
      if (!ask) return;
      asked.delete(key);
      times.set(key, { at: ask.deviceTime, isByDevice: true });
      if (ask.isCurrent) current.set(key, ask.route);
      publish([key]);
    },
    /** Saves a read that was edited on this device, which makes the rest of it no newer. */
    edited(queryKey: QueryKey, save: () => void) {
      const at = timeOf(keyOf(queryKey));
      if (at !== undefined) times.set(keyOf(queryKey), { at });
      save();
      publish([keyOf(queryKey)]);
    },
    /** The read has left the memory, so its time lasts only as long as its row on the disk. */
    removed(queryKey: QueryKey) {
      const key = keyOf(queryKey);
      asked.delete(key);
      if (saved?.savedAt(key) === undefined) for (const held of [times, current]) held.delete(key);
    },
    forget(isForgotten: (key: string) => boolean) {
      for (const held of [times, current])
        for (const key of held.keys()) if (isForgotten(key)) held.delete(key);
    },
    isCurrent: (queryKey: QueryKey) => current.has(keyOf(queryKey)),
    /** The time of the oldest of these reads that is held, to the minute so that a pong redraws nothing. */
    lastSynced(queryKeys: readonly QueryKey[]) {
      const known = queryKeys.flatMap((queryKey) => timeOf(keyOf(queryKey), String(queryKey[0])) ?? []);
      return known.length > 0 ? toMinute(Math.min(...known)) : null;
    },
    subscribe: (listener: () => void) => events.on('change', listener),
  };
}

export type SyncTimes = ReturnType<typeof createSyncTimes>;
