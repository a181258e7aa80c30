import { clubIdIn, startingTenthsOf, valuationsOf } from '@floodlit/league/fantasy';
import { withDistinctNames } from '@floodlit/league/timeline';
import { groupBy, xor } from 'es-toolkit';
import { latestOf, type Registration } from '../../records/members/players';
import type { SeasonRow } from '../../records/seasons/tables';
import type { Programme, ProgrammeMatch } from './programme';

/** By id and in the order of their names, everyone who has been in a squad this season. */
export function playersOf({ firstPickAt }: SeasonRow, all: Registration[]) {
  const byPlayer = groupBy(all, ({ id }) => id);
  const players = withDistinctNames(latestOf(all)).map((player) => {
    const registrations = byPlayer[player.id] ?? [];
    return { registrations, startingTenths: startingTenthsOf(registrations, firstPickAt), ...player };
  });
  return new Map(players.map((player) => [player.id, player]));
}

type Players = ReturnType<typeof playersOf>;
export type SeasonPlayer = NonNullable<ReturnType<Players['get']>>;

const NO_VALUATION = { tenths: 0, form: 0, points: 0, recent: { played: 0, of: 0 } };

type Valuations = ReturnType<typeof valuationsOf>;

/** Values again only the players of the results that have changed since `outdated`. */
function revalue(players: Players, matches: ProgrammeMatch[], outdated?: Game): Valuations {
  if (outdated?.players !== players) return valuationsOf(players.values(), matches);
  const { valuations } = outdated.prices;
  const changed = xor(matches, outdated.programme.matches).filter(({ match }) => match.status === 'signed');
  if (changed.length === 0) return valuations;
  const concerned = [...players.values()].filter((player) =>
    changed.some((match) => clubIdIn(match, player)),
  );
  const clubIds = new Set(
    concerned.flatMap(({ registrations }) => registrations.map(({ clubId }) => clubId)),
  );
  const theirs = matches.filter(({ match }) => clubIds.has(match.homeId) || clubIds.has(match.awayId));
  return new Map([...valuations, ...valuationsOf(concerned, theirs)]);
}

/** Prices and form after these matches. */
export function pricesOf(players: Players, matches: ProgrammeMatch[], outdated?: Game) {
  const valuations = revalue(players, matches, outdated);
  return {
    valuations,
    valuationOf: (id: string) => valuations.get(id) ?? NO_VALUATION,
    priceOf: (id: string) => valuations.get(id)?.tenths,
    isForSale: (id: string) => players.has(id) && !players.get(id)?.hasLeft,
  };
}

/** A season's game apart from its managers. */
export interface Game {
  players: Players;
  programme: Programme;
  prices: ReturnType<typeof pricesOf>;
}
