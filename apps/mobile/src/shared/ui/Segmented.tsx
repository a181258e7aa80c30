import { View } from 'react-native';
import { ChoiceChip, type ChoiceChipProps } from './ChoiceChip';

interface Props<Key> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly ({ key: Key } & Omit<ChoiceChipProps, 'selected' | 'onPress' | 'className'>)[];
  selected: Key | null | undefined;
  onSelect: (key: Key) => unknown;
}

/** A row of equally wide choices. */
export function Segmented<Key extends string>({ label, options, selected, onSelect }: Props<Key>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-2">
      {options.map(({ key, ...chip }) => (
        <ChoiceChip
          key={key}
          {...chip}
          selected={key === selected}
          onPress={() => onSelect(key)}
          className="flex-1"
        />
      ))}
    </View>
  );
}
