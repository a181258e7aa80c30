import { MATCH_STATES, type MatchState } from '@floodlit/client/wording';
import type { ComponentProps } from 'react';
import { Pill } from '../ui';

/** To members, a disputed result is one more that is provisional. */
export const lookOfState = (state: MatchState) => MATCH_STATES[state === 'disputed' ? 'fulltime' : state];

export function StatePill({ state, ...look }: { state: MatchState } & Partial<ComponentProps<typeof Pill>>) {
  return <Pill {...lookOfState(state)} {...look} />;
}
