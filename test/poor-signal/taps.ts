import { eventRoutes, RsvpAnswer, rsvpOf, rsvpProblem } from '@floodlit/league/events';
import { availabilityOf, AvailabilityState, saveOf, teamRoutes, withMarks } from '@floodlit/league/team';
import { EVENT_ID, MATCH_ID } from './league';

const ABOUT_TEAM = { label: 'Availability', refreshes: ['team'], record: 'availability' };

const queuedOn = ({ writes }, { path }) =>
  writes
    .list()
    .filter((write) => write.path === path && write.state !== 'refused')
    .map(({ body }) => body);

/** What people do on a phone, as the screens do it. Each tap that a phone accepts is entered in `ledger`. */
export function tapsFor(league, ledger, chance) {
  let noteCount = 0;

  async function queue(phone, route, input, about, tap) {
    const order = ledger.nextOrder++;
    ledger.taps.set(await phone.writes.queue(route, input, about), {
      phone,
      order,
      values: {},
      notes: [],
      ...tap,
    });
  }

  return {
    mark(phone) {
      const now = phone.serverNow();
      const dugout = withMarks(phone.shown(), queuedOn(phone, teamRoutes.saveAvailability), {
        authorId: phone.memberId,
        now,
      });
      const edits = dugout.players.map(({ id }) => [
        id,
        {
          ...(chance.percent(50) && {
            state: chance.pick(AvailabilityState.options),
            seen: availabilityOf(dugout, id) ?? null,
          }),
          ...(chance.percent(25) && { note: `Note ${++noteCount}` }),
        },
      ]);
      const { save } = saveOf(dugout, Object.fromEntries(edits), now);
      if (save.players.length === 0) return;
      void queue(phone, teamRoutes.saveAvailability, { params: { id: MATCH_ID }, body: save }, ABOUT_TEAM, {
        values: Object.fromEntries(
          save.players.flatMap(({ memberId, state }) => (state ? [[memberId, state]] : [])),
        ),
        notes: edits.flatMap(([, { note }]) => note ?? []),
        saw: (id) => [availabilityOf(dugout, id)],
      });
    },

    withdraw(phone) {
      const noteId = phone.shown().notes.find(({ notedBy }) => notedBy === phone.memberId)?.noteId;
      if (!noteId) return;
      void queue(phone, teamRoutes.withdrawNote, { params: { id: MATCH_ID, noteId } }, ABOUT_TEAM, {
        withdraws: league.textOf(noteId),
      });
    },

    checkIn(phone) {
      const params = { id: MATCH_ID, memberId: chance.pick(phone.shown().players).id };
      const sent = phone.writes.send(
        teamRoutes.checkIn,
        { params },
        { label: 'Check-in', refreshes: ['team'] },
      );
      const id = ledger.lastId;
      sent.then(
        () => ledger.calledSaved.set(id, []),
        () => ledger.calledUnsaved.add(id),
      );
    },

    rsvp(phone) {
      const [event] = phone.shown().events;
      const answer = chance.pick(RsvpAnswer.options);
      if (rsvpProblem(event, answer, phone.serverNow())) return;
      const queued = queuedOn(phone, eventRoutes.rsvp);
      const body = rsvpOf(event, queued.at(-1), answer, phone.serverNow());
      const about = { label: 'RSVP', refreshes: ['events'], replaces: true };
      void queue(phone, eventRoutes.rsvp, { params: { id: EVENT_ID }, body }, about, {
        values: { [EVENT_ID]: answer },
        saw: () => [event.myAnswer, ...queued.flatMap((older) => [older.seen, older.answer])],
      });
    },
  };
}
