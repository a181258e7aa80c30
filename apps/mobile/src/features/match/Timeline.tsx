import { isGoal, isInPlay, type Snapshot } from '@floodlit/league/matches';
import { timelineOf } from '@floodlit/league/timeline';
import { View } from 'react-native';
import type { Opponents } from '@/shared/football';
import { Card, EmptyState, QueryView, Skeleton, Text } from '@/shared/ui';
import type { Read } from '@/state';
import { EventLine } from './EventLine';
import { WhistleLine } from './WhistleLine';

const WHAT_COMES = 'Goals and cards appear here as soon as the league records them.';

const CALLED_OFF = {
  postponed: {
    icon: 'calendar-outline',
    title: 'Waiting for a new date',
    message: 'It shows here as soon as the league sets one.',
  },
  cancelled: {
    icon: 'close-circle-outline',
    title: "This match won't be played",
    message: 'It counts for nothing in the table or the stats.',
  },
} as const;

function Story({ match, clubs }: { match: Snapshot; clubs: Opponents }) {
  const rows = timelineOf(match).reverse();
  if (match.calledOff && match.calledOff.kind !== 'abandoned')
    return <EmptyState tone="secondary" {...CALLED_OFF[match.calledOff.kind]} />;
  if (match.status === 'scheduled') {
    return <EmptyState icon="stopwatch-outline" title="Waiting for kick-off" message={WHAT_COMES} />;
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="document-text-outline"
        title="No timeline"
        message="Only the result of this match was recorded."
      />
    );
  }

  const latestGoal = rows.find((row) => row.kind === 'event' && isGoal(row.event));
  return (
    <Card className="px-2 py-3">
      {isInPlay(match) && match.events.length === 0 && (
        <Text variant="label" tone="secondary" className="max-w-[260px] self-center py-4 text-center">
          {WHAT_COMES}
        </Text>
      )}
      <View role="list" aria-label="Timeline, newest first">
        {rows.map((row, index) => {
          const rail = { above: index > 0, below: index < rows.length - 1 };
          return row.kind === 'whistle' ? (
            <WhistleLine key={row.id} row={row} rail={rail} />
          ) : (
            <EventLine
              key={row.id}
              row={row}
              rail={rail}
              clubs={clubs}
              isLit={isInPlay(match) && row === latestGoal}
            />
          );
        })}
      </View>
    </Card>
  );
}

export function Timeline({ snapshot, clubs }: { snapshot: Read<Snapshot>; clubs: Opponents }) {
  return (
    <QueryView query={snapshot} skeleton={<Skeleton className="h-72 rounded-2xl" />}>
      {(match) => <Story match={match} clubs={clubs} />}
    </QueryView>
  );
}
