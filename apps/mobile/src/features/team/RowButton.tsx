import { clsx } from 'clsx';
import { Text, Touchable } from '@/shared/ui';

interface Props {
  text: string;
  /** What a screen reader says, which also names the row. */
  label: string;
  isMain?: boolean;
  onPress: () => unknown;
}

export function RowButton({ text, isMain, ...touch }: Props) {
  return (
    <Touchable
      {...touch}
      className={clsx('justify-center rounded-xl px-4', isMain ? 'bg-lime/13' : 'bg-raised')}
    >
      <Text variant="label" weight="bold" tone={isMain ? 'lime' : 'white'}>
        {text}
      </Text>
    </Touchable>
  );
}
