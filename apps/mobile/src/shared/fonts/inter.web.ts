import { logFailure } from '@floodlit/client/log';
import latinExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import type { TextStyle } from 'react-native';
import { WEIGHTS, type Weight } from './weights';

// One variable WOFF2 replaces five TTFs, at a thirtieth of their size. expo-font can't declare a range
// of weights. The browser fetches the second face only for a letter that the first lacks.
for (const [family, url] of Object.entries({ Inter: latin, InterExtended: latinExtended })) {
  document.fonts.add(new FontFace(family, `url("${url}")`, { weight: '100 900', display: 'swap' }));
}

/** Otherwise the download would wait for the first text to be laid out. */
export const loadFont = () =>
  void document.fonts.load('1em Inter').catch(logFailure('Downloading the font', 'info'));

export const fontOf = (weight: Weight): TextStyle => ({
  fontFamily: 'Inter, InterExtended, system-ui, sans-serif',
  fontWeight: WEIGHTS[weight],
});

/** A browser paints at once, and swaps Inter in when it arrives. */
export const useFontsSettled = () => true;
