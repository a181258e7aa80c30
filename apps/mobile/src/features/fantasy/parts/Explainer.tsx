import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text, type IconName } from '@/shared/ui';

/** One rule of the game, in a sentence or two. */
export function Explainer({ icon, title, children }: { icon: IconName; title: string; children: ReactNode }) {
  return (
    <View accessible className="flex-row items-start gap-3">
      <View className="rounded-xl bg-lime/13 p-2.5">
        <Icon name={icon} tone="lime" />
      </View>
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Text variant="label" tone="secondary">
          {children}
        </Text>
      </View>
    </View>
  );
}
