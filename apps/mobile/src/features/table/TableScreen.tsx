import { RATED_WEEKS, tableRoutes } from '@floodlit/league/table';
import { useState } from 'react';
import { useWithClubs } from '@/shared/football';
import { useProgramme } from '@/shared/football/useProgramme';
import { Header, Screen } from '@/shared/frame';
import { inLinkedSeason, useSeasonAside } from '@/shared/seasons';
import { EmptyState, QueryView, UnderlineTabs } from '@/shared/ui';
import { usePastSeason, useSeasonRead } from '@/state';
import { AsItStandsSwitch } from './AsItStands';
import { clubsSkeleton } from './ClubRow';
import { DifficultyGrid } from './DifficultyGrid';
import { Standings } from './Standings';
import { useAsItStands } from './useAsItStands';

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

function Table() {
  const [chosen, setTab] = useState<(typeof TABS)[number]['key']>('table');
  const past = usePastSeason();
  const tab = past ? 'table' : chosen;
  const table = useWithClubs(useSeasonRead(tableRoutes.table));
  const live = useAsItStands(table.data?.adjustments);
  const [wantsLive, setWantsLive] = useState(false);
  const isLive = wantsLive && live !== null;
  const counted = isLive ? 'Not final' : 'Signed results only';
  const aside = useSeasonAside(tab === 'table' ? counted : `Next ${RATED_WEEKS} weeks`);
  // Read before its tab is opened, so that it is there if the signal goes.
  const programme = useProgramme();
  return (
    <Screen
      onRefresh={table.refetch}
      header={
        <>
          <Header title={past ? 'Final table' : 'Table'} aside={aside} wideAside />
          {!past && <UnderlineTabs tabs={TABS} selected={tab} onSelect={setTab} />}
        </>
      }
    >
      <QueryView
        query={table}
        skeleton={clubsSkeleton}
        isEmpty={({ rows }) => rows.length === 0}
        empty={noClubs}
      >
        {({ rows, adjustments }) =>
          tab === 'table' ? (
            <>
              {live && <AsItStandsSwitch isOn={isLive} onToggle={() => setWantsLive(!isLive)} />}
              <Standings rows={isLive ? live : rows} adjustments={adjustments} />
            </>
          ) : (
            <DifficultyGrid rows={rows} season={programme} />
          )
        }
      </QueryView>
    </Screen>
  );
}

export const TableScreen = inLinkedSeason(Table);
