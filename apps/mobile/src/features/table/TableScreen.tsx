import { RATED_WEEKS, tableRoutes } from '@floodlit/league/table';
import { useState } from 'react';
import { useWithClubs } from '@/shared/football';
import { useSeason } from '@/shared/football/useSeason';
import { Header, Screen } from '@/shared/frame';
import { EmptyState, QueryView, UnderlineTabs } from '@/shared/ui';
import { useRead } from '@/state';
import { clubsSkeleton } from './ClubRow';
import { DifficultyGrid } from './DifficultyGrid';
import { Standings } from './Standings';

const TABS = [
  { key: 'table', label: 'Table' },
  { key: 'difficulty', label: 'Difficulty' },
] as const;

const noClubs = (
  <EmptyState
    icon="podium-outline"
    title="No clubs yet"
    message="The table appears here once the league has added its clubs."
  />
);

export function TableScreen() {
  const [tab, setTab] = useState<(typeof TABS)[number]['key']>('table');
  const table = useWithClubs(useRead(tableRoutes.table));
  // Read before its tab is opened, so that it is there if the signal goes.
  const season = useSeason();
  return (
    <Screen
      onRefresh={table.refetch}
      header={
        <>
          <Header
            title="Table"
            aside={tab === 'table' ? 'Signed results only' : `Next ${RATED_WEEKS} weeks`}
          />
          <UnderlineTabs tabs={TABS} selected={tab} onSelect={setTab} />
        </>
      }
    >
      <QueryView
        query={table}
        skeleton={clubsSkeleton}
        isEmpty={({ rows }) => rows.length === 0}
        empty={noClubs}
      >
        {({ rows }) =>
          tab === 'table' ? <Standings rows={rows} /> : <DifficultyGrid rows={rows} season={season} />
        }
      </QueryView>
    </Screen>
  );
}
