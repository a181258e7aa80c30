import { eventRoutes, LISTED_AFTER_START_MS, rsvpProblem, withAnswer } from '@floodlit/league/events';
import { eq, gt } from 'drizzle-orm';
import { members } from '../../records/members/tables';
import { byName } from '../../records/members/players';
import type { Context } from '../../context';
import { conflict, found } from '../../platform/http/refusal';
import { isRepeat } from '../../records/members/receipts';
import { lockEvent, readLeagueEvents } from './reading';
import { events, rsvps } from './tables';

export function serveEvents({ serve, db, write }: Context) {
  serve(eventRoutes.list, async ({ member }) => {
    const since = new Date(Date.now() - LISTED_AFTER_START_MS).toISOString();
    const upcoming = await readLeagueEvents(db, member.id, gt(events.startsAt, since));
    return {
      events: upcoming.filter(
        ({ isCancelled, myAnswer }) => !isCancelled || myAnswer === 'going' || myAnswer === 'maybe',
      ),
    };
  });

  serve(eventRoutes.rsvp, ({ member, params: { id }, body: { answer, writeId } }) =>
    write(async ({ db, announce }) => {
      const event = await lockEvent(db, member.id, id);
      if (await isRepeat(db, member.id, writeId)) return event;
      const problem = rsvpProblem(event, answer, Date.now());
      if (problem) throw conflict(problem.code, problem.message);
      await db
        .insert(rsvps)
        .values({ eventId: id, memberId: member.id, answer })
        .onConflictDoUpdate({ target: [rsvps.eventId, rsvps.memberId], set: { answer } });
      if (answer !== event.myAnswer) announce('stale', { topics: ['events'] });
      return withAnswer(event, answer);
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

  serve(eventRoutes.save, ({ member, params: { id }, body }) =>
    write(async ({ db, announce }) => {
      const details = { ...body, capacity: body.capacity ?? null };
      await db
        .insert(events)
        .values({ id, ...details })
        .onConflictDoUpdate({ target: events.id, set: details });
      const event = await lockEvent(db, member.id, id);
      if (event.isCancelled) throw conflict('cancelled', "A cancelled event can't be edited. Add a new one.");
      if (event.going > (event.capacity ?? Infinity)) {
        throw conflict('too_few_places', `${event.going} members are going, so the capacity can't be lower.`);
      }
      announce('stale', { topics: ['events'] });
      return event;
    }),
  );

  serve(eventRoutes.cancel, ({ params: { id } }) =>
    write(async ({ db, announce }) => {
      found(await db.update(events).set({ isCancelled: true }).where(eq(events.id, id)).returning(), 'event');
      announce('stale', { topics: ['events'] });
      return { ok: true } as const;
    }),
  );
}
