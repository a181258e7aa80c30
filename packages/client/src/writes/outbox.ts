import type { Trouble } from '../http';
import { logFailure } from '../log';
import type { WriteStorage } from './storage';
import { diskOf, type StoredWrite } from './stored';

export interface Write extends StoredWrite {
  /**
   * - `sending`: on its way, for no longer than is usual.
   * - `waiting`: queued, and sent when the server can be reached.
   * - `unknown`: sent once without an answer. The server is being asked about it.
   * - `saved`: listed only until the reads that it changed have been renewed.
   * - `refused`: wholly or in part, and listed until it is dismissed.
   */
  state: 'sending' | 'waiting' | 'unknown' | 'saved' | 'refused';
  /** Why the last try failed. */
  trouble?: Trouble;
}

export const isUnsent = ({ state, isQueued }: Write) =>
  isQueued && (state === 'sending' || state === 'waiting');

const asFound = (write: StoredWrite): Write => ({
  ...write,
  state: write.refusal ? 'refused' : write.isQueued ? 'waiting' : 'unknown',
});

const saysTheSame = (a: Write, b: Write) =>
  JSON.stringify([a.method, a.path, a.params, a.body]) ===
  JSON.stringify([b.method, b.path, b.params, b.body]);

/** One member's unfinished writes, oldest first, in memory and on the disk. */
export function createOutbox(memberId: string, storage: WriteStorage, onChange: () => void) {
  const disk = diskOf(storage, memberId);
  let writes: Write[] = [];
  let isLoaded = false;
  let isOpen = true;
  let lastStep: Promise<unknown> = Promise.resolve();

  /** Steps on the disk run one at a time, so that a kill leaves only a state that once held. */
  function inTurn<Result>(step: () => Promise<Result>) {
    const done = lastStep.then(step);
    lastStep = done.catch(logFailure('Storing writes'));
    return done;
  }

  function tryInTurn(step: () => Promise<unknown>) {
    void inTurn(step);
    return lastStep;
  }

  function show(id: string, write?: Write) {
    writes = [...writes.filter((held) => held.id !== id), ...(write ? [write] : [])];
    writes.sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
    onChange();
  }

  const find = (id: string) => writes.find((write) => write.id === id);

  async function load() {
    if (isLoaded) return;
    for (const write of await disk.load()) if (!find(write.id)) show(write.id, asFound(write));
    isLoaded = true;
  }

  /** A write that ends after its member signed out must not come back onto the disk. */
  const save = async (write: Write) => (isOpen ? disk.save(write) : undefined);

  function remove(id: string) {
    show(id);
    return tryInTurn(() => disk.remove(id));
  }

  const stopWatching = disk.watch((id, write) => {
    // Asking about a write that another tab is sending once would stop it.
    if (write && !write.isQueued && !write.refusal) return;
    if (find(id)?.state !== 'saved') show(id, write && asFound(write));
  });

  const last = (write: Write) => ({
    ...write,
    order: Math.max(write.order, (writes.at(-1)?.order ?? 0) + 1),
  });

  return {
    memberId,
    list: () => writes,
    isOpen: () => isOpen,
    load: () => tryInTurn(load),
    remove,

    /** Rejects if it can't be stored, or if older writes that it might overtake can't be read. */
    add: (write: Write) =>
      inTurn(async () => {
        await load();
        const added = last(write);
        await disk.save(added);
        show(added.id, added);
      }),

    /** Rejects, changing nothing, if it can't be stored. */
    replace: (write: Write) => inTurn(() => save(write)).then(() => show(write.id, write)),

    /** Lists a write at once, and stores it if the disk allows. */
    put(write: Write) {
      show(write.id, write);
      return tryInTurn(() => save(write));
    },

    mark(id: string, news: Pick<Write, 'state' | 'trouble'>) {
      const write = find(id);
      if (write && (write.state !== news.state || write.trouble !== news.trouble))
        show(id, { ...write, ...news });
    },

    /** Takes a saved write off the disk, with the earlier refusals that it has made good. */
    async markSaved(saved: Write) {
      const isMadeGood = (write: Write) =>
        write.state === 'refused' &&
        write.record === saved.record &&
        (saved.replaces || !saved.isQueued || saysTheSame(write, saved));
      for (const { id } of writes.filter(isMadeGood)) void remove(id);
      show(saved.id, { ...saved, state: 'saved', trouble: undefined });
      await tryInTurn(() => disk.remove(saved.id));
    },

    async close(discard: boolean) {
      isOpen = false;
      stopWatching?.();
      if (discard) await tryInTurn(disk.erase);
    },
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
