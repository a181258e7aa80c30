import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from './Touchable';

type Props = {
  highlighted?: boolean;
  className?: string;
  testID?: string;
  children: ReactNode;
} & ({ label: string; onPress: () => unknown } | { label?: never; onPress?: never });

/** Has no padding of its own, so that rows can reach its edges. */
export function Card({ highlighted, className, ...props }: Props) {
  const surface = clsx(
    'overflow-hidden rounded-2xl border bg-card',
    highlighted ? 'border-lime/40' : 'border-raised/60',
    className,
  );
  return props.onPress ? (
    <Touchable className={surface} {...props} />
  ) : (
    <View className={surface} {...props} />
  );
}
