import { View } from 'react-native';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

/** In the place of a list of rows, each with a picture and two lines. */
export function RowsSkeleton({ rows = 7 }: { rows?: number }) {
  return (
    <Card className="gap-5 p-3">
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className="flex-row items-center gap-3">
          <Skeleton className="h-9 w-9 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className={row % 2 ? 'h-3 w-28' : 'h-3 w-36'} />
            <Skeleton className="h-2.5 w-20" />
          </View>
          <Skeleton className="h-5 w-10" />
        </View>
      ))}
    </Card>
  );
}
