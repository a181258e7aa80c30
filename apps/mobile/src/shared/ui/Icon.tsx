import type Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { colors, type ColorName } from '@floodlit/client/theme';
import { Glyph } from './Glyph';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: ColorName;
}

/** Decoration only: the text or control beside it carries the meaning. Holds its place while its font loads. */
export function Icon({ name, size = 20, tone = 'white' }: Props) {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Glyph name={name} size={size} color={colors[tone]} />
    </View>
  );
}
