import type { PlayerMatch } from '@floodlit/league/fantasy';
import { difficultyOf, tableRoutes } from '@floodlit/league/table';
import { View } from 'react-native';
import { useClubLookup, useOpen } from '@/shared/football';
import { DifficultyCell, spokenDifficulty } from '@/shared/football/DifficultyCell';
import { Card, QueryView, SectionHeading, Skeleton, Text, Touchable } from '@/shared/ui';
import { useRead } from '@/state';

export function NextFixtures({ fixtures }: { fixtures: PlayerMatch[] }) {
  const table = useRead(tableRoutes.table);
  const clubOf = useClubLookup();
  const open = useOpen();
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
              {fixtures.map(({ matchId, week, opponentId }) => {
                const rated = { opponent: clubOf(opponentId), difficulty: difficultyOf(rows, opponentId) };
                return (
                  <Touchable
                    key={matchId}
                    label={`${week ? `Week ${week}` : 'Early'}: ${spokenDifficulty(rated)}`}
                    onPress={() => open.match(matchId)}
                    className="max-w-24 flex-1 gap-1"
                  >
                    <Text variant="caption" tone="secondary" className="text-center">
                      {week ? `W${week}` : 'Early'}
                    </Text>
                    <DifficultyCell {...rated} />
                  </Touchable>
                );
              })}
            </View>
          )}
        </QueryView>
      </Card>
    </>
  );
}
