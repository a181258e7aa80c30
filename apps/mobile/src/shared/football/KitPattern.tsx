import type { Kit } from '@floodlit/league/clubs';
import { Path } from 'react-native-svg';

const PATTERNS: Record<Kit['pattern'], string> = {
  sash: 'M-10 88 92-10h18v14L8 102z',
  hoops: 'M0 19h100v18H0zM0 54h100v18H0z',
  stripes: 'M22 0h19v100H22zM59 0h19v100H59z',
  chevron: 'M0 3l50 42 50-42v27L50 72 0 30z',
  halves: 'M50 0h50v100H50z',
};

/** A kit's second colour on a 100 by 100 square, to be stretched and clipped to a shape. */
export function KitPattern({ kit, transform }: { kit: Kit; transform: string }) {
  return <Path d={PATTERNS[kit.pattern]} fill={kit.secondary} transform={transform} />;
}
