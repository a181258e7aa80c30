import { clsx } from 'clsx';
import { View } from 'react-native';

/** A grey block in the place of content that is loading. `className` gives its size and any other radius. */
export function Skeleton({ className }: { className: string }) {
  return (
    <View className={clsx('bg-white/[0.07]', !className.includes('rounded') && 'rounded-lg', className)} />
  );
}
