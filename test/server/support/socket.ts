import { once } from 'node:events';
import { LIVE_PATH, MatchPatch, ServerMessage } from '@floodlit/league/live';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

interface Handshake {
  headers?: Record<string, string>;
  protocols?: string[];
  search?: string;
}

/** Rejects with "Unexpected server response: 401" and the like when the handshake is refused. */
export async function openSocket(url: string, { headers, protocols, search = '' }: Handshake = {}) {
  const ws = new WebSocket(url + LIVE_PATH + search, protocols, { headers });
  const unread: ServerMessage[] = [];
  ws.on('message', (data) => {
    const message = JSON.parse(String(data));
    // The fuzzer can ask for patches.
    if ('baseRev' in message) MatchPatch.parse(message);
    else unread.push(ServerMessage.parse(message));
  });
  const closed = new Promise<number>((resolve) => ws.on('close', resolve));
  await once(ws, 'open');
  onTestFinished(() => ws.terminate());

  const send = (message: unknown) => ws.send(JSON.stringify(message));

  /** Takes the oldest unread message of a type, waiting for one if need be. */
  async function next<Type extends ServerMessage['type']>(type: Type) {
    for (;;) {
      const index = unread.findIndex((message) => message.type === type);
      if (index >= 0) return unread.splice(index, 1)[0] as Extract<ServerMessage, { type: Type }>;
      if (ws.readyState === ws.CLOSED)
        throw new Error(`The socket closed with ${await closed} before a ${type}.`);
      await Promise.race([once(ws, 'message'), closed]);
    }
  }

  function ping() {
    send({ type: 'ping' });
    return next('pong');
  }

  return {
    ws,
    /** Resolves with the close code. */
    closed,
    send,
    next,
    ping,
    /** The newest unread snapshot of a match. */
    latest: (id: string) =>
      unread.filter((message) => message.type === 'match.update').findLast((update) => update.id === id),
    /** Takes all that the server has sent so far, so a test can also show that nothing was. */
    async drain() {
      await ping();
      return unread.splice(0);
    },
  };
}
