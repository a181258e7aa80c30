import { Platform, type TextInputProps } from 'react-native';
import { colors, withAlpha } from '@floodlit/client/theme';

export const INPUT_LOOK = {
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.secondary,
  // iOS thins this colour itself. Android paints it as given, behind white text.
  selectionColor: Platform.OS === 'android' ? withAlpha(colors.lime, 0.3) : colors.lime,
  cursorColor: colors.lime,
  selectionHandleColor: colors.lime,
  maxFontSizeMultiplier: 2,
} satisfies TextInputProps;
