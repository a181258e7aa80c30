import { View } from 'react-native';
import { Card, Skeleton } from '../ui';

/** In the place of a pitch. `lines` counts the players in each, from the top. */
export function FormationSkeleton({ lines }: { lines: number[] }) {
  return (
    <Card className="gap-5 p-5">
      {lines.map((length, line) => (
        <View key={line} className="flex-row justify-evenly">
          {Array.from({ length }, (_, place) => (
            <View key={place} className="items-center gap-1.5">
              <Skeleton className="h-12 w-12 rounded-full" />
              <Skeleton className="h-3 w-14" />
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}
