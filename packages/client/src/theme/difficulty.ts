import { colors } from './colors';

/** The ground of each rating, from easiest to hardest, and the text that reads on it. */
export const DIFFICULTY_COLORS = {
  1: { ground: colors.green, ink: 'page' },
  2: { ground: '#1D6B3B', ink: 'white' },
  3: { ground: colors.muted, ink: 'white' },
  4: { ground: '#8F2F2C', ink: 'white' },
  5: { ground: colors.red, ink: 'page' },
} as const;
