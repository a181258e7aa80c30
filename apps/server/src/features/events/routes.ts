import { eventRoutes, LISTED_AFTER_START_MS, planRsvp } from '@floodlit/league/events';
import { eq, gt, sql } from 'drizzle-orm';
import { members } from '../../records/members/tables';
import { byName } from '../../platform/database/sorting';
import type { Context } from '../../context';
import { found, refuseIf } from '../../platform/http/refusal';
import { isRepeat } from '../../records/members/receipts';
import { demandAccess } from '../../records/members/access';
import { lockMember } from '../../records/members/reading';
import { cancelEvent, saveEvent } from './editing';
import { lockEvent, readLeagueEvents } from './reading';
import { events, rsvps } from './tables';

export function serveEvents({ serve, db, write, writeAs }: Context) {
  serve(eventRoutes.list, async ({ member }) => {
    const since = new Date(Date.now() - LISTED_AFTER_START_MS).toISOString();
    const upcoming = await readLeagueEvents(db, member.id, gt(events.startsAt, since));
    return {
      events: upcoming.filter(
        ({ isCancelled, myAnswer }) => !isCancelled || myAnswer === 'going' || myAnswer === 'maybe',
      ),
    };
  });

  serve(eventRoutes.rsvp, ({ member, params: { id }, body }) =>
    write(async ({ db, announce }) => {
      // A member who is being removed must not take a place just after theirs were freed.
      demandAccess(await lockMember(db, member.id), 'member');
      const event = await lockEvent(db, member.id, id);
      if (await isRepeat(db, member.id, body.writeId)) return event;
      const { after, problem } = planRsvp(event, body, Date.now());
      refuseIf(problem);
      const given = { answer: body.answer, answeredAt: after.answeredAt };
      const saved = await db
        .insert(rsvps)
        .values({ eventId: id, memberId: member.id, ...given })
        .onConflictDoUpdate({ target: [rsvps.eventId, rsvps.memberId], set: given })
        // Taken under the event's lock, so a later count has a later time.
        .returning({ version: sql`(extract(epoch from clock_timestamp()) * 1e6)::bigint`.mapWith(Number) });
      announce('stale', { topics: ['rsvps'], memberIds: [member.id] });
      if (body.answer === event.myAnswer) return after;
      const news = { about: 'event', id, going: after.going, ...found(saved, 'answer') } as const;
      announce('stale', { topics: ['events'], news });
      return after;
    }),
  );

  serve(eventRoutes.all, async ({ member }) => ({ events: await readLeagueEvents(db, member.id) }));

  serve(eventRoutes.guests, async ({ params: { id } }) => {
    found(await db.select({ id: events.id }).from(events).where(eq(events.id, id)), 'event');
    const answers = await db
      .select({ memberId: members.id, name: members.name, answer: rsvps.answer })
      .from(rsvps)
      .innerJoin(members, eq(members.id, rsvps.memberId))
      .where(eq(rsvps.eventId, id));
    return { rsvps: answers.sort(byName) };
  });

  serve(eventRoutes.save, ({ member, params, body }) =>
    writeAs(member, (writing) => saveEvent(writing, member.id, params.id, body)),
  );

  serve(eventRoutes.cancel, async ({ member, params }) => {
    await writeAs(member, (writing) => cancelEvent(writing, params.id));
    return { ok: true } as const;
  });
}
