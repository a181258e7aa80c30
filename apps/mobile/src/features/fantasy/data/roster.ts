import type { Club } from '@floodlit/league/clubs';
import { fantasyRoutes, type FantasyPlayer } from '@floodlit/league/fantasy';
import { useClubLookup, useWithClubs } from '@/shared/football';
import { useSeasonRead, type Read } from '@/state';

/** Anyone in a squad. One whose club was deleted has no `club` or `listing`. */
export interface Footballer {
  id: string;
  name: string;
  hasLeft?: boolean;
  club?: Club;
  listing?: FantasyPlayer;
}

const NOBODY: FantasyPlayer[] = [];

// A screen has half a dozen rosters, which share one index.
const indexes = new WeakMap<FantasyPlayer[], Map<string, FantasyPlayer>>();

function byId(players: FantasyPlayer[]) {
  const index = indexes.get(players) ?? new Map(players.map((player) => [player.memberId, player]));
  indexes.set(players, index);
  return index;
}

export function useRoster() {
  const { players = NOBODY, leavers, clubless } = useSeasonRead(fantasyRoutes.market).data ?? {};
  const clubOf = useClubLookup();
  const market = byId(players);
  function footballerOf(id: string): Footballer {
    const isWanted = ({ memberId }: { memberId: string }) => memberId === id;
    const listing = market.get(id) ?? leavers?.find(isWanted);
    const name = (listing ?? clubless?.find(isWanted))?.name ?? 'Unknown player';
    return { id, name, listing, hasLeft: !market.has(id), club: listing && clubOf(listing.clubId) };
  }
  return { market, footballerOf };
}

/** Holds a read back until the players and clubs that it refers to can be named. */
export function useWithRoster<Answer>(read: Read<Answer>): Read<Answer> {
  const market = useSeasonRead(fantasyRoutes.market);
  return useWithClubs({ ...read, data: market.data && read.data, error: read.error ?? market.error });
}
