import { timeLabel } from '@floodlit/league/calendar';
import type { Deadline } from '@floodlit/league/fantasy';
import { View } from 'react-native';
import { useNearDay } from '@/shared/football';
import { Icon, Text } from '@/shared/ui';
import { useLeague } from '@/state';

function When({ at }: { at: string }) {
  const { timeZone } = useLeague();
  return `${useNearDay(at)}, ${timeLabel(at, timeZone)}`;
}

/** The top of a Card. */
export function DeadlineStrip({ deadline }: { deadline: Deadline | null }) {
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-2 bg-lime/13 px-3 py-2">
      <Icon name={deadline ? 'time-outline' : 'flag-outline'} size={18} tone="lime" />
      <Text variant="label" weight="semibold" tone="lime" className="grow">
        {deadline ? `Week ${deadline.week} deadline` : 'Last deadline passed'}
      </Text>
      {deadline && (
        <Text variant="label" weight="bold">
          {deadline.at ? <When at={deadline.at} /> : 'To be set'}
        </Text>
      )}
    </View>
  );
}
