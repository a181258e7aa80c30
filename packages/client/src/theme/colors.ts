export const colors = {
  page: '#0F0F13',
  card: '#1C1C22',
  /** Raised surfaces, inputs and hairlines. */
  raised: '#2A2A35',
  /** Tracks, handles and borders on a raised surface. Too dim for text. */
  muted: '#3A3A47',
  black: '#000000',
  white: '#FFFFFF',
  secondary: '#A1A1AA',
  quiet: '#94949E',
  lime: '#C4F135',
  cyan: '#00B4D8',
  link: '#18A2FB',
  red: '#FF453A',
  redText: '#FF6B61',
  yellow: '#FFD60A',
  green: '#32D74B',
  pitch: '#143823',
  pitchStripe: '#18422A',
} as const;

export type ColorName = keyof typeof colors;

/** `color` is six-digit hex, and `alpha` runs from 0 to 1. */
export const withAlpha = (color: string, alpha: number) =>
  color +
  Math.round(alpha * 255)
    .toString(16)
    .padStart(2, '0');

/** The ground behind a label in `color`. */
export const tintOf = (color: string) => withAlpha(color, 0.13);
