import { colors, type ColorName } from '@floodlit/client/theme';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from '../ui';

interface Props {
  label: string;
  tone?: ColorName;
  className?: string;
}

/** A letter or two on the corner of a portrait or a shirt. */
export function LetterBadge({ label, tone = 'white', className }: Props) {
  return (
    <View
      className={clsx('h-5 min-w-5 items-center justify-center rounded-full px-1', className)}
      style={{ backgroundColor: colors[tone] }}
    >
      <Text weight="heavy" tone="page" allowFontScaling={false} style={{ fontSize: 11, lineHeight: 14 }}>
        {label}
      </Text>
    </View>
  );
}
