import { idOf } from '@floodlit/client/__mocks__';
import { createChance } from '@floodlit/dev/sample/chance';
import { eventRoutes } from '@floodlit/league/events';
import { teamRoutes } from '@floodlit/league/team';
import { expect, test, vi } from 'vitest';
import { CAPTAIN, EVENT_ID, MATCH_ID, MEMBER, openLeague, PLAYERS, VICE } from './league';
import { openPhone } from './phone';
import { openSignal } from './signal';
import { tapsFor } from './taps';

const RUNS = Number(process.env.POOR_SIGNAL_RUNS ?? 150);
/** To repeat one run, or to share a long test among processes. */
const FIRST_RUN = Number(process.env.POOR_SIGNAL_FROM ?? 0);
const STEPS = 20;
/** The longest delay, a request given up, the longest wait to try again, and two idle pings. */
const SETTLE_MS = 15_000 + 10_000 + 30_000 + 2 * 25_000;

const DUGOUT = [teamRoutes.dugout, { params: { id: MATCH_ID } }];

function setUp(chance) {
  /** What people did, and what their phones told them. `calledSaved` gives the players who were left out. */
  const ledger = {
    taps: new Map(),
    calledSaved: new Map(),
    calledUnsaved: new Set(),
    states: new Set(),
    nextOrder: 0,
    lastId: '',
  };
  let idCount = 1000;
  const newId = () => (ledger.lastId = idOf(idCount++));

  function onShown({ id, state, refusal }) {
    for (const { code = state } of refusal?.skipped ?? [refusal ?? {}]) ledger.states.add(code);
    if (state === 'saved' || refusal?.skipped)
      ledger.calledSaved.set(id, refusal?.skipped.map(({ memberId }) => memberId) ?? []);
    else if (refusal) ledger.calledUnsaved.add(id);
  }

  const league = openLeague((message) => phones.forEach(({ signal }) => signal.announce(message)));
  const phones = [CAPTAIN, VICE, MEMBER, MEMBER].map((memberId) => {
    const read = memberId === MEMBER ? [eventRoutes.list] : DUGOUT;
    return openPhone({
      memberId,
      read,
      signal: openSignal(league, memberId, chance),
      chance,
      newId,
      onShown,
    });
  });
  return { league, phones, ledger };
}

function checkLastSynced({ league, phones }) {
  for (const phone of phones.filter(({ shown }) => shown())) {
    expect(
      league.lastRightAt(phone.shown()),
      'a screen is older than its "last synced"',
    ).toBeGreaterThanOrEqual(phone.lastSynced());
  }
}

/** A note is with the admin, once, unless it was withdrawn or is back on its writer's phone in a refused save. */
function checkNotes({ league, ledger: { taps } }) {
  const withdrawn = [...taps.values()].map(({ withdraws }) => withdraws);
  for (const [id, { phone, notes }] of taps) {
    const refused = phone.writes.list().find((write) => write.id === id && !write.refusal.skipped);
    const kept = [...league.notes(), ...(refused?.body?.players?.map(({ note }) => note) ?? [])];
    for (const note of notes) {
      expect(
        kept.filter((each) => each === note),
        'a note is lost or doubled',
      ).toHaveLength(withdrawn.includes(note) ? 0 : 1);
    }
  }
}

function checkWrites({ league: { applied }, ledger: { taps, calledSaved, calledUnsaved } }) {
  for (const id of calledUnsaved) expect(applied.has(id), 'a write called unsaved is stored').toBe(false);
  for (const id of calledSaved.keys()) expect(applied.has(id), 'a write called saved is missing').toBe(true);

  for (const [id, { phone, order, values, saw }] of taps) {
    const isReplaced =
      EVENT_ID in values && [...taps.values()].some((tap) => tap.phone === phone && tap.order > order);
    expect(calledSaved.has(id) || calledUnsaved.has(id) || isReplaced, 'a write vanished').toBe(true);
    if (!calledSaved.has(id)) continue;
    const { before, after } = applied.get(id);
    for (const [key, value] of Object.entries(values)) {
      if (calledSaved.get(id).includes(key))
        expect(after[key], 'a mark called unsaved is stored').toBe(before[key]);
      else expect(after[key], 'a value called saved is missing').toBe(value);
    }
    for (const key of Object.keys(before).filter((each) => before[each] !== after[each])) {
      expect(key in values ? saw(key) : [], 'a write replaced a value that its author never saw').toContain(
        before[key],
      );
    }
  }
}

async function play(run) {
  const chance = createChance(`poor signal ${run}`);
  vi.clearAllTimers().setSystemTime(Date.UTC(2027, 0, 7) + chance.between(0, 60_000));
  vi.spyOn(Math, 'random')
    .mockReset()
    .mockReturnValue(chance.between(0, 999) / 1000);
  const world = setUp(chance);
  const { league, phones, ledger } = world;
  const taps = tapsFor(league, ledger, chance);
  const tap = (captains) => (phone) =>
    phone.shown() && (phone.memberId === MEMBER ? taps.rsvp : captains)(phone);
  const happenings = [
    [80, tap(taps.mark)],
    [10, tap(taps.withdraw)],
    [16, tap(taps.checkIn)],
    [20, (phone) => phone.signal.cut()],
    [20, (phone) => phone.signal.restore()],
    [20, (phone) => phone.restart()],
    [10, (phone) => phone.toggleScreen()],
    [6, (phone) => phone.wake()],
    [12, league.togglePlace],
    [3, () => league.transfer(PLAYERS[0])],
    [1, league.cancelEvent],
    [1, league.signMatch],
  ];

  await vi.advanceTimersByTimeAsync(1_000);
  for (let step = 0; step < STEPS; step++) {
    const [, happen] = chance.pick(happenings, ([weight]) => weight);
    happen(chance.pick(phones));
    await vi.advanceTimersByTimeAsync(
      chance.between(1, chance.pick([50, 50, 400, 400, 400, 5_000, 5_000, 70_000])),
    );
    checkLastSynced(world);
  }
  for (const phone of phones) {
    phone.signal.heal();
    phone.toggleScreen(true);
  }
  await vi.advanceTimersByTimeAsync(SETTLE_MS);

  for (const { writes, shown } of phones) {
    expect(
      writes.list().filter(({ refusal }) => !refusal),
      'a write is stuck',
    ).toEqual([]);
    expect(league.lastRightAt(shown()), 'a screen stays out of date').toBe(Infinity);
  }
  checkNotes(world);
  checkWrites(world);
  return ledger.states;
}

test(
  'on a poor signal, two captains and a member on two phones lose nothing and are told the truth',
  { timeout: RUNS * 1000 },
  async () => {
    vi.useFakeTimers();
    const met = new Set();
    for (let run = FIRST_RUN; run < FIRST_RUN + RUNS; run++) {
      const states = await play(run).catch((cause) => {
        throw new Error(`Run ${run}: ${cause.message}`, { cause });
      });
      for (const state of states) met.add(state);
    }
    const outcomes = [
      'saved',
      'waiting',
      'unknown',
      'changed_meanwhile',
      'left',
      'full',
      'cancelled',
      'wrong_status',
    ];
    expect([...met]).toEqual(expect.arrayContaining(outcomes));
  },
);
