import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const REQUEST_LINE = /^([A-Z]+ \S+) HTTP\/1\.1\r\n/;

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

export type Link = Awaited<ReturnType<typeof startLink>>;

/** The network between a phone and the server: a TCP proxy on loopback that fails on demand. */
export async function startLink(serverUrl: string) {
  const connections = new Set<Connection>();
  const holds = new Set<Hold>();
  const requests: string[] = [];
  let state: 'up' | 'cut' | 'stalled' = 'up';
  let delayMs = 0;
  let delayed = /^/;

  function reset(connection: Connection) {
    connections.delete(connection);
    connection.phone.destroy();
    connection.server.destroy();
  }

  function carry(connection: Connection, from: Socket, to: Socket, inspect: (chunk: Buffer) => unknown) {
    let queue: Promise<unknown> = Promise.resolve();
    const inTurn = (deliver: () => void, gate?: unknown) => {
      queue = Promise.all([queue, gate, delayMs && delayed.test(connection.request) && sleep(delayMs)]).then(
        () => connection.isDead || deliver(),
      );
    };
    from.on('data', (chunk) => inTurn(() => to.write(chunk), inspect(chunk)));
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

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** Every request so far, such as `GET /matchday`. */
    requests,
    cut,
    /** Swallows everything, and tells neither end. */
    stall() {
      state = 'stalled';
      for (const connection of connections) connection.isDead = true;
    },
    /** Lets new connections through. A stalled WebSocket stays dead, with no close. */
    restore() {
      state = 'up';
      delayMs = 0;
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
