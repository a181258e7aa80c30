import { dayLabel, timeLabel } from '@floodlit/league/calendar';
import { EVENT_THEME_NAMES, isFull, phaseOfEvent, type LeagueEvent } from '@floodlit/league/events';
import { View } from 'react-native';
import { Pill, Text } from '@/shared/ui';
import { Name } from '@/shared/ui/Name';
import { useLeague } from '@/state';

const THEMES = {
  networking: { icon: 'people-outline', tone: 'cyan' },
  csr: { icon: 'leaf-outline', tone: 'green' },
} as const;

interface Props {
  event: LeagueEvent;
  now: number;
  headingLevel?: number;
}

export function EventSummary({ event, now, headingLevel = 2 }: Props) {
  const { timeZone } = useLeague();
  const { type, title, startsAt, venue, isCancelled } = event;
  const day = (pattern: string) => dayLabel(startsAt, timeZone, pattern);
  const isThisYear = day('yyyy') === dayLabel(now, timeZone, 'yyyy');
  return (
    <View className="flex-row items-start gap-3">
      <View
        accessible
        role="img"
        aria-label={day(isThisYear ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy')}
        className="min-w-14 items-center rounded-xl bg-raised px-1 py-2"
      >
        <Text variant="caption" weight="bold" tone={isCancelled ? 'secondary' : 'lime'}>
          {day('MMM').toUpperCase()}
        </Text>
        <Text variant="title" className="-my-0.5">
          {day('d')}
        </Text>
        <Text variant="caption" tone="secondary">
          {day('EEE')}
        </Text>
        {!isThisYear && (
          <Text variant="caption" weight="semibold">
            {day('yyyy')}
          </Text>
        )}
      </View>
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap justify-between gap-1">
          <Pill label={EVENT_THEME_NAMES[type]} {...THEMES[type]} />
          {isCancelled ? (
            <Pill label="Cancelled" tone="redText" />
          ) : phaseOfEvent(event, now) !== 'upcoming' ? (
            <Pill label="Started" tone="yellow" />
          ) : (
            isFull(event) && <Pill solid label="Full" tone="red" />
          )}
        </View>
        <Name
          role="heading"
          aria-level={headingLevel}
          variant="section"
          tone={isCancelled ? 'secondary' : 'white'}
        >
          {title}
        </Name>
        <Text variant="label" tone="secondary">
          {timeLabel(startsAt, timeZone)} · {venue}
        </Text>
      </View>
    </View>
  );
}
