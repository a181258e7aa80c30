import {
  involves,
  isAwaitingResult,
  isLive,
  isNotPlayed,
  matchRoutes,
  pickMatchday,
  resultDateOf,
  type Match,
  type Matchday,
} from '@floodlit/league/matches';
import { ROUND_MS } from '@floodlit/league/table';
import { useMemo } from 'react';
import { useOverdueTime } from '@/shared/football';
import { heldRead, serverNow } from '@/state';

const MOST_RESULTS = 8;
const MOST_FIXTURES = 4;

const isSinceRoundOf = (latest: Match, match: Match) =>
  Date.parse(resultDateOf(latest)) - Date.parse(resultDateOf(match)) < ROUND_MS;

/** The matchday has one fixture for each club. If that goes unplayed offline, the saved programme has the next. */
const stillComing = (upcoming: Match[], now: number) =>
  upcoming.some((match) => isNotPlayed(match, now))
    ? pickMatchday(heldRead(matchRoutes.list)?.matches ?? upcoming, serverNow()).upcoming
    : upcoming;

/** What Home lists. While any match is live, the member's next fixture is the only one. */
export function useAgenda(matchday: Matchday, clubId: string | null) {
  const now = useOverdueTime(useMemo(() => [...matchday.live, ...matchday.upcoming], [matchday]));
  const { recent } = matchday;
  const live = matchday.live.filter((match) => isLive(match, now));
  const upcoming = stillComing(matchday.upcoming, now);
  const [inPlay] = live;
  const ownNext = upcoming.find((match) => involves(match, clubId));
  const next = inPlay ? ownNext : (ownNext ?? upcoming[0]);
  // A walkover awarded between two rounds doesn't push the last one off.
  const latest = inPlay ?? recent.find((match) => match.actualKickoff) ?? recent[0];
  const lastResult = inPlay ? undefined : recent.find((match) => involves(match, clubId));
  return {
    live,
    next,
    lastResult,
    results: [
      ...matchday.live.filter((match) => isAwaitingResult(match, now)),
      ...recent
        .filter((match) => match !== lastResult && latest && isSinceRoundOf(latest, match))
        .slice(0, MOST_RESULTS),
    ],
    comingUp: inPlay && next ? [] : upcoming.filter((match) => match !== next).slice(0, MOST_FIXTURES),
  };
}
