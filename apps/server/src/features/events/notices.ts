import { hash } from 'node:crypto';
import { LISTED_AFTER_START_MS } from '@floodlit/league/events';
import { eventNotice, eventPlanOf, eventRecap } from '@floodlit/league/notice-causes';
import { and, eq } from 'drizzle-orm';
import { difference, intersection } from 'es-toolkit';
import type { Writing } from '../../platform/changes/changes';
import { notify, withdrawNotices } from '../../records/notices/notifying';
import { hasKeyAmong, readStandingNotices } from '../../records/notices/standing';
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
    const key = `event:${after.id}`;
    const goingIds = going.map(({ memberId }) => memberId);
    const told = await readStandingNotices(writing.db, hasKeyAmong([key]));
    const missedIds = told.flatMap(({ memberId, isKnown }) => (isKnown ? [] : memberId));
    const notice = {
      ...words,
      key,
      // Hashed, since a title or a venue may name someone who is later erased.
      change: { from: hash('sha256', eventPlanOf(before)), to: hash('sha256', eventPlanOf(after)) },
      emailUntil: new Date(Date.parse(after.startsAt) + LISTED_AFTER_START_MS).toISOString(),
    };
    const noLongerGoing = difference(
      told.map(({ memberId }) => memberId),
      goingIds,
    );
    await withdrawNotices(writing, [{ key, memberIds: noLongerGoing }]);
    await notify(writing, [
      { ...notice, memberIds: difference(goingIds, missedIds) },
      { ...notice, ...eventRecap(after, timeZone), memberIds: intersection(goingIds, missedIds) },
    ]);
  };
