import { fantasyRoutes } from '@floodlit/league/fantasy';
import { useRead } from '@/state';
import { reads } from '@/state/client';
import { useDeadlinePassed } from '../data/useDeadlinePassed';

/** The member's team in brief. A deadline that has passed is left out until the next one is known. */
export function useSummary() {
  const summary = useRead(fantasyRoutes.summary).data;
  const hasPassed = useDeadlinePassed(summary?.deadline, reads.refetchUnhurried);
  return summary && hasPassed ? { ...summary, deadline: null } : summary;
}
