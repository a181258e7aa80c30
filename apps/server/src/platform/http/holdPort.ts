import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

/** After a restart every phone connects at once, and one turned away from a full queue waits seconds to try again. */
const BACKLOG = 8_192;

/**
 * Takes the port while the server is starting, so that a phone waits a moment instead of being refused and
 * backing off. The function returned makes the server listen, and hands it those connections.
 */
export async function holdPort(host: string, port: number) {
  const address = { host, port, backlog: BACKLOG };
  const held: Socket[] = [];
  const holder = createServer({ pauseOnConnect: true, noDelay: true }, (socket) => held.push(socket));
  await once(holder.listen(address), 'listening');

  return async function handOver(app: FastifyInstance) {
    await app.ready();
    // Closing would drop the connections that are still in the system's queue.
    for (let counted = -1; counted < held.length; await sleep(2)) counted = held.length;
    holder.close();
    await app.listen(address);
    // The server wouldn't wait for these when it stops, so none is kept for a second request.
    const handedOver = new WeakSet(held);
    app.server.prependListener('request', ({ socket }, response) => {
      if (handedOver.has(socket)) response.setHeader('connection', 'close');
    });
    for (const socket of held.splice(0)) {
      app.server.emit('connection', socket);
      socket.resume();
    }
  };
}
