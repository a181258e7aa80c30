import { involves, kickoffOf, type Match, type Matchday } from '@floodlit/league/matches';

const MOST_RESULTS = 8;
const MOST_FIXTURES = 4;
const MATCH_DAY_MS = 12 * 60 * 60_000;

const endedOnDayOf = (inPlay: Match, { fulltimeAt }: Match) =>
  fulltimeAt !== null && Date.parse(kickoffOf(inPlay)) - Date.parse(fulltimeAt) < MATCH_DAY_MS;

/** What Home lists under the live matches. While any is on, it keeps to that day and the member's club. */
export function agendaOf({ live: [inPlay], upcoming, recent }: Matchday, clubId: string | null) {
  const ownNext = upcoming.find((match) => involves(match, clubId));
  const next = inPlay ? ownNext : (ownNext ?? upcoming[0]);
  return {
    next,
    ownResult: recent.find((match) => involves(match, clubId)),
    results: recent.filter((match) => !inPlay || endedOnDayOf(inPlay, match)).slice(0, MOST_RESULTS),
    comingUp: inPlay && next ? [] : upcoming.filter((match) => match !== next).slice(0, MOST_FIXTURES),
  };
}
