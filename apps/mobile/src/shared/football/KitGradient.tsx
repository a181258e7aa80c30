import { kitGlow } from '@floodlit/client/drawing';
import { colors, withAlpha } from '@floodlit/client/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gradient } from '../ui';
import type { Opponents } from './clubs';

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
        colors={[kitGlow(home.kit), withAlpha(colors.card, 0.25), kitGlow(away.kit)]}
        className={className}
      >
        {children}
      </Gradient>
    </View>
  );
}
