import { FaceOffSkeleton, useWithClubs } from '@/shared/football';
import { Header, Screen } from '@/shared/frame';
import { Card, QueryView, Skeleton, Wordmark } from '@/shared/ui';
import { useMatchday } from '@/state';
import { AccountButton } from '@/features/account';
import { Bell, type BellProps } from './Bell';
import { MatchdayView, type LaterCards } from './MatchdayView';

export type LaterParts = LaterCards & BellProps;

const skeleton = (
  <>
    <Skeleton className="h-6 w-28" />
    <Card className="py-10">
      <FaceOffSkeleton />
    </Card>
    <Card className="py-10">
      <FaceOffSkeleton />
    </Card>
    <Skeleton className="h-6 w-32" />
    <Skeleton className="h-[72px] rounded-2xl" />
  </>
);

export function HomeScreen({ unreadBadge, ...cards }: LaterParts) {
  const matchday = useWithClubs(useMatchday());
  const header = (
    <Header
      title={<Wordmark />}
      aside={
        <>
          <Bell unreadBadge={unreadBadge} />
          <AccountButton />
        </>
      }
    />
  );
  return (
    <Screen header={header} onRefresh={matchday.refetch}>
      <QueryView query={matchday} skeleton={skeleton}>
        {(data) => <MatchdayView matchday={data} {...cards} />}
      </QueryView>
    </Screen>
  );
}
