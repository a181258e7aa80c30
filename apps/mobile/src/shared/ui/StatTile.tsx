import { View } from 'react-native';
import type { ColorName } from '@floodlit/client/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  value: string | number;
  icon?: IconName;
  tone?: ColorName;
}

/** Shares a `flex-row gap-2` equally with its neighbours. */
export function StatTile({ label, value, icon, tone }: Props) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="flex-1 items-center gap-0.5 rounded-2xl border border-raised/60 bg-card px-0.5 py-3"
    >
      {icon && <Icon name={icon} size={18} tone={tone ?? 'secondary'} />}
      <Text variant="title" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {value}
      </Text>
      <Text variant="caption" tone="secondary" className="text-center">
        {label}
      </Text>
    </View>
  );
}
