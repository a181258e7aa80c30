import { FakeSocket, MEMBER, refusal } from '@floodlit/client/__mocks__';
import { checksumOf } from '@floodlit/league/live';

const SOUND_MS = 20;

/**
 * Plays recorded steps back as a server, in virtual time, over a faulty network. Each thing sent
 * either way meets the next of `fates`: the delays of its copies, so none loses it and two repeat it.
 */
export function playBack(steps, { fates, sparesPings }) {
  const connections = new Set();
  const virtualTimes = new Map([[0, 0]]);
  const requests = [];
  let [position, sent, generation, refreshedAt] = [0, 0, 1, 0];
  let isFaulty = true;

  const step = () => steps[position];
  const tokens = () => ({ accessToken: `access-${generation}`, refreshToken: 'refresh' });

  function transmit(arrive, most = Infinity) {
    const delays = isFaulty ? fates[sent++ % fates.length] : [SOUND_MS];
    for (const ms of delays.slice(0, most)) setTimeout(arrive, ms);
  }

  function stampChanges(now) {
    const { pong, pushed } = step();
    const times = [...Object.values(pong.changedAt), ...pushed.flatMap(({ at }) => at ?? [])];
    for (const at of times.sort((a, b) => a - b))
      if (!virtualTimes.has(at)) virtualTimes.set(at, Math.max(now, Math.max(...virtualTimes.values()) + 1));
  }

  const virtual = (at) => (Array.isArray(at) ? at.map(virtual) : virtualTimes.get(at));

  /** With `sparesPings`, pings and pongs always arrive, so no reconnect repairs a lost message. */
  function carry({ type }, arrive) {
    if (sparesPings && (type === 'ping' || type === 'pong')) setTimeout(arrive, SOUND_MS);
    else transmit(arrive);
  }

  const push = ({ socket }, message, form = message) => carry(message, () => socket.deliver(form));

  function converse(connection, message, checksum) {
    if (!connections.has(connection)) return;
    const { answers, pong } = step();
    if (message.type === 'subscribe') {
      connection.matchIds = message.matchIds;
      for (const [index, id] of message.matchIds.entries()) {
        const match = answers[`/matches/${id}`];
        if (match.rev !== message.heldRevs[index]) push(connection, { type: 'match.update', ...match });
      }
      return;
    }
    const reported = [...connection.matchIds, ...answers['/matchday'].live.map(({ id }) => id)];
    const whole = {
      type: 'pong',
      serverTime: Date.now(),
      revs: Object.fromEntries(reported.map((id) => [id, pong.revs[id]])),
      changedAt: Object.fromEntries(
        Object.entries(pong.changedAt).map(([topic, at]) => [topic, virtual(at)]),
      ),
    };
    push(connection, whole, checksum === checksumOf(whole) ? whole.serverTime : whole);
  }

  function reply(path, authorization) {
    requests.push(path);
    if (path === '/auth/refresh') {
      refreshedAt = Date.now();
      return [200, { ...tokens(), member: MEMBER }];
    }
    return authorization === `Bearer ${tokens().accessToken}`
      ? [200, step().answers[path]]
      : refusal(401, 'signed_out');
  }

  /** The close may itself be lost, which leaves the client a socket that only looks open. */
  function cut() {
    for (const { socket } of connections) transmit(() => socket.emit('close'));
    connections.clear();
  }

  stampChanges(Date.now() - 60_000);
  return {
    tokens,
    cut,
    requests,
    answers: () => step().answers,
    expireToken() {
      // A call refused with a token that it has just been given rightly signs out.
      if (Date.now() - refreshedAt > 30_000) generation++;
    },
    heal: () => (isFaulty = false),

    advance() {
      if (position === steps.length - 1) return;
      position++;
      stampChanges(Date.now());
      if (['restart', 'restore'].includes(step().cause)) return cut();
      for (const connection of connections) {
        for (const message of step().pushed) {
          if (message.at)
            push(connection, {
              ...message,
              at: virtual(message.at),
              previousAt: virtual(message.previousAt),
            });
          else if (connection.matchIds.includes(message.id ?? message.event.matchId))
            push(connection, message);
        }
      }
    },

    fetch: (path, { headers, signal }) =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', reject);
        transmit(() => {
          const [status, body] = reply(path, headers.authorization);
          transmit(() => resolve({ ok: status === 200, status, json: async () => body }));
        });
      }),

    openSocket(_url, token) {
      const socket = new FakeSocket((message, checksum) =>
        carry(message, () => converse(connection, message, checksum)),
      );
      const connection = { socket, matchIds: [] };
      transmit(() => {
        if (token !== tokens().accessToken) return socket.emit('close');
        connections.add(connection);
        socket.emit('open');
      }, 1);
      return socket;
    },
  };
}
