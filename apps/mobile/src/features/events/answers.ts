import { eventRoutes, type LeagueEvent } from '@floodlit/league/events';
import { useQueuedWrites } from '@/state';

export const RSVP_TONES = { going: 'lime', maybe: 'yellow', not_going: 'redText' } as const;

/** The member's answer, counting one that is still `unsent`. */
export function useOwnAnswer({ id, myAnswer }: LeagueEvent) {
  const unsent = useQueuedWrites(eventRoutes.rsvp).findLast(({ params }) => params.id === id);
  return { chosen: unsent?.body.answer ?? myAnswer, unsent };
}
