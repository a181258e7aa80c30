import { pricedPoints, startingTenthsOf, valuationOf } from '@floodlit/league/fantasy';
import { involves } from '@floodlit/league/matches';
import { groupBy, memoize, once } from 'es-toolkit';
import { latestOf, type Registration } from '../../records/members/players';
import type { SeasonRow } from '../../records/seasons/tables';
import type { Programme, ProgrammeMatch } from './programme';

/** By id and in the order of their names, everyone who has been in a squad this season. */
export function playersOf({ firstPickAt }: SeasonRow, all: Registration[]) {
  const byPlayer = groupBy(all, ({ id }) => id);
  const players = latestOf(all).map((player) => {
    const registrations = byPlayer[player.id] ?? [];
    return { ...player, registrations, startingTenths: startingTenthsOf(registrations, firstPickAt) };
  });
  return new Map(players.map((player) => [player.id, player]));
}

type Players = ReturnType<typeof playersOf>;
export type SeasonPlayer = NonNullable<ReturnType<Players['get']>>;

/** Prices and form after these matches. Each is worked out when first asked for, as most reads need few. */
export function pricesOf(players: Players, matches: ProgrammeMatch[]) {
  const matchesOf = memoize((clubId: string) => matches.filter(({ match }) => involves(match, clubId)));
  // A corrected lineup can name someone for a club that they were never registered at.
  const namedElsewhere = once(() => {
    const ids = new Set<string>();
    for (const scored of matches) {
      for (const [id, { clubId }] of scored.players) if (clubId !== players.get(id)?.clubId) ids.add(id);
    }
    return ids;
  });
  const valuationFor = memoize((player: SeasonPlayer) => {
    const hasMoved =
      player.registrations.some(({ clubId }) => clubId !== player.clubId) || namedElsewhere().has(player.id);
    return valuationOf(
      player.startingTenths,
      pricedPoints(player, hasMoved ? matches : matchesOf(player.clubId)),
    );
  });
  return {
    valuationFor,
    priceOf: (id: string) => {
      const player = players.get(id);
      return player && valuationFor(player).tenths;
    },
    isForSale: (id: string) => players.has(id) && !players.get(id)?.hasLeft,
  };
}

/** A season's game apart from its managers. */
export interface Game {
  players: Players;
  programme: Programme;
  prices: ReturnType<typeof pricesOf>;
}
