import { matchRoutes, type Match } from '@floodlit/league/matches';
import { comingWeeks, currentWeek, weeksOf, type SeasonWeek } from '@floodlit/league/table';
import { useMemo } from 'react';
import { useLeague, usePastSeason, useSeasonRead, type Read } from '@/state';
import { useWithClubs } from './clubs';
import { useOverdueTime, useQuarterHour } from './ticking';

export interface Programme {
  matches: Match[];
  weeks: SeasonWeek[];
  /** A closed season has none. */
  current: SeasonWeek | undefined;
  coming: SeasonWeek[];
  /** Exact enough to tell the day, and which matches are overdue. */
  now: number;
}

const NONE: Match[] = [];

/** The whole season in one read, so that every week and every club's matches are there offline. */
export function useProgramme(): Read<Programme> {
  const { timeZone } = useLeague();
  const isClosed = usePastSeason() !== undefined;
  const read = useWithClubs(useSeasonRead(matchRoutes.list));
  const matches = read.data?.matches;
  const now = Math.max(useQuarterHour(), useOverdueTime(matches ?? NONE));
  const data = useMemo(() => {
    if (!matches) return undefined;
    const weeks = weeksOf(matches);
    return {
      matches,
      weeks,
      now,
      current: isClosed ? undefined : currentWeek(weeks, now, timeZone),
      coming: comingWeeks(weeks, now),
    };
  }, [matches, isClosed, now, timeZone]);
  return { ...read, data };
}
