import { counted } from '@floodlit/client/wording';
import { fantasyRoutes } from '@floodlit/league/fantasy';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Header } from '@/shared/frame';
import { ListScreen } from '@/shared/frame/ListScreen';
import { Card, EmptyState, Pill, Text } from '@/shared/ui';
import { RowsSkeleton } from '@/shared/ui/RowsSkeleton';
import { useRead } from '@/state';
import { useRoster, useWithRoster } from '../data/roster';
import { TransferLines } from './TransferLines';

export function FantasyHistoryScreen() {
  const navigation = useNavigation();
  const history = useWithRoster(useRead(fantasyRoutes.transfers));
  const { footballerOf } = useRoster();
  const count = history.data?.transfers.length ?? 0;
  return (
    <ListScreen
      header={
        <Header
          back
          compact
          title="Transfer history"
          subtitle={count > 0 ? counted(count, 'transfer') : undefined}
        />
      }
      query={history}
      rowsOf={({ transfers }) => [...transfers.entries()]}
      keyOf={([place]) => String(place)}
      renderRow={([, { week, cost, outId, inId, soldFor, boughtFor }]) => (
        <Card testID="fantasy-transfer" className="mb-3 gap-2 p-3">
          <View className="flex-row items-center justify-between">
            <Text variant="label" weight="semibold" tone="secondary">
              Week {week}
            </Text>
            {cost > 0 ? (
              <Pill tone="redText" label={counted(-cost, 'pt')} />
            ) : (
              <Pill tone="green" label="Free" />
            )}
          </View>
          <TransferLines
            sold={{ footballer: footballerOf(outId), price: soldFor }}
            bought={{ footballer: footballerOf(inId), price: boughtFor }}
            onOpen={(id) => navigation.navigate('FantasyPlayer', { id })}
          />
        </Card>
      )}
      skeleton={<RowsSkeleton />}
      empty={
        <EmptyState
          icon="swap-horizontal-outline"
          title="No transfers yet"
          message="Each transfer that you confirm is listed here, with what it cost."
        />
      }
    />
  );
}
