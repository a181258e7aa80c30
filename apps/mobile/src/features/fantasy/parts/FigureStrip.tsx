import type { ColorName } from '@floodlit/client/theme';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';

/** With less room than this for each, a column is as wide as its figure needs. */
const EQUAL_COLUMN = 75;

export interface Figure {
  label: string;
  value: string;
  tone?: ColorName;
}

/** A few figures side by side, with a hairline between them. */
export function FigureStrip({ figures, className }: { figures: Figure[]; className?: string }) {
  const isCramped = useIsNarrow(figures.length * EQUAL_COLUMN);
  return (
    <View className={clsx('flex-row py-2', className)}>
      {figures.map(({ label, value, tone }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className={clsx(
            'items-center px-1',
            isCramped ? 'shrink grow' : 'flex-1',
            index > 0 && 'border-l border-raised',
          )}
        >
          <Text variant="section" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {value}
          </Text>
          <Text variant="caption" tone="secondary" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
