import { matchRoutes, type Match, type Snapshot } from '@floodlit/league/matches';
import { useState } from 'react';
import { KitGradient, useMatchState, useOpponents, useWithClubs } from '@/shared/football';
import { Screen } from '@/shared/frame';
import { UnderlineTabs } from '@/shared/ui';
import { InSeason, refetchOpenReads, useMatch, useSeasonRead, type Read } from '@/state';
import type * as laterParts from './centre';
import { MatchHeader } from './MatchHeader';
import { NoMatchYet } from './NoMatchYet';
import { Scoreboard } from './Scoreboard';
import { Timeline } from './Timeline';

export type Centre = typeof laterParts;

interface Props {
  match: Match;
  snapshot: Read<Snapshot>;
  centre: Centre;
}

function MatchView({ match, snapshot, centre }: Props) {
  const { UnderScore, MatchNotes, MatchTab, SwapFold, MatchReport } = centre;
  const clubs = useOpponents(match);
  const state = useMatchState(match, clubs);
  // Read before their tab is opened, so that they are there if the signal goes.
  const sheets = useSeasonRead(matchRoutes.lineups, { params: { id: match.id } });
  const shown = { match, snapshot: snapshot.data, sheets, state, clubs };

  const tabs = [
    state === 'scheduled'
      ? ({ key: 'preview', label: 'Preview' } as const)
      : ({ key: 'timeline', label: 'Timeline' } as const),
    { key: 'lineups', label: 'Lineups' },
    { key: 'table', label: 'Table' },
  ] as const;
  const [chosen, setTab] = useState<string>();
  const { key: tab } = tabs.find(({ key }) => key === chosen) ?? tabs[0];
  return (
    <Screen
      onRefresh={refetchOpenReads}
      header={<MatchHeader match={match} clubs={clubs} />}
      hero={
        <KitGradient clubs={clubs}>
          <Scoreboard {...shown}>
            <UnderScore {...shown} />
          </Scoreboard>
          <UnderlineTabs<string> tabs={tabs} selected={tab} onSelect={setTab} />
        </KitGradient>
      }
    >
      <MatchNotes {...shown} />
      {tab === 'timeline' ? (
        <>
          <Timeline
            snapshot={snapshot}
            state={state}
            clubs={clubs}
            aboveRow={(row, rows) => <SwapFold match={match} sheets={sheets.data} row={row} rows={rows} />}
          />
          <MatchReport {...shown} />
        </>
      ) : (
        <MatchTab tab={tab} {...shown} />
      )}
    </Screen>
  );
}

function MatchWithClubs({ listed, centre, ...snapshot }: ReturnType<typeof useMatch> & { centre: Centre }) {
  const match = useWithClubs({ ...snapshot, data: listed });
  if (!match.data) return <NoMatchYet read={match} />;
  return <MatchView key={match.data.id} match={match.data} snapshot={snapshot} centre={centre} />;
}

export function MatchScreen({ id, centre }: { id: string; centre: Centre }) {
  const match = useMatch(id);
  return (
    <InSeason id={match.listed?.seasonId}>
      <MatchWithClubs {...match} centre={centre} />
    </InSeason>
  );
}
