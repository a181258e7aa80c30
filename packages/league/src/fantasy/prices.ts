import type { Position } from '../accounts';
import { involves, type Match } from '../matches';
import { MAX_PRICE_TENTHS, MIN_PRICE_TENTHS } from './money';
import { totalPoints, type Haul } from './points';

export const STARTING_TENTHS: Record<Position, number> = { GK: 70, DEF: 80, MID: 95, FWD: 110 };

export const PRICE_RISES_FROM = 6;
export const PRICE_FALLS_UP_TO = 1;
export const FORM_MATCHES = 4;

export interface ScoredMatch {
  match: Match;
  hauls: Map<string, Haul>;
}

/**
 * A player's matches: those they were named in, and those their club played without them.
 * Before a move, their club is the one that next named them. Takes and gives the order of play.
 */
export function outingsOf<Played extends ScoredMatch>(
  player: { id: string; clubId: string | null },
  matches: readonly Played[],
) {
  const outings: (Haul & { played: Played })[] = [];
  let { clubId } = player;
  for (const played of matches.slice().reverse()) {
    const haul = played.hauls.get(player.id);
    clubId = haul?.clubId ?? clubId;
    if (!clubId || !involves(played.match, clubId)) continue;
    outings.push({ played, clubId, lines: haul?.lines ?? [], points: haul?.points ?? 0 });
  }
  return outings.reverse();
}

function stepPrice(tenths: number, { points }: { points: number }) {
  if (points >= PRICE_RISES_FROM) return Math.min(tenths + 1, MAX_PRICE_TENTHS);
  return points <= PRICE_FALLS_UP_TO ? Math.max(tenths - 1, MIN_PRICE_TENTHS) : tenths;
}

/** Price and form after a player's signed matches, earliest first. */
export function valuationOf(startingTenths: number, signed: readonly { points: number }[]) {
  const latest = signed.slice(-FORM_MATCHES);
  return {
    tenths: signed.reduce(stepPrice, startingTenths),
    form: latest.length > 0 ? Math.round((10 * totalPoints(latest)) / latest.length) / 10 : 0,
  };
}
