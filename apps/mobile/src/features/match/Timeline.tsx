import type { MatchState } from '@floodlit/client/wording';
import { isGoal, type Snapshot } from '@floodlit/league/matches';
import { fullTimelineOf, type TimelineRow } from '@floodlit/league/timeline';
import { Fragment, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { showsClock, spokenScore, type Opponents } from '@/shared/football';
import { Card, EmptyState, QueryView, Skeleton, Text } from '@/shared/ui';
import { useSpokenChange } from '@/shared/useSpokenChange';
import type { Read } from '@/state';
import { EventLine } from './EventLine';
import { MarkerLine } from './MarkerLine';

const NOT_STARTED: Partial<Record<MatchState, ComponentProps<typeof EmptyState>>> = {
  notPlayed: {
    icon: 'calendar-outline',
    title: 'Waiting for the league',
    message: 'A new date or a result shows here as soon as the league gives one.',
  },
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
};

interface Props {
  state: MatchState;
  clubs: Opponents;
  /** What came between a row and the next. `rows` are earliest first. */
  aboveRow: (row: TimelineRow, rows: TimelineRow[]) => ReactNode;
}

function Story({ match, state, clubs, aboveRow }: Props & { match: Snapshot }) {
  const inOrder = fullTimelineOf(match);
  const rows = [...inOrder].reverse();
  const notStarted = NOT_STARTED[state];
  useSpokenChange(
    match.ruledOut.length,
    match.ruledOut[0] && `Goal ruled out. ${spokenScore(match, clubs)}.`,
  );
  if (notStarted) return <EmptyState tone="secondary" {...notStarted} />;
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
      {showsClock(state) && match.events.length === 0 && (
        <Text variant="label" tone="secondary" className="max-w-[260px] self-center py-4 text-center">
          Goals and cards appear here as soon as the league records them.
        </Text>
      )}
      <View role="list" aria-label="Timeline, newest first">
        {rows.map((row, index) => {
          const rail = { above: index > 0, below: index < rows.length - 1 };
          return (
            <Fragment key={row.id}>
              {aboveRow(row, inOrder)}
              {'event' in row ? (
                <EventLine
                  row={row}
                  rail={rail}
                  clubs={clubs}
                  isRuledOut={row.kind === 'ruledOut' || (isGoal(row.event) && !match.goalsStand)}
                  isLit={showsClock(state) && row === latestGoal}
                />
              ) : (
                <MarkerLine row={row} rail={rail} match={match} />
              )}
            </Fragment>
          );
        })}
      </View>
    </Card>
  );
}

export function Timeline({ snapshot, ...story }: Props & { snapshot: Read<Snapshot> }) {
  return (
    <QueryView query={snapshot} skeleton={<Skeleton className="h-72 rounded-2xl" />}>
      {(match) => <Story match={match} {...story} />}
    </QueryView>
  );
}
