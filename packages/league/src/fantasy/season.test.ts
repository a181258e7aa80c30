import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SEEDED } from '../matches/examples.test-kit';
import { applyChange, pickTeam } from './changes';
import { FantasyChip } from './chips';
import { openWeekFor, squadIn } from './history';
import { totalPoints } from './points';
import { valuationsOf } from './prices';
import { moveChanges, newWeekFor } from './rescheduling';
import { scoreWeek, weekScores } from './scores';
import { fantasyWeeksOf, lockedWeeks, scoringWeekAmong } from './weeks';

const HOUR = 3_600_000;
const WEEK = 168 * HOUR;
const START = Date.parse('2026-09-03T18:00:00Z');
const PLAYERS = Array.from({ length: 24 }, (_, index) => ({
  id: `p${index}`,
  clubId: `c${index % 4}`,
  startingTenths: 55 + 3 * index,
  registrations: [],
}));
const iso = (time) => new Date(time).toISOString();
const sum = (values) => values.reduce((total, value) => total + value, 0);

const anyPoints = fc.array(fc.integer({ min: -3, max: 14 }), { minLength: 5, maxLength: 5 });
const anyStep = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      act: fc.constant('change'),
      swaps: fc.array(fc.tuple(fc.nat(10), fc.nat(PLAYERS.length - 1)), { maxLength: 3 }),
      chip: fc.constantFrom(...FantasyChip.options, ...Array(12).fill(undefined)),
    }),
  },
  fc.record({
    act: fc.constant('move'),
    pick: fc.nat(5),
    hours: fc.integer({ min: 1, max: 900 }),
    relabel: fc.boolean(),
  }),
  fc.record({ act: fc.constant('correct'), pick: fc.nat(), points: anyPoints }),
);
/** Each week has steps on the day before its deadline, and steps just after its first kick-off. */
const someSteps = fc.array(anyStep, { maxLength: 4 });
const anySeason = fc.array(fc.record({ before: someSteps, after: someSteps, points: anyPoints }), {
  minLength: 30,
  maxLength: 30,
});

/** One manager in a league of four clubs, run as the server runs it, beside a plain ledger of what should be. */
function startSeason() {
  const matches = Array.from({ length: 60 }, (_, index) => ({
    ...{
      id: `m${index}`,
      week: 1 + (index >> 1),
      homeId: `c${2 * (index % 2)}`,
      awayId: `c${1 + 2 * (index % 2)}`,
    },
    ...{
      scheduledKickoff: iso(START + (index >> 1) * WEEK + (index % 2) * HOUR),
      status: 'scheduled',
      actualKickoff: null,
      movedByAdmin: false,
    },
  }));
  const played = [];
  let now = START - WEEK;
  let weeks = fantasyWeeksOf(matches, []);

  let valuations = valuationsOf(PLAYERS, played);
  const priceOf = (id) => valuations.get(id).tenths;
  const context = () => ({
    week: openWeekFor(undefined, weeks, now)?.week,
    squadSize: 11,
    budgetTenths: 1000,
    priceOf,
    isForSale: () => true,
  });
  const pointsIn = ({ homeId, awayId }, points) =>
    new Map(
      PLAYERS.filter(({ clubId }) => [homeId, awayId].includes(clubId)).map(({ id, clubId }, index) => [
        id,
        { clubId, appeared: true, points: points[index % 5] },
      ]),
    );
  function reschedule(match, fields) {
    const before = weeks;
    Object.assign(match, fields);
    weeks = fantasyWeeksOf(matches, before);
    history = moveChanges(history, newWeekFor(before, weeks, now));
  }

  const players = PLAYERS.slice(6, 17).map(({ id }) => id);
  let { history } = pickTeam({ players, captainId: players[0] }, context());
  const paid = Object.fromEntries(players.map((id) => [id, priceOf(id)]));
  let owned = { paid, bank: 1000 - sum(Object.values(paid)), captainId: players[0] };
  let open = { ...structuredClone(owned), transfers: 0, chip: null };
  const ledger = new Map();

  return {
    ledger,
    played,
    state: () => ({ history, weeks, locked: lockedWeeks(weeks, now) }),
    passTo(time) {
      now = time;
      for (const { week } of lockedWeeks(weeks, now).filter((locked) => !ledger.has(locked.week))) {
        ledger.set(week, {
          ...open,
          isFree: ledger.size === 0 || open.chip === 'wildcard' || open.chip === 'free_hit',
        });
        if (open.chip !== 'free_hit') owned = open;
        open = { ...structuredClone(owned), transfers: 0, chip: null };
      }
    },
    change({ swaps, chip }) {
      const { week } = context();
      if (!week) return;
      valuations = valuationsOf(PLAYERS, played);
      const squad = squadIn(history, week);
      const transfers = swaps.map(([place, buy]) => ({ outId: squad.players[place], inId: PLAYERS[buy].id }));
      const captainId = transfers[0]?.inId ?? squad.captainId;
      const result = applyChange(history, { transfers, chip, captainId }, context());
      if (result.problem) return result.problem.code;
      history = result.history;
      for (const { outId, inId } of transfers) {
        open.bank += Math.min(open.paid[outId], priceOf(outId)) - priceOf(inId);
        delete open.paid[outId];
        open.paid[inId] = priceOf(inId);
      }
      Object.assign(open, {
        captainId,
        chip: chip ?? open.chip,
        transfers: open.transfers + transfers.length,
      });
      return chip;
    },
    move({ pick, hours, relabel }) {
      const match = matches.filter(({ actualKickoff }) => !actualKickoff)[pick];
      const at = now + hours * HOUR;
      const week = relabel ? Math.max(1, 1 + Math.floor((at - START) / WEEK)) : match?.week;
      if (match) reschedule(match, { scheduledKickoff: iso(at), week, movedByAdmin: true });
    },
    correct({ pick, points }) {
      const result = played[pick % played.length];
      if (result) result.players = pointsIn(result.match, points);
    },
    playWhatIsDue(points) {
      for (const match of matches.filter((due) => !due.actualKickoff && due.scheduledKickoff <= iso(now))) {
        reschedule(match, { actualKickoff: match.scheduledKickoff, status: 'signed' });
        played.push({
          match,
          players: pointsIn(match, points),
          lineupClubIds: new Set([match.homeId, match.awayId]),
        });
      }
    },
  };
}

