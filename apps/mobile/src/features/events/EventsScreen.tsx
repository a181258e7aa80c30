import { View } from 'react-native';
import { Header, Screen } from '@/shared/frame';
import { Rise } from '@/shared/motion';
import { Card, EmptyState, QueryView, Skeleton } from '@/shared/ui';
import { refetchOpenReads } from '@/state';
import { EventCard } from './EventCard';
import { useEvents } from './useEvents';

const SKELETON = [1, 2, 3].map((key) => (
  <Card key={key} className="gap-4 p-4">
    <View className="flex-row gap-3">
      <Skeleton className="h-20 w-14 rounded-xl" />
      <View className="flex-1 justify-between">
        <Skeleton className="h-5 w-24 rounded-full" />
        <Skeleton className="h-5 w-4/5" />
        <Skeleton className="h-4 w-3/5" />
      </View>
    </View>
    <Skeleton className="h-1" />
    <Skeleton className="h-11 rounded-xl" />
  </Card>
));

export function EventsScreen() {
  const { upcoming, now, ...events } = useEvents();
  return (
    <Screen
      header={
        <Header title="Events" back aside={upcoming.length > 0 ? `${upcoming.length} upcoming` : undefined} />
      }
      onRefresh={refetchOpenReads}
    >
      <QueryView
        query={events}
        skeleton={SKELETON}
        isEmpty={(listed) => listed.length === 0}
        empty={
          <EmptyState
            icon="calendar-outline"
            title="No events scheduled"
            message="Networking evenings and CSR days appear here as soon as the league announces them."
          />
        }
      >
        {(listed) => (
          <Rise className="gap-3">
            {listed.map((event) => (
              <EventCard key={event.id} event={event} now={now} />
            ))}
          </Rise>
        )}
      </QueryView>
    </Screen>
  );
}
