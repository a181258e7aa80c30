import { DIFFICULTY_COLORS } from '@floodlit/client/theme';
import { dayLabel } from '@floodlit/league/calendar';
import {
  DIFFICULTIES,
  hasResults,
  RATED_WEEKS,
  type SeasonWeek,
  type TableRow,
} from '@floodlit/league/table';
import { View } from 'react-native';
import { noFixtures } from '@/shared/football/matchListStates';
import type { Programme } from '@/shared/football/useProgramme';
import { useTextScale } from '@/shared/textScale';
import { Card, EmptyState, QueryView, Text } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { useLeague, type Read } from '@/state';
import { clubsSkeleton } from './ClubRow';
import { DifficultyRow } from './DifficultyRow';

const noWeeksLeft = (
  <EmptyState
    icon="flag-outline"
    title="No weeks left to rate"
    message="Ratings return when the league schedules more matches."
  />
);

const scale = (
  <View
    accessible
    role="img"
    aria-label="Ratings run from 1, easier, to 5, harder"
    className="flex-row items-center gap-2"
  >
    <Text variant="caption" tone="secondary">
      Easier
    </Text>
    <View className="flex-1 flex-row gap-0.5 overflow-hidden rounded-full">
      {DIFFICULTIES.map((rating) => (
        <View
          key={rating}
          className="flex-1 py-0.5"
          style={{ backgroundColor: DIFFICULTY_COLORS[rating].ground }}
        >
          <Text variant="caption" weight="bold" tone={DIFFICULTY_COLORS[rating].ink} className="text-center">
            {rating}
          </Text>
        </View>
      ))}
    </View>
    <Text variant="caption" tone="secondary">
      Harder
    </Text>
  </View>
);

function Headings({ weeks }: { weeks: SeasonWeek[] }) {
  const { timeZone } = useLeague();
  const isNarrow = useIsNarrow();
  const isCrowded = useTextScale() > 1 || isNarrow;
  return (
    <View aria-hidden className="flex-row items-center pb-1 pr-1 pt-2">
      <Text variant="caption" weight="semibold" tone="secondary" className="w-21 pl-3">
        {isCrowded ? 'Week' : 'Club'}
      </Text>
      {weeks.map(({ week, date }) => (
        <View key={week} className="flex-1 self-start">
          <Text variant="caption" weight="bold" className="text-center">
            {isCrowded ? week : `Wk ${week}`}
          </Text>
          <Text variant="caption" tone="secondary" className="text-center">
            {dayLabel(date, timeZone, 'd MMM').replace(' ', isCrowded ? '\n' : ' ')}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function DifficultyGrid({ rows, season }: { rows: TableRow[]; season: Read<Programme> }) {
  return (
    <QueryView
      query={season}
      skeleton={clubsSkeleton}
      isEmpty={({ coming }) => coming.length === 0}
      empty={season.data?.current ? noWeeksLeft : noFixtures}
    >
      {({ coming }) => {
        const weeks = coming.slice(0, RATED_WEEKS);
        return (
          <>
            {scale}
            <Card className="pb-1">
              <Headings weeks={weeks} />
              {rows
                .filter(({ withdrawn }) => !withdrawn)
                .map(({ clubId }) => (
                  <DifficultyRow key={clubId} clubId={clubId} table={rows} weeks={weeks} />
                ))}
            </Card>
            <Text variant="caption" tone="quiet" className="text-center">
              {hasResults(rows)
                ? "A rating comes from the opponent's place in the table."
                : 'Every rating is 3 until the first result is signed.'}
            </Text>
          </>
        );
      }}
    </QueryView>
  );
}
