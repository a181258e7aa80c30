import type { Match, Snapshot } from '@floodlit/league/matches';
import { useState } from 'react';
import { KitGradient, useOpponents, useWithClubs } from '@/shared/football';
import { Screen } from '@/shared/frame';
import type { ScreenProps } from '@/shared/routing';
import { UnderlineTabs } from '@/shared/ui';
import { refetchOpenReads, useMatch, type Read } from '@/state';
import { Lineups, useTeamSheets } from './Lineups';
import { MatchHeader } from './MatchHeader';
import { NoMatchYet } from './NoMatchYet';
import { ResultNote } from './ResultNote';
import { Scoreboard } from './Scoreboard';
import { Timeline } from './Timeline';

const TABS = [
  { key: 'timeline', label: 'Timeline' },
  { key: 'lineups', label: 'Lineups' },
] as const;

function MatchView({ match, snapshot }: { match: Match; snapshot: Read<Snapshot> }) {
  const [tab, setTab] = useState<(typeof TABS)[number]['key']>('timeline');
  const clubs = useOpponents(match);
  // Read before their tab is opened, so that they are there if the signal goes.
  const sheets = useTeamSheets(match.id);
  return (
    <Screen
      onRefresh={refetchOpenReads}
      header={<MatchHeader match={match} clubs={clubs} />}
      hero={
        <KitGradient clubs={clubs}>
          <Scoreboard match={match} clubs={clubs} />
          <UnderlineTabs tabs={TABS} selected={tab} onSelect={setTab} />
        </KitGradient>
      }
    >
      <ResultNote match={match} />
      {tab === 'timeline' ? (
        <Timeline snapshot={snapshot} clubs={clubs} />
      ) : (
        <Lineups sheets={sheets} match={match} snapshot={snapshot.data} clubs={clubs} />
      )}
    </Screen>
  );
}

export function MatchScreen({ route }: ScreenProps<'Match'>) {
  const { listed, ...snapshot } = useMatch(route.params.id);
  const match = useWithClubs({ ...snapshot, data: listed });
  if (!match.data) return <NoMatchYet read={match} />;
  return <MatchView key={match.data.id} match={match.data} snapshot={snapshot} />;
}
