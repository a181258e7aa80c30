import { eventRoutes, phaseOfEvent } from '@floodlit/league/events';
import { useQuarterHour } from '@/shared/football/ticking';
import { serverNow, useRead } from '@/state';

/** The events to list by `now`, since the answer may be an old one from the disk, and those yet to take place. */
export function useEvents() {
  const read = useRead(eventRoutes.list);
  // `useQuarterHour` is here to redraw a screen that is left open.
  const now = Math.max(useQuarterHour(), serverNow());
  const data = read.data?.events.filter((event) => phaseOfEvent(event, now) !== 'past');
  const upcoming = (data ?? []).filter(
    (event) => !event.isCancelled && phaseOfEvent(event, now) === 'upcoming',
  );
  return { ...read, data, upcoming, now };
}
