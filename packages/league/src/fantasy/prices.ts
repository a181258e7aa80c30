import type { Position } from '../accounts';
import { involves, kickoffOf } from '../matches';
import { MAX_PRICE_TENTHS, MIN_PRICE_TENTHS } from './money';
import type { ScoredMatch } from './points';

export const STARTING_TENTHS: Record<Position, number> = { GK: 70, DEF: 80, MID: 95, FWD: 110 };

export const PRICE_RISES_FROM = 6;
export const PRICE_FALLS_UP_TO = 1;
export const FORM_MATCHES = 4;

interface Registration {
  clubId: string;
  position: Position;
  startingTenths: number | null;
  startedAt: string;
  endedAt: string | null;
}

interface RegisteredPlayer {
  id: string;
  /** Earliest first. */
  registrations: readonly Registration[];
}

/** The imported price, or else that of the position held at the season's first pick, or on joining after it. */
export function startingTenthsOf(registrations: readonly Registration[], firstPickAt: string | null) {
  const held = registrations.find(({ endedAt }) => !endedAt || (firstPickAt && endedAt > firstPickAt));
  const { startingTenths, position = 'MID' } = held ?? registrations.at(-1) ?? {};
  return startingTenths ?? STARTING_TENTHS[position];
}

/** A player's side in a match: the one that named them, or else the one that they were at when it kicked off. */
export function clubIdIn({ match, players }: ScoredMatch, { id, registrations }: RegisteredPlayer) {
  const named = players.get(id);
  if (named) return named.clubId;
  const kickoff = kickoffOf(match);
  for (const { clubId, startedAt, endedAt } of registrations) {
    if (startedAt <= kickoff && (!endedAt || kickoff < endedAt) && involves(match, clubId)) return clubId;
  }
  return undefined;
}

interface Tally {
  tenths: number;
  points: number;
  played: number;
  /** The last few matches' points, in no order. */
  recent: number[];
  /** Whether the player appeared in each of `recent`. */
  appeared: boolean[];
  lastNamedIn: ScoredMatch | null;
}

function addMatch(tally: Tally, points: number, appeared: boolean) {
  if (points >= PRICE_RISES_FROM) tally.tenths = Math.min(tally.tenths + 1, MAX_PRICE_TENTHS);
  if (points <= PRICE_FALLS_UP_TO) tally.tenths = Math.max(tally.tenths - 1, MIN_PRICE_TENTHS);
  tally.appeared[tally.played % FORM_MATCHES] = appeared;
  tally.recent[tally.played++ % FORM_MATCHES] = points;
}

function valuationOf({ tenths, points, recent, appeared }: Tally) {
  const total = recent.reduce((sum, scored) => sum + scored, 0);
  const form = recent.length > 0 ? Math.round((10 * total) / recent.length) / 10 : 0;
  return { tenths, form, points, recent: { played: appeared.filter(Boolean).length, of: recent.length } };
}

/** By player id, price, form and total points after these matches, which are in the order of play. */
export function valuationsOf(
  players: Iterable<RegisteredPlayer & { startingTenths: number }>,
  matches: readonly ScoredMatch[],
) {
  const tallies = new Map<string, Tally>();
  const squads = new Map<string, { tally: Tally; from: number; to: number }[]>();
  for (const { id, registrations, startingTenths: tenths } of players) {
    const tally: Tally = { tenths, points: 0, played: 0, recent: [], appeared: [], lastNamedIn: null };
    tallies.set(id, tally);
    for (const { clubId, startedAt, endedAt } of registrations) {
      const squad = squads.get(clubId) ?? [];
      squad.push({ tally, from: Date.parse(startedAt), to: endedAt ? Date.parse(endedAt) : Infinity });
      squads.set(clubId, squad);
    }
  }
  // Match by match, which is many times faster than searching the matches for each player.
  for (const scored of matches.filter(({ match }) => match.status === 'signed')) {
    const { kickoff, lineupClubIds } = scored;
    for (const [id, { clubId, points, appeared }] of scored.players) {
      const tally = tallies.get(id);
      if (!tally) continue;
      tally.lastNamedIn = scored;
      tally.points += points;
      if (lineupClubIds.has(clubId)) addMatch(tally, points, appeared);
    }
    for (const clubId of lineupClubIds) {
      for (const { tally, from, to } of squads.get(clubId) ?? []) {
        if (tally.lastNamedIn !== scored && from <= kickoff && kickoff < to) addMatch(tally, 0, false);
      }
    }
  }
  return new Map([...tallies].map(([id, tally]) => [id, valuationOf(tally)]));
}
