import { setTimeout as sleep } from 'node:timers/promises';
import type { Api } from '@floodlit/client/http';
import { deskRoutes } from '@floodlit/league/desk';
import { blownWhistles, defaultMinute, type Snapshot } from '@floodlit/league/matches';
import { subMinutes } from 'date-fns/subMinutes';
import { blowWhistle } from '../match-day/programme';
import { BREAK_MINUTES } from '../sample/results';
import type { CastEvent } from './casting';

interface Performance {
  events: CastEvent[];
  halftimeMinute: number;
  /** How long a minute of play lasts; 0 waits for nothing. */
  minuteMs: number;
}

/** Takes a match that has just kicked off to full time, through the admin routes. */
export async function playOut(
  admin: Api,
  kickedOff: Snapshot,
  { events, halftimeMinute, minuteMs }: Performance,
) {
  const { id } = kickedOff;
  let match = kickedOff;

  // Clocks run from the whistles, so moving those back moves every client's clock on.
  async function windOn(minutes: number) {
    await sleep(minutes * minuteMs);
    for (const { whistle, at } of blownWhistles(match)) {
      const body = { at: subMinutes(at, minutes).toISOString() };
      match = await admin.call(deskRoutes.correctWhistle, { params: { id, whistle }, body });
    }
  }

  async function playUntil(minute: number) {
    const minutesLeft = () => minute - defaultMinute(match, Date.now());
    while (minutesLeft() > 0) await windOn(minuteMs > 0 ? 1 : minutesLeft());
  }

  async function playHalf(half: CastEvent['half'], lastMinute: number) {
    for (const { id: eventId, entry } of events.filter((event) => event.half === half)) {
      await playUntil(entry.minute);
      match = await admin.call(deskRoutes.recordEvent, { params: { id, eventId }, body: entry });
    }
    await playUntil(lastMinute);
  }

  // The half's last minute is played out, so that an event in it can't be taken for the second half's.
  await playHalf(1, halftimeMinute + 1);
  match = await blowWhistle(admin, match, 'halftime');
  await windOn(BREAK_MINUTES);
  match = await blowWhistle(admin, match, 'live');
  await playHalf(2, 2 * halftimeMinute);
  return blowWhistle(admin, match, 'fulltime');
}
