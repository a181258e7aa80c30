import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Pill, Text } from '@/shared/ui';
import { ListRow } from '@/shared/ui/ListRow';
import { useIsNarrow } from '@/shared/useIsNarrow';

interface Props extends Omit<ComponentProps<typeof ListRow>, 'label' | 'trailing'> {
  detail: string;
  badge?: ComponentProps<typeof Pill>;
}

/** On a narrow phone the badge goes under the title, so that the words keep their room. */
export function StatusRow({ detail, badge, ...row }: Props) {
  const isNarrow = useIsNarrow();
  const pill = badge && <Pill {...badge} />;
  const stacked = (
    <View className="mt-0.5 flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
      {pill}
      <Text variant="caption" tone="secondary" className="shrink">
        {detail}
      </Text>
    </View>
  );
  return (
    <ListRow
      {...row}
      label={[row.title, badge?.label, detail].filter(Boolean).join('. ')}
      detail={isNarrow ? stacked : detail}
      trailing={!isNarrow && pill}
    />
  );
}
