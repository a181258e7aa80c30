import type { Club, Kit } from '@floodlit/league/clubs';
import { colors, withAlpha } from '../theme';

/** A kit's second colour on a 100 by 100 square, to be stretched and clipped to a shape. */
export const KIT_PATTERNS: Record<Kit['pattern'], string> = {
  sash: 'M-10 88 92-10h18v14L8 102z',
  hoops: 'M0 19h100v18H0zM0 54h100v18H0z',
  stripes: 'M22 0h19v100H22zM59 0h19v100H59z',
  chevron: 'M0 3l50 42 50-42v27L50 72 0 30z',
  halves: 'M50 0h50v100H50z',
};

/** What a club without a crest wears, on a 100 by 100 square. */
export const SHIELD = {
  outline: 'M17 2h66q9 0 9 9v37c0 25-17 41-42 50C25 89 8 73 8 48V11q0-9 9-9z',
  field: 'M18 6h64q6 0 6 6v36c0 22-15 37-38 45.7C27 85 12 70 12 48V12q0-6 6-6z',
  /** The line under the letters. */
  rule: 'M12 36h76v2H12z',
  smallestWithLetters: 32,
  patternTransform: (hasLetters: boolean) => (hasLetters ? 'translate(0 37) scale(1 0.6)' : 'translate(0 4)'),
};

/** A bright kit glows less, so that grey text over it keeps its contrast. Green carries most brightness. */
export function kitGlow({ primary }: Kit) {
  const green = parseInt(primary.slice(3, 5), 16) / 255;
  return withAlpha(primary, 0.32 - 0.18 * green);
}

/** A new club's match can arrive a moment before the list that names the club. */
export const UNLISTED_CLUB: Omit<Club, 'id'> = {
  name: 'New club',
  shortName: 'NEW',
  crestUrl: null,
  withdrawal: null,
  kit: { primary: colors.raised, secondary: colors.secondary, pattern: 'halves' },
};
