import { Card, Text } from '@/shared/ui';
import { Segmented } from '@/shared/ui/Segmented';
import { View } from 'react-native';
import { WeekStepper } from '../parts/WeekStepper';
import { ReviewLink } from '../review/ReviewLink';
import type { StandingsView } from './useStandingsView';

/** Chooses between the season's standings, a week's and those of the member's own club. */
export function ScopePicker({ view: { scope, weeks, ownClubId, turn } }: { view: StandingsView }) {
  const latest = weeks.at(-1);
  const scopes = { overall: {}, week: { week: latest }, club: { club: ownClubId ?? undefined } };
  const options = [
    { key: 'overall', label: 'Overall' } as const,
    latest !== undefined && ({ key: 'week', label: 'By week' } as const),
    ownClubId !== null && ({ key: 'club', label: 'My club' } as const),
  ].filter((option) => option !== false);
  if (options.length === 1 && !scope.week && !scope.club) return null;
  return (
    <>
      <Segmented
        label="Which standings"
        options={options}
        selected={scope.week ? 'week' : scope.club ? 'club' : 'overall'}
        onSelect={(key) => turn({ scope: scopes[key] })}
      />
      {scope.week !== undefined && (
        <Card>
          <View className="p-3">
            <WeekStepper weeks={weeks} week={scope.week} onSelect={(week) => turn({ scope: { week } })}>
              <Text variant="section">Week {scope.week}</Text>
            </WeekStepper>
          </View>
          <ReviewLink week={scope.week} />
        </Card>
      )}
    </>
  );
}
