import type { Club } from '@floodlit/league/clubs';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOpen } from '@/shared/football';
import { Card, Skeleton, Touchable } from '@/shared/ui';

interface Props {
  club: Club;
  isOwn: boolean;
  isPlaying?: boolean;
  /** It is one of the two clubs of the match on show. */
  isMarked?: boolean;
  /** What a screen reader says after the club's name, a sentence each. */
  spoken: string[];
  className: string;
  testID: string;
  children: ReactNode;
}

/** A row of either tab. It opens its club, and is marked if that is the member's own. */
export function ClubRow({ club, isOwn, isPlaying, isMarked, spoken, className, testID, children }: Props) {
  const open = useOpen();
  return (
    <Touchable
      label={[isOwn ? `${club.name}, your club` : club.name, ...spoken].join('. ')}
      onPress={() => open.club(club.id)}
      testID={testID}
      className={clsx('flex-row items-center', isOwn ? 'bg-lime/13' : isPlaying && 'bg-cyan/13', className)}
    >
      {(isOwn || isMarked) && (
        <View className={clsx('absolute inset-y-0 left-0 w-[3px]', isOwn ? 'bg-lime' : 'bg-white')} />
      )}
      {children}
    </Touchable>
  );
}

export const clubsSkeleton = (
  <Card className="gap-4 p-3 pt-9">
    {Array.from({ length: 12 }, (_, row) => (
      <View key={row} className="flex-row items-center gap-3">
        <Skeleton className="ml-5 h-7 w-6 rounded-b-xl rounded-t" />
        <Skeleton className="h-4 flex-1" />
        <Skeleton className="ml-3 h-4 w-2/5" />
      </View>
    ))}
  </Card>
);
