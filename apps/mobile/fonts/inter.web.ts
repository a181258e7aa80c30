import latinExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import ranges from '@fontsource-variable/inter/unicode.json';
import type { TextStyle } from 'react-native';
import { WEIGHTS, type Weight } from './weights';

// One variable WOFF2 replaces five TTFs, at a thirtieth of their size. expo-font can't declare its ranges.
for (const [url, unicodeRange] of [
  [latinExtended, ranges['latin-ext']],
  [latin, ranges.latin],
]) {
  document.fonts.add(
    new FontFace('Inter', `url("${url}")`, { weight: '100 900', display: 'swap', unicodeRange }),
  );
}

export const fontOf = (weight: Weight): TextStyle => ({
  fontFamily: 'Inter, system-ui, sans-serif',
  fontWeight: WEIGHTS[weight],
});

/** A browser paints at once, and swaps Inter in when it arrives. */
export const useFontsSettled = () => true;
