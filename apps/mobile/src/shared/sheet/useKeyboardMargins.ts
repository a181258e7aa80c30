import type { ViewStyle } from 'react-native';

/** On a phone, the Sheet's KeyboardAvoidingView makes the room. */
export const useKeyboardMargins = (): ViewStyle => ({});
