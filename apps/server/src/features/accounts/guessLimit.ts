import AsyncLock from 'async-lock';
import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { digest } from '../../platform/digest';
import { Refusal } from '../../platform/http/refusal';
import { failedSignIns } from './tables';

const WINDOW_MS = 15 * 60_000;

interface Guesser {
  email: string;
  ip: string;
  /** Set if the device has signed in with this address before. */
  device: string | undefined;
}

/** Known devices are counted apart from strangers, who therefore can't use up their tries. */
const limitsOf = ({ ip, device }: Guesser) =>
  device ? { [`device ${device}`]: 10, devices: 20 } : { [`network ${ip}`]: 10, strangers: 30 };

function tooManyTries(waitMs: number) {
  const minutes = Math.ceil(waitMs / 60_000);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  return new Refusal(429, 'too_many_tries', `Too many tries. Wait ${wait}, or set a new password.`);
}

/**
 * Limits the failed sign-ins for each e-mail address, known or not. Nothing is counted by network
 * address alone, which a whole arena shares.
 */
export function createGuessLimit({ db, settings }: Context) {
  const { key, count, expiresAt } = failedSignIns;
  const turns = new AsyncLock({ maxPending: Infinity });
  const limitsByKey = (guesser: Guesser) =>
    new Map(
      Object.entries(limitsOf(guesser)).map(([source, limit]) => [
        digest(settings.TOKEN_SECRET, `failures ${guesser.email} ${source}`),
        limit,
      ]),
    );

  async function attempt<Account>(guesser: Guesser, guess: () => Promise<Account | undefined>) {
    const limits = limitsByKey(guesser);
    const keys = [...limits.keys()];
    const now = new Date();

    function refuseIfSpent(counters: (typeof failedSignIns.$inferSelect)[], ownFailures = 0) {
      const ends = counters
        .filter((counter) => counter.count - ownFailures >= (limits.get(counter.key) ?? 0))
        .map((counter) => Date.parse(counter.expiresAt));
      if (ends.length > 0) throw tooManyTries(Math.max(...ends) - now.getTime());
    }

    refuseIfSpent(
      await db
        .select()
        .from(failedSignIns)
        .where(and(inArray(key, keys), gt(expiresAt, now.toISOString()))),
    );
    const account = await guess();

    // Another instance may have spent the last try meanwhile. Then even a right guess is refused, and not counted.
    const failures = account ? 0 : 1;
    const windowEnd = new Date(now.getTime() + WINDOW_MS).toISOString();
    const startsAnew = sql`${count} = 0 or ${lte(expiresAt, now.toISOString())}`;
    await db.transaction(async (tx) => {
      const counters = await tx
        .insert(failedSignIns)
        .values(keys.map((each) => ({ key: each, count: failures, expiresAt: windowEnd })))
        .onConflictDoUpdate({
          target: key,
          set: {
            count: sql`excluded.count + case when ${startsAnew} then 0 else ${count} end`,
            expiresAt: sql`case when ${startsAnew} then excluded.expires_at else ${expiresAt} end`,
          },
        })
        .returning();
      refuseIfSpent(counters, failures);
    });
    return account;
  }

  return {
    /** Counts a `guess` that gives nothing. Guesses take turns, so that a burst's excess is refused unchecked. */
    attempt: <Account>(guesser: Guesser, guess: () => Promise<Account | undefined>) =>
      turns.acquire(guesser.device ?? guesser.email, () => attempt(guesser, guess)),

    async forgive(guesser: Guesser) {
      // One at a time, since locking both in another order than `attempt` does could deadlock.
      for (const each of limitsByKey(guesser).keys()) await db.delete(failedSignIns).where(eq(key, each));
    },
  };
}
