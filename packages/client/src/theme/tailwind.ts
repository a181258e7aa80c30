import { colors } from './colors';

// Tailwind's steps, but in pixels: larger text leaves the gutters as they are, on the web as on a phone.
const spacing = Object.fromEntries(Array.from({ length: 193 }, (_, half) => [half / 2, `${half * 2}px`]));

/** Replaces Tailwind's palette, so that a class can only name a Floodlit colour. */
export const tailwindPreset = {
  content: [],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      spacing,
      opacity: { 13: '0.13' },
      maxWidth: { column: '520px' },
    },
  },
};
