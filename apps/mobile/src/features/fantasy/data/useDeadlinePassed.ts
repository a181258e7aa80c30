import type { Deadline } from '@floodlit/league/fantasy';
import { useEffect, useMemo } from 'react';
import { useLastPassed } from '@/shared/football/ticking';

// Leaves room for the phone's idea of the server's time to be a little ahead.
const PAST_DEADLINE_MS = 1_000;

/** Whether a deadline has passed. The server doesn't announce that, so this then calls `refetch`. */
export function useDeadlinePassed(deadline: Deadline | null | undefined, refetch: () => void) {
  const at = deadline?.at;
  const passedAt = useLastPassed(useMemo(() => (at ? [Date.parse(at) + PAST_DEADLINE_MS] : []), [at]));
  useEffect(() => {
    if (passedAt) refetch();
  }, [passedAt, refetch]);
  return passedAt > 0;
}
