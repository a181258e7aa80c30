import { FaceOffSkeleton, useWithClubs } from '@/shared/football';
import { AlertsButton, Header, Screen } from '@/shared/frame';
import { Card, QueryView, Skeleton, Wordmark } from '@/shared/ui';
import { useMatchday } from '@/state';
import { AccountButton } from '@/features/account';
import { MatchdayView, type LaterCards } from './MatchdayView';

const header = (
  <Header
    title={<Wordmark />}
    aside={
      <>
        <AlertsButton />
        <AccountButton />
      </>
    }
  />
);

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

export function HomeScreen(cards: LaterCards) {
  const matchday = useWithClubs(useMatchday());
  return (
    <Screen header={header} onRefresh={matchday.refetch}>
      <QueryView query={matchday} skeleton={skeleton}>
        {(data) => <MatchdayView matchday={data} {...cards} />}
      </QueryView>
    </Screen>
  );
}
