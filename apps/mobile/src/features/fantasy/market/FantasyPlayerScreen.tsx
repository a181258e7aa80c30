import type { RouteAnswer } from '@floodlit/league/api';
import type { Club } from '@floodlit/league/clubs';
import { fantasyRoutes, decimalLabel } from '@floodlit/league/fantasy';
import { View } from 'react-native';
import { POSITIONS, useClubLookup, useOpen, useWithClubs } from '@/shared/football';
import { ClubGlow } from '@/shared/football/ClubGlow';
import { ClubLine } from '@/shared/football/ClubLine';
import { Header, Screen } from '@/shared/frame';
import type { ScreenProps } from '@/shared/routing';
import { Card, Pill, QueryView, Skeleton, Touchable } from '@/shared/ui';
import { Name } from '@/shared/ui/Name';
import { ListRow } from '@/shared/ui/ListRow';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { useRead } from '@/state';
import { useOwnGame } from '../data/game';
import { useOutlook } from '../data/useOutlook';
import { playerFigures } from '../parts/figures';
import { FigureStrip } from '../parts/FigureStrip';
import { Shirt } from '../parts/Shirt';
import { NextFixtures } from './NextFixtures';
import { PlayerWeeks } from './PlayerWeeks';
import { TradeButton } from './TradeButton';

const skeleton = (
  <>
    <Skeleton className="h-24 rounded-2xl" />
    <Skeleton className="h-14 rounded-2xl" />
    <Skeleton className="h-6 w-32" />
    <Skeleton className="h-20 rounded-2xl" />
    <Skeleton className="h-6 w-36" />
    <Skeleton className="h-56 rounded-2xl" />
  </>
);

function Hero({ player, club }: { player: RouteAnswer<typeof fantasyRoutes.player>; club: Club }) {
  const position = POSITIONS[player.position];
  const open = useOpen();
  const { doubt } = useOutlook()({ listing: player });
  const rise = player.price - player.startingPrice;
  return (
    <ClubGlow club={club} fades className="flex-row items-center gap-4 px-4 pb-1 pt-2">
      <Shirt kit={club.kit} size={useIsNarrow() ? 56 : 80} />
      <View className="flex-1 gap-1">
        <Name role="heading" aria-level={2} variant="figure">
          {player.name}
        </Name>
        <Touchable label={club.name} onPress={() => open.club(club.id)} className="-my-3 justify-center">
          <ClubLine club={club} large />
        </Touchable>
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          <Pill solid label={position.name} tone={position.tone} />
          {doubt && <Pill tone="yellow" label={doubt} />}
          {rise !== 0 && (
            <Pill
              icon={rise > 0 ? 'trending-up' : 'trending-down'}
              label={`Price ${rise > 0 ? 'up' : 'down'} ${decimalLabel(Math.abs(rise))}`}
            />
          )}
        </View>
      </View>
    </ClubGlow>
  );
}

export function FantasyPlayerScreen({ route }: ScreenProps<'FantasyPlayer'>) {
  const profile = useWithClubs(useRead(fantasyRoutes.player, { params: { id: route.params.id } }));
  const game = useOwnGame().data;
  const clubOf = useClubLookup();
  const open = useOpen();
  const player = profile.data;
  const club = player && clubOf(player.clubId);
  const header = <Header back compact title="Fantasy player" />;
  return (
    <Screen
      header={club ? <ClubGlow club={club}>{header}</ClubGlow> : header}
      hero={club && <Hero player={player} club={club} />}
      footer={player && game?.deadline && <TradeButton player={player} team={game.team} />}
      onRefresh={profile.refetch}
    >
      <QueryView query={profile} skeleton={skeleton}>
        {(loaded) => (
          <>
            <Card>
              <FigureStrip figures={playerFigures(loaded)} />
            </Card>
            <NextFixtures fixtures={loaded.fixtures} />
            <PlayerWeeks played={loaded.played} total={loaded.points} />
            <Card>
              <ListRow
                icon="person-outline"
                title="Official stats"
                detail="Appearances, goals, assists and cards"
                onPress={() => open.player(loaded.memberId)}
              />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
