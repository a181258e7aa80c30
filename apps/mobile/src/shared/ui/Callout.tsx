import { View } from 'react-native';
import { colors, tintOf, type ColorName } from '@floodlit/client/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useSpokenFailure } from './useSpokenFailure';

interface Props {
  message: string;
  tone?: ColorName;
  icon?: IconName;
}

/** A message on a tinted strip. With no tone, it reports a failure. */
export function Callout({ message, tone = 'redText', icon = 'alert-circle-outline' }: Props) {
  const isFailure = tone === 'redText';
  useSpokenFailure(isFailure ? message : undefined);
  return (
    <View
      accessible
      role={isFailure ? 'alert' : 'status'}
      className="flex-row items-center gap-2 rounded-xl px-3 py-2.5"
      style={{ backgroundColor: tintOf(colors[tone]) }}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="label" weight="medium" tone={tone} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
