import { FormationSkeleton } from '@/shared/football/FormationSkeleton';
import { Skeleton } from '@/shared/ui';

export const squadSkeleton = <FormationSkeleton lines={[3, 4, 3, 1]} />;

export function PitchSkeleton() {
  return (
    <>
      <Skeleton className="h-24 rounded-2xl" />
      <Skeleton className="h-11 rounded-xl" />
      {squadSkeleton}
    </>
  );
}
