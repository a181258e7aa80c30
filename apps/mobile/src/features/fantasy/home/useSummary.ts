import { fantasyRoutes } from '@floodlit/league/fantasy';
import { useEffect, useMemo } from 'react';
import { useLastPassed } from '@/shared/football/ticking';
import { useRead } from '@/state';
import { reads } from '@/state/client';

// Leaves room for the phone's idea of the server's time to be a little ahead.
const PAST_DEADLINE_MS = 1_000;

/** The member's team in brief. Nothing announces a deadline, so one that passes is dropped here, and the next asked for. */
export function useSummary() {
  const summary = useRead(fantasyRoutes.summary).data;
  const at = summary?.deadline?.at;
  const passedAt = useLastPassed(useMemo(() => (at ? [Date.parse(at) + PAST_DEADLINE_MS] : []), [at]));
  useEffect(() => {
    if (passedAt) reads.refetchUnhurried();
  }, [passedAt]);
  return summary && passedAt ? { ...summary, deadline: null } : summary;
}
