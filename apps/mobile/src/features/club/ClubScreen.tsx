import { isRefusedWith } from '@floodlit/client/http';
import { clubRoutes, type Club } from '@floodlit/league/clubs';
import { useState } from 'react';
import { View } from 'react-native';
import { ClubGlow } from '@/shared/football/ClubGlow';
import { groupSkeleton, noFixtures, noResults } from '@/shared/football/matchListStates';
import { useSeason } from '@/shared/football/useSeason';
import { Header, Screen } from '@/shared/frame';
import { GroupRow, inGroups } from '@/shared/frame/groups';
import { ListScreen } from '@/shared/frame/ListScreen';
import type { ScreenProps } from '@/shared/routing';
import { EmptyState, QueryView, SectionHeading, Skeleton, UnderlineTabs } from '@/shared/ui';
import { refetchOpenReads, useLeague, useRead, type Read } from '@/state';
import { ClubMatchRow } from './ClubMatchRow';
import { ClubSummary } from './ClubSummary';
import { matchSections, squadSections, type ClubSection } from './sections';
import { SquadRow } from './SquadRow';

const TABS = [
  { key: 'squad', label: 'Squad' },
  { key: 'fixtures', label: 'Fixtures' },
  { key: 'results', label: 'Results' },
] as const;

const EMPTY = {
  squad: (
    <EmptyState
      icon="shirt-outline"
      title="No players yet"
      message="Players appear here once the league has approved them."
    />
  ),
  fixtures: noFixtures,
  results: noResults,
};

const notFound = (
  <EmptyState
    icon="search-outline"
    title="Club not found"
    message="The link may be incomplete. Go back, and find every club in the table."
  />
);

const skeleton = (
  <>
    <View className="flex-row items-center gap-4">
      <Skeleton className="h-20 w-[68px] rounded-b-[32px] rounded-t-lg" />
      <Skeleton className="h-8 flex-1" />
    </View>
    <Skeleton className="h-20 rounded-2xl" />
    <Skeleton className="h-11" />
    {groupSkeleton}
  </>
);

const useProfile = (id: string) => useRead(clubRoutes.one, { params: { id } });

function ClubView({ club }: { club: Club }) {
  const [tab, setTab] = useState<(typeof TABS)[number]['key']>('squad');
  const league = useLeague();
  const profile = useProfile(club.id);
  const season = useSeason();
  const sections: Read<ClubSection[]> =
    tab === 'squad'
      ? { ...profile, data: profile.data && squadSections(profile.data.squad) }
      : { ...season, data: season.data && matchSections(season.data.matches, club.id)[tab] };

  return (
    <ListScreen
      header={
        <ClubGlow club={club}>
          <Header back compact title="Club" aside={`Season ${league.season}`} />
        </ClubGlow>
      }
      hero={
        <>
          <ClubSummary club={club} />
          <UnderlineTabs tabs={TABS} selected={tab} onSelect={setTab} />
        </>
      }
      onRefresh={refetchOpenReads}
      query={sections}
      rowsOf={(groups) => inGroups(groups, ({ items }) => items)}
      keyOf={({ item }) => item.id}
      renderRow={({ group, item, ...place }) => (
        <GroupRow place={place} heading={<SectionHeading title={group.title} aside={group.aside} />}>
          {'homeId' in item ? <ClubMatchRow match={item} clubId={club.id} /> : <SquadRow player={item} />}
        </GroupRow>
      )}
      skeleton={groupSkeleton}
      empty={EMPTY[tab]}
    />
  );
}

export function ClubScreen({ route }: ScreenProps<'Club'>) {
  const id = route.params.id.toLowerCase();
  const profile = useProfile(id);
  // The list of clubs is always at hand, so all but the squad shows at once, and offline.
  const club = useRead(clubRoutes.list).data?.clubs.find((listed) => listed.id === id) ?? profile.data;
  if (club) return <ClubView key={id} club={club} />;
  return (
    <Screen header={<Header back compact title="Club" />}>
      {isRefusedWith(profile.error, 400, 404) ? (
        notFound
      ) : (
        <QueryView query={profile} skeleton={skeleton}>
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
