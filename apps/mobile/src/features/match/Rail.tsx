import { View } from 'react-native';

export interface RailEnds {
  above: boolean;
  below: boolean;
}

/** One row's stretch of the line down the middle of the timeline. */
export function Rail({ above, below }: RailEnds) {
  return (
    <View className="absolute inset-y-0 left-1/2 -ml-px w-0.5">
      <View className={above ? 'flex-1 bg-raised' : 'flex-1'} />
      <View className={below ? 'flex-1 bg-raised' : 'flex-1'} />
    </View>
  );
}
