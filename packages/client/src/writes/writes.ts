import type { Route, RouteInput, Topic } from '@floodlit/league/api';
import { createNanoEvents } from 'nanoevents';
import { pathOf, type Api, type RequestParts } from '../http';
import type { LiveFeed } from '../live';
import { logFailure } from '../log';
import { createDirectSender } from './direct';
import { createOutbox, type Write } from './outbox';
import { createQueue } from './queue';
import type { WriteStorage } from './storage';
import { StoredWrite } from './stored';

interface AboutWrite {
  /** Names it to its author, as in "RSVP to Quiz night". */
  label: string;
  /** The topics that it changes. */
  refreshes?: readonly Topic[];
  /** What it changes; by default its path. */
  record?: string;
  /** The link that opens its form. */
  form?: string;
}

interface AboutQueuedWrite extends AboutWrite {
  /** Whether it takes the place of the unsent write to its record: the bodies are merged, keeping the older `seen`. */
  replaces?: boolean;
}

interface Options {
  api: Pick<Api, 'call' | 'write' | 'on'>;
  feed: Pick<LiveFeed, 'status' | 'on'>;
  storage: WriteStorage;
  newId: () => string;
  /** Fetches anew the reads that follow these topics. If it rejects, it is called again later. */
  renew: (topics: readonly string[]) => Promise<unknown>;
}

const NO_STORAGE = "Not saved: this device's storage is full or unavailable.";
const NONE: Write[] = [];

/** The one way to change anything on the server. See "Writes" in docs/live.md. */
export function createWrites({ api, feed, storage, newId, ...options }: Options) {
  const events = createNanoEvents<{ change(): void }>();
  let current: ReturnType<typeof openFor> | undefined;

  function openFor(memberId: string) {
    const outbox = createOutbox(memberId, storage, () => events.emit('change'));
    const unrenewed = new Set<Write>();

    async function renew(write: Write) {
      unrenewed.delete(write);
      if (!outbox.isOpen()) return;
      const isShownByRenewal = ({ state, record, order }: Write) =>
        state === 'saved' && record === write.record && order <= write.order;
      try {
        await options.renew(write.refreshes);
        for (const { id } of outbox.list().filter(isShownByRenewal)) void outbox.remove(id);
      } catch (error) {
        logFailure('Renewing reads after a write', 'info')(error);
        unrenewed.add(write);
      }
    }

    const queue = createQueue(outbox, { api, renew, isPaused: () => feed.status() === 'stopped' });
    const direct = createDirectSender(outbox, { api, renew, isOnline: () => feed.status() === 'online' });
    return { outbox, queue, direct, renewAgain: () => [...unrenewed].map(renew) };
  }

  function signedIn() {
    if (!current) throw new Error('Sign in to continue.');
    return current;
  }

  function newWrite(
    route: Route,
    { params, query, body }: RequestParts,
    about: AboutQueuedWrite,
    isQueued: boolean,
  ) {
    return StoredWrite.parse({
      ...about,
      version: 2,
      id: newId(),
      memberId: signedIn().outbox.memberId,
      order: Date.now(),
      method: route.method,
      path: route.path,
      params,
      query,
      body: isQueued || about.form ? body : undefined,
      record: about.record ?? pathOf(route, { params }),
      isQueued,
    });
  }

  async function enqueue(write: StoredWrite) {
    await signedIn()
      .queue.add({ ...write, state: feed.status() === 'offline' ? 'waiting' : 'sending' })
      .catch((cause: unknown) => Promise.reject(new Error(NO_STORAGE, { cause })));
    return write.id;
  }

  function retry() {
    if (feed.status() === 'stopped') return;
    void current?.direct.retry();
    current?.queue.retry();
  }

  async function close({ discard = false } = {}) {
    const closing = current?.outbox.close(discard);
    current = undefined;
    events.emit('change');
    await closing;
  }

  feed.on('pong', () => {
    retry();
    void current?.renewAgain();
  });
  // Some networks block sockets, and so bring no pong.
  api.on('answer', retry);

  return {
    /** Takes up whatever this member left unfinished. */
    async open(memberId: string) {
      if (current?.outbox.memberId !== memberId) {
        void close();
        current = openFor(memberId);
      }
      await current.outbox.load();
      retry();
    },

    /** Stops sending. The writes wait on the disk for their member, unless discarded. */
    close,

    /** Resolves once the write is on the disk. It is sent when it can be, and `list` says how it stands. */
    queue: async <R extends Route>(route: R, input: RouteInput<R>, about: AboutQueuedWrite) =>
      enqueue(newWrite(route, input, about, true)),

    /** Queues a refused write again, with any `changes` to its body. It gets a new id, as its own is shut out. */
    async resend({ refusal, ...write }: Write, changes?: Write['body']) {
      await enqueue({ ...write, id: newId(), body: write.body && { ...write.body, ...changes } });
      await current?.outbox.remove(write.id);
    },

    /**
     * Sends a write now or never. It resolves if the write was saved, without an answer if that was lost, and
     * rejects only if it surely wasn't. Until one of them is known, it waits.
     */
    send: async <R extends Route>(route: R, input: RouteInput<R>, about: AboutWrite) =>
      signedIn().direct.send({ ...newWrite(route, input, about, false), state: 'sending' }, route, input),

    /** Forgets a refused write, or stops sending a waiting one. */
    dismiss: async (id: string) => void (await current?.outbox.remove(id)),

    /** Tries at once whatever is waiting or not known. */
    retry,
    /** Oldest first. It is the same array until something changes. */
    list: () => current?.outbox.list() ?? NONE,
    subscribe: (listener: () => void) => events.on('change', listener),
  };
}

export type Writes = ReturnType<typeof createWrites>;
