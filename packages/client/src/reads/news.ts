import type { Route, RouteAnswer } from '@floodlit/league/api';
import { clubRoutes } from '@floodlit/league/clubs';
import type { eventRoutes } from '@floodlit/league/events';
import type { fantasyRoutes } from '@floodlit/league/fantasy';
import type { News } from '@floodlit/league/live';
import {
  byResultDate,
  involves,
  isOver,
  matchRoutes,
  newest,
  pickMatchday,
  type Match,
  type Matchday,
} from '@floodlit/league/matches';
import { tableOf, type tableRoutes } from '@floodlit/league/table';
import type { Duties } from '@floodlit/league/team';
import { hashKey, type Query, type QueryClient, type QueryKey } from '@tanstack/query-core';
import { withTimeline, type LiveFeed } from '../live';

type Programme = RouteAnswer<typeof matchRoutes.list>;
type Table = RouteAnswer<typeof tableRoutes.table>;
type Events = RouteAnswer<typeof eventRoutes.list>;
type Summary = RouteAnswer<typeof fantasyRoutes.summary>;

// Paths are spelled out here, so that the launch doesn't load their routes.

/** Whether this is the fantasy summary of a member with no team, for whom no points can move. */
export const isTeamless = ({ meta, state }: Query) =>
  meta?.route.path === '/fantasy/summary' && (state.data as Summary | undefined)?.team === null;

const withRow = (matches: Match[], row: Match) =>
  matches.map((listed) => (listed.id === row.id ? newest(listed, row) : listed));

/** Gives a function that works a change's news into the reads that it outdates, and returns those left to fetch. */
export function createNewsReader(
  { matches: book, clock, status }: LiveFeed,
  queryClient: QueryClient,
  isCurrent: (key: QueryKey) => boolean,
) {
  /** By event id. */
  const countVersions = new Map<string, number>();

  /** News is only the last step, so it needs an answer that was right until then. */
  function upToDate({ state, queryKey }: Query) {
    return state.fetchStatus === 'idle' && !state.isInvalidated && isCurrent(queryKey)
      ? state.data
      : undefined;
  }

  function answerOf<R extends Route>({ path }: R) {
    const query = queryClient.getQueryCache().get(hashKey([path]));
    return query && (upToDate(query) as RouteAnswer<R> | undefined);
  }

  function seasonWith(row: Match) {
    const programme = answerOf(matchRoutes.list);
    return programme && withRow(programme.matches, row);
  }

  function matchdayAfter(held: Matchday, row: Match): Matchday | undefined {
    const result = held.recent.find(({ id }) => id === row.id);
    // A signature moves no match.
    if (result && isOver(row) && byResultDate(result, row) === 0)
      return { ...held, recent: withRow(held.recent, row) };
    const season = seasonWith(row);
    // Which matches are overdue depends on the time, and until a pong the phone's may be wrong.
    if (!season || status() !== 'online') return undefined;
    // Only the two clubs can have a new next match or last result.
    const listed = new Set(Object.values(held).flatMap((group) => group.map(({ id }) => id)));
    const { live, ...rest } = pickMatchday(
      season.filter((one) => listed.has(one.id) || involves(one, row.homeId) || involves(one, row.awayId)),
      clock.now(),
    );
    const snapshots = live.map((match) => {
      const snapshot = book.snapshot(match.id);
      // It has the rev of its events, so that it never outranks the whole snapshot that is on its way.
      return { ...withTimeline(newest(snapshot, match), snapshot), rev: snapshot?.rev ?? 0 };
    });
    return { live: snapshots, ...rest };
  }

  function tableAfter({ adjustments }: Table, row: Match): Table | undefined {
    const season = seasonWith(row);
    const clubs = answerOf(clubRoutes.list)?.clubs;
    return season && clubs && { rows: tableOf(clubs, season, adjustments), adjustments };
  }

  function sharesNoClub(row: Match, otherId: string) {
    const other = book.row(otherId);
    return other && !involves(row, other.homeId) && !involves(row, other.awayId);
  }

  /** What a read would answer now: `held` itself if the news leaves it alone, undefined if only the server can tell. */
  function answerAfter(news: News, query: Query, held: unknown) {
    const path = query.meta?.route.path;
    if (news.about === 'event') {
      if (path !== '/events') return undefined;
      const { id, going } = news;
      return {
        events: (held as Events).events.map((event) => (event.id === id ? { ...event, going } : event)),
      };
    }
    const { row } = news;
    const [, , ownId = ''] = String(query.queryKey).toLowerCase().split('/');
    switch (path) {
      case '/matches':
        return row && { matches: withRow((held as Programme).matches, row) };
      case '/matchday':
        return row && matchdayAfter(held as Matchday, row);
      // One that names a season may not be the current season's.
      case '/table':
        return row && String(query.queryKey) === path ? tableAfter(held as Table, row) : undefined;
      case '/matches/:id/report':
        return ownId === news.id ? undefined : held;
      // A kick-off can use up a ban, which changes its club's other lineups.
      case '/matches/:id/lineups':
        return (row ? sharesNoClub(row, ownId) : ownId !== news.id) ? held : undefined;
      case '/matches/:id/preview':
        return row && sharesNoClub(row, ownId) ? held : undefined;
      case '/team/due':
      case '/team/duties': {
        const { clubId } = held as Pick<Duties, 'clubId'>;
        return row && clubId && !involves(row, clubId) ? held : undefined;
      }
      default:
        // Until its match is over, a row may move a deadline.
        return isTeamless(query) && (!row || row.fulltimeAt) ? held : undefined;
    }
  }

  function apply(news: News, query: Query) {
    const { meta, state } = query;
    const held = upToDate(query);
    const data = held && answerAfter(news, query, held);
    if (!data) return false;
    if (data === held) return true;
    // This way skips the disk, where the programme is large and the row is saved on its own.
    if (meta?.route.path === matchRoutes.list.path) query.setState({ data });
    else query.setData(data, { updatedAt: state.dataUpdatedAt, manual: true });
    return true;
  }

  return function applyNews(news: News, outdated: Query[]) {
    if (news.about === 'event') {
      // Two instances' counts can cross on their way.
      if (news.version < (countVersions.get(news.id) ?? 0)) return outdated;
      countVersions.set(news.id, news.version);
    }
    return outdated.filter((query) => !apply(news, query));
  };
}

/** A saved programme, with the rows that have been saved since. */
export const withNewestRows = ({ matches }: Programme, book: LiveFeed['matches']): Programme => ({
  matches: matches.map((listed) => newest(listed, book.row(listed.id) ?? listed)),
});
