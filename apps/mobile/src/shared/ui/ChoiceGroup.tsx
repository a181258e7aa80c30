import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A titled set of ChoiceChips that wraps. */
export function ChoiceGroup({
  title,
  aside,
  children,
}: {
  title: string;
  aside?: string;
  children: ReactNode;
}) {
  return (
    <View className="gap-2">
      <View aria-hidden className="flex-row justify-between gap-3">
        <Text variant="label" weight="semibold">
          {title}
        </Text>
        <Text variant="label" tone="secondary" numberOfLines={1} className="shrink">
          {aside}
        </Text>
      </View>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
        {children}
      </View>
    </View>
  );
}
