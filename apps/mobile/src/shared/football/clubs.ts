import { colors } from '@floodlit/client/theme';
import { clubRoutes, type Club } from '@floodlit/league/clubs';
import type { Sides } from '@floodlit/league/matches';
import type { Side } from '@floodlit/league/timeline';
import { refetchOpenReads, useRead, type Read } from '../../state';

export type Opponents = Record<Side, Club>;

/** A new club's match can arrive a moment before the list that names the club. */
const UNLISTED: Omit<Club, 'id'> = {
  name: 'New club',
  shortName: 'NEW',
  crestUrl: null,
  kit: { primary: colors.raised, secondary: colors.secondary, pattern: 'halves' },
};

export function useClubLookup() {
  const { data } = useRead(clubRoutes.list);
  return (id: string): Club => data?.clubs.find((club) => club.id === id) ?? { ...UNLISTED, id };
}

export function useOpponents({ homeId, awayId }: Sides): Opponents {
  const clubOf = useClubLookup();
  return { home: clubOf(homeId), away: clubOf(awayId) };
}

/** Holds a read back until the clubs that it refers to can be named. Both load at once. */
export function useWithClubs<Answer>(read: Read<Answer>): Read<Answer> {
  const clubs = useRead(clubRoutes.list);
  return { data: clubs.data && read.data, error: read.error ?? clubs.error, refetch: refetchOpenReads };
}
