import fc from 'fast-check';
import { EventKind, MAX_MINUTE, NEW_MATCH, type MatchEvent, type Snapshot } from './match';

export const SEEDED = { seed: 2026, numRuns: 300 };

const KICKOFF = Date.parse('2026-10-22T18:00:00Z');

/** A time, by how long after the example's kick-off it is. */
export const after = (minutes: number, seconds = 0) => KICKOFF + (minutes * 60 + seconds) * 1000;
export const isoAfter = (minutes: number, seconds = 0) => new Date(after(minutes, seconds)).toISOString();

export const aMatch = (fields: Partial<Snapshot> = {}): Snapshot => ({
  ...NEW_MATCH,
  id: 'match',
  rev: 1,
  season: '2026/27',
  seasonId: 'season',
  week: 8,
  arena: 'A',
  homeId: 'home',
  awayId: 'away',
  status: 'live',
  scheduledKickoff: isoAfter(-5),
  actualKickoff: isoAfter(0),
  periodMinutes: 25,
  events: [],
  ruledOut: [],
  ...fields,
});

export const anEvent = (minute: number, fields: Partial<MatchEvent> = {}): MatchEvent => ({
  id: `at-${minute}`,
  matchId: 'match',
  type: 'goal',
  clubId: 'home',
  playerId: null,
  playerName: null,
  assistId: null,
  assistName: null,
  minute,
  half: null,
  recordedAt: isoAfter(minute - 1),
  ...fields,
});

/** Events in any order, each recorded at its own time. */
export const anyEvents = fc
  .uniqueArray(
    fc.record({
      minute: fc.oneof(fc.integer({ min: 1, max: MAX_MINUTE }), fc.integer({ min: 24, max: 27 })),
      second: fc.nat(3600),
      type: fc.constantFrom(...EventKind.options),
      clubId: fc.constantFrom('home', 'away'),
      playerId: fc.constantFrom('ana', 'ben', 'cleo', null),
    }),
    { selector: ({ second }) => second, maxLength: 25 },
  )
  .map((entries) =>
    entries.map(({ minute, second, ...fields }) =>
      anEvent(minute, { ...fields, id: `recorded-${second}`, recordedAt: isoAfter(0, second) }),
    ),
  );
