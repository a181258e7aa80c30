import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a label, a 44-point target and a pressed state. */
export function Touchable({ label, role = 'button', className, onPress, ...props }: Props) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={clsx('min-h-11 min-w-11 active:opacity-70', className)}
      onPress={() => void onPress()}
      {...props}
    />
  );
}
