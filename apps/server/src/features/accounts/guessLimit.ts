import AsyncLock from 'async-lock';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refusal } from '../../platform/http/refusal';

const WINDOW_SECONDS = 15 * 60;

interface Guesser {
  email: string;
  ip: string;
}

function tooManyTries(waitMs: number) {
  const minutes = Math.ceil(waitMs / 60_000);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  return new Refusal(429, 'too_many_tries', `Too many tries. Wait ${wait}, or set a new password.`);
}

/**
 * Limits the failed sign-ins for each e-mail address, known or not. Nothing is counted by network
 * address alone, which a whole arena shares.
 */
export function createGuessLimit() {
  // The tighter limit is for each network, so that a stranger elsewhere can't so easily lock a member out.
  const fromOneNetwork = new RateLimiterMemory({ points: 10, duration: WINDOW_SECONDS });
  const fromAnywhere = new RateLimiterMemory({ points: 50, duration: WINDOW_SECONDS });
  const counters = ({ email, ip }: Guesser) => [
    { limiter: fromOneNetwork, key: `${email} ${ip}` },
    { limiter: fromAnywhere, key: email },
  ];
  const turns = new AsyncLock({ maxPending: Infinity });

  return {
    /** Counts a `guess` that gives nothing. An address's guesses take turns, so a burst gets no extra ones. */
    attempt: <Account>(guesser: Guesser, guess: () => Promise<Account | undefined>) =>
      turns.acquire(guesser.email, async () => {
        for (const { limiter, key } of counters(guesser)) {
          const count = await limiter.get(key);
          if (count?.remainingPoints === 0 && count.msBeforeNext > 0) throw tooManyTries(count.msBeforeNext);
        }
        const account = await guess();
        if (!account) for (const { limiter, key } of counters(guesser)) await limiter.penalty(key);
        return account;
      }),

    async forgive(guesser: Guesser) {
      for (const { limiter, key } of counters(guesser)) await limiter.delete(key);
    },
  };
}
