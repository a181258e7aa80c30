import { fantasyRoutes, STANDINGS_PAGE } from '@floodlit/league/fantasy';
import { useState } from 'react';
import { CardRow, ListScreen } from '@/shared/frame/ListScreen';
import { Button, Card, EmptyState, SectionHeading, Text } from '@/shared/ui';
import { RowsSkeleton } from '@/shared/ui/RowsSkeleton';
import { useRead } from '@/state';
import { Stepper } from '../parts/Stepper';
import { counted } from '../wording';
import { ManagerHeadings, ManagerLine } from './ManagerLine';

export function Standings() {
  const [page, setPage] = useState(1);
  const standings = useRead(fantasyRoutes.standings, { query: { page } });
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
        managers > 0 && (
          <>
            {own && (
              <Card highlighted>
                <ManagerLine row={own} isOwn />
                {own.page !== page && (
                  <Button kind="link" label="Show my place" onPress={() => setPage(own.page)} />
                )}
              </Card>
            )}
            <SectionHeading title="Overall" aside={counted(managers, 'manager')} />
          </>
        )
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
          title="No managers yet"
          message="Pick a team, and you are top of the standings."
        />
      }
    />
  );
}
