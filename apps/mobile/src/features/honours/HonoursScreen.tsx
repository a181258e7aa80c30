import { counted } from '@floodlit/client/wording';
import type { RouteAnswer } from '@floodlit/league/api';
import { playerRoutes } from '@floodlit/league/players';
import type { Leader } from '@floodlit/league/stats';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Header } from '@/shared/frame';
import { ListScreen } from '@/shared/frame/ListScreen';
import { Avatar, Card, EmptyState, SectionHeading, Skeleton, Text } from '@/shared/ui';
import { ListRow } from '@/shared/ui/ListRow';
import { useRead } from '@/state';
import { ChampionRow } from './ChampionRow';

type Honours = RouteAnswer<typeof playerRoutes.honours>['seasons'][number];

const TITLES = { M: "Men's top scorer", F: "Women's top scorer" };

const skeleton = (
  <>
    <Skeleton className="h-6 w-36" />
    <Skeleton className="h-56 rounded-2xl" />
  </>
);

const empty = (
  <EmptyState
    icon="ribbon-outline"
    title="No champions yet"
    message="When a season ends, its champions and top scorers take their place here."
  />
);

function TopScorer({
  leader: { id, name, photoUrl, gender, total },
  seasonId,
}: {
  leader: Leader;
  seasonId: string;
}) {
  const navigation = useNavigation();
  const goals = counted(total, 'goal');
  return (
    <ListRow
      divided
      title={name}
      detail={`${TITLES[gender]} · ${goals}`}
      label={`${TITLES[gender]}: ${name}, ${goals}`}
      leading={<Avatar name={name} photoUrl={photoUrl} />}
      onPress={() => navigation.navigate('Player', { id, season: seasonId })}
    />
  );
}

function SeasonHonours({ season, champion, topScorers }: Honours) {
  return (
    <View className="gap-2 pb-4">
      <SectionHeading title={`Season ${season.name}`} />
      <Card>
        {champion ? (
          <ChampionRow club={champion} points={champion.points} seasonId={season.id} />
        ) : (
          <Text variant="label" tone="secondary" className="p-4 text-center">
            This season ended without a champion.
          </Text>
        )}
        {topScorers.map((leader) => (
          <TopScorer key={leader.id} leader={leader} seasonId={season.id} />
        ))}
      </Card>
    </View>
  );
}

export function HonoursScreen() {
  return (
    <ListScreen
      header={<Header back title="Honours" />}
      query={useRead(playerRoutes.honours)}
      rowsOf={({ seasons }) => seasons}
      keyOf={({ season }) => season.id}
      renderRow={(honours) => <SeasonHonours {...honours} />}
      skeleton={skeleton}
      empty={empty}
    />
  );
}
