import type { ReactNode } from 'react';
import { View } from 'react-native';

const STRIPES = Array.from({ length: 10 }, (_, index) => index);

/** A pitch from above, a goal at the top and at the bottom, as tall as what stands on it. */
export function Pitch({ children }: { children: ReactNode }) {
  return (
    <View className="overflow-hidden bg-pitch">
      <View className="absolute inset-0">
        {STRIPES.map((stripe) => (
          <View key={stripe} className={`flex-1 ${stripe % 2 ? 'bg-pitchStripe' : ''}`} />
        ))}
      </View>
      <View className="absolute inset-2 items-center justify-between rounded-lg border border-white/20">
        <View className="h-14 w-2/5 border border-t-0 border-white/20" />
        <View className="absolute top-1/2 h-px w-full bg-white/20" />
        <View className="h-20 w-20 rounded-full border border-white/20" />
        <View className="h-14 w-2/5 border border-b-0 border-white/20" />
      </View>
      {children}
    </View>
  );
}
