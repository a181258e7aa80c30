import { REMINDER_LEAD_MS, reminderDue } from '@floodlit/league/alerts';
import { and, between, eq } from 'drizzle-orm';
import { clamp } from 'es-toolkit';
import type { Context } from '../../context';
import { lockMatch, selectMatches, THIS_SEASON } from '../../records/matches/reading';
import { matches } from '../../records/matches/tables';
import type { RecordAlerts } from './recorder';

/** A timer doesn't follow a clock that is set or a machine that sleeps, so none runs for longer. */
const LONGEST_WAIT_MS = 60_000;

/** Times the 10-minute alerts. Every instance does, and an alert's key lets only the first record it. */
export async function remindOfKickoffs(
  { app, db, changes, write, inBackground }: Context,
  record: RecordAlerts,
) {
  let timer: NodeJS.Timeout | undefined;
  let wakesAt = Infinity;
  let isClosed = false;

  function wakeBy(time: number) {
    if (isClosed || time >= wakesAt) return;
    clearTimeout(timer);
    wakesAt = time;
    timer = setTimeout(
      () => {
        wakesAt = Infinity;
        inBackground(look);
      },
      clamp(time - Date.now(), 0, LONGEST_WAIT_MS),
    );
  }

  const remind = (matchId: string) =>
    write(async (writing) => {
      const match = await lockMatch(writing.db, matchId);
      const reminder = reminderDue(match, Date.now());
      if (reminder) await record(writing, match, [reminder]);
    });

  async function look() {
    const now = Date.now();
    const horizon = new Date(now + REMINDER_LEAD_MS + LONGEST_WAIT_MS).toISOString();
    const isNear = between(matches.scheduledKickoff, new Date(now).toISOString(), horizon);
    const near = await selectMatches(db, and(THIS_SEASON, eq(matches.status, 'scheduled'), isNear));
    wakeBy(now + LONGEST_WAIT_MS);
    for (const match of near) {
      if (reminderDue(match, now)) await remind(match.id);
      else wakeBy(Date.parse(match.scheduledKickoff) - REMINDER_LEAD_MS);
    }
  }

  changes.on('stale', ({ topics }) => topics.includes('fixtures') && wakeBy(Date.now()));
  changes.on('everything', () => wakeBy(Date.now()));
  app.addHook('preClose', async () => {
    isClosed = true;
    clearTimeout(timer);
  });
  await look();
}
