import { UNLISTED_CLUB } from '@floodlit/client/drawing';
import { clubRoutes, type Club } from '@floodlit/league/clubs';
import type { Sides } from '@floodlit/league/matches';
import type { Side } from '@floodlit/league/timeline';
import { refetchOpenReads, useSeasonRead, type Read } from '@/state';

export type Opponents = Record<Side, Club>;

export function useClubLookup() {
  const { data } = useSeasonRead(clubRoutes.list);
  return (id: string): Club => data?.clubs.find((club) => club.id === id) ?? { ...UNLISTED_CLUB, id };
}

export function useOpponents({ homeId, awayId }: Sides): Opponents {
  const clubOf = useClubLookup();
  return { home: clubOf(homeId), away: clubOf(awayId) };
}

/** Holds a read back until the clubs that it refers to can be named. Both load at once. */
export function useWithClubs<Answer>(read: Read<Answer>): Read<Answer> {
  const clubs = useSeasonRead(clubRoutes.list);
  return { data: clubs.data && read.data, error: read.error ?? clubs.error, refetch: refetchOpenReads };
}