function expectLedgerToHold({ state, ledger, played }) {
  const { history, weeks, locked } = state();
  expect(locked.map(({ week }) => week)).toEqual([...ledger.keys()]);
  expect(
    history.squads.filter(({ bankTenths, players }) => bankTenths < 0 || new Set(players).size !== 11),
  ).toEqual([]);

  const squads = locked.map(({ week }) => squadIn(history, week));
  expect(
    squads.map(({ players, bankTenths, captainId, chip }) =>
      [[...players].sort(), bankTenths, captainId, chip].join(),
    ),
  ).toEqual(
    [...ledger.values()].map(({ paid, bank, captainId, chip }) =>
      [Object.keys(paid).sort(), bank, captainId, chip].join(),
    ),
  );

  const scoringWeekOf = scoringWeekAmong(weeks);
  const resultsOf = (week) => played.filter(({ match }) => scoringWeekOf(match) === week);
  const due = [...ledger].map(([week, { paid, captainId, chip, transfers, isFree }]) => {
    const counted = [...Object.keys(paid), captainId, ...(chip === 'triple_captain' ? [captainId] : [])];
    const earned = sum(
      resultsOf(week).flatMap(({ players }) => counted.map((id) => players.get(id)?.points ?? 0)),
    );
    return earned - (isFree ? 0 : 4 * Math.max(0, transfers - 1));
  });
  const scores = weekScores(
    history,
    locked.map(({ week }) => scoreWeek({ week, matches: resultsOf(week), isLatest: false }, () => null)),
  );
  expect(scores.map(({ points }) => points)).toEqual(due);
  expect(totalPoints(scores)).toBe(sum(due));
}

it('keeps every rule through random 30-week seasons', () => {
  const outcomes = new Set();
  fc.assert(
    fc.property(anySeason, (weeks) => {
      const season = startSeason();
      for (const [index, { before, after, points }] of weeks.entries()) {
        for (const [steps, hours] of [
          [before, -24],
          [after, 0.1],
        ]) {
          season.passTo(START + index * WEEK + hours * HOUR);
          season.playWhatIsDue(points);
          for (const step of steps) outcomes.add(season[step.act](step));
        }
        season.passTo(START + index * WEEK + 3 * HOUR);
        season.playWhatIsDue(points);
        expectLedgerToHold(season);
      }
      const chips = [...season.ledger.values()].flatMap(({ chip }) => chip ?? []);
      expect(chips).toEqual([...new Set(chips)]);
    }),
    { ...SEEDED, numRuns: 40 },
  );
  expect([...outcomes]).toEqual(
    expect.arrayContaining([...FantasyChip.options, 'over_budget', 'chip_unavailable', 'duplicate_player']),
  );
});
