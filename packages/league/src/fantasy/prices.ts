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

/** A player's points in each of these matches that moves price and form. */
export function pricedPoints(player: RegisteredPlayer, matches: readonly ScoredMatch[]) {
  const points: number[] = [];
  for (const scored of matches) {
    const clubId = scored.match.status === 'signed' && clubIdIn(scored, player);
    if (clubId && scored.lineupClubIds.has(clubId)) points.push(scored.players.get(player.id)?.points ?? 0);
  }
  return points;
}

function stepPrice(tenths: number, points: number) {
  if (points >= PRICE_RISES_FROM) return Math.min(tenths + 1, MAX_PRICE_TENTHS);
  return points <= PRICE_FALLS_UP_TO ? Math.max(tenths - 1, MIN_PRICE_TENTHS) : tenths;
}

/** Price and form after these points, earliest first. */
export function valuationOf(startingTenths: number, points: readonly number[]) {
  const latest = points.slice(-FORM_MATCHES);
  const total = latest.reduce((sum, earned) => sum + earned, 0);
  return {
    tenths: points.reduce(stepPrice, startingTenths),
    form: latest.length > 0 ? Math.round((10 * total) / latest.length) / 10 : 0,
  };
}
