import { figureOf } from '@floodlit/client/wording';
import type { RouteAnswer } from '@floodlit/league/api';
import { CHIP_NAMES, fantasyRoutes } from '@floodlit/league/fantasy';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ordinal } from '@/shared/football';
import { Screen } from '@/shared/frame';
import { Pop } from '@/shared/motion';
import { Card, EmptyState, Pill, QueryView, SectionHeading, Text } from '@/shared/ui';
import { refetchOpenReads, useSeasonRead } from '@/state';
import { FigureStrip } from '../parts/FigureStrip';
import { PitchSkeleton } from '../parts/PitchSkeleton';
import { Stepper } from '../parts/Stepper';
import { WeekBars } from '../parts/WeekBars';
import { costFigure } from '../parts/figures';
import { CHIP_LOOKS, counted } from '../wording';
import { WeekPitch } from './WeekPitch';
import { WeekState } from './WeekState';

function Weeks({
  season: { teamId, weeks, total, rank, managers },
}: {
  season: RouteAnswer<typeof fantasyRoutes.season>;
}) {
  const [chosen, choose] = useState<number>();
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
  const { week, points, cost, chip, state } = shown;
  const [earlier, later] = [-1, 1].map((step) => weeks[weeks.indexOf(shown) + step]);
  return (
    <>
      <Card highlighted={state === 'live'}>
        <View className="gap-1 border-b border-raised p-3">
          <Stepper
            down={{ label: 'Previous week', onPress: earlier && (() => choose(earlier.week)) }}
            up={{ label: 'Next week', onPress: later && (() => choose(later.week)) }}
          >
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
            {chip && <Pill tone="lime" icon={CHIP_LOOKS[chip].icon} label={CHIP_NAMES[chip]} />}
          </Stepper>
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
      <SectionHeading
        title="Points by week"
        aside={`Best ${figureOf(Math.max(...weeks.map((score) => score.points)))}`}
      />
      <Card>
        <WeekBars weeks={weeks} selected={week} onSelect={choose} />
      </Card>
    </>
  );
}

/** Any team's points, a week at a time. */
export function TeamPoints({ teamId, header }: { teamId: string; header: ReactNode }) {
  const season = useSeasonRead(fantasyRoutes.season, { params: { id: teamId } });
  return (
    <Screen header={header} onRefresh={refetchOpenReads}>
      <QueryView query={season} skeleton={<PitchSkeleton />}>
        {(data) => <Weeks season={data} />}
      </QueryView>
    </Screen>
  );
}
