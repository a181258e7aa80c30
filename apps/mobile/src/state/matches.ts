import { currentMatchday, withTimeline } from '@floodlit/client/live';
import { isWithdrawn } from '@floodlit/client/reads';
import {
  matchRoutes,
  newest,
  type Match,
  type Matchday,
  type MatchEvent,
  type Snapshot,
} from '@floodlit/league/matches';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useSyncExternalStore } from 'react';
import { feed } from './client';
import { useRead, type Read } from './reads';

const book = feed.matches;

/** A list's row, or a newer copy of that match if one has come by any other way. */
export const useNewest = (match: Match): Match =>
  useSyncExternalStore(book.subscribe, () => newest(book.row(match.id), match));

/** Follows one match. `listed` is its newest copy of any kind, often at hand before its events are. */
export function useMatch(matchId: string): Read<Snapshot> & { listed: Match | undefined } {
  const id = matchId.toLowerCase();
  const { error, refetch } = useRead(matchRoutes.one, { params: { id } });
  const row = useSyncExternalStore(book.subscribe, () => book.row(id));
  const snapshot = useSyncExternalStore(book.subscribe, () => book.snapshot(id));
  useEffect(() => feed.watch(id), [id]);

  const listed = isWithdrawn(error) ? undefined : row;
  const data = useMemo(() => listed && snapshot && withTimeline(listed, snapshot), [listed, snapshot]);
  return { data, listed, error, refetch };
}

/** Gives the same object until something in it changes. */
function matchdayGetter(fetched: Matchday | undefined) {
  let last = fetched;
  return () => (last = fetched && replaceEqualDeep(last, currentMatchday(fetched, book)));
}

export function useMatchday(): Read<Matchday> {
  const read = useRead(matchRoutes.matchday);
  const getMatchday = useMemo(() => matchdayGetter(read.data), [read.data]);
  return { ...read, data: useSyncExternalStore(book.subscribe, getMatchday) };
}

/** Hears each goal or card once, as it happens, and none when catching up. */
export function useMatchEvent(listener: (event: MatchEvent) => void) {
  const hear = useEffectEvent(listener);
  useEffect(() => feed.on('event', (event) => hear(event)), []);
}
