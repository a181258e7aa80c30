import { permissionsOf } from '@floodlit/league/accounts';
import { isInPlay } from '@floodlit/league/matches';
import { dueNow, type Duties } from '@floodlit/league/team';
import { Crest, FaceOffSkeleton, useClubLookup } from '@/shared/football';
import { NoClubFixtures } from '@/shared/football/matchListStates';
import { Header, Screen } from '@/shared/frame';
import { Card, EmptyState, QueryView, Skeleton } from '@/shared/ui';
import { RowsSkeleton } from '@/shared/ui/RowsSkeleton';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { useMember } from '@/state';
import { TaskButton } from '../TaskButton';
import { Departures } from './Departures';
import { FixtureSteps } from './FixtureSteps';
import { LaterMatches } from './LaterMatches';
import { UnsignedResults } from './UnsignedResults';
import { useDuties } from './useDuties';

const skeleton = (
  <>
    <Skeleton className="h-6 w-32" />
    <Card className="py-4">
      <FaceOffSkeleton />
    </Card>
    <RowsSkeleton rows={4} />
  </>
);

const empty = (
  <EmptyState
    icon="calendar-outline"
    title="No fixtures yet"
    message="Once the league sets your club's next match, its availability, lineup and sign-off will be here."
  />
);

function DutyList({ fixtures, later, results, departures, clubId }: Duties & { clubId: string }) {
  const stepsWhere = (inPlay: boolean) =>
    fixtures
      .filter(({ match }) => isInPlay(match) === inPlay)
      .map((fixture) => <FixtureSteps key={fixture.match.id} fixture={fixture} />);
  return (
    <>
      {fixtures.length + later.length + results.length === 0 && (
        <NoClubFixtures clubId={clubId}>{empty}</NoClubFixtures>
      )}
      {stepsWhere(true)}
      <UnsignedResults results={results} />
      {stepsWhere(false)}
      <Departures departures={departures} />
      <LaterMatches matches={later} />
    </>
  );
}

function ClubDuties({ clubId }: { clubId: string }) {
  const duties = useDuties();
  const club = useClubLookup()(clubId);
  const isNarrow = useIsNarrow();
  const due = duties.data && dueNow(duties.data, clubId);
  return (
    <Screen
      header={
        <Header back title="Team Admin" aside={duties.data && !isNarrow && <Crest club={club} size={36} />} />
      }
      footer={due && <TaskButton {...due} />}
      onRefresh={duties.refetch}
    >
      <QueryView query={duties} skeleton={skeleton}>
        {(data) => <DutyList {...data} clubId={clubId} />}
      </QueryView>
    </Screen>
  );
}

export function TeamAdminScreen() {
  const member = useMember();
  if (member.clubId && permissionsOf(member).leadClub) return <ClubDuties clubId={member.clubId} />;
  return (
    <Screen header={<Header back title="Team Admin" />}>
      <EmptyState
        icon="lock-closed-outline"
        title="For captains only"
        message="Your captain and vice-captain look after availability, lineups and results. Tell them if you can't play."
      />
    </Screen>
  );
}
