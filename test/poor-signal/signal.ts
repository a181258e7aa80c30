import { FakeSocket, refusal } from '@floodlit/client/__mocks__';
import { WRITE_ID_HEADER } from '@floodlit/league/receipts';

/** One phone's link to the league. Until it is healed, it loses, delays and reorders what it carries. */
export function openSignal(league, memberId, chance) {
  const sockets = new Set();
  let isCut = false;
  let isFaulty = true;
  const befalls = (percent) => isFaulty && chance.percent(percent);

  function carry(arrive, lossPercent) {
    if (isCut || befalls(lossPercent)) return;
    setTimeout(arrive, chance.between(1, befalls(lossPercent) ? 15_000 : 200));
  }

  function dropSockets() {
    for (const socket of sockets) if (chance.percent(50)) socket.emit('close');
    sockets.clear();
  }

  const push = (socket, message, lossPercent) => carry(() => socket.deliver(message), lossPercent);

  return {
    cut() {
      isCut = true;
      dropSockets();
    },
    restore: () => (isCut = false),
    heal: () => (isCut = isFaulty = false),
    announce: (message) => sockets.forEach((socket) => socket.isClosed || push(socket, message, 15)),

    fetch: (path, { method, headers, body, signal }) =>
      new Promise((resolve, reject) => {
        const fail = () => reject(new TypeError('Network request failed'));
        if (isCut) return fail();
        signal.addEventListener('abort', fail);
        carry(() => {
          const request = {
            memberId,
            method,
            path,
            body: body && JSON.parse(body),
            writeId: headers[WRITE_ID_HEADER],
          };
          const reply = befalls(3) ? refusal(503, 'unavailable') : league.reply(request);
          // A proxy may give up on a request that the server has carried out.
          const [status, answer] = befalls(3) ? refusal(504, 'timeout') : reply;
          const response = { ok: status === 200, status, headers: new Map(), json: async () => answer };
          carry(befalls(10) ? fail : () => resolve(response), 8);
        }, 8);
      }),

    openSocket() {
      const pong = () => ({
        type: 'pong',
        serverTime: Date.now(),
        revs: {},
        changedAt: { ...league.changedAt },
      });
      const socket = new FakeSocket(({ type }) => {
        if (type === 'ping') carry(() => sockets.has(socket) && push(socket, pong(), 2), 2);
      });
      if (isCut) setTimeout(() => socket.emit('close'));
      carry(() => {
        sockets.add(socket);
        socket.emit('open');
      }, 5);
      return socket;
    },
  };
}
