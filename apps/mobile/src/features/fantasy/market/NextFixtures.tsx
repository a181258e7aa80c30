import type { Outing } from '@floodlit/league/fantasy';
import { difficultyOf, tableRoutes } from '@floodlit/league/table';
import { View } from 'react-native';
import { useClubLookup } from '../../../shared/football';
import { DifficultyCell } from '../../../shared/football/DifficultyCell';
import { Card, QueryView, SectionHeading, Skeleton, Text } from '../../../shared/ui';
import { useRead } from '../../../state';

export function NextFixtures({ fixtures }: { fixtures: Outing[] }) {
  const table = useRead(tableRoutes.table);
  const clubOf = useClubLookup();
  return (
    <>
      <SectionHeading title="Next fixtures" aside="1 easiest · 5 hardest" />
      <Card className="p-3">
        <QueryView
          query={table}
          skeleton={<Skeleton className="h-14" />}
          isEmpty={() => fixtures.length === 0}
          empty={
            <Text variant="label" tone="secondary">
              No fixtures to come.
            </Text>
          }
        >
          {({ rows }) => (
            <View className="flex-row gap-1.5">
              {fixtures.map(({ matchId, week, opponentId }) => (
                <View key={matchId} className="max-w-24 flex-1 gap-1">
                  <Text variant="caption" tone="secondary" className="text-center">
                    {week ? `W${week}` : 'Early'}
                  </Text>
                  <DifficultyCell opponent={clubOf(opponentId)} difficulty={difficultyOf(rows, opponentId)} />
                </View>
              ))}
            </View>
          )}
        </QueryView>
      </Card>
    </>
  );
}
