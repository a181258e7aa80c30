import type { Route, RouteAnswer } from '@floodlit/league/api';
import { healthRoutes } from '@floodlit/league/health';
import { createNanoEvents } from 'nanoevents';
import { troubleOf, type Api, type RequestParts } from '../http';
import { failures } from './failures';
import type { Outbox, Write } from './outbox';
import { isTurnedDown, settle } from './receipts';
import { retrying } from '../http/retrying';
import { notSavedText } from './wording';

const NEVER_ARRIVED = 'It never reached the league.';

/** A write that surely wasn't saved, though the server didn't refuse it. */
class NotSaved extends Error {
  override readonly name = 'NotSaved';

  constructor(cause: unknown) {
    super(notSavedText(troubleOf(cause)), { cause });
  }
}

interface Options {
  api: Pick<Api, 'call' | 'write'>;
  isOnline: () => boolean;
  /** Resolves once the reads that a write changed have been fetched anew, or have failed to be. */
  renew: (write: Write) => Promise<void>;
}

/** Sends writes that would be wrong if they arrived later: once, and never again. */
export function createDirectSender(outbox: Outbox, { api, isOnline, renew }: Options) {
  const authors = new Map<string, (isSaved: boolean) => void>();
  const saves = createNanoEvents<Record<string, () => void>>();
  const unknown = () => (outbox.isOpen() ? outbox.list().filter(({ state }) => state === 'unknown') : []);
  const refuse = (write: Write, message: string) =>
    outbox.put({ ...write, state: 'refused', refusal: { message } });

  async function settleUnknown() {
    while (unknown().length > 0) {
      for (const { write, isSaved } of await settle(api, unknown())) {
        if (!unknown().some(({ id }) => id === write.id)) continue;
        const tell = authors.get(write.id);
        if (tell) {
          outbox.mark(write.id, { state: 'sending' });
          tell(isSaved);
        } else if (isSaved) void outbox.markSaved(write).then(() => renew(write));
        else void refuse(write, NEVER_ARRIVED);
      }
    }
  }
  const retry = retrying(settleUnknown);

  const findOut = (write: Write, failure: unknown) =>
    new Promise<boolean>((resolve) => {
      authors.set(write.id, resolve);
      outbox.mark(write.id, { state: 'unknown', trouble: troubleOf(failure) });
      void retry();
    }).finally(() => authors.delete(write.id));

  /** A request that fails may still have arrived. Only a write that never left is surely not saved. */
  async function checkConnection() {
    if (unknown().length > 0) await settleUnknown();
    else if (!isOnline()) await api.call(healthRoutes.check);
  }

  async function attempt<R extends Route>(write: Write, route: R, input: RequestParts) {
    await checkConnection().catch((error: unknown) => Promise.reject(new NotSaved(error)));
    await outbox.put(write);
    if (!outbox.isOpen()) throw new NotSaved(undefined);
    try {
      return await api.write(write.id, route, input);
    } catch (error) {
      if (isTurnedDown(error)) throw error;
      if (await findOut(write, error)) return undefined;
      throw new NotSaved(error);
    }
  }

  async function send<R extends Route>(
    write: Write,
    route: R,
    input: RequestParts,
  ): Promise<RouteAnswer<R> | undefined> {
    try {
      const answer = await attempt(write, route, input);
      saves.emit(write.record);
      void outbox.markSaved(write);
      const renewed = renew(write);
      if (answer === undefined) await renewed;
      return answer;
    } catch (error) {
      // After a session's end, the row stays for its member's next sign-in to ask about.
      if (outbox.isOpen()) void outbox.remove(write.id);
      if (error instanceof Error) {
        failures.set(error, {
          keep: () => void refuse(write, error instanceof NotSaved ? NEVER_ARRIVED : error.message),
          madeGood: new Promise((resolve) => saves.on(write.record, resolve)),
        });
      }
      // A refusal may mean that the screen is out of date.
      if (isTurnedDown(error)) void renew(write);
      throw error;
    }
  }

  return { send, retry };
}
