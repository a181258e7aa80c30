import { colors, withAlpha } from '@floodlit/client/theme';
import type { Club } from '@floodlit/league/clubs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gradient } from '../ui';
import type { Opponents } from './clubs';

/** A bright kit glows less, so that grey text over it keeps its contrast. Green carries most brightness. */
function glowOf({ kit: { primary } }: Club) {
  const green = parseInt(primary.slice(3, 5), 16) / 255;
  return withAlpha(primary, 0.32 - 0.18 * green);
}

interface Props {
  clubs: Opponents;
  className?: string;
  children: ReactNode;
}

/** Each club's colour, glowing in from its own side. */
export function KitGradient({ clubs: { home, away }, className, children }: Props) {
  return (
    <View className="bg-card">
      <Gradient
        direction="across"
        colors={[glowOf(home), withAlpha(colors.card, 0.25), glowOf(away)]}
        className={className}
      >
        {children}
      </Gradient>
    </View>
  );
}
