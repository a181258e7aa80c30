import { setTimeout as sleep } from 'node:timers/promises';
import { SAMPLE_TIME_ZONE } from '@floodlit/dev/sample/league';
import { daysUntil } from '@floodlit/league/calendar';
import { pick } from 'es-toolkit';

/** What `datefudge` has set, for a process that is given no other part of the environment. */
export const SHIFTED_CLOCK = pick(process.env, ['DATEFUDGE', 'LD_PRELOAD', 'LD_LIBRARY_PATH']);

/** Waits for the league's midnight if it is this near, so that "today" is one day for a whole test. */
export async function waitOutMidnight(seconds: number) {
  while (daysUntil(Date.now() + seconds * 1000, SAMPLE_TIME_ZONE, Date.now()) > 0) await sleep(100);
}
