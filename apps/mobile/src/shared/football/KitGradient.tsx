import { colors, withAlpha } from '@floodlit/client/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gradient } from '../ui';
import type { Opponents } from './clubs';

const STRENGTH = 0.26;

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
        colors={[
          withAlpha(home.kit.primary, STRENGTH),
          withAlpha(colors.card, STRENGTH),
          withAlpha(away.kit.primary, STRENGTH),
        ]}
        className={className}
      >
        {children}
      </Gradient>
    </View>
  );
}
