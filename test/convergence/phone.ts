import { createApi, memoryTokens } from '@floodlit/client/http';
import { createLiveFeed, currentMatchday, withTimeline } from '@floodlit/client/live';
import { createReads } from '@floodlit/client/reads';
import { centreRoutes } from '@floodlit/league/centre';
import { clubRoutes } from '@floodlit/league/clubs';
import { eventRoutes } from '@floodlit/league/events';
import { Match, Matchday, matchRoutes, newest } from '@floodlit/league/matches';
import { noticeRoutes } from '@floodlit/league/notices';
import { tableRoutes } from '@floodlit/league/table';
import { noop, QueryObserver } from '@tanstack/query-core';

/** The real client, with Home and its bell, the fixtures, the table, Events and one Match screen open. */
export function openPhone(server, { week, matchIds, matchId, clockErrorMs }) {
  const api = createApi({ baseUrl: '', fetch: server.fetch, tokens: memoryTokens(server.tokens()) });
  const feed = createLiveFeed({ api, openSocket: server.openSocket, now: () => Date.now() + clockErrorMs });
  const reads = createReads(api, feed);
  const book = feed.matches;
  const shown = new Map();
  const wentBack = [];
  const announced = [];

  function observe(route, input?) {
    const observer = new QueryObserver(reads.queryClient, reads.options(route, input));
    observer.subscribe(noop);
    return observer;
  }

  const matchScreen = (id) => ({
    id,
    unwatch: feed.watch(id),
    read: observe(matchRoutes.one, { params: { id } }),
  });

  book.subscribe((ids) => {
    for (const row of ids.map(book.row)) {
      if (row.rev < shown.get(row.id)) wentBack.push(row);
      shown.set(row.id, row.rev);
    }
  });
  feed.on('event', ({ id }) => announced.push(id));
  feed.start();
  const home = observe(matchRoutes.matchday);
  const lists = [observe(matchRoutes.list), observe(matchRoutes.list, { query: { week } })];
  const others = [
    ...[noticeRoutes.list, tableRoutes.table, clubRoutes.list, eventRoutes.list].map((route) =>
      observe(route),
    ),
    observe(centreRoutes.report, { params: { id: matchIds[0] } }),
    observe(matchRoutes.lineups, { params: { id: matchIds[1] } }),
    observe(centreRoutes.preview, { params: { id: matchIds[2] } }),
  ];
  const byPath = (observers, viewOf = (data) => data) =>
    Object.fromEntries(
      observers.map((read) => [read.options.queryKey, viewOf(read.getCurrentResult().data)]),
    );
  let match = matchScreen(matchId);

  return {
    feed,
    wentBack,
    announced,
    openMatch(id) {
      match.unwatch();
      match.read.destroy();
      match = matchScreen(id);
    },
    /** What each screen shows at the time `now`, by the path that would fetch it. */
    screens: (now) => ({
      '/matchday': Matchday.parse(currentMatchday(home.getCurrentResult().data, book, now)),
      ...byPath(others),
      ...byPath(lists, ({ matches }) => ({
        matches: matches.map((row) => Match.parse(newest(book.row(row.id), row))),
      })),
      [`/matches/${match.id}`]: withTimeline(book.row(match.id), book.snapshot(match.id)),
    }),
  };
}
