import { Pressable } from 'react-native';
import { unlessSecondTap } from '../ui/secondTap';

/** Catches a tap beside the sheet. Keyboards and screen readers have the sheet's Close button. */
export function Scrim({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      className="absolute inset-0 web:outline-none"
      onPress={unlessSecondTap(onPress)}
    />
  );
}
