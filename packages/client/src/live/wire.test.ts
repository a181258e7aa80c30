import { checksumOf, patchBetween } from '@floodlit/league/live';
import { expect, test } from 'vitest';
import { FakeServer, MATCH } from '../__mocks__';
import { createWire } from './wire';

/** A wire that holds the match at 0–0, and that match at 0–0, 1–0 and 2–0. */
function openWire() {
  const sent = [];
  const wire = createWire((text) => sent.push(JSON.parse(text)));
  const read = (message) => wire.read(JSON.stringify(message));
  wire.send({ type: 'subscribe', matchIds: [MATCH.id] });
  const server = new FakeServer();
  const copies = [{ type: 'match.update', ...MATCH }, server.goal().update, server.goal().update];
  read(copies[0]);
  return { sent, read, copies, ping: () => wire.send({ type: 'ping' }) };
}

test('after the first pong, the heartbeat is two numbers that stand for all that has been heard', () => {
  const { sent, read, copies, ping } = openWire();
  ping();
  read({ type: 'pong', serverTime: 50, revs: { [MATCH.id]: MATCH.rev }, changedAt: { clubs: 40 } });
  read(patchBetween(copies[0], copies[1]));
  read({ type: 'league.changed', stale: ['table'], at: 60 });
  ping();

  const state = { revs: { [MATCH.id]: copies[1].rev }, changedAt: { clubs: 40, table: 60 } };
  expect(sent.slice(1)).toEqual([{ type: 'ping' }, checksumOf(state)]);
  expect(read(70)).toEqual({ type: 'pong', serverTime: 70, ...state });
});

test('a patch whose base is missing asks for the whole match, and is applied if that base comes first', () => {
  const { sent, read, copies } = openWire();
  expect(read(patchBetween(copies[1], copies[2]))).toBeUndefined();
  expect(sent.at(-1)).toEqual({ type: 'subscribe', matchIds: [MATCH.id], heldRevs: [MATCH.rev] });
  expect(read(patchBetween(copies[0], copies[1]))).toEqual(copies[2]);
});

test('a malformed patch spoils no later one', () => {
  const { read, copies } = openWire();
  const patch = patchBetween(copies[0], copies[1]);
  expect(read({ ...patch, rev: 1e15, homeGoals: -1 })).toBeUndefined();
  expect(read(patch)).toEqual(copies[1]);
});
