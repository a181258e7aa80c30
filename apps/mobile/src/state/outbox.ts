import { isTransient, Refused } from '@floodlit/client/http';
import type { Route, RouteInput, Topic } from '@floodlit/league/api';
import { noop } from '@tanstack/react-query';
import { useMemo } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { api, feed } from './client';
import { newId } from './newId';
import { outboxDisk, storedWrite, type StoredWrite } from './outboxDisk';
import { renewReads } from './reads';

// TanStack Query's own queue pauses by the phone's network flag, and saves a write only some time after taking it.

/** A write that is through by now never says "Waiting to send". */
const QUICK_MS = 1_000;
const NO_STORAGE = "Not saved: this phone's storage is full or unavailable.";
const ANY_ROUTE = {
  summary: '',
  access: 'member',
  params: z.looseObject({}),
  body: z.unknown(),
  answer: z.unknown(),
} as const;

const EMPTY = { writes: new Array<StoredWrite>(), isWaiting: false };
const useOutbox = create(() => EMPTY);
const { getState, setState } = useOutbox;

/** `disk` settles once the stored writes are loaded, and every write queued so far is stored. */
let owner: { memberId: string; disk: Promise<unknown>; isSending?: boolean; isDue?: boolean } | undefined;

const isUnsent = ({ refusal }: StoredWrite) => refusal === undefined;
const nextUnsent = () => getState().writes.find(isUnsent);

async function forget(write: StoredWrite) {
  setState(({ writes }) => ({ writes: writes.filter(({ id }) => id !== write.id) }));
  await outboxDisk.remove(write).catch(noop);
}

/** Gives the reason if the server refuses the write for good, and throws if it should be sent again. */
async function deliver({ id, method, path, params = {}, body }: StoredWrite) {
  try {
    await api.call({ ...ANY_ROUTE, method, path }, { params, body: { ...body, writeId: id } });
    return undefined;
  } catch (error) {
    if (!(error instanceof Refused) || isTransient(error)) throw error;
    if (error.status === 401 || error.code === 'not_approved') throw error;
    return error.message;
  }
}

async function send(write: StoredWrite) {
  const slow = setTimeout(() => setState({ isWaiting: true }), QUICK_MS);
  const refusal = await deliver(write).finally(() => clearTimeout(slow));
  const outcome = { ...write, refusal };
  if (refusal !== undefined) await outboxDisk.save(outcome).catch(noop);
  await renewReads(write.refreshes);
  if (refusal === undefined) return forget(write);
  setState(({ writes }) => ({ writes: writes.map((held) => (held.id === write.id ? outcome : held)) }));
}

async function sendAll() {
  const mine = owner;
  if (!mine || feed.status() === 'stopped') return;
  mine.isDue = true;
  if (mine.isSending) return;
  mine.isSending = true;
  for (let write = nextUnsent(); write && mine.isDue && owner === mine; write = nextUnsent()) {
    mine.isDue = false;
    await send(write).then(
      () => (mine.isDue = true),
      () => setState({ isWaiting: true }),
    );
  }
  mine.isSending = false;
}

feed.on('pong', () => void sendAll());
// Some networks block sockets, and so bring no pong.
api.on('answer', () => void sendAll());

/** Takes up whatever this member left unsent. */
export function openOutbox(memberId: string) {
  if (owner?.memberId === memberId) return owner.disk;
  setState(EMPTY);
  const disk = outboxDisk.load(memberId).then(
    (writes) => {
      if (owner !== mine) return;
      setState({ writes, isWaiting: true });
      void sendAll();
    },
    // A new write must not overtake those that couldn't be read. The next word on the account tries again.
    () => {
      if (owner === mine) owner = undefined;
    },
  );
  const mine: typeof owner = (owner = { memberId, disk });
  return disk;
}

/** Stops sending. The writes wait on the disk for their member, unless discarded. */
export async function closeOutbox({ discard = false } = {}) {
  const mine = owner;
  owner = undefined;
  setState(EMPTY);
  if (mine && discard) await mine.disk.then(() => outboxDisk.erase(mine.memberId)).catch(noop);
}

/**
 * Resolves once the write is on the disk. It is then sent in its turn, with a `writeId` by which the
 * server knows a repeat. `label` names it to the member, and `refreshes` are the topics that it changes.
 */
export async function queueWrite<R extends Route>(
  { method, path }: R,
  input: RouteInput<R>,
  about: { label: string; refreshes: readonly Topic[] },
) {
  const mine = owner;
  if (!mine) throw new Error(NO_STORAGE);
  const stored = mine.disk.then(async () => {
    const order = Math.max(Date.now(), (getState().writes.at(-1)?.order ?? 0) + 1);
    const { memberId } = mine;
    const write = storedWrite({ id: newId(), memberId, order, method, path, ...input, ...about });
    await outboxDisk.save(write).catch((cause: unknown) => {
      throw new Error(NO_STORAGE, { cause });
    });
    if (owner !== mine) return;
    const isWaiting = feed.status() === 'offline' || (getState().isWaiting && nextUnsent() !== undefined);
    setState(({ writes }) => ({ writes: [...writes, write], isWaiting }));
    void sendAll();
  });
  mine.disk = stored.catch(noop);
  await stored;
}

/** A route's unsent writes, oldest first, to lay over what the server last said. */
export function useQueuedWrites<R extends Route>({ method, path }: R) {
  const { writes, isWaiting } = useOutbox();
  return useMemo(
    () =>
      writes
        .filter((write) => isUnsent(write) && write.method === method && write.path === path)
        .map(({ params, body }) => ({ ...({ params, body } as unknown as RouteInput<R>), isWaiting })),
    [writes, isWaiting, method, path],
  );
}

/** What signing out would discard, each named once. */
export function useUnsentLabels() {
  const { writes } = useOutbox();
  return [...new Set(writes.filter(isUnsent).map(({ label }) => label))];
}

/** The oldest refusal that the member hasn't dismissed. */
export function useRefusedWrite() {
  const write = useOutbox(({ writes }) => writes.find((held) => !isUnsent(held)));
  return (
    write && { id: write.id, label: write.label, reason: write.refusal ?? '', dismiss: () => forget(write) }
  );
}
