import { daysUntil } from '@floodlit/league/calendar';
import { kickoffOf, type Match } from '@floodlit/league/matches';
import { useQuarterHour } from '@/shared/football/ticking';
import { useLeague } from '@/state';

/** True from the league's midnight before the match. */
export const useIsMatchDay = (match: Match) =>
  daysUntil(kickoffOf(match), useLeague().timeZone, useQuarterHour()) <= 0;
