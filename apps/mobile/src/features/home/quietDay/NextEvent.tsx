import { RSVP_NAMES, type LeagueEvent } from '@floodlit/league/events';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useNearDay } from '@/shared/football';
import { Card, Icon, Text } from '@/shared/ui';
import { NotLoaded } from '@/shared/ui/NotLoaded';
import { EventSummary, RSVP_TONES, useEvents, useOwnAnswer } from '@/features/events';
import { Section } from '../Section';

function EventLink({ event, now }: { event: LeagueEvent; now: number }) {
  const navigation = useNavigation();
  const day = useNearDay(event.startsAt);
  const { chosen, unsent } = useOwnAnswer(event);
  const answer = [chosen ? `You answered ${RSVP_NAMES[chosen]}` : 'Are you going?', unsent?.progress]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card label={`${event.title}. ${day}. ${answer}`} onPress={() => navigation.navigate('Events')}>
      <View className="p-3">
        <EventSummary event={event} now={now} headingLevel={3} />
      </View>
      <View className="flex-row items-center gap-2 border-t border-raised p-3">
        <Text
          variant="label"
          weight="semibold"
          tone={chosen ? RSVP_TONES[chosen] : 'white'}
          className="flex-1"
        >
          {answer}
        </Text>
        <Text variant="caption" tone="secondary">
          {event.going} going
        </Text>
        <Icon name="chevron-forward" size={16} tone="quiet" />
      </View>
    </Card>
  );
}

export function NextEvent() {
  const { upcoming, now, ...read } = useEvents();
  if (!read.data) return <NotLoaded read={read} subject="the next event" />;
  if (!upcoming[0]) return null;
  return (
    <Section title="Next event">
      <EventLink event={upcoming[0]} now={now} />
    </Section>
  );
}
