import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { unlessSecondTap } from './secondTap';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  /** Made for quick repeats, as a stepper is, so both taps of a double tap count. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a label, a 44-point target, a pressed state, and one action for a double tap. */
export function Touchable({ label, role = 'button', className, onPress, repeats, ...props }: Props) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={clsx('min-h-11 min-w-11 active:opacity-70', className)}
      onPress={unlessSecondTap(onPress, repeats)}
      {...props}
    />
  );
}
