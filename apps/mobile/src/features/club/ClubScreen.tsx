import { isRefusedWith } from '@floodlit/client/http';
import { clubRoutes, type Club } from '@floodlit/league/clubs';
import { useState } from 'react';
import { View } from 'react-native';
import { ClubGlow } from '@/shared/football/ClubGlow';
import { groupSkeleton, NoClubFixtures, noFixtures, noResults } from '@/shared/football/matchListStates';
import { useProgramme } from '@/shared/football/useProgramme';
import { Header, Screen } from '@/shared/frame';
import { GroupRow, inGroups } from '@/shared/frame/groups';
import { ListScreen } from '@/shared/frame/ListScreen';
import type { ScreenProps } from '@/shared/routing';
import { LinkedSeason, useSeasonAside, useSeasons } from '@/shared/seasons';
import { EmptyState, QueryView, SectionHeading, Skeleton, UnderlineTabs } from '@/shared/ui';
import { InSeason, refetchOpenReads, useLeague, usePastSeason, useSeasonRead, type Read } from '@/state';
import { ClubMatchRow } from './ClubMatchRow';
import { ClubSummary } from './ClubSummary';
import { matchSections, squadSections, type ClubSection } from './sections';
import { SquadRow } from './SquadRow';

const TABS = [
  { key: 'squad', label: 'Squad' },
  { key: 'fixtures', label: 'Fixtures' },
  { key: 'results', label: 'Results' },
] as const;

const emptyStatesOf = (club: Club) => ({
  squad: (
    <EmptyState
      icon="shirt-outline"
      title="No players yet"
      message="Players appear here once the league has approved them."
    />
  ),
  fixtures: <NoClubFixtures clubId={club.id}>{noFixtures}</NoClubFixtures>,
  results: noResults,
});

const nothingRecorded = (
  <EmptyState
    icon="archive-outline"
    title="Nothing recorded"
    message="The league has no record of this for that season."
  />
);

const notInSeason = (
  <EmptyState
    icon="calendar-outline"
    title="Not in this season"
    message="This club didn't take part. Choose another season above."
  />
);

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

const useProfile = (id: string) => useSeasonRead(clubRoutes.one, { params: { id } });

function ClubView({ club }: { club: Club }) {
  const [chosen, setTab] = useState<(typeof TABS)[number]['key']>('squad');
  const aside = useSeasonAside(`Season ${useLeague().season}`);
  const isClosed = usePastSeason() !== undefined;
  const tab = isClosed && chosen === 'fixtures' ? 'results' : chosen;
  const profile = useProfile(club.id);
  const programme = useProgramme();
  const sections: Read<ClubSection[]> =
    tab === 'squad'
      ? { ...profile, data: profile.data && squadSections(profile.data.squad) }
      : {
          ...programme,
          data: programme.data && matchSections(programme.data, club.id, isClosed)[tab],
        };

  return (
    <ListScreen
      header={
        <ClubGlow club={club}>
          <Header back compact title="Club" aside={aside} wideAside />
        </ClubGlow>
      }
      hero={
        <>
          <ClubSummary club={club} />
          <UnderlineTabs
            tabs={TABS.filter(({ key }) => !isClosed || key !== 'fixtures')}
            selected={tab}
            onSelect={setTab}
          />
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
      empty={isClosed ? nothingRecorded : emptyStatesOf(club)[tab]}
    />
  );
}

/** With `looksBack`, a club that isn't in the season on show is sought in the one before. */
function ClubInSeason({ id, looksBack }: { id: string; looksBack: boolean }) {
  const profile = useProfile(id);
  const aside = useSeasonAside();
  const past = usePastSeason();
  const closed = useSeasons()?.filter(({ state }) => state === 'closed');
  // The list of clubs is always at hand, so all but the squad shows at once, and offline.
  const club = useSeasonRead(clubRoutes.list).data?.clubs.find((listed) => listed.id === id) ?? profile.data;
  if (club) return <ClubView club={club} />;

  const earlier = closed?.[closed.findIndex((season) => season.id === past?.id) + 1];
  if (looksBack && earlier && isRefusedWith(profile.error, 404)) {
    return (
      <InSeason id={earlier.id}>
        <ClubInSeason id={id} looksBack />
      </InSeason>
    );
  }
  const absent = looksBack ? notFound : notInSeason;
  return (
    <Screen header={<Header back compact title="Club" aside={!looksBack && aside} wideAside />}>
      {isRefusedWith(profile.error, 400, 404) ? (
        absent
      ) : (
        <QueryView query={profile} skeleton={skeleton}>
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}

export function ClubScreen({ route: { params } }: ScreenProps<'Club'>) {
  const id = params.id.toLowerCase();
  // Picking the current season leaves `season` in the params, as undefined.
  return (
    <LinkedSeason season={params.season}>
      <ClubInSeason key={id} id={id} looksBack={!('season' in params)} />
    </LinkedSeason>
  );
}
