import { View } from 'react-native';
import { Text } from './Text';

/** Takes each heading's classes. Hidden from screen readers, since each row below says what its figures are. */
export function ColumnHeadings({ columns }: { columns: Record<string, string> }) {
  return (
    <View aria-hidden className="flex-row gap-1 border-b border-raised p-2">
      {Object.entries(columns).map(([heading, className]) => (
        <Text
          key={heading}
          variant="caption"
          weight="semibold"
          tone="quiet"
          numberOfLines={1}
          className={className}
        >
          {heading}
        </Text>
      ))}
    </View>
  );
}
