import { fantasyRoutes, STANDINGS_PAGE } from '@floodlit/league/fantasy';
import { useState } from 'react';
import { View } from 'react-native';
import { CardRow, ListScreen } from '@/shared/frame/ListScreen';
import { useSeasonAside } from '@/shared/seasons';
import { Button, Card, EmptyState, SectionHeading, Text } from '@/shared/ui';
import { RowsSkeleton } from '@/shared/ui/RowsSkeleton';
import { usePastSeason, useSeasonRead } from '@/state';
import { Stepper } from '../parts/Stepper';
import { counted } from '../wording';
import { ManagerHeadings, ManagerLine } from './ManagerLine';

export function Standings() {
  const past = usePastSeason();
  const picker = useSeasonAside();
  const [turnedTo, setTurnedTo] = useState({ seasonId: past?.id, page: 1 });
  const page = turnedTo.seasonId === past?.id ? turnedTo.page : 1;
  const setPage = (next: number) => setTurnedTo({ seasonId: past?.id, page: next });
  const standings = useSeasonRead(fantasyRoutes.standings, { query: { page } });
  const { own, week = null, managers = 0 } = standings.data ?? {};
  const pages = Math.ceil(managers / STANDINGS_PAGE);

  const pager = (
    <Stepper
      down={{ label: 'Previous page', onPress: page > 1 && (() => setPage(page - 1)) }}
      up={{ label: 'Next page', onPress: page < pages && (() => setPage(page + 1)) }}
    >
      <Text variant="label" weight="semibold">
        Page {page}
        {pages >= page && ` of ${pages}`}
      </Text>
    </Stepper>
  );

  return (
    <ListScreen
      header={false}
      footer={Math.max(page, pages) > 1 && pager}
      listKey={String(page)}
      above={
        <>
          {picker && (
            <View className="-my-1 flex-row flex-wrap items-center justify-between gap-x-3">
              <SectionHeading title={past ? 'Final standings' : 'This season'} />
              {picker}
            </View>
          )}
          {own && (
            <Card highlighted>
              <ManagerLine row={own} isOwn />
              {own.page !== page && (
                <Button kind="link" label="Show my place" onPress={() => setPage(own.page)} />
              )}
            </Card>
          )}
          {managers > 0 && <SectionHeading title="Overall" aside={counted(managers, 'manager')} />}
        </>
      }
      query={standings}
      rowsOf={({ rows }) => rows}
      keyOf={({ teamId }) => teamId}
      renderRow={(row, place) => (
        <CardRow {...place}>
          {place.isFirst && <ManagerHeadings week={week} />}
          <ManagerLine row={row} isOwn={row.teamId === own?.teamId} />
        </CardRow>
      )}
      skeleton={<RowsSkeleton />}
      empty={
        <EmptyState
          icon="trophy-outline"
          title={past ? 'No managers' : 'No managers yet'}
          message={
            past ? 'Nobody picked a team that season.' : 'Pick a team, and you are top of the standings.'
          }
        />
      }
    />
  );
}
