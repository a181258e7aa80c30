import { matchRoutes, type Match, type Snapshot } from '@floodlit/league/matches';
import { useState } from 'react';
import { KitGradient, useMatchState, useOpponents, useWithClubs } from '@/shared/football';
import { Screen } from '@/shared/frame';
import { lazily } from '@/shared/lazily';
import type { ScreenProps } from '@/shared/routing';
import { UnderlineTabs } from '@/shared/ui';
import { InSeason, refetchOpenReads, useMatch, useSeasonRead, type Read } from '@/state';
import { ArenaAddress } from './ArenaAddress';
import { MatchHeader } from './MatchHeader';
import { NoMatchYet } from './NoMatchYet';
import { ReplayLinks } from './ReplayLinks';
import { ResultNote } from './ResultNote';
import { Scoreboard } from './Scoreboard';
import { Timeline } from './Timeline';

const Lineups = lazily(async () => (await import('./Lineups')).Lineups);

const TABS = [
  { key: 'timeline', label: 'Timeline' },
  { key: 'lineups', label: 'Lineups' },
] as const;

function MatchView({ match, snapshot }: { match: Match; snapshot: Read<Snapshot> }) {
  const [tab, setTab] = useState<(typeof TABS)[number]['key']>('timeline');
  const clubs = useOpponents(match);
  const state = useMatchState(match, clubs);
  // Read before their tab is opened, so that they are there if the signal goes.
  const sheets = useSeasonRead(matchRoutes.lineups, { params: { id: match.id } });
  return (
    <Screen
      onRefresh={refetchOpenReads}
      header={<MatchHeader match={match} clubs={clubs} />}
      hero={
        <KitGradient clubs={clubs}>
          <Scoreboard match={match} state={state} clubs={clubs} />
          <UnderlineTabs tabs={TABS} selected={tab} onSelect={setTab} />
        </KitGradient>
      }
    >
      {state === 'scheduled' && <ArenaAddress arena={match.arena} />}
      <ResultNote match={match} state={state} clubs={clubs} />
      <ReplayLinks match={match} />
      {tab === 'timeline' ? (
        <Timeline snapshot={snapshot} state={state} clubs={clubs} />
      ) : (
        <Lineups sheets={sheets} match={match} snapshot={snapshot.data} clubs={clubs} />
      )}
    </Screen>
  );
}

function MatchWithClubs({ listed, ...snapshot }: ReturnType<typeof useMatch>) {
  const match = useWithClubs({ ...snapshot, data: listed });
  if (!match.data) return <NoMatchYet read={match} />;
  return <MatchView key={match.data.id} match={match.data} snapshot={snapshot} />;
}

export function MatchScreen({ route }: ScreenProps<'Match'>) {
  const match = useMatch(route.params.id);
  return (
    <InSeason id={match.listed?.seasonId}>
      <MatchWithClubs {...match} />
    </InSeason>
  );
}
