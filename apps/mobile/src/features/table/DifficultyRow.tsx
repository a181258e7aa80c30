import { involves } from '@floodlit/league/matches';
import { ratedFixtures, type SeasonWeek, type TableRow } from '@floodlit/league/table';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Crest, useClubLookup } from '@/shared/football';
import { DifficultyCell, spokenDifficulty } from '@/shared/football/DifficultyCell';
import { Icon, Text } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { useMember } from '@/state';
import { ClubRow } from './ClubRow';

const unrated = (hasStarted: boolean) => (
  <View className="min-h-9 items-center justify-center rounded-lg border border-raised">
    {hasStarted ? (
      <Icon name="checkmark" size={16} tone="secondary" />
    ) : (
      <Text variant="label" tone="secondary">
        –
      </Text>
    )}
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
    hasStarted: week.matches.some(
      (match) => involves(match, clubId) && match.status !== 'scheduled' && !match.calledOff,
    ),
    fixtures: ratedFixtures(table, week, clubId).map((rated) => ({
      ...rated,
      opponent: clubOf(rated.opponentId),
    })),
  }));
  const spoken = cells.map(
    ({ week, fixtures, hasStarted }) =>
      `Week ${week}: ${fixtures.map(spokenDifficulty).join(' and ') || (hasStarted ? 'under way or played' : 'no match')}`,
  );
  return (
    <ClubRow club={club} isOwn={isOwn} spoken={spoken} testID="difficulty-row" className="py-1 pr-1">
      <View className="w-21 flex-row items-center gap-1 pl-2">
        <Crest club={club} size={26} />
        <Text variant="label" weight="bold" tone={isOwn ? 'lime' : 'white'} maxFontSizeMultiplier={1.3}>
          {club.shortName}
        </Text>
      </View>
      {cells.map(({ week, fixtures, hasStarted }) => (
        <View key={week} className={clsx('flex-1 gap-0.5', isNarrow ? 'px-px' : 'px-0.5')}>
          {fixtures.length === 0 && unrated(hasStarted)}
          {fixtures.map(({ matchId, opponent, difficulty }) => (
            <DifficultyCell key={matchId} opponent={opponent} difficulty={difficulty} />
          ))}
        </View>
      ))}
    </ClubRow>
  );
}
