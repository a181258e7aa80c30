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
import { usePastSeasonWithId, useReadIn } from './seasons';

const book = feed.matches;

/** A list's row, or a newer copy of that match if one has come by any other way. */
export const useNewest = (match: Match): Match =>
  useSyncExternalStore(book.subscribe, () => newest(book.row(match.id), match));

/** Follows one match. `listed` is its newest copy of any kind, often at hand before its events are. */
export function useMatch(matchId: string): Read<Snapshot> & { listed: Match | undefined } {
  const id = matchId.toLowerCase();
  const row = useSyncExternalStore(book.subscribe, () => book.row(id));
  const past = usePastSeasonWithId(row?.seasonId);
  const read = useReadIn(past, matchRoutes.one, { params: { id } });
  const { error, refetch } = read;
  const held = useSyncExternalStore(book.subscribe, () => book.snapshot(id));
  // A name that is corrected in a closed season need not raise the match's rev.
  const snapshot = (past && read.data) ?? held;
  useEffect(() => (past ? undefined : feed.watch(id)), [id, past]);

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
