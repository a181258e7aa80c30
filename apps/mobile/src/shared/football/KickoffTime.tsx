import { timeLabel } from '@floodlit/league/calendar';
import type { Match } from '@floodlit/league/matches';
import { useLeague } from '@/state';
import { Text } from '../ui';
import { StatePill } from './StatePill';
import { useNearDay } from './ticking';

/** When a match is due, or that it is called off, in the place that its score will take. */
export function KickoffTime({ match, testID }: { match: Match; testID?: string }) {
  const { timeZone } = useLeague();
  const day = useNearDay(match.scheduledKickoff);
  if (match.calledOff) return <StatePill state={match.calledOff.kind} size="large" testID={testID} />;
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
