import type { AnnouncementMessage, LeagueChanged, Pong, ServerMessage } from '@floodlit/league/live';
import type { MatchEvent } from '@floodlit/league/matches';
import { createNanoEvents } from 'nanoevents';
import type { Api } from '../http';
import { createAlarm } from './alarm';
import { createAnnouncer } from './announcer';
import { createChangeLog, type Staleness } from './changeLog';
import { createLink, type LinkStatus, type OpenSocket } from './link';
import { copiesInParsed, createMatchBook } from './matchBook';
import { createRepair } from './repair';
import { createServerClock } from './serverClock';
import { createSubscriptions } from './subscriptions';
import { TIMINGS, type Timings } from './timings';

interface FeedEvents {
  /** Any valid message, after the feed has acted on it. */
  message(message: ServerMessage): void;
  /** A goal or card that has just happened: once each, and never when catching up. */
  event(event: MatchEvent): void;
  /** In order, and once each. After a gap, the topic goes stale instead. */
  announcement(message: AnnouncementMessage): void;
  /** The server has just been heard to answer, which is the moment to retry anything that failed. */
  pong(): void;
  /** `news` comes only with the very next change to each of its topics, once, and with its row in `matches`. */
  stale(stale: Staleness, change?: Pick<LeagueChanged, 'news' | 'crowd'>): void;
  /** A socket has opened after a short gap. Only the topics that changed in it will go stale. */
  resumed(): void;
  status(status: LinkStatus): void;
  /** More is known of why the link is down. */
  trouble(): void;
}

interface FeedOptions {
  api: Api;
  openSocket: OpenSocket;
  /** The device's clock, which may be wrong. */
  now?: () => number;
  timings?: Partial<Timings>;
}

/** Keeps `matches` equal to the server's, from the socket and from every answer that `api` gets. */
export function createLiveFeed({ api, openSocket, now = () => Date.now(), ...options }: FeedOptions) {
  const timings = { ...TIMINGS, ...options.timings };
  const events = createNanoEvents<FeedEvents>();
  const matches = createMatchBook();
  const clock = createServerClock(now);
  const changes = createChangeLog(now);
  const repair = createRepair(api, matches);
  const announcer = createAnnouncer(matches, (event) => events.emit('event', event));
  const subscriptions = createSubscriptions(matches, (matchIds) =>
    link.send({ type: 'subscribe', matchIds }),
  );
  const resubscribe = createAlarm(subscriptions.sync);

  const link: ReturnType<typeof createLink> = createLink({
    api,
    openSocket,
    now,
    timings,
    isMatchInPlay: subscriptions.isMatchInPlay,
    onStatus(status) {
      if (status !== 'online') announcer.dropWaiting();
      events.emit('status', status);
    },
    onTrouble: () => events.emit('trouble'),
    onOpen(isAfterOutage) {
      subscriptions.reset();
      subscriptions.sync();
      if (!isAfterOutage) return;
      if (changes.resume()) events.emit('resumed');
      else refetchAll();
    },
    onMessage(message, pingedAt) {
      if (message.type === 'match.update') matches.merge(copiesInParsed(message));
      if (message.type === 'match.event') announcer.hear(message.event);
      if (message.type === 'announcement') hearAnnouncement(message);
      if (message.type === 'pong') checkAgainst(message, pingedAt);
      if (message.type === 'league.changed') hearChange(message);
      events.emit('message', message);
    },
  });
  const isRunning = () => link.status() !== 'stopped';

  function checkAgainst(pong: Pong, pingedAt: number | undefined) {
    if (pingedAt !== undefined) clock.measure(pong.serverTime, pingedAt);
    repair(subscriptions.compare(pong.revs));
    const missed = changes.takeMissed(pong, pingedAt);
    if (missed.length > 0) events.emit('stale', missed);
    events.emit('pong');
  }

  function hearChange({ stale, at = 0, news, previousAt = [], crowd }: LeagueChanged) {
    const unheard = stale.filter((topic) => !changes.hasHeard(topic, at));
    if (news && unheard.length === 0) return;
    const isNext =
      unheard.length === stale.length &&
      stale.every((topic, index) => changes.knowsOf(topic, previousAt[index] ?? Infinity));
    changes.hear(stale, at);
    if (news?.about === 'match' && news.row) matches.merge([news.row]);
    events.emit('stale', stale, { news: isNext ? news : undefined, crowd });
  }

  function hearAnnouncement(message: AnnouncementMessage) {
    const [topic, { at, previousAt }] = ['announcements', message];
    if (changes.hasHeard(topic, at)) return;
    const isNext = changes.knowsOf(topic, previousAt);
    changes.hear([topic], at);
    if (isNext) events.emit('announcement', message);
    else events.emit('stale', [topic]);
  }

  function refetchAll() {
    changes.restart();
    events.emit('stale', 'all');
  }

  function resubscribeSoon() {
    if (isRunning()) resubscribe.set(timings.subscribeMs);
  }

  matches.subscribe(resubscribeSoon);
  api.on('answer', (answer) => {
    if (isRunning()) matches.merge(copiesInParsed(answer));
  });

  return {
    matches,
    clock,
    status: link.status,
    /** Why the link is down, while it is. */
    trouble: link.trouble,
    on: <Name extends keyof FeedEvents>(name: Name, listener: FeedEvents[Name]) => events.on(name, listener),
    /** For a message that couldn't be applied: these topics' reads are fetched instead. */
    markStale: (topics: readonly string[]) => events.emit('stale', topics),
    /** Call before the first reads: it reports every change from this moment on. */
    start() {
      if (isRunning()) return;
      changes.restart();
      link.open();
    },
    stop() {
      resubscribe.cancel();
      link.close();
    },
    /** Reconnects and refetches at once. After a pocket or a change of network, an open socket may be dead. */
    wake() {
      if (!isRunning()) return;
      link.open();
      refetchAll();
    },
    /** Follows a match until the function returned is called. Those in play are followed anyway. */
    watch(matchId: string) {
      resubscribeSoon();
      return subscriptions.watch(matchId);
    },
  };
}

export type LiveFeed = ReturnType<typeof createLiveFeed>;
