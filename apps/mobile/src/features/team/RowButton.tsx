import { clsx } from 'clsx';
import { Text, Touchable } from '@/shared/ui';

interface Props {
  text: string;
  /** What a screen reader says, where the text doesn't name the row. */
  label?: string;
  className?: string;
  isMain?: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

export function RowButton({ text, label = text, isMain, className, ...touch }: Props) {
  return (
    <Touchable
      {...touch}
      label={label}
      className={clsx(
        'justify-center rounded-xl px-4',
        isMain && !touch.disabled ? 'bg-lime/13' : 'bg-raised',
        className,
      )}
    >
      <Text variant="label" weight="bold" tone={touch.disabled ? 'secondary' : isMain ? 'lime' : 'white'}>
        {text}
      </Text>
    </Touchable>
  );
}
