import { haulsOf, outingsOf, STARTING_TENTHS, valuationOf, type ScoredMatch } from '@floodlit/league/fantasy';
import type { Position } from '@floodlit/league/accounts';
import { byKickoff, involves } from '@floodlit/league/matches';
import { and, eq, type SQL } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import { members } from '../../records/members/tables';
import { readPlayers } from '../../records/members/players';
import type { Context } from '../../context';
import { readTogether, type Database } from '../../platform/database/store';
import { THIS_SEASON } from '../../records/matches/reading';
import { matches } from '../../records/matches/tables';
import { readPlayerStats } from '../../records/matches/playerStats';
import { startingPrices } from './tables';

export const SIGNED_TOPICS = ['table', 'members', 'rules'] as const;

export async function readHauls(db: Database, filter: SQL, positions: Map<string, Position | null>) {
  const played = await readPlayerStats(db, and(THIS_SEASON, filter));
  return played
    .map(({ match, statsByPlayer }): ScoredMatch => ({
      match,
      hauls: haulsOf(statsByPlayer, (id) => positions.get(id)),
    }))
    .sort((a, b) => byKickoff(a.match, b.match));
}

async function readSigned(db: Database) {
  const { id, name, clubId, position, status } = members;
  const everyone = await db
    .select({ id, name, clubId, position, status, tenths: startingPrices.tenths })
    .from(members)
    .leftJoin(startingPrices, eq(startingPrices.memberId, id));
  const positions = new Map(everyone.map((member) => [member.id, member.position]));
  const signed = await readHauls(db, eq(matches.status, 'signed'), positions);
  return { everyone, positions, signed, players: await readPlayers(db) };
}

function pricesFrom({ everyone, positions, signed, players }: Awaited<ReturnType<typeof readSigned>>) {
  // Only a player who has changed club needs the whole season searched.
  const clubIds = new Map(everyone.map((member) => [member.id, member.clubId]));
  const movers = new Set<string>();
  for (const { hauls } of signed) {
    for (const [id, { clubId }] of hauls) if (clubId !== clubIds.get(id)) movers.add(id);
  }
  const matchesOf = memoize((clubId: string | null) => signed.filter(({ match }) => involves(match, clubId)));
  const value = (member: (typeof everyone)[number]) => {
    const startingTenths = member.tenths ?? STARTING_TENTHS[member.position ?? 'MID'];
    const outings = outingsOf(member, movers.has(member.id) ? signed : matchesOf(member.clubId));
    return { startingTenths, ...valuationOf(startingTenths, outings) };
  };
  // Also of those who have left, since their owners can still sell them.
  const valuations = new Map(everyone.map((member) => [member.id, value(member)]));
  const approved = everyone.filter((member) => member.status === 'approved');
  return {
    signed,
    positions,
    valuations,
    movers,
    priceOf: (playerId: string) => valuations.get(playerId)?.tenths,
    forSale: new Map(players.map((player) => [player.id, player])),
    approvedNames: new Map(approved.map((member) => [member.id, member.name])),
  };
}

export type Prices = ReturnType<typeof pricesFrom>;

/** Prices stand on signed results, so a goal leaves them be. */
export function followPrices({ db, derive }: Context) {
  const kept = derive<Prices>(SIGNED_TOPICS, 1);
  return () => kept('', () => readTogether(db, readSigned).then(pricesFrom));
}
