import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { colors, tintOf, type ColorName } from '@floodlit/client/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceChipProps {
  label: string;
  /** What a screen reader says, where the label is an abbreviation. */
  spoken?: string;
  selected: boolean;
  onPress: () => unknown;
  /** Its colour once selected. */
  tone?: ColorName;
  icon?: IconName;
  leading?: ReactNode;
  disabled?: boolean;
  className?: string;
}

/** One of several choices. Belongs in a View with the role `radiogroup`. */
export function ChoiceChip(props: ChoiceChipProps) {
  const { label, spoken, selected, onPress, tone = 'lime', icon, leading, disabled, className } = props;
  const ink = selected ? tone : disabled ? 'quiet' : 'secondary';
  return (
    <Touchable
      role="radio"
      label={spoken ?? label}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-center gap-1 rounded-xl border border-raised px-1.5 py-1',
        !disabled && 'bg-raised',
        className,
      )}
      style={selected && { backgroundColor: tintOf(colors[tone]), borderColor: colors[tone] }}
    >
      {leading}
      {icon && <Icon name={icon} size={16} tone={ink} />}
      <Text variant="label" weight="semibold" tone={ink} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
