import { startingTenthsOf, valuationsOf } from '@floodlit/league/fantasy';
import { withDistinctNames } from '@floodlit/league/timeline';
import { groupBy, once } from 'es-toolkit';
import { latestOf, type Registration } from '../../records/members/players';
import type { SeasonRow } from '../../records/seasons/tables';
import type { Programme, ProgrammeMatch } from './programme';

/** By id and in the order of their names, everyone who has been in a squad this season. */
export function playersOf({ firstPickAt }: SeasonRow, all: Registration[]) {
  const byPlayer = groupBy(all, ({ id }) => id);
  const players = withDistinctNames(latestOf(all)).map((player) => {
    const registrations = byPlayer[player.id] ?? [];
    return { ...player, registrations, startingTenths: startingTenthsOf(registrations, firstPickAt) };
  });
  return new Map(players.map((player) => [player.id, player]));
}

type Players = ReturnType<typeof playersOf>;
export type SeasonPlayer = NonNullable<ReturnType<Players['get']>>;

const NO_VALUATION = { tenths: 0, form: 0, points: 0, recent: { played: 0, of: 0 } };

/** Prices and form after these matches, worked out when first asked for: the standings need none. */
export function pricesOf(players: Players, matches: ProgrammeMatch[]) {
  const valuations = once(() => valuationsOf(players.values(), matches));
  return {
    valuationOf: (id: string) => valuations().get(id) ?? NO_VALUATION,
    priceOf: (id: string) => valuations().get(id)?.tenths,
    isForSale: (id: string) => players.has(id) && !players.get(id)?.hasLeft,
  };
}

/** A season's game apart from its managers. */
export interface Game {
  players: Players;
  programme: Programme;
  prices: ReturnType<typeof pricesOf>;
}
