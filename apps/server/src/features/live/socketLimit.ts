import { once } from 'node:events';
import { MAX_SOCKETS_EACH } from '@floodlit/league/live';
import { LRUCache } from 'lru-cache';
import { Refusal } from '../../platform/http/refusal';
import type { Audience } from './audience';
import type { Viewer } from './viewer';

const PONG_WITHIN_MS = 1_000;

export function limitSockets(audience: Audience) {
  const isFull = (memberId: string) => audience.devicesOf(memberId).size >= MAX_SOCKETS_EACH;
  // By member. Handshakes that come together share one round of pings.
  const checks = new LRUCache<string, Promise<unknown>>({ max: 1_000, ttl: PONG_WITHIN_MS });

  async function dropIfDead(viewer: Viewer) {
    viewer.socket.ping();
    try {
      await once(viewer.socket, 'pong', { signal: AbortSignal.timeout(PONG_WITHIN_MS) });
    } catch {
      viewer.socket.terminate();
      audience.remove(viewer);
    }
  }

  return {
    /** A phone that loses its signal leaves sockets behind, which must not keep it out. */
    async makeRoom(memberId: string) {
      if (!isFull(memberId)) return;
      if (!checks.has(memberId)) {
        checks.set(memberId, Promise.all([...audience.devicesOf(memberId)].map(dropIfDead)));
      }
      await checks.get(memberId);
    },

    refusalOf: (memberId: string) =>
      isFull(memberId)
        ? new Refusal(429, 'too_many_sockets', 'Floodlit is open in too many places. Close some of them.')
        : undefined,
  };
}
