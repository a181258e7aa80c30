import type { Club } from '@floodlit/league/clubs';
import type { PlayerRecord } from '@floodlit/league/players';
import { View } from 'react-native';
import { Card, SectionHeading } from '@/shared/ui';
import { StatTile } from '@/shared/ui/StatTile';
import { ClubLink } from './ClubLink';
import { PlayingTime } from './PlayingTime';

export function SeasonSummary({ club, player }: { club: Club; player: PlayerRecord }) {
  const { totals, gameweeks } = player;
  return (
    <>
      <Card className="mb-1">
        <ClubLink club={club} />
      </Card>
      <SectionHeading title="Season totals" aside="Signed results" />
      <View className="mb-1 gap-2">
        <View className="flex-row gap-2">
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
        <PlayingTime gameweeks={gameweeks} />
      </View>
    </>
  );
}
