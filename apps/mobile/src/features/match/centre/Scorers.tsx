import { scorerLines } from '@floodlit/league/centre';
import type { Club } from '@floodlit/league/clubs';
import type { Snapshot } from '@floodlit/league/matches';
import { View } from 'react-native';
import { Crest, type Opponents } from '@/shared/football';
import { Icon, Text } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';

/** Room for a long surname in half the screen. */
const TWO_COLUMNS_WIDTH = 310;

function ClubScorers({ club, lines, align }: { club: Club; lines: string[]; align?: string }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`Scorers for ${club.name}: ${lines.join(', ') || 'none'}`}
      className="flex-1 gap-0.5"
    >
      {lines.map((line, index) => (
        <Text key={index} variant="caption" weight="medium" className={align}>
          {line}
        </Text>
      ))}
    </View>
  );
}

export function Scorers({ match, clubs }: { match: Snapshot; clubs: Opponents }) {
  const isStacked = useIsNarrow(TWO_COLUMNS_WIDTH);
  const home = { club: clubs.home, lines: scorerLines(match, match.homeId) };
  const away = { club: clubs.away, lines: scorerLines(match, match.awayId) };
  const scoring = [home, away].filter(({ lines }) => lines.length > 0);
  if (scoring.length === 0) return null;
  if (isStacked) {
    return scoring.map((side) => (
      <View key={side.club.id} className="flex-row gap-2 px-4">
        <Crest club={side.club} size={18} />
        <ClubScorers {...side} />
      </View>
    ));
  }
  return (
    <View className="flex-row gap-3 px-4">
      <ClubScorers {...home} align="text-right" />
      <Icon name="football" size={16} tone="secondary" />
      <ClubScorers {...away} />
    </View>
  );
}
