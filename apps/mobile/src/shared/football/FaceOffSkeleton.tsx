import { View } from 'react-native';
import { Skeleton } from '../ui';

const corner = (
  <View className="items-center gap-2">
    <Skeleton className="h-14 w-12 rounded-b-3xl rounded-t-lg" />
    <Skeleton className="h-4 w-20" />
  </View>
);

export function FaceOffSkeleton() {
  return (
    <View className="flex-row items-center justify-around">
      {corner}
      <Skeleton className="h-10 w-20" />
      {corner}
    </View>
  );
}
