import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';
import { WEIGHTS, type Weight } from './weights';

const FACES = {
  Inter400: Inter_400Regular,
  Inter500: Inter_500Medium,
  Inter600: Inter_600SemiBold,
  Inter700: Inter_700Bold,
  Inter800: Inter_800ExtraBold,
};

// Android can't pick a weight within a family loaded at run time, so each weight is its own family.
export const fontOf = (weight: Weight): TextStyle => ({ fontFamily: `Inter${WEIGHTS[weight]}` });

/** Whether text can be drawn. If Inter fails to load, the system font stands in. */
export function useFontsSettled() {
  const [loaded, error] = useFonts(FACES);
  return loaded || error !== null;
}
