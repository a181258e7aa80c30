import type { Club } from '@floodlit/league/clubs';
import { fantasyRoutes, type FantasyPlayer } from '@floodlit/league/fantasy';
import { useMemo } from 'react';
import { useClubLookup, useWithClubs } from '@/shared/football';
import { useRead, type Read } from '@/state';

/** Anyone in a squad. One who has left the league has no `listing`, and members may not see who it was. */
export interface Footballer {
  id: string;
  name: string;
  club?: Club;
  listing?: FantasyPlayer;
}

export function useRoster() {
  const players = useRead(fantasyRoutes.market).data?.players;
  const clubOf = useClubLookup();
  const market = useMemo(() => new Map(players?.map((player) => [player.memberId, player])), [players]);
  function footballerOf(id: string): Footballer {
    const listing = market.get(id);
    return listing
      ? { id, name: listing.name, club: clubOf(listing.clubId), listing }
      : { id, name: 'Former player' };
  }
  return { market, footballerOf };
}

/** Holds a read back until the players and clubs that it refers to can be named. */
export function useWithRoster<Answer>(read: Read<Answer>): Read<Answer> {
  const market = useRead(fantasyRoutes.market);
  return useWithClubs({ ...read, data: market.data && read.data, error: read.error ?? market.error });
}
