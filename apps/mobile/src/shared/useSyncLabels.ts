import { dayLabel, daysUntil, timeLabel } from '@floodlit/league/calendar';
import { useLastSynced, useLeague } from '@/state';
import { useQuarterHour } from './football/ticking';

/** When this screen was last synced. It has a `day` unless that is today. */
export function useSyncLabels() {
  const synced = useLastSynced();
  const { timeZone } = useLeague();
  const now = useQuarterHour();
  if (synced === null) return undefined;
  const isToday = daysUntil(synced, timeZone, now) === 0;
  return { time: timeLabel(synced, timeZone), day: isToday ? undefined : dayLabel(synced, timeZone) };
}
