import { hash } from 'node:crypto';
import { LISTED_AFTER_START_MS } from '@floodlit/league/events';
import { eventNotice, eventPlanOf } from '@floodlit/league/notice-causes';
import { and, eq } from 'drizzle-orm';
import type { Writing } from '../../platform/changes/changes';
import { notify } from '../../records/notices/notifying';
import type { EventChange } from './editing';
import { rsvps } from './tables';

export const notifyGuests =
  (timeZone: string) =>
  async ({ before, after }: EventChange, writing: Writing) => {
    const words = eventNotice(before, after, timeZone, Date.now());
    if (!words) return;
    const going = await writing.db
      .select()
      .from(rsvps)
      .where(and(eq(rsvps.eventId, after.id), eq(rsvps.answer, 'going')));
    await notify(writing, [
      {
        ...words,
        key: `event:${after.id}`,
        memberIds: going.map(({ memberId }) => memberId),
        // Hashed, since a title or a venue may name someone who is later erased.
        change: { from: hash('sha256', eventPlanOf(before)), to: hash('sha256', eventPlanOf(after)) },
        emailUntil: new Date(Date.parse(after.startsAt) + LISTED_AFTER_START_MS).toISOString(),
      },
    ]);
  };
