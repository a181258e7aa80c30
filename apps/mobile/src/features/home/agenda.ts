import { involves, kickoffOf, type Match, type Matchday } from '@floodlit/league/matches';
import { ROUND_MS } from '@floodlit/league/table';

const MOST_RESULTS = 8;
const MOST_FIXTURES = 4;

const isSinceRoundOf = (latest: Match, match: Match) =>
  Date.parse(kickoffOf(latest)) - Date.parse(kickoffOf(match)) < ROUND_MS;

/** What Home lists under the live matches. While any is on, the member's next fixture is the only one. */
export function agendaOf({ live: [inPlay], upcoming, recent }: Matchday, clubId: string | null) {
  const ownNext = upcoming.find((match) => involves(match, clubId));
  const next = inPlay ? ownNext : (ownNext ?? upcoming[0]);
  // A walkover may be awarded weeks before its date.
  const latest = inPlay ?? recent.find((match) => match.actualKickoff) ?? recent[0];
  return {
    next,
    results: recent.filter((match) => latest && isSinceRoundOf(latest, match)).slice(0, MOST_RESULTS),
    comingUp: inPlay && next ? [] : upcoming.filter((match) => match !== next).slice(0, MOST_FIXTURES),
  };
}
