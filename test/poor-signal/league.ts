import { idOf, refusal } from '@floodlit/client/__mocks__';
import { eventRoutes, planRsvp } from '@floodlit/league/events';
import { pickMatchday } from '@floodlit/league/matches';
import { ALREADY_SETTLED, skippedIn } from '@floodlit/league/receipts';
import { planMarks, teamRoutes, withMarks } from '@floodlit/league/team';
import { memoize } from 'es-toolkit';

const [MATCH_ID, CLUB_ID, EVENT_ID, CAPTAIN, VICE, MEMBER, ...PLAYERS] = Array.from({ length: 9 }, (_, n) =>
  idOf(n + 1),
);
export { CAPTAIN, EVENT_ID, MATCH_ID, MEMBER, PLAYERS, VICE };

const aPlayer = (id) => ({
  id,
  name: id,
  gender: 'F',
  clubId: CLUB_ID,
  position: 'MID',
  role: 'member',
  photoUrl: null,
});

/** What a screen draws from an answer. */
const drawn = memoize(
  (answer) => JSON.stringify(answer, (key, value) => (key === 'answeredAt' ? undefined : value)),
  { cache: new WeakMap() },
);

/**
 * One club's match and one event, in memory. Marks and RSVPs are decided by the functions that the server calls.
 * Storage, notes and receipts are modelled here, and are tested on the real server in test/server.
 */
export function openLeague(announce) {
  let dugout = teamRoutes.dugout.answer.parse({
    ...{ matchId: MATCH_ID, clubId: CLUB_ID, rules: { startersCount: 3, minWomenOnPitch: 0 }, lineup: null },
    ...{ availability: [], checkIns: [], lastStarters: [], substitutions: [], signoffs: [] },
    players: PLAYERS.map(aPlayer),
  });
  let event = eventRoutes.rsvp.answer.parse({
    ...{
      id: EVENT_ID,
      type: 'csr',
      title: 'Litter pick',
      venue: 'The towpath',
      startsAt: '2099-01-01T10:00:00.000Z',
    },
    ...{ capacity: 1, going: 0, myAnswer: null, isCancelled: false },
  });
  let isSigned = false;
  const receipts = new Map();
  const texts = new Map();
  const changedAt = {};
  /** The last moment at which each outdated answer was right. */
  const rightUntil = new Map();
  /** The stored values before and after each write that was applied, by its id. */
  const applied = new Map();

  const answers = () => ({ team: dugout, events: { events: [event] } });
  const values = () => ({
    [EVENT_ID]: event.myAnswer,
    ...Object.fromEntries(dugout.availability.map(({ memberId, state }) => [memberId, state])),
  });

  function change(work) {
    const before = answers();
    const result = work();
    if (dugout !== before.team) dugout = teamRoutes.dugout.answer.parse(dugout);
    for (const [topic, answer] of Object.entries(answers())) {
      if (drawn(answer) === drawn(before[topic])) continue;
      rightUntil.set(drawn(before[topic]), Date.now());
      changedAt[topic] = Math.max(Date.now(), (changedAt[topic] ?? 0) + 1);
      announce({ type: 'league.changed', stale: [topic], at: changedAt[topic] });
    }
    return result;
  }

  const handlers = {
    availability(authorId, body) {
      if (isSigned) return refusal(409, 'wrong_status');
      const save = teamRoutes.saveAvailability.body.parse(body);
      const author = { authorId, now: Date.now() };
      const { skipped } = planMarks(dugout, save, author);
      const added = save.players
        .filter(({ note }) => note)
        .map(({ memberId, note }) => {
          const noteId = idOf(100 + texts.size);
          texts.set(noteId, note);
          return { noteId, memberId, notedBy: authorId, notedAt: save.savedAt };
        });
      dugout = { ...withMarks(dugout, [save], author), notes: [...dugout.notes, ...added] };
      return [200, { players: dugout.availability, skipped }];
    },
    notes(_author, _body, noteId) {
      dugout = { ...dugout, notes: dugout.notes.filter((note) => note.noteId !== noteId) };
      return [200, dugout];
    },
    'check-ins'(_author, _body, memberId) {
      if (isSigned) return refusal(409, 'wrong_status');
      const others = dugout.checkIns.filter((arrival) => arrival.memberId !== memberId);
      const arrival = { matchId: MATCH_ID, clubId: CLUB_ID, memberId, at: new Date().toISOString() };
      dugout = { ...dugout, checkIns: [...others, arrival] };
      return [200, dugout];
    },
    rsvp(_author, body) {
      const { after, problem } = planRsvp(event, eventRoutes.rsvp.body.parse(body), Date.now());
      event = after;
      return problem ? [409, problem] : [200, event];
    },
  };

  function settle(writeId) {
    if (!receipts.has(writeId)) receipts.set(writeId, { writeId, isSaved: false, skipped: [] });
    return receipts.get(writeId);
  }

  return {
    applied,
    changedAt,
    textOf: (noteId) => texts.get(noteId),
    notes: () => dugout.notes.map(({ noteId }) => texts.get(noteId)),
    lastRightAt: (answer) =>
      Object.values(answers()).map(drawn).includes(drawn(answer)) ? Infinity : rightUntil.get(drawn(answer)),

    reply({ memberId, method, path, body, writeId }) {
      if (path === '/me/receipts') return [200, { receipts: body.writeIds.map(settle) }];
      if (path === '/events') return [200, answers().events];
      if (path.endsWith('/dugout')) return [200, dugout];
      if (method === 'GET') return [200, path === '/health' ? { ok: true } : pickMatchday([])];
      if (receipts.has(writeId)) return refusal(409, ALREADY_SETTLED);
      const [kind, id] = path.split('/').slice(3);
      const before = values();
      const [status, answer] = change(() => handlers[kind](memberId, body, id));
      if (status === 200) {
        receipts.set(writeId, { writeId, isSaved: true, skipped: skippedIn(answer) });
        applied.set(writeId, { before, after: values() });
      }
      return [status, answer];
    },

    transfer: (id) =>
      change(() => {
        const stays = (row) => (row.memberId ?? row.id) !== id;
        dugout = {
          ...dugout,
          players: dugout.players.filter(stays),
          availability: dugout.availability.filter(stays),
        };
      }),
    /** Someone else takes the only place, or gives it up. */
    togglePlace: () =>
      event.myAnswer !== 'going' && change(() => (event = { ...event, going: 1 - event.going })),
    cancelEvent: () => change(() => (event = { ...event, isCancelled: true })),
    signMatch: () => (isSigned = true),
  };
}
