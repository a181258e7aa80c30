import { View } from 'react-native';
import { colors, tintOf, type ColorName } from '@floodlit/client/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  message: string;
  tone?: ColorName;
  icon?: IconName;
}

/** A tinted line of news. Left at its defaults it reports a failure. */
export function Notice({ message, tone = 'redText', icon = 'alert-circle-outline' }: Props) {
  return (
    <View
      accessible
      role={tone === 'redText' ? 'alert' : 'status'}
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
