import type { Club } from '@floodlit/league/clubs';
import type { Totals } from '@floodlit/league/stats';
import { View } from 'react-native';
import { Card, SectionHeading } from '@/shared/ui';
import { StatTile } from '@/shared/ui/StatTile';
import { ClubLink } from './ClubLink';

export function SeasonSummary({ club, totals }: { club: Club; totals: Totals }) {
  return (
    <>
      <Card className="mb-1">
        <ClubLink club={club} />
      </Card>
      <SectionHeading title="Season totals" aside="Signed results" />
      <View className="mb-1 flex-row gap-2">
        <StatTile icon="shirt-outline" label="Apps" value={totals.appearances} />
        <StatTile
          icon="football-outline"
          label="Goals"
          value={totals.goals}
          tone={totals.goals > 0 ? 'lime' : undefined}
        />
        <StatTile icon="arrow-redo-outline" label="Assists" value={totals.assists} />
        <StatTile icon="shield-checkmark-outline" label="Clean sheets" value={totals.cleanSheets} />
      </View>
    </>
  );
}
