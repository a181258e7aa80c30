import { Skeleton } from '../../../shared/ui';

export function PitchSkeleton() {
  return (
    <>
      <Skeleton className="h-24 rounded-2xl" />
      <Skeleton className="h-11 rounded-xl" />
      <Skeleton className="h-[420px] rounded-2xl" />
    </>
  );
}
