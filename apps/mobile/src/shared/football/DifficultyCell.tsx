import { DIFFICULTY_COLORS } from '@floodlit/client/theme';
import type { Club } from '@floodlit/league/clubs';
import type { Difficulty } from '@floodlit/league/table';
import { View } from 'react-native';
import { Text } from '../ui';

interface Props {
  opponent: Club;
  difficulty: Difficulty;
}

export const spokenDifficulty = ({ opponent, difficulty }: Props) =>
  `${opponent.name}, difficulty ${difficulty} of 5`;

/** A coming opponent on the colour of its rating. It is as wide as its parent. */
export function DifficultyCell(fixture: Props) {
  const { ground, ink } = DIFFICULTY_COLORS[fixture.difficulty];
  return (
    <View
      accessible
      role="img"
      aria-label={spokenDifficulty(fixture)}
      className="items-center rounded-lg pt-0.5"
      style={{ backgroundColor: ground }}
    >
      <Text variant="caption" weight="semibold" tone={ink} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {fixture.opponent.shortName}
      </Text>
      <Text variant="label" weight="heavy" tone={ink} maxFontSizeMultiplier={1.3} className="-mt-0.5">
        {fixture.difficulty}
      </Text>
    </View>
  );
}
