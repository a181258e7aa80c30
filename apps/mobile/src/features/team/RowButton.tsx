import { clsx } from 'clsx';
import { Text, Touchable } from '@/shared/ui';

interface Props {
  text: string;
  /** What a screen reader says, which also names the row. */
  label: string;
  isMain?: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

export function RowButton({ text, isMain, ...touch }: Props) {
  return (
    <Touchable
      {...touch}
      className={clsx(
        'justify-center rounded-xl px-4',
        isMain && !touch.disabled ? 'bg-lime/13' : 'bg-raised',
      )}
    >
      <Text variant="label" weight="bold" tone={touch.disabled ? 'secondary' : isMain ? 'lime' : 'white'}>
        {text}
      </Text>
    </Touchable>
  );
}
