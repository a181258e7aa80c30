import { setTimeout as sleep } from 'node:timers/promises';
import { SAMPLE_TIME_ZONE } from '@floodlit/dev/sample/league';
import { daysUntil } from '@floodlit/league/calendar';
import { pickBy } from 'es-toolkit';

/** What `test/at` has set, for a process that is given no other part of the environment. */
export const SHIFTED_CLOCK = pickBy(process.env, (_, name) =>
  /^(LD_PRELOAD|FAKETIME|NO_FAKE)/.test(String(name)),
);

/** Waits for the league's midnight if it is this near, so that "today" is one day for a whole test. */
export async function waitOutMidnight(seconds: number) {
  while (daysUntil(Date.now() + seconds * 1000, SAMPLE_TIME_ZONE, Date.now()) > 0) await sleep(100);
}
