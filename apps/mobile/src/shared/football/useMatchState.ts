import { matchStateOf, type MatchState } from '@floodlit/client/wording';
import type { Match } from '@floodlit/league/matches';
import { useMemo } from 'react';
import type { Opponents } from './clubs';
import { useOverdueTime } from './ticking';

/** Where a match stands, kept up to date by the clock. Only its `clubs` can tell that a result is void. */
export function useMatchState(match: Match, clubs?: Opponents) {
  const now = useOverdueTime(useMemo(() => [match], [match]));
  return matchStateOf(match, clubs && [clubs.home, clubs.away], now);
}

/** It has a grey pill where its time or score would be. */
export const isOff = (state: MatchState) =>
  state === 'postponed' || state === 'cancelled' || state === 'abandoned' || state === 'notPlayed';

export const showsClock = (state: MatchState) =>
  state === 'live' || state === 'halftime' || state === 'stopped';
