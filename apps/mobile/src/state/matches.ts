import { currentMatchday } from '@floodlit/client/live';
import { createMatchHooks, useShown } from '@floodlit/hooks/reads';
import { matchRoutes, newest, type Match, type Matchday, type MatchEvent } from '@floodlit/league/matches';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { feed, reads } from './client';
import { useRead, type Read } from './reads';
import { usePastSeasonWithId, useReadIn } from './seasons';

/** A new score has its frame to itself. The timeline, the scorers and the table are redrawn after it. */
const afterTheScore = (listener: () => void) =>
  feed.matches.subscribe(() => requestAnimationFrame(() => setTimeout(listener)));

const { useBook, useFollowedMatch, useNewest } = createMatchHooks(feed, afterTheScore);

export { useNewest };

/** Follows one match. `listed` is its newest copy of any kind, often at hand before its events are. */
export function useMatch(matchId: string) {
  const id = matchId.toLowerCase();
  const past = usePastSeasonWithId(useBook((book) => book.row(id)?.seasonId));
  const match = useFollowedMatch(
    id,
    useReadIn(past, matchRoutes.one, { params: { id } }),
    past !== undefined,
  );
  // A match that only the fixtures have brought is as old as they are.
  useShown(match.data ? undefined : reads.options(matchRoutes.list).queryKey);
  return match;
}

/** Gives the same object until something in it changes. */
function matchdayGetter(fetched: Matchday | undefined) {
  let last = fetched;
  return () => (last = fetched && replaceEqualDeep(last, currentMatchday(fetched, feed.matches)));
}

export function useMatchday(): Read<Matchday> {
  const read = useRead(matchRoutes.matchday);
  const getMatchday = useMemo(() => matchdayGetter(read.data), [read.data]);
  return { ...read, data: useBook(getMatchday) };
}

function listGetter(listed: Match[] | undefined) {
  let last: Match[] | undefined;
  return () => {
    const now = listed?.map((match) => newest(feed.matches.row(match.id), match));
    return (last = last?.every((match, index) => match === now?.[index]) ? last : now);
  };
}

/** `useNewest` for a whole list. */
export const useAllNewest = (listed: Match[] | undefined) =>
  useBook(useMemo(() => listGetter(listed), [listed]));

/** Hears each goal or card once, as it happens, and none when catching up. */
export function useMatchEvent(listener: (event: MatchEvent) => void) {
  const hear = useEffectEvent(listener);
  useEffect(() => feed.on('event', (event) => hear(event)), []);
}
