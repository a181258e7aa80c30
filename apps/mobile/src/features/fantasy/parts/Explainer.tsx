import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type IconName } from '@/shared/ui';
import { IconTile } from '@/shared/ui/IconTile';

/** One rule of the game, in a sentence or two. */
export function Explainer({ icon, title, children }: { icon: IconName; title: string; children: ReactNode }) {
  return (
    <View accessible className="flex-row items-start gap-3">
      <IconTile icon={icon} tone="lime" />
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Text variant="label" tone="secondary">
          {children}
        </Text>
      </View>
    </View>
  );
}
