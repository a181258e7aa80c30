import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const REQUEST_LINE = /^([A-Z]+ \S+) HTTP\/1\.1\r\n/;
/** Connections take turns on a limited link, a few packets at a time. */
const TURN_BYTES = 3_000;

interface Hold {
  pattern: RegExp;
  answered: Set<string>;
  released: Promise<void>;
}

interface Connection {
  phone: Socket;
  server: Socket;
  request: string;
  isDead: boolean;
}

/** One direction of a link, which all of its connections share. */
function createWire() {
  let freeAt = 0;
  return {
    bitsPerSecond: Infinity,
    /** Waits until the bytes have been sent, counting from `readyAt` so that late timers don't slow the link. */
    async send(bytes: number, readyAt: number) {
      freeAt = Math.max(freeAt, readyAt) + (bytes * 8_000) / this.bitsPerSecond;
      const wait = freeAt - performance.now();
      if (wait > 0) await sleep(wait);
    },
  };
}

export type Link = Awaited<ReturnType<typeof startLink>>;

/** The network between a phone and the server: a TCP proxy on loopback that fails on demand. */
export async function startLink(serverUrl: string) {
  const connections = new Set<Connection>();
  const holds = new Set<Hold>();
  const requests: string[] = [];
  const [upward, downward] = [createWire(), createWire()];
  let state: 'up' | 'cut' | 'stalled' = 'up';
  let delayMs = 0;
  let delayed = /^/;

  function reset(connection: Connection) {
    connections.delete(connection);
    connection.phone.destroy();
    connection.server.destroy();
  }

  function carry(connection: Connection, from: Socket, to: Socket, inspect: (chunk: Buffer) => unknown) {
    const wire = to === connection.phone ? downward : upward;
    let sent = Promise.resolve();
    let queue: Promise<unknown> = Promise.resolve();
    const inTurn = (deliver: () => void, gate?: unknown, bytes = 0) => {
      const readyAt = performance.now();
      const travelMs = delayed.test(connection.request) ? delayMs : 0;
      sent = sent.then(() => wire.send(bytes, readyAt));
      const arrived = sent.then(() => (travelMs ? sleep(travelMs) : undefined));
      queue = Promise.all([queue, gate, arrived]).then(() => connection.isDead || deliver());
    };
    from.on('data', (chunk) => {
      const gate = inspect(chunk);
      const step = wire.bitsPerSecond === Infinity ? chunk.length : TURN_BYTES;
      for (let start = 0; start < chunk.length; start += step) {
        const part = chunk.subarray(start, start + step);
        inTurn(() => to.write(part), gate, part.length);
      }
    });
    from.on('end', () => inTurn(() => to.end()));
    from.on('error', () => inTurn(() => reset(connection)));
  }

  const options = { allowHalfOpen: true, noDelay: true };
  const proxy = createServer(options, (phone) => {
    if (state === 'cut') return phone.destroy();
    const server = connect({ ...options, host: '127.0.0.1', port: Number(new URL(serverUrl).port) });
    const connection = { phone, server, request: '', isDead: state === 'stalled' };
    let hold: Hold | undefined;
    connections.add(connection);
    carry(connection, phone, server, (chunk) => {
      const request = REQUEST_LINE.exec(chunk.toString('latin1'))?.[1];
      if (!request) return;
      requests.push(request);
      connection.request = request;
      hold = [...holds].find(({ pattern }) => pattern.test(request));
    });
    carry(connection, server, phone, () => {
      hold?.answered.add(connection.request);
      return hold?.released;
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  /** Resets every connection and refuses new ones. */
  function cut() {
    state = 'cut';
    connections.forEach(reset);
  }

  /** Carries no more than this in each direction, over all connections together. */
  function limit(bitsPerSecond: number) {
    upward.bitsPerSecond = downward.bitsPerSecond = bitsPerSecond;
  }

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** Every request so far, such as `GET /matchday`. */
    requests,
    cut,
    limit,
    /** Swallows everything, and tells neither end. */
    stall() {
      state = 'stalled';
      for (const connection of connections) connection.isDead = true;
    },
    /** Lets new connections through. A stalled WebSocket stays dead, with no close. */
    restore() {
      state = 'up';
      delayMs = 0;
      limit(Infinity);
      [...connections].filter(({ isDead, request }) => isDead && request !== 'GET /live').forEach(reset);
    },
    /** Adds this much time in each direction, to every request or to those that match. */
    delay(ms: number, pattern = /^/) {
      delayMs = ms;
      delayed = pattern;
    },
    /** Keeps back the answers to later requests that match. `answered` names those that are waiting. */
    hold(pattern: RegExp) {
      let release = () => {};
      const released = new Promise<void>((resolve) => (release = resolve));
      const answered = new Set<string>();
      const hold = { pattern, answered, released };
      holds.add(hold);
      void released.then(() => holds.delete(hold));
      return { answered: () => [...answered].sort(), release };
    },
    async close() {
      cut();
      await once(proxy.close(), 'close');
    },
  };
}
