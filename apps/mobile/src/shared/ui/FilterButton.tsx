import { clsx } from 'clsx';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Stands beside a SearchField and opens the filter sheet. `active` counts the filters in use. */
export function FilterButton({ active, onPress }: { active: number; onPress: () => void }) {
  return (
    <Touchable
      label={active > 0 ? `Filters, ${active} on` : 'Filters'}
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-center gap-1 rounded-xl border px-3',
        active > 0 ? 'border-lime bg-lime/13' : 'border-raised bg-raised',
      )}
    >
      <Icon name="options-outline" size={22} tone={active > 0 ? 'lime' : 'white'} />
      {active > 0 && (
        <Text variant="label" weight="bold" tone="lime">
          {active}
        </Text>
      )}
    </Touchable>
  );
}
