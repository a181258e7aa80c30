import { MATCH_STATES, matchStateOf, type MatchState } from '@floodlit/client/wording';
import type { Match } from '@floodlit/league/matches';
import type { ComponentProps } from 'react';
import { Pill } from '../ui';
import type { Opponents } from './clubs';

/** To members, a disputed result is one more that is provisional. */
export function shownStateOf(match: Match, { home, away }: Opponents): MatchState {
  const state = matchStateOf(match, [home, away]);
  return state === 'disputed' ? 'fulltime' : state;
}

export function StatePill({ state, ...look }: { state: MatchState } & Partial<ComponentProps<typeof Pill>>) {
  return <Pill {...MATCH_STATES[state]} {...look} />;
}
