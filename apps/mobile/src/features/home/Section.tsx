import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHeading } from '@/shared/ui';

export function Section({
  title,
  aside,
  children,
}: {
  title: string;
  aside?: ReactNode;
  children: ReactNode;
}) {
  return (
    <View className="gap-2">
      <SectionHeading title={title} aside={aside} />
      {children}
    </View>
  );
}
