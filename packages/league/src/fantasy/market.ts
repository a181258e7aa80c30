import type { Position } from '../accounts';
import { nameMatcher } from '../search';
import type { FantasyPlayer } from './records';

/** What is left out doesn't filter. Both prices are inclusive. */
export interface MarketFilters {
  position?: Position;
  clubId?: string;
  minPrice?: number;
  maxPrice?: number;
}

export interface MarketOrder {
  by: 'price' | 'form' | 'points' | 'selectedPct';
  descending: boolean;
}

export function filterMarket(players: readonly FantasyPlayer[], filters: MarketFilters, search = '') {
  const { position, clubId, minPrice = 0, maxPrice = Infinity } = filters;
  const isNamed = nameMatcher(search);
  return players.filter(
    (player) =>
      (!position || player.position === position) &&
      (!clubId || player.clubId === clubId) &&
      player.price >= minPrice &&
      player.price <= maxPrice &&
      (!search || isNamed(player.name)),
  );
}

/** Equals keep the order given, whichever the direction. */
export const sortMarket = (players: readonly FantasyPlayer[], { by, descending }: MarketOrder) =>
  [...players].sort((a, b) => (descending ? b[by] - a[by] : a[by] - b[by]));
