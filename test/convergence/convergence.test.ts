import { startStandIn } from '@floodlit/dev/stand-in';
import fc from 'fast-check';
import { beforeAll, expect, test, vi } from 'vitest';
import { recordHistory } from './history';
import { openPhone } from './phone';
import { playBack } from './playback';

const RUNS = Number(process.env.CONVERGENCE_RUNS ?? 150);
const HISTORY_LENGTH = Math.max(240, Math.ceil(RUNS / 10));

/** The longest delay, a handshake given up, the longest wait, and an idle ping. */
const SETTLE_MS = 12_000 + 10_000 + 30_000 + 25_000;

const weighted = (...choices) => fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const duration = weighted([3, fc.integer({ min: 1, max: 300 })], [1, fc.integer({ min: 1, max: 12_000 })]);
const fate = weighted([6, fc.tuple(duration)], [1, fc.constant([])], [1, fc.tuple(duration, duration)]);
const happening = weighted(
  [5, fc.constant('advance')],
  [1, fc.constantFrom('cut', 'wake', 'expireToken', 'openMatch')],
);

const scenario = fc.record({
  start: fc.noBias(fc.nat(HISTORY_LENGTH - 10)),
  fates: fc.array(fate, { minLength: 1, maxLength: 60, size: 'max' }),
  script: fc.array(fc.record({ happening, match: fc.nat(5), thenMs: duration }), {
    minLength: 1,
    maxLength: 30,
    size: 'max',
  }),
  sparesPings: fc.boolean(),
  clockErrorMs: fc.integer({ min: -43_200_000, max: 43_200_000 }),
  jitter: fc.constantFrom(0, 0.5, 0.999),
});

/** A backup is restored between the launch's reads and its first socket. Random runs seldom find this. */
const restoreDuringLaunch = () => ({
  start: history.steps.findIndex(({ cause }) => cause === 'restore') - 1,
  fates: [[1_000], ...Array(20).fill([10])],
  script: ['openMatch', 'advance'].map((happening) => ({ happening, match: 0, thenMs: 100 })),
  sparesPings: true,
  clockErrorMs: 0,
  jitter: 0,
});

let history;

beforeAll(async () => {
  const standIn = await startStandIn();
  history = await recordHistory(standIn, HISTORY_LENGTH).finally(() => standIn.close());
}, HISTORY_LENGTH * 1000);

async function play({ start, script, clockErrorMs, jitter, ...faults }) {
  const { steps, matchIds, week } = history;
  vi.clearAllTimers();
  // The runs add up to hours, which would make matches overdue that weren't when recorded.
  vi.setSystemTime(steps[start].answers.givenAt);
  vi.spyOn(Math, 'random').mockReturnValue(jitter);
  const server = playBack(steps.slice(start), faults);
  const phone = openPhone(server, { week, matchIds, matchId: matchIds[script[0].match], clockErrorMs });
  const actions = { ...server, wake: phone.feed.wake, openMatch: phone.openMatch };

  for (const { happening, match, thenMs } of script) {
    actions[happening](matchIds[match]);
    await vi.advanceTimersByTimeAsync(thenMs);
  }
  server.heal();
  await vi.advanceTimersByTimeAsync(SETTLE_MS);

  expect(phone.feed.status()).toBe('online');
  for (const [path, shown] of Object.entries(phone.screens(server.answers().givenAt)))
    expect(shown, path).toEqual(server.answers()[path]);
  expect(phone.wentBack).toEqual([]);
  expect(phone.announced).toEqual([...new Set(phone.announced)]);
  expect(Math.abs(phone.feed.clock.now() - Date.now())).toBeLessThan(200);
}

test('the history has every kind of edit, a restart and a restored backup', () => {
  const edits = [
    'setStatus',
    'correctWhistle',
    'undoWhistle',
    'move',
    'callOff',
    'reinstate',
    'setStream',
    'recordEvent',
    'correctEvent',
    'deleteEvent',
    'stopPlay',
    'resumePlay',
    'deleteStoppage',
    'award',
    'acceptScore',
    'withdrawAward',
    'announce',
    'editAnnouncement',
    'withdrawAnnouncement',
    'markRead',
    'rsvp',
    'ownRsvp',
    'editEvent',
  ];
  expect(new Set(history.steps.map(({ cause }) => cause))).toEqual(
    new Set(['start', 'restart', 'restore', ...edits]),
  );
  const pushed = history.steps.flatMap((step) => step.pushed);
  expect(pushed.some(({ abandonedAt }) => abandonedAt)).toBe(true);
  expect(pushed.some(({ ruledOut }) => ruledOut?.length > 0)).toBe(true);
  expect(pushed.some(({ keptEvents }) => keptEvents > 0)).toBe(true);
  expect(pushed.some(({ news, stale }) => news?.row && stale.includes('table'))).toBe(true);
  expect(pushed.some(({ news }) => news?.about === 'event')).toBe(true);
});

test.each([
  ['restart', 'only the open match', (paths) => paths.filter((path) => /^\/matches\/[^/]+$/.test(path))],
  ['restore', 'every screen', (paths) => paths],
])('a %s refetches %s', async (cause, _, pick) => {
  vi.useFakeTimers();
  const { steps, matchIds, week } = history;
  const start = steps.findIndex((step) => step.cause === cause) - 4;
  const server = playBack(steps.slice(start), { fates: [[20]], sparesPings: true });
  const phone = openPhone(server, { week, matchIds, matchId: matchIds[0], clockErrorMs: 0 });
  for (let step = 0; step < 4; step++) {
    await vi.advanceTimersByTimeAsync(3_000);
    server.advance();
  }
  server.requests.length = 0;
  await vi.advanceTimersByTimeAsync(SETTLE_MS);
  expect(server.requests.sort()).toEqual(pick(Object.keys(phone.screens(Date.now()))).sort());
});

test('on a sound link, news alone keeps the lists, the table and the counts equal to a fresh fetch', async () => {
  vi.useFakeTimers().clearAllTimers();
  const { steps, matchIds, week } = history;
  const server = playBack(steps, { fates: [[20]], sparesPings: true });
  const phone = openPhone(server, { week, matchIds, matchId: matchIds[0], clockErrorMs: 0 });
  await vi.advanceTimersByTimeAsync(3_000);
  for (const { cause, pushed, answers } of steps.slice(1, 240)) {
    server.requests.length = 0;
    server.advance();
    await vi.advanceTimersByTimeAsync(3_000);
    for (const [path, shown] of Object.entries(phone.screens(answers.givenAt)))
      expect(shown, `${path} after ${cause}`).toEqual(answers[path]);
    const changes = pushed.filter(({ at }) => at);
    const lists = server.requests.filter((path) => !path.startsWith('/matches/'));
    expect(changes.length > 0 && changes.every(({ news }) => news) ? lists : [], cause).toEqual([]);
  }
});

test(
  'after any mix of edits and faults, every screen equals a fresh fetch',
  { timeout: RUNS * 1000 },
  async () => {
    vi.useFakeTimers();
    await fc.assert(fc.asyncProperty(scenario, play), {
      seed: 2026,
      numRuns: RUNS,
      examples: [[restoreDuringLaunch()]],
    });
  },
);
