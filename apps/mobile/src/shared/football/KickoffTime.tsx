import { timeLabel } from '@floodlit/league/calendar';
import type { Match } from '@floodlit/league/matches';
import { useLeague } from '@/state';
import { Text } from '../ui';
import { useNearDay } from './ticking';

/** When a match is due, in the place that its score will take. */
export function KickoffTime({ match, testID }: { match: Match; testID?: string }) {
  const { timeZone } = useLeague();
  const day = useNearDay(match.scheduledKickoff);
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
