import { isRefusedWith } from '@floodlit/client/http';
import { playerRoutes, type PlayerRecord } from '@floodlit/league/players';
import { View } from 'react-native';
import { useClubLookup, useWithClubs } from '@/shared/football';
import { ClubGlow } from '@/shared/football/ClubGlow';
import { Header, Screen } from '@/shared/frame';
import { CardRow, ListScreen } from '@/shared/frame/ListScreen';
import type { ScreenProps } from '@/shared/routing';
import { inLinkedSeason } from '@/shared/seasons';
import { Card, EmptyState, QueryView, SectionHeading, Skeleton } from '@/shared/ui';
import { RowsSkeleton } from '@/shared/ui/RowsSkeleton';
import { InSeason, refetchOpenReads, usePastSeason, useSeasonRead, type Read } from '@/state';
import { BanNote } from './BanNote';
import { Career, DepartureNote } from './Career';
import { GameweekHeadings, GameweekRow } from './GameweekRow';
import { PlayerIdentity } from './PlayerIdentity';
import { SeasonSummary } from './SeasonSummary';

const skeleton = (
  <>
    <View className="flex-row items-center gap-4">
      <Skeleton className="h-20 w-20 rounded-full" />
      <Skeleton className="h-8 w-44" />
    </View>
    <Skeleton className="h-14 rounded-2xl" />
    <Skeleton className="h-6 w-36" />
    <Skeleton className="h-24 rounded-2xl" />
    <Skeleton className="h-6 w-32" />
    <RowsSkeleton rows={5} />
  </>
);

function NoAppearances() {
  const words = usePastSeason()
    ? { title: 'No appearances', message: 'They played in no signed match that season.' }
    : { title: 'No appearances yet', message: 'A match shows here once both clubs have signed its result.' };
  return (
    <Card>
      <EmptyState icon="shirt-outline" {...words} />
    </Card>
  );
}

const notFound = (
  <EmptyState
    icon="person-outline"
    title="No such player"
    message="The link may be incomplete. The directory lists everyone who is in the league."
  />
);

function RecordView({ player }: { player: PlayerRecord }) {
  const clubOf = useClubLookup();
  const club = clubOf(player.clubId);
  return (
    <ListScreen
      header={
        <ClubGlow club={club}>
          <Header back compact title="Player" aside={`Season ${player.season}`} />
        </ClubGlow>
      }
      hero={
        <ClubGlow club={club} fades className="px-4 pb-1 pt-2">
          <PlayerIdentity player={player} large />
        </ClubGlow>
      }
      above={
        <>
          <DepartureNote player={player} />
          <BanNote playerId={player.id} />
          <SeasonSummary club={club} player={player} />
          <Career player={player} />
          <SectionHeading title="Gameweeks" />
        </>
      }
      query={{ data: player, error: null, refetch: refetchOpenReads }}
      rowsOf={({ gameweeks }) => gameweeks}
      keyOf={({ matchId }) => matchId}
      renderRow={(appearance, place) => (
        <CardRow {...place}>
          {place.isFirst && <GameweekHeadings />}
          <GameweekRow
            appearance={appearance}
            opponent={clubOf(appearance.opponentId)}
            formerClub={appearance.clubId === club.id ? undefined : clubOf(appearance.clubId)}
          />
        </CardRow>
      )}
      skeleton={skeleton}
      empty={<NoAppearances />}
    />
  );
}

function RecordWithClubs({ read }: { read: Read<PlayerRecord> }) {
  const record = useWithClubs(read);
  if (record.data) return <RecordView player={record.data} />;
  return (
    <Screen header={<Header back compact title="Player" />}>
      {isRefusedWith(record.error, 400, 404) ? (
        notFound
      ) : (
        <QueryView query={record} skeleton={skeleton}>
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}

function Player({ route }: ScreenProps<'Player'>) {
  const read = useSeasonRead(playerRoutes.one, { params: { id: route.params.id } });
  // Asked for no season, the server gives a former player's last one.
  const seasonId = usePastSeason()?.id ?? read.data?.seasonId;
  return (
    <InSeason id={seasonId}>
      <RecordWithClubs read={read} />
    </InSeason>
  );
}

export const PlayerScreen = inLinkedSeason(Player);
