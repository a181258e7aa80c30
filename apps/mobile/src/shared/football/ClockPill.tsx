import type { Match } from '@floodlit/league/matches';
import { useIsOffline } from '@/state';
import { Pill } from '../ui';
import { StatePill } from './StatePill';
import { useClockMinute } from './ticking';
import { useMatchState } from './useMatchState';

interface Props {
  match: Match;
  /** At half-time, shows the minute on which the clock froze in place of "HT". */
  keepsMinute?: boolean;
  testID?: string;
}

/** The clock of a match in play. Offline it runs on, but greyed, since a whistle may have been missed. */
export function ClockPill({ match, keepsMinute = false, testID }: Props) {
  const minute = `${useClockMinute(match)}'`;
  const isOffline = useIsOffline();
  const state = useMatchState(match);
  if (state === 'awaitingResult') return <StatePill state={state} testID={testID} />;
  if (state !== 'live') {
    const label = state === 'halftime' && !keepsMinute ? 'HT' : minute;
    return <Pill size="large" tone="yellow" label={label} testID={testID} />;
  }
  return (
    <Pill
      size="large"
      tone={isOffline ? 'white' : 'lime'}
      solid={!isOffline}
      label={minute}
      testID={testID}
    />
  );
}
