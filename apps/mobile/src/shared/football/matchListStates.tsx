import { View } from 'react-native';
import { Card, EmptyState, Skeleton } from '../ui';

export const noFixtures = (
  <EmptyState
    icon="calendar-outline"
    title="No fixtures yet"
    message="Matches appear here as soon as the league schedules them."
  />
);

export const noResults = (
  <EmptyState
    icon="football-outline"
    title="No results yet"
    message="Each result appears here at the final whistle."
  />
);

/** A heading over a card of two-line rows. */
export const groupSkeleton = (
  <View className="gap-2">
    <Skeleton className="h-6 w-28" />
    <Card className="gap-5 p-3">
      {[0, 1, 2, 3].map((row) => (
        <View key={row} className="flex-row items-center gap-3">
          <Skeleton className="h-9 w-10" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-3/5" />
            <Skeleton className="h-3.5 w-2/5" />
          </View>
        </View>
      ))}
    </Card>
  </View>
);
