import { matchRoutes } from '@floodlit/league/matches';
import { tableRoutes } from '@floodlit/league/table';
import { useEffect } from 'react';
import { useHasPainted } from '@/shared/useHasPainted';
import { prefetchRead } from '@/state';

/** Once Home has painted, fetches what the next two tabs show. OfflineKeeper, which loads later, renews it. */
export function ReadAhead() {
  const hasPainted = useHasPainted();
  useEffect(() => {
    if (!hasPainted) return;
    prefetchRead(tableRoutes.table);
    prefetchRead(matchRoutes.list);
  }, [hasPainted]);
  return null;
}
