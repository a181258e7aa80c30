import { useSeasonMembers, useTimeZone } from '@/state';
import type { Lookup } from '../wording';

/** Names the season's clubs and members. */
export function useLookup(): Lookup {
  const { clubs = [], members = [] } = useSeasonMembers().data ?? {};
  return {
    nameOf: (id) => [...clubs, ...members].find((named) => named.id === id)?.name ?? 'another',
    timeZone: useTimeZone(),
  };
}
