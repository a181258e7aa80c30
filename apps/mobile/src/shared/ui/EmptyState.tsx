import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, tintOf, type ColorName } from '@floodlit/client/theme';
import { Rise } from '../motion';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  /** Says what happens next, or what to do. */
  message: string;
  tone?: ColorName;
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'lime', action }: Props) {
  return (
    <Rise className="items-center gap-2 px-4 py-8">
      <View className="mb-2 rounded-full p-4" style={{ backgroundColor: tintOf(colors[tone]) }}>
        <Icon name={icon} size={32} tone={tone} />
      </View>
      <Text role="heading" aria-level={2} variant="section" className="text-center">
        {title}
      </Text>
      <Text variant="label" tone="secondary" className="max-w-[300px] text-center">
        {message}
      </Text>
      {action && <View className="mt-3 min-w-40">{action}</View>}
    </Rise>
  );
}
