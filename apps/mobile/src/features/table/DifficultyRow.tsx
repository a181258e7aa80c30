import { ratedFixtures, type SeasonWeek, type TableRow } from '@floodlit/league/table';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Crest, useClubLookup } from '@/shared/football';
import { DifficultyCell, spokenDifficulty } from '@/shared/football/DifficultyCell';
import { Text } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { useMember } from '@/state';
import { ClubRow } from './ClubRow';

const restWeek = (
  <View className="min-h-9 items-center justify-center rounded-lg border border-raised">
    <Text variant="label" tone="secondary">
      –
    </Text>
  </View>
);

interface Props {
  clubId: string;
  table: TableRow[];
  weeks: SeasonWeek[];
}

export function DifficultyRow({ clubId, table, weeks }: Props) {
  const clubOf = useClubLookup();
  const isOwn = useMember().clubId === clubId;
  const isNarrow = useIsNarrow();
  const club = clubOf(clubId);
  const cells = weeks.map((week) => ({
    week: week.week,
    fixtures: ratedFixtures(table, week, clubId).map((rated) => ({
      ...rated,
      opponent: clubOf(rated.opponentId),
    })),
  }));
  const spoken = cells.map(
    ({ week, fixtures }) => `Week ${week}: ${fixtures.map(spokenDifficulty).join(' and ') || 'no match'}`,
  );
  return (
    <ClubRow club={club} isOwn={isOwn} spoken={spoken} testID="difficulty-row" className="py-1 pr-1">
      <View className="w-21 flex-row items-center gap-1 pl-2">
        <Crest club={club} size={26} />
        <Text variant="label" weight="bold" tone={isOwn ? 'lime' : 'white'} maxFontSizeMultiplier={1.3}>
          {club.shortName}
        </Text>
      </View>
      {cells.map(({ week, fixtures }) => (
        <View key={week} className={clsx('flex-1 gap-0.5', isNarrow ? 'px-px' : 'px-0.5')}>
          {fixtures.length === 0 && restWeek}
          {fixtures.map(({ matchId, opponent, difficulty }) => (
            <DifficultyCell key={matchId} opponent={opponent} difficulty={difficulty} />
          ))}
        </View>
      ))}
    </ClubRow>
  );
}
