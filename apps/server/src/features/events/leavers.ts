import { permissionsOf } from '@floodlit/league/accounts';
import { and, gt, inArray } from 'drizzle-orm';
import type { Writing } from '../../platform/changes/changes';
import { isAmong } from '../../platform/database/columns';
import type { MemberChange } from '../../records/members/planning';
import { events, rsvps } from './tables';

/** Whoever leaves the league gives up their answers to the events that are still to come. */
export async function freeLeaversPlaces(changes: MemberChange[], { db, announce }: Writing) {
  const ids = changes.flatMap(({ after }) => (permissionsOf(after).seeLeague ? [] : after.id));
  if (ids.length === 0) return;
  const coming = db
    .select({ id: events.id })
    .from(events)
    .where(gt(events.startsAt, new Date().toISOString()));
  const freed = await db
    .delete(rsvps)
    .where(and(isAmong(rsvps.memberId, ids), inArray(rsvps.eventId, coming)))
    .returning();
  if (freed.length > 0) announce('stale', { topics: ['events'] });
}
