import { CLOSE_CODES, LIVE_PATH, type ClientMessage } from '@floodlit/league/live';
import { matchRoutes } from '@floodlit/league/matches';
import Backoff from 'backo2';
import { troubleOf, type Api, type Trouble } from '../http';
import { logFailure, logger } from '../log';
import { createAlarm } from './alarm';
import { superviseSocket, type ConnectionOptions, type LiveSocket } from './connection';

/** `connecting` is the few seconds after a start or a wake, before the link has proved itself or failed. */
export type LinkStatus = 'stopped' | 'connecting' | 'online' | 'offline';

export type OpenSocket = (url: string, accessToken: string) => LiveSocket;

interface LinkOptions extends Omit<ConnectionOptions, 'onOpen' | 'onLost'> {
  api: Api;
  openSocket: OpenSocket;
  onOpen: (isAfterOutage: boolean) => void;
  onStatus: (status: LinkStatus) => void;
  onTrouble: () => void;
}

/** Keeps one socket open for as long as it is wanted, and knows whether the server can be heard. */
export function createLink({ api, openSocket, onStatus, onTrouble, ...options }: LinkOptions) {
  const { timings } = options;
  const url = api.baseUrl.replace(/^http/, 'ws') + LIVE_PATH;
  const backoff = new Backoff({ min: timings.firstRetryMs, max: timings.longestRetryMs });
  const retry = createAlarm(() => void connect({ isRetry: true }));
  const patience = createAlarm(() => setStatus('offline'));
  const currentToken = () => api.accessToken().catch(logFailure('Reading the token for the socket'));
  let status: LinkStatus = 'stopped';
  /** Why the last HTTP call made in the socket's place failed. */
  let trouble: Trouble | undefined;
  let attempt: { token?: string; connection?: ReturnType<typeof superviseSocket> } = {};

  function setStatus(next: LinkStatus) {
    if (next === status) return;
    status = next;
    if (next !== 'offline') trouble = undefined;
    if (next === 'connecting') patience.set(timings.silenceMs);
    else patience.cancel();
    onStatus(next);
  }

  function abandonAttempt() {
    retry.cancel();
    attempt.connection?.close();
    attempt = {};
  }

  function retryLater() {
    const waitMs = backoff.duration();
    const jitter = waitMs === timings.firstRetryMs ? timings.firstRetryJitter : timings.retryJitter;
    retry.set(waitMs * (1 - Math.random() * jitter));
  }

  /**
   * A browser can't see why a handshake failed, so an HTTP call finds out. It renews an expired
   * token, reports an ended session or lost approval, and brings the scores where sockets are blocked.
   */
  async function askWhyRefused(refusedToken: string): Promise<void> {
    const found = await api.call(matchRoutes.matchday).then(() => undefined, troubleOf);
    const token = await currentToken();
    if (status === 'online' || attempt.token !== refusedToken) return;
    if (token && token !== refusedToken) return connect();
    trouble = found;
    setStatus('offline');
    onTrouble();
  }

  async function connect({ isRetry = false } = {}) {
    abandonAttempt();
    const mine = attempt;
    // A handshake that is only slow is no outage: its first pong shows what changed meanwhile.
    const isAfterOutage = isRetry || status === 'offline';
    const token = await currentToken();
    if (attempt !== mine) return;
    if (!token) return retryLater();
    mine.token = token;
    mine.connection = superviseSocket(openSocket(url, token), {
      ...options,
      onOpen: () => options.onOpen(isAfterOutage),
      onMessage(message, pingedAt) {
        if (message.type === 'pong') {
          backoff.reset();
          setStatus('online');
        }
        options.onMessage(message, pingedAt);
      },
      onLost({ hadOpened, code }) {
        logger.info(hadOpened ? `The socket was lost (${code ?? 'silent'})` : "The socket didn't open");
        retryLater();
        if (hadOpened) setStatus('offline');
        const wasTurnedAway = code === CLOSE_CODES.sessionEnded || code === CLOSE_CODES.notApproved;
        if (!hadOpened || wasTurnedAway) void askWhyRefused(token);
      },
    });
  }

  return {
    status: () => status,
    trouble: (): Trouble | undefined => (status === 'offline' ? (trouble ?? 'no_connection') : undefined),
    send: (message: ClientMessage) => attempt.connection?.send(message),
    /** Opens a new socket at once, whatever the old one looks like. */
    open() {
      if (status !== 'offline') setStatus('connecting');
      backoff.reset();
      void connect();
    },
    close() {
      abandonAttempt();
      setStatus('stopped');
    },
  };
}
