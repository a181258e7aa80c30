import { counted, figureOf } from '@floodlit/client/wording';
import { fantasyRoutes, type WeekReview } from '@floodlit/league/fantasy';
import { nounFor } from '@floodlit/league/plurals';
import { View } from 'react-native';
import { useOpen } from '@/shared/football';
import { Header, Screen } from '@/shared/frame';
import type { ScreenProps } from '@/shared/routing';
import { inLinkedSeason } from '@/shared/seasons';
import { Card, EmptyState, QueryView, SectionHeading, Text } from '@/shared/ui';
import { ListRow } from '@/shared/ui/ListRow';
import { refetchOpenReads, usePastSeason, useSeasonRead } from '@/state';
import { useRoster, useWithRoster, type Footballer } from '../data/roster';
import { FigureStrip } from '../parts/FigureStrip';
import { PitchSkeleton } from '../parts/PitchSkeleton';
import { PlayerSheet } from '../parts/PlayerSheet';
import { SquadPitch } from '../parts/SquadPitch';
import { useSheet } from '../parts/useSheet';
import { WeekState } from '../points/WeekState';

function Winners({ review: { week, state, winners, winnerCount, highest } }: { review: WeekReview }) {
  const open = useOpen();
  const unlisted = winnerCount - winners.length;
  return (
    <>
      <SectionHeading
        title={nounFor(winnerCount, state === 'final' ? 'Winner' : 'Leader')}
        aside={unlisted > 0 ? `and ${unlisted} more` : undefined}
      />
      <Card highlighted>
        {winners.map(({ teamId, name, manager }, index) => (
          <ListRow
            key={teamId}
            divided={index > 0}
            icon="trophy-outline"
            title={name}
            detail={
              <Text variant="caption" tone="secondary" numberOfLines={1}>
                {manager}
              </Text>
            }
            label={`${name}, ${manager}. ${counted(highest, 'point')}`}
            trailing={<Text weight="bold">{counted(highest, 'pt')}</Text>}
            onPress={() => open.manager(teamId, week)}
          />
        ))}
      </Card>
    </>
  );
}

function BestPlayers({ players }: { players: WeekReview['bestPlayers'] }) {
  const { footballerOf } = useRoster();
  const sheet = useSheet<Footballer>();
  return (
    <>
      <SectionHeading
        title={players.length === 11 ? 'Best eleven' : 'Best players'}
        aside={counted(
          players.reduce((sum, { points }) => sum + points, 0),
          'pt',
        )}
      />
      <SquadPitch
        tokens={players.map(({ memberId, points }) => ({
          footballer: footballerOf(memberId),
          figure: counted(points, 'pt'),
          spoken: counted(points, 'point'),
          look: 'plain',
          onPress: () => sheet.show(footballerOf(memberId)),
        }))}
      />
      {sheet.subject && <PlayerSheet footballer={sheet.subject} {...sheet.control} />}
    </>
  );
}

function Review({ review }: { review: WeekReview }) {
  const { week, state, average, highest, managers, winners, bestPlayers } = review;
  return (
    <>
      <Card testID="fantasy-review">
        <View className="flex-row items-center justify-between border-b border-raised px-3 py-2">
          <Text variant="label" weight="semibold">
            Week {week}
          </Text>
          <WeekState state={state} />
        </View>
        <FigureStrip
          figures={[
            { label: 'Average', value: figureOf(average) },
            { label: 'Highest', value: figureOf(highest), tone: 'lime' },
            { label: 'Managers', value: figureOf(managers) },
          ]}
        />
      </Card>
      {winners.length > 0 && <Winners review={review} />}
      {bestPlayers.length > 0 ? (
        <BestPlayers players={bestPlayers} />
      ) : (
        <EmptyState
          icon="hourglass-outline"
          title="No points yet"
          message="The week’s best appear once its matches are under way."
        />
      )}
    </>
  );
}

function FantasyWeek({ route }: ScreenProps<'FantasyWeek'>) {
  const past = usePastSeason();
  const review = useWithRoster(
    useSeasonRead(fantasyRoutes.review, { params: { week: Number(route.params.week) } }),
  );
  return (
    <Screen
      header={<Header back compact title="Best of the week" aside={past?.name} />}
      onRefresh={refetchOpenReads}
    >
      <QueryView query={review} skeleton={<PitchSkeleton />}>
        {(data) => <Review review={data} />}
      </QueryView>
    </Screen>
  );
}

export const FantasyWeekScreen = inLinkedSeason(FantasyWeek);
