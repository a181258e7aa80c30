import { counted } from '@floodlit/client/wording';
import { STANDINGS_PAGE } from '@floodlit/league/fantasy';
import { View } from 'react-native';
import { useClubLookup } from '@/shared/football';
import { CardRow, ListScreen } from '@/shared/frame/ListScreen';
import { useSeasonAside } from '@/shared/seasons';
import { Button, Card, EmptyState, SectionHeading, Text } from '@/shared/ui';
import { RowsSkeleton } from '@/shared/ui/RowsSkeleton';
import { usePastSeason } from '@/state';
import { Stepper } from '../parts/Stepper';
import { ManagerHeadings, ManagerLine } from './ManagerLine';
import { ScopePicker } from './ScopePicker';
import { useStandingsView } from './useStandingsView';

/** In a list no longer than this, a manager sees their row without help. */
const SHORT_LIST = 5;

export function Standings() {
  const past = usePastSeason();
  const picker = useSeasonAside();
  const clubOf = useClubLookup();
  const view = useStandingsView();
  const { standings, scope, page, turn } = view;
  const { own, week = null, managers = 0 } = standings.data ?? {};
  const title = scope.club ? clubOf(scope.club).name : scope.week ? 'The week’s points' : 'Overall';
  const pages = Math.ceil(managers / STANDINGS_PAGE);

  const pager = (
    <Stepper
      down={{ label: 'Previous page', onPress: page > 1 && (() => turn({ page: page - 1 })) }}
      up={{ label: 'Next page', onPress: page < pages && (() => turn({ page: page + 1 })) }}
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
      scrollTo={view.scrollTo}
      above={
        <>
          {picker && (
            <View className="-my-1 flex-row flex-wrap items-center justify-between gap-x-3">
              <SectionHeading title={past ? 'Final standings' : 'This season'} />
              {picker}
            </View>
          )}
          <ScopePicker view={view} />
          {own && managers > SHORT_LIST && (
            <Card highlighted>
              <ManagerLine row={own} isOwn rankedWeek={scope.week} />
              <Button
                kind="link"
                label="Show my place"
                onPress={() => turn({ page: own.page, scrollTo: { key: own.teamId } })}
              />
            </Card>
          )}
          {managers > 0 && <SectionHeading title={title} aside={counted(managers, 'manager')} />}
        </>
      }
      query={standings}
      rowsOf={({ rows }) => rows}
      keyOf={({ teamId }) => teamId}
      renderRow={(row, place) => (
        <CardRow {...place}>
          {place.isFirst && <ManagerHeadings week={scope.week ?? week} />}
          <ManagerLine row={row} isOwn={row.teamId === own?.teamId} rankedWeek={scope.week} />
        </CardRow>
      )}
      skeleton={<RowsSkeleton />}
      empty={
        <EmptyState
          icon="trophy-outline"
          title={past ? 'No managers' : 'No managers yet'}
          message={
            scope.week
              ? 'No team had been picked by that week’s deadline.'
              : past
                ? `Nobody${scope.club ? ' at your club' : ''} picked a team that season.`
                : 'Pick a team, and you are top of the standings.'
          }
        />
      }
    />
  );
}
