import type { TextInputProps } from 'react-native';
import { colors } from '@floodlit/client/theme';

export const INPUT_LOOK = {
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.secondary,
  selectionColor: colors.lime,
  maxFontSizeMultiplier: 2,
} satisfies TextInputProps;
