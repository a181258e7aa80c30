import { counted, figureOf } from '@floodlit/client/wording';
import type { RouteAnswer } from '@floodlit/league/api';
import { CHIP_NAMES, fantasyRoutes } from '@floodlit/league/fantasy';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BelowFold } from '@/shared/BelowFold';
import { ordinal } from '@/shared/football';
import { PositionChart } from '@/shared/football/PositionChart';
import { Screen } from '@/shared/frame';
import { Pop } from '@/shared/motion';
import { Card, EmptyState, Pill, QueryView, SectionHeading, Text } from '@/shared/ui';
import { refetchOpenReads, useSeasonRead } from '@/state';
import { FigureStrip } from '../parts/FigureStrip';
import { PitchSkeleton } from '../parts/PitchSkeleton';
import { WeekBars } from '../parts/WeekBars';
import { WeekStepper } from '../parts/WeekStepper';
import { costFigure } from '../parts/figures';
import { ReviewLink } from '../review/ReviewLink';
import { CHIP_LOOKS } from '../wording';
import { WeekPitch } from './WeekPitch';
import { WeekState } from './WeekState';

function Weeks({
  season: { teamId, weeks, total, rank, managers },
  firstShown,
}: {
  season: RouteAnswer<typeof fantasyRoutes.season>;
  firstShown?: number;
}) {
  const [chosen, choose] = useState(firstShown);
  const shown = weeks.find(({ week }) => week === chosen) ?? weeks.at(-1);
  if (!shown) {
    return (
      <EmptyState
        icon="hourglass-outline"
        title="No points yet"
        message="A team starts scoring once its first deadline has passed."
      />
    );
  }
  const { week, points, cost, chip, state, average } = shown;
  return (
    <>
      <Card highlighted={state === 'live'}>
        <View className="gap-1 border-b border-raised p-3">
          <WeekStepper weeks={weeks.map((score) => score.week)} week={week} onSelect={choose}>
            <View className="min-h-6 flex-row flex-wrap items-center justify-center gap-x-2">
              <Text role="heading" aria-level={2} variant="label" weight="semibold" tone="secondary">
                Week {week}
              </Text>
              <WeekState state={state} />
            </View>
            <Pop key={week} trigger={points}>
              <Text variant="score" className="text-center" testID="fantasy-points" aria-live="polite">
                {counted(points, 'pt')}
              </Text>
            </Pop>
            {average !== null && (
              <Text variant="caption" tone="secondary">
                Average {figureOf(average)}
              </Text>
            )}
            {chip && <Pill tone="lime" icon={CHIP_LOOKS[chip].icon} label={CHIP_NAMES[chip]} />}
          </WeekStepper>
        </View>
        <FigureStrip
          figures={[
            { label: 'Season total', value: figureOf(total) },
            { label: `Rank of ${managers}`, value: ordinal(rank) },
            { ...costFigure(cost), label: 'Transfer cost' },
          ]}
        />
      </Card>
      <WeekPitch key={week} teamId={teamId} week={week} />
      <BelowFold>
        <SectionHeading
          title="Points by week"
          aside={`Best ${figureOf(Math.max(...weeks.map((score) => score.points)))}`}
        />
        <Card>
          <WeekBars weeks={weeks} selected={week} onSelect={choose} />
          <ReviewLink week={week} />
        </Card>
        <PositionChart
          title="Rank by week"
          positions={weeks.flatMap((score) => (score.rank ? { week: score.week, position: score.rank } : []))}
        />
      </BelowFold>
    </>
  );
}

interface Props {
  teamId: string;
  header: ReactNode;
  /** The week to open on, if the team played it. Otherwise the latest. */
  firstShown?: number;
}

/** Any team's points, a week at a time. */
export function TeamPoints({ teamId, header, firstShown }: Props) {
  const season = useSeasonRead(fantasyRoutes.season, { params: { id: teamId } });
  return (
    <Screen header={header} onRefresh={refetchOpenReads}>
      <QueryView query={season} skeleton={<PitchSkeleton />}>
        {(data) => <Weeks season={data} firstShown={firstShown} />}
      </QueryView>
    </Screen>
  );
}
