import { timeLabel } from '@floodlit/league/calendar';
import type { Match } from '@floodlit/league/matches';
import { useLeague } from '@/state';
import { Text } from '../ui';
import { StatePill } from './StatePill';
import { useNearDay } from './ticking';
import { isOff, useMatchState } from './useMatchState';

/** When a match is due, or that it is off, in the place that its score will take. */
export function KickoffTime({ match, testID }: { match: Match; testID?: string }) {
  const { timeZone } = useLeague();
  const day = useNearDay(match.scheduledKickoff);
  const state = useMatchState(match);
  if (isOff(state)) return <StatePill state={state} size="large" testID={testID} />;
  return (
    <>
      <Text variant="title" testID={testID}>
        {timeLabel(match.scheduledKickoff, timeZone)}
      </Text>
      <Text variant="label" weight="semibold" tone="lime">
        {day}
      </Text>
    </>
  );
}
