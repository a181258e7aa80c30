import type { ServerMessage } from '@floodlit/league/live';
import { createAlarm } from './alarm';
import type { Timings } from './timings';
import { createWire } from './wire';

const CLOSING = 2;

/** What the WebSockets of browsers, React Native and `ws` have in common. */
export interface LiveSocket {
  readonly readyState?: number;
  send(text: string): void;
  close(): void;
  addEventListener(type: 'open' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void;
  addEventListener(type: 'close', listener: (event: { code?: number }) => void): void;
}

export interface ConnectionOptions {
  timings: Timings;
  now: () => number;
  isMatchInPlay: () => boolean;
  onOpen: () => void;
  /** `pingedAt` is the device's time at the oldest unanswered ping. */
  onMessage: (message: ServerMessage, pingedAt: number | undefined) => void;
  onLost: (loss: { hadOpened: boolean; code?: number }) => void;
}

/** One socket's life: it pings, parses, and gives up on silence. Once ended it reports nothing more. */
export function superviseSocket(socket: LiveSocket, options: ConnectionOptions) {
  const { timings, now } = options;
  let stage: 'opening' | 'open' | 'ended' = 'opening';
  let pingedAt: number | undefined;
  let sincePingMs = 0;
  const deadline = createAlarm(lose);
  // Always beats at the quicker pace, so that a kick-off needn't wait out an idle interval.
  const heartbeat = createAlarm(() => {
    sincePingMs += timings.pingInPlayMs;
    if (options.isMatchInPlay() || sincePingMs >= timings.pingIdleMs) ping();
    heartbeat.set(timings.pingInPlayMs);
  });

  const { send, read } = createWire((text) => {
    // A socket that the server is closing has yet to say so, and browsers log a send on it as an error.
    if (stage === 'open' && (socket.readyState ?? 0) < CLOSING) socket.send(text);
  });

  function ping() {
    sincePingMs = 0;
    pingedAt ??= now();
    deadline.set(timings.silenceMs);
    send({ type: 'ping' });
  }

  function close() {
    stage = 'ended';
    deadline.cancel();
    heartbeat.cancel();
    socket.close();
  }

  function lose(code?: number) {
    if (stage === 'ended') return;
    const hadOpened = stage === 'open';
    close();
    options.onLost({ hadOpened, code });
  }

  socket.addEventListener('open', () => {
    if (stage === 'ended') return;
    stage = 'open';
    deadline.cancel();
    heartbeat.set(timings.pingInPlayMs);
    options.onOpen();
    ping();
  });
  socket.addEventListener('message', ({ data }) => {
    if (stage === 'ended') return;
    const message = read(data);
    // What can't be read is no sign of life: a link that brings nothing else must count as lost.
    if (!message) return;
    deadline.cancel();
    const answers = pingedAt;
    if (message.type === 'pong') pingedAt = undefined;
    options.onMessage(message, answers);
  });
  socket.addEventListener('error', () => lose());
  socket.addEventListener('close', ({ code }) => lose(code));
  deadline.set(timings.handshakeMs);

  return { send, close };
}
