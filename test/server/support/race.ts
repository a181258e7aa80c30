import { setTimeout as sleep } from 'node:timers/promises';

// PGlite takes requests in turn, so it is on PostgreSQL that they truly race.
export const ROUNDS = 8;

/**
 * Starts two requests and gives each one's refusal, if any. They take turns to go first, and each round the
 * second starts later, so that it meets another part of the first's transaction.
 */
export const race = (round, ...requests) =>
  Promise.all(
    requests.map(async (request, index) => {
      if (index !== round % 2) await (round > 1 && sleep(2 * round));
      return (await request()).code;
    }),
  );
