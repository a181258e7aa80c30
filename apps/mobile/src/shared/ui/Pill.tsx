import { clsx } from 'clsx';
import { View } from 'react-native';
import { colors, tintOf, type ColorName } from '@floodlit/client/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: ColorName;
  solid?: boolean;
  icon?: IconName;
  size?: 'small' | 'large';
  testID?: string;
}

export function Pill({ label, tone = 'white', solid, icon, size = 'small', testID }: Props) {
  const ink = solid ? 'page' : tone;
  const large = size === 'large';
  return (
    <View
      testID={testID}
      className={clsx(
        'flex-row items-center justify-center gap-1 rounded-full',
        large ? 'px-3 py-0.5' : 'px-2 py-[3px]',
      )}
      style={{ backgroundColor: solid ? colors[tone] : tintOf(colors[tone]) }}
    >
      {icon && <Icon name={icon} size={14} tone={ink} />}
      <Text variant={large ? 'label' : 'caption'} weight={large || solid ? 'bold' : 'semibold'} tone={ink}>
        {label}
      </Text>
    </View>
  );
}
