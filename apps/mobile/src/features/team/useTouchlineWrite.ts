import { NoAnswer, pathOf } from '@floodlit/client/http';
import { NOT_SAVED } from '@floodlit/client/wording';
import type { Problem } from '@floodlit/league/api';
import { teamRoutes, type Dugout } from '@floodlit/league/team';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { buzz } from '@/shared/senses';
import { useAction } from '@/shared/useAction';

interface Write {
  /** A rule that the write would break. It is then not sent. */
  problem?: Problem | null;
  /** Gives the club's records as they stand afterwards. */
  send: () => Promise<Dugout>;
  /** Whether these records hold the write: one whose answer was lost may have been saved. */
  isIn: (dugout: Dugout) => boolean;
}

/** Writes that are never queued, since they would be wrong by the time they arrived. One runs at a time. */
export function useTouchlineWrite(dugout: Dugout) {
  const queryClient = useQueryClient();
  const queryKey = [pathOf(teamRoutes.dugout, { params: { id: dugout.matchId } })];
  const [failed, setFailed] = useState<{ message: string; isIn?: Write['isIn'] }>();
  if (failed?.isIn?.(dugout)) setFailed(undefined);

  const { run, busy } = useAction(async ({ problem, send, isIn }: Write) => {
    setFailed(problem ?? undefined);
    if (problem) return;
    try {
      queryClient.setQueryData(queryKey, await send());
      buzz();
    } catch (error) {
      if (error instanceof NoAnswer) setFailed({ message: NOT_SAVED, isIn });
      else setFailed({ message: error instanceof Error ? error.message : String(error) });
    }
    // Also after an answer, which a change on the other captain's phone may have overtaken.
    void queryClient.invalidateQueries({ queryKey });
  });

  return { run, busy, failure: failed?.message, dismiss: () => setFailed(undefined) };
}

export type TouchlineWrite = ReturnType<typeof useTouchlineWrite>;
