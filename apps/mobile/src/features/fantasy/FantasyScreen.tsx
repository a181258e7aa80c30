import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Header, Screen } from '@/shared/frame';
import type { ScreenProps } from '@/shared/routing';
import { LinkedSeason } from '@/shared/seasons';
import { IconButton, QueryView, UnderlineTabs } from '@/shared/ui';
import { useIsNarrow } from '@/shared/useIsNarrow';
import { useOwnGame } from './data/game';
import { Market, useMarketView } from './market/Market';
import { PitchSkeleton } from './parts/PitchSkeleton';
import { TeamPoints } from './points/TeamPoints';
import { SquadTab } from './squad/SquadTab';
import { Welcome } from './squad/Welcome';
import { Standings } from './standings/Standings';

const TABS = [
  { key: 'squad', label: 'Squad' },
  { key: 'points', label: 'Points' },
  { key: 'market', label: 'Market' },
  { key: 'standings', label: 'Standings' },
] as const;

export function FantasyScreen({ route }: ScreenProps<'Fantasy'>) {
  const season = route.params?.season;
  const navigation = useNavigation();
  const game = useOwnGame();
  const isNarrow = useIsNarrow();
  const marketView = useMarketView();
  const [chosen, setTab] = useState<(typeof TABS)[number]['key']>(season ? 'standings' : 'squad');
  const team = game.data?.team;
  const tab = chosen === 'points' && team === null ? 'squad' : chosen;

  // Each tab is a Screen with no header, so that the Header below stays mounted when the tab changes.
  function content() {
    if (tab === 'market') return <Market view={marketView} owned={team?.players} />;
    if (tab === 'standings') {
      return (
        <LinkedSeason season={season}>
          <Standings />
        </LinkedSeason>
      );
    }
    if (!game.data) {
      return (
        <Screen header={false}>
          <QueryView query={game} skeleton={<PitchSkeleton />}>
            {() => null}
          </QueryView>
        </Screen>
      );
    }
    if (!team) return <Welcome deadline={game.data.deadline} />;
    if (tab === 'points') return <TeamPoints header={false} teamId={team.id} />;
    return <SquadTab team={team} deadline={game.data.deadline} onSeePoints={() => setTab('points')} />;
  }

  const help = (
    <IconButton
      icon="help-circle-outline"
      label="Rules"
      tone="secondary"
      onPress={() => navigation.navigate('FantasyRules')}
    />
  );
  return (
    <View className="flex-1 bg-page">
      <Header
        back
        title="Fantasy"
        {...(isNarrow ? { subtitle: team?.name, aside: help } : { aside: team?.name ?? help })}
      />
      <UnderlineTabs
        tabs={TABS.filter(({ key }) => key !== 'points' || team !== null)}
        selected={tab}
        onSelect={setTab}
      />
      {content()}
    </View>
  );
}
