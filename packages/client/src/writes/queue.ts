import { ALREADY_SETTLED, skippedIn, type Skipped } from '@floodlit/league/receipts';
import { isTransient, Refused, troubleOf, type Api } from '../http';
import { isUnsent, type Outbox, type Write } from './outbox';
import { settle } from './receipts';
import { retrying } from '../http/retrying';
import { routeOf } from './stored';

/** A write that is through by now never says "Waiting to send". */
const QUICK_MS = 1_000;

const isFields = (value: unknown) => typeof value === 'object' && value !== null;

/** The newer values, with what the author saw before the older write, which the server never had. */
function inPlaceOf(older: Write, newer: Write): Write {
  if (!older.body || !newer.body) return newer;
  const [first, second] = [older.body.seen, newer.body.seen];
  const seen = isFields(first) && isFields(second) ? { ...second, ...first } : first;
  return { ...newer, body: { ...older.body, ...newer.body, seen } };
}

/** These pass when the member signs in or is approved again. */
const isAboutSession = ({ status, code }: Refused) => status === 401 || code === 'not_approved';

interface Options {
  api: Pick<Api, 'call' | 'write'>;
  renew: (write: Write) => unknown;
  /** True while the member can't see the league, when every write would be turned away. */
  isPaused: () => boolean;
}

/** Sends queued writes until each is answered: in order for one record, and side by side for different ones. */
export function createQueue(outbox: Outbox, { api, renew, isPaused }: Options) {
  const senders = new Map<string, () => Promise<void>>();
  const unsentOf = (record: string) =>
    outbox.isOpen() ? outbox.list().filter((write) => isUnsent(write) && write.record === record) : [];

  async function finish(write: Write, skipped: Skipped) {
    if (skipped.length > 0)
      return refuse(write, { message: skipped.map(({ message }) => message).join(' '), skipped });
    await outbox.markSaved(write);
    renew(write);
  }

  async function refuse(write: Write, refusal: Write['refusal']) {
    await outbox.put({ ...write, state: 'refused', trouble: undefined, refusal });
    renew(write);
  }

  /** Any of the older writes may have arrived, from this launch, an earlier one or another tab. So it asks. */
  async function replace(older: Write[], successors: Write[]) {
    let merged: Write | undefined;
    for (const [index, { write, isSaved, skipped }] of (await settle(api, older)).entries()) {
      const next = successors[index];
      merged = isSaved || !next ? undefined : inPlaceOf(merged ?? write, next);
      if (merged) await outbox.replace(merged).then(() => outbox.remove(write.id));
      else await finish(write, skipped);
    }
  }

  async function deliver(write: Write) {
    try {
      await finish(write, skippedIn(await api.write(write.id, routeOf(write), write)));
    } catch (error) {
      if (!(error instanceof Refused) || isTransient(error) || isAboutSession(error)) throw error;
      // An earlier try may have been saved, or may still be on its way.
      const [receipt] = await settle(api, [write]);
      if (receipt?.isSaved) await finish(write, receipt.skipped);
      else if (unsentOf(write.record)[0]?.id === write.id && !unsentOf(write.record)[1]?.replaces) {
        const wasReasonLost = error.code === ALREADY_SETTLED;
        await refuse(write, {
          code: error.code,
          message: wasReasonLost ? 'The league refused it.' : error.message,
        });
      }
    }
  }

  async function sendAll(record: string) {
    if (isPaused()) return;
    try {
      for (let unsent = unsentOf(record); unsent[0]; unsent = unsentOf(record)) {
        const replaced = unsent.findIndex((_, index) => !unsent[index + 1]?.replaces);
        await (replaced > 0 ? replace(unsent.slice(0, replaced), unsent.slice(1)) : deliver(unsent[0]));
      }
    } catch (error) {
      for (const { id } of unsentOf(record)) outbox.mark(id, { state: 'waiting', trouble: troubleOf(error) });
      throw error;
    }
  }

  function send(record: string) {
    const sender = senders.get(record) ?? retrying(() => sendAll(record));
    senders.set(record, sender);
    void sender();
  }

  return {
    retry: () =>
      new Set(
        outbox
          .list()
          .filter(isUnsent)
          .map(({ record }) => record),
      ).forEach(send),

    async add(write: Write) {
      await outbox.add(write);
      send(write.record);
      setTimeout(() => {
        const isSlow = unsentOf(write.record).some(({ id, state }) => id === write.id && state === 'sending');
        if (isSlow) outbox.mark(write.id, { state: 'waiting' });
      }, QUICK_MS);
    },
  };
}
