import { colors } from './colors';

/** Replaces Tailwind's palette, so that a class can only name a Floodlit colour. */
export const tailwindPreset = {
  content: [],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      opacity: { 13: '0.13' },
      maxWidth: { column: '520px' },
    },
  },
};
