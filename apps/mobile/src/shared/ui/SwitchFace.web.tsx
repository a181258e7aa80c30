import { clsx } from 'clsx';
import { View } from 'react-native';

// react-native-web's Switch holds an input, which would be a second control inside the row.
export function SwitchFace({ isOn, disabled }: { isOn: boolean; disabled: boolean }) {
  const [track, thumb] = disabled
    ? ['bg-raised', 'bg-muted']
    : isOn
      ? ['bg-lime', 'bg-page']
      : ['bg-muted', 'bg-secondary'];
  return (
    <View className={clsx('w-12 rounded-full p-1 transition-colors motion-reduce:transition-none', track)}>
      <View
        className={clsx(
          'size-5 rounded-full transition motion-reduce:transition-none',
          thumb,
          isOn && 'translate-x-5',
        )}
      />
    </View>
  );
}
