import { involves } from '@floodlit/league/matches';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMatchday } from '@/state';
import { Card, EmptyState, Skeleton } from '../ui';

export const noFixtures = (
  <EmptyState
    icon="calendar-outline"
    title="No fixtures yet"
    message="Matches appear here as soon as the league schedules them."
  />
);

/** For a club with nothing to play. `children` show only if it has yet to play at all. */
export function NoClubFixtures({ clubId, children }: { clubId: string; children: ReactNode }) {
  const { recent = [], live = [] } = useMatchday().data ?? {};
  if (![...recent, ...live].some((match) => involves(match, clubId))) return children;
  return (
    <EmptyState
      icon="flag-outline"
      title="No matches left to play"
      message="If the league schedules more for this club, they appear here."
    />
  );
}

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
