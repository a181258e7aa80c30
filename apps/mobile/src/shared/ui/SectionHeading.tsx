import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function SectionHeading({ title, aside }: { title: string; aside?: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="shrink flex-row items-center gap-2">
        <View className="h-4 w-[3px] rounded-full bg-lime" />
        <Text role="heading" aria-level={2} variant="section" className="shrink">
          {title}
        </Text>
      </View>
      {aside ? (
        <Text variant="caption" weight="medium" tone="secondary">
          {aside}
        </Text>
      ) : null}
    </View>
  );
}
