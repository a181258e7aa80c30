import { setTimeout as sleep } from 'node:timers/promises';
import { IS_PGLITE } from './engine';

// PGlite runs one transaction at a time, so there only the order of the two requests can differ.
export const ROUNDS = IS_PGLITE ? 2 : 8;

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
