import {
  checksumOf,
  MatchPatch,
  ServerMessage,
  withPatch,
  type ClientMessage,
  type Pong,
} from '@floodlit/league/live';
import { z } from 'zod';
import { parseJson, parseKnown, serverIsNewer } from '../http';

const ANY_JSON = z.unknown();

/**
 * One socket's messages as text. It remembers what the socket has brought, so that pings, pongs and updates can
 * travel in their short forms while the feed deals in whole messages.
 */
export function createWire(sendText: (text: string) => void) {
  /** As they came, since a patch counts events that this release may not know. */
  const updates = new Map<string, { rev: number; events: unknown[] }>();
  /** By match, a patch whose base hasn't come. */
  const early = new Map<string, MatchPatch>();
  /** What a pong would say if nothing has been lost. */
  let expected: Required<Pick<Pong, 'revs' | 'changedAt'>> | undefined;
  let matchIds: string[] = [];

  const heldRev = (id: string) => updates.get(id)?.rev ?? 0;

  function send(message: ClientMessage) {
    if (message.type === 'ping') return sendText(JSON.stringify(expected ? checksumOf(expected) : message));
    matchIds = message.matchIds;
    sendText(JSON.stringify({ ...message, heldRevs: matchIds.map(heldRev) }));
  }

  function applyPatch(patch: MatchPatch) {
    const { id, rev, baseRev } = patch;
    const [base, next] = [updates.get(id), early.get(id)];
    if (base?.rev === baseRev) {
      const update = withPatch(base, patch);
      return next?.baseRev === rev ? withPatch(update, next) : update;
    }
    if (rev > heldRev(id)) {
      early.set(id, patch);
      send({ type: 'subscribe', matchIds });
    }
    return undefined;
  }

  function expand(sent: unknown) {
    if (typeof sent === 'number') return expected && { type: 'pong', serverTime: sent, ...expected };
    const isPatch = typeof sent === 'object' && sent !== null && 'baseRev' in sent;
    if (!isPatch) return sent;
    const { data: patch } = MatchPatch.safeParse(sent);
    return patch && applyPatch(patch);
  }

  function expect(part: 'revs' | 'changedAt', keys: readonly string[], value = 0) {
    const held = expected?.[part] ?? {};
    for (const key of keys) held[key] = Math.max(held[key] ?? 0, value);
  }

  function remember(message: ServerMessage, whole: unknown) {
    if (message.type === 'pong')
      expected = { revs: { ...message.revs }, changedAt: { ...message.changedAt } };
    if (message.type === 'league.changed') expect('changedAt', message.stale, message.at);
    if (message.type === 'announcement') expect('changedAt', ['announcements'], message.at);
    if (message.type === 'match.update' && message.rev > heldRev(message.id)) {
      updates.set(message.id, whole as typeof message);
      expect('revs', [message.id], message.rev);
    }
  }

  return {
    send,
    /** Undefined for what can't be read. */
    read(text: unknown) {
      const whole = expand(parseJson(ANY_JSON, text));
      const { data: message, hasUnknown } = parseKnown(ServerMessage, whole);
      if (!message) return undefined;
      if (hasUnknown) serverIsNewer.note(message.type);
      remember(message, whole);
      return message;
    },
  };
}
