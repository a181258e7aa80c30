import { createApi, memoryTokens } from '@floodlit/client/http';
import { createLiveFeed, currentMatchday, withTimeline } from '@floodlit/client/live';
import { createReads } from '@floodlit/client/reads';
import { Match, Matchday, matchRoutes, newest } from '@floodlit/league/matches';
import { noticeRoutes } from '@floodlit/league/notices';
import { noop, QueryObserver } from '@tanstack/query-core';

/** The real client, with Home and its bell, a week's fixtures and one Match screen open. */
export function openPhone(server, { week, matchId, clockErrorMs }) {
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
  const notices = observe(noticeRoutes.list);
  const fixtures = observe(matchRoutes.list, { query: { week } });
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
      '/notices': notices.getCurrentResult().data,
      [`/matches?week=${week}`]: {
        matches: fixtures
          .getCurrentResult()
          .data.matches.map((row) => Match.parse(newest(book.row(row.id), row))),
      },
      [`/matches/${match.id}`]: withTimeline(book.row(match.id), book.snapshot(match.id)),
    }),
  };
}
