import { colors, tintOf, type ColorName } from '@floodlit/client/theme';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';

/** An icon on a square of its own tint, to lead a row. */
export function IconTile({ icon, tone }: { icon: IconName; tone: ColorName }) {
  return (
    <View className="rounded-xl p-2.5" style={{ backgroundColor: tintOf(colors[tone]) }}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}
